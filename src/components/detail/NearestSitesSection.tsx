import { StyleSheet } from 'react-native';

import type { Coordinate } from '../../domain/geo';
import type { SiteSummary } from '../../domain/site';
import { formatOffset } from '../../domain/siteFacts';
import { useAppSelector } from '../../hooks/useStore';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../styles/metrics';
import { DividedList } from '../common/DividedList';
import { SectionCard } from '../common/SectionCard';
import { Touchable } from '../common/Touchable';
import { SiteOverview } from '../sites/SiteOverview';

interface RowContext {
  origin: Coordinate;
  onOpenSite(siteId: string): void;
}

function NearestSiteRow({ site, origin, onOpenSite }: RowContext & { site: SiteSummary }) {
  const units = useUnits();
  const isFavorite = useAppSelector((state) => site.id in state.favorites.favoritesBySiteId);
  return (
    <Touchable onPress={() => onOpenSite(site.id)} style={styles.row}>
      <SiteOverview site={site} distance={formatOffset(origin, site, units)} isFavorite={isFavorite} />
    </Touchable>
  );
}

export function NearestSitesSection({ sites, ...rowContext }: RowContext & { sites: SiteSummary[] }) {
  if (sites.length === 0) return null;
  return (
    <SectionCard title="Nearest free sites" caption="From this spot">
      <DividedList style={styles.list}>
        {sites.map((site) => (
          <NearestSiteRow key={site.id} site={site} {...rowContext} />
        ))}
      </DividedList>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.sm },
  row: { paddingVertical: spacing.md },
});
