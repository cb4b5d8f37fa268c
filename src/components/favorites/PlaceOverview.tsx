import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { formatCoordinate } from '../../domain/labels';
import { isFavorite, type SavedPlace } from '../../domain/savedPlace';
import { getStateName } from '../../domain/states';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { StateThumbnail } from '../sites/StateThumbnail';

interface PlaceOverviewProps {
  place: SavedPlace;
  /** Formatted, or `null` without an origin. */
  distance: string | null;
}

/** Stands in for `SiteOverview` when there is no site: for a custom waypoint, or a favorite whose site is gone. */
export function PlaceOverview({ place, distance }: PlaceOverviewProps) {
  const styles = useStyles();
  const isSiteGone = isFavorite(place);
  const color = isSiteGone ? 'textSecondary' : 'text';
  return (
    <View style={styles.overview}>
      {isSiteGone ? (
        <StateThumbnail site={place} tone="muted" />
      ) : (
        <View style={styles.tile}>
          <Icon icon={MapPin} color="primary" size={28} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="rowTitle" color={color}>
          {place.name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {isSiteGone
            ? `${getStateName(place.state)} · no longer in database`
            : 'Your spot · not a verified free site'}
        </Text>
        <View style={styles.factRow}>
          <Text variant="secondary" color="textSecondary">
            {formatCoordinate(place)}
          </Text>
          {distance !== null && (
            <Text variant="label" color={color} style={styles.distance}>
              {distance}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overview: { flexDirection: 'row', gap: spacing.md },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
  factRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  distance: { marginLeft: 'auto' },
}));
