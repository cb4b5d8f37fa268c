import { StyleSheet, View, type DimensionValue } from 'react-native';

import { spacing } from '../../styles/metrics';
import { SkeletonShape } from './Skeleton';

interface SkeletonRowProps {
  height: number;
  titleWidth: DimensionValue;
}

/** The outline of an icon badge beside two lines of text. */
export function SkeletonRow({ height, titleWidth }: SkeletonRowProps) {
  return (
    <View style={[styles.row, { height }]}>
      <SkeletonShape width={36} height={36} />
      <View style={styles.lines}>
        <SkeletonShape width={titleWidth} height={12} />
        <SkeletonShape width="28%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
