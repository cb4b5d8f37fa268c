import { View } from 'react-native';

import type { Coordinate } from '../../domain/geo';
import { useFormattedDistance } from '../../hooks/useFormattedDistance';
import { useAppSelector } from '../../hooks/useStore';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { Text } from '../common/Text';

interface Fact {
  label: string;
  /** `null` reads "Not listed"; `undefined` leaves the tile blank while the value loads. */
  value: string | null | undefined;
}

function FactTile({ label, value }: Fact) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant="sectionTitle">{value}</Text>
      ) : (
        <Text color="textSecondary" style={styles.missingValue}>
          {value === null ? 'Not listed' : '\u00a0'}
        </Text>
      )}
    </View>
  );
}

/** One tile a fact, then the straight-line distance to `destination` when there is an origin. */
export function FactTiles({ facts, destination }: { facts: Fact[]; destination: Coordinate }) {
  const styles = useStyles();
  const distance = useFormattedDistance(destination);
  const chosenArea = useAppSelector((state) => state.browse.chosenArea);
  return (
    <View style={styles.row}>
      {facts.map((fact) => (
        <FactTile key={fact.label} {...fact} />
      ))}
      {distance !== null && (
        <FactTile label={chosenArea ? `From ${chosenArea.label}` : 'Distance'} value={distance} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '29%',
    maxWidth: '100%',
    gap: 2,
    padding: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  missingValue: { lineHeight: typography.sectionTitle.lineHeight },
}));
