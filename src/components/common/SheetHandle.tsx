import { View } from 'react-native';

import { radii } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

export const SHEET_HANDLE_HEIGHT = 16;

/** Decorative. The library's own handle is announced as a slider that adjusts nothing. */
export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
}));
