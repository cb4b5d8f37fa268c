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

interface NearestSitesSectionProps {
  origin: Coordinate;
  sites: SiteSummary[];
  onOpenSite(siteId: string): void;
}

export function NearestSitesSection({ origin, sites, onOpenSite }: NearestSitesSectionProps) {
  const units = useUnits();
  const favoritesBySiteId = useAppSelector((state) => state.favorites.favoritesBySiteId);
  if (sites.length === 0) return null;
  return (
    <SectionCard title="Nearest free sites" caption="From this spot">
      <DividedList style={styles.list}>
        {sites.map((site) => (
          <Touchable key={site.id} onPress={() => onOpenSite(site.id)} style={styles.row}>
            <SiteOverview
              site={site}
              distance={formatOffset(origin, site, units)}
              isFavorite={site.id in favoritesBySiteId}
            />
          </Touchable>
        ))}
      </DividedList>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.sm },
  row: { paddingVertical: spacing.md },
});
