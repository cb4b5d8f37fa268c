import { memo } from 'react';

import type { SiteSummary } from '../../domain/site';
import { useFormattedDistance } from '../../hooks/useFormattedDistance';
import { useAppSelector } from '../../hooks/useStore';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Touchable } from '../common/Touchable';
import { SiteOverview } from './SiteOverview';

interface SiteRowProps {
  site: SiteSummary;
  onPress(siteId: string): void;
}

export const SiteRow = memo(function SiteRow({ site, onPress }: SiteRowProps) {
  const styles = useStyles();
  const distance = useFormattedDistance(site);
  const isFavorite = useAppSelector((state) => site.id in state.favorites.favoritesBySiteId);
  return (
    <Touchable testID="site-row" onPress={() => onPress(site.id)} style={styles.row}>
      <SiteOverview site={site} distance={distance} isFavorite={isFavorite} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
}));
