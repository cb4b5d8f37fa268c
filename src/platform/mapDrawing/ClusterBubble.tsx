import { StyleSheet, Text, View } from 'react-native';

import { radii } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { MARKER_SIZE } from './markerSizes';

const HALO_WIDTH = 4;

/** From 30 points for two sites to 48 for a thousand. The result is even, so the bubble centers on whole points. */
function getDiameter(count: number): number {
  return 2 * Math.round(14 + 3.2 * Math.log10(count));
}

export interface ClusterBubbleProps {
  count: number;
  /** Separates the bubble from tiles whose colors do not follow the theme. */
  hasBorder: boolean;
}

export function ClusterBubble({ count, hasBorder }: ClusterBubbleProps) {
  const styles = useStyles();
  const diameter = getDiameter(count);
  const haloDiameter = diameter + 2 * HALO_WIDTH;
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.content, { width: haloDiameter, height: haloDiameter }]}>
        <View style={styles.halo} />
        <View style={[styles.bubble, hasBorder && styles.border, { width: diameter, height: diameter }]}>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.count}>
            {count}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  const disc = { borderRadius: radii.pill, backgroundColor: colors.primary };
  return {
    touchTarget: { ...centered, minWidth: MARKER_SIZE, minHeight: MARKER_SIZE },
    content: centered,
    halo: { ...StyleSheet.absoluteFill, ...disc, opacity: 0.26 },
    bubble: { ...centered, ...disc },
    border: { borderWidth: 1.5, borderColor: colors.onPrimary },
    count: { ...typography.secondary, fontWeight: '700', color: colors.onPrimary },
  };
});
