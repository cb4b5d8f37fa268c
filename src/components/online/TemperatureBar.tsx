import { View } from 'react-native';

import type { TemperatureRange } from '../../domain/forecast';
import { radii } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

const TRACK_HEIGHT = 36;
const TRACK_WIDTH = 6;

interface TemperatureBarProps {
  range: TemperatureRange | null;
  /** The temperatures at the ends of the track. */
  scale: TemperatureRange | null;
}

/** A single temperature is drawn as a dot. */
export function TemperatureBar({ range, scale }: TemperatureBarProps) {
  const styles = useStyles();
  if (range === null || scale === null) return <View style={styles.track} />;

  const pointsPerDegree = (TRACK_HEIGHT - TRACK_WIDTH) / Math.max(1, scale.maxC - scale.minC);
  const marginTop = (scale.maxC - range.maxC) * pointsPerDegree;
  const height = TRACK_WIDTH + (range.maxC - range.minC) * pointsPerDegree;
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { marginTop, height }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  bar: { borderRadius: radii.pill, backgroundColor: colors.primary },
}));
