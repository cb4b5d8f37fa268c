import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/metrics';

const COLUMN_COUNT = 3;

/** One large tile beside two small ones, then rows of three. A short row stretches, so there is no hole. */
export function MosaicLayout({ tiles }: { tiles: ReactElement[] }) {
  const rowStartIndexes = tiles
    .map((_, index) => index)
    .filter((index) => index > 0 && index % COLUMN_COUNT === 0);
  return (
    <View style={styles.mosaic}>
      <View style={[styles.row, styles.firstRow]}>
        <View style={styles.largeTile}>{tiles[0]}</View>
        {tiles.length > 1 && <View style={styles.sideColumn}>{tiles.slice(1, COLUMN_COUNT)}</View>}
      </View>
      {rowStartIndexes.map((startIndex) => (
        <View key={startIndex} style={styles.row}>
          {tiles.slice(startIndex, startIndex + COLUMN_COUNT)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { gap: spacing.xs, borderRadius: radii.tile, overflow: 'hidden' },
  row: { aspectRatio: COLUMN_COUNT, flexDirection: 'row', gap: spacing.xs },
  firstRow: { aspectRatio: COLUMN_COUNT / 2 },
  // The basis stands for the gap between the two columns that the tile spans.
  largeTile: { flexGrow: 2, flexBasis: spacing.xs },
  sideColumn: { flex: 1, gap: spacing.xs },
});
