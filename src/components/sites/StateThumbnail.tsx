import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Coordinate } from '../../domain/geo';
import { getStateShape } from '../../domain/stateShape';
import { radii } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { TONES, type ToneName } from '../../styles/tones';

const SIZE = 64;

/** The shape fills 0 to 100; the margin leaves room for a dot on the border. */
const VIEW_BOX = '-22 -22 144 144';

interface StateThumbnailProps {
  site: Coordinate & { state: string };
  tone: ToneName;
}

/** The outline of the site's state with a dot at the site. */
export function StateThumbnail({ site, tone }: StateThumbnailProps) {
  const { colors } = useTheme();
  const color = colors[TONES[tone].foreground];
  const shape = getStateShape(site.state, site);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      {shape && (
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
          <Path
            d={shape.path}
            fill={color}
            fillOpacity={0.14}
            stroke={color}
            strokeOpacity={0.55}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cx={shape.x} cy={shape.y} r={9} fill={color} stroke={colors.surface} strokeWidth={3.5} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { width: SIZE, height: SIZE, borderRadius: radii.tile } });
