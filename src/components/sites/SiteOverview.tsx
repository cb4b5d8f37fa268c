import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { formatSiteLocation } from '../../domain/labels';
import type { SiteSummary } from '../../domain/site';
import { spacing } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { AmenityIconRow } from './AmenityIconRow';
import { AccessTag } from './SiteTags';
import { StateThumbnail } from './StateThumbnail';

interface SiteOverviewProps {
  site: SiteSummary;
  /** Formatted, or `null` without an origin. */
  distance: string | null;
  isFavorite: boolean;
}

/** The content of a site's row: thumbnail, name, location, amenities, access and distance. */
export function SiteOverview({ site, distance, isFavorite }: SiteOverviewProps) {
  return (
    <View style={styles.overview}>
      <StateThumbnail site={site} tone={site.landType} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="rowTitle" style={styles.title}>
            {site.name}
          </Text>
          {isFavorite && (
            <View accessible role="img" aria-label="Favorite">
              <Icon icon={Star} color="favorite" size={18} isFilled />
            </View>
          )}
        </View>
        <Text variant="secondary" color="textSecondary">
          {formatSiteLocation(site)}
        </Text>
        <View style={styles.factRow}>
          <AmenityIconRow site={site} />
          {site.accessMode !== null && <AccessTag accessMode={site.accessMode} />}
          {distance !== null && (
            <Text variant="label" style={styles.distance}>
              {distance}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  factRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xs,
    marginTop: 5,
  },
  distance: { marginLeft: 'auto' },
});
