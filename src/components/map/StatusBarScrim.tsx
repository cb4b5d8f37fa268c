import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';

/** Fades the map under the status bar, so that its text stays legible over markers and satellite imagery. */
export function StatusBarScrim() {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().top + spacing.xl;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.mapLand} stopOpacity={1} />
            <Stop offset="0.55" stopColor={colors.mapLand} stopOpacity={0.9} />
            <Stop offset="1" stopColor={colors.mapLand} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
