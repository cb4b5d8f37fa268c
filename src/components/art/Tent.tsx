import { useId } from 'react';
import { Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { TENT_PALETTES } from '../../styles/landscapePalettes';
import { useTheme } from '../../styles/theme';

/** The gold tent of the app icon, lit from inside at night. `x` and `y` locate the base of its door. */
export function Tent({ x, y }: { x: number; y: number }) {
  const gradientId = useId();
  const { scheme } = useTheme();
  const colors = TENT_PALETTES[scheme];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse cx={10} cy={0} rx={40} ry={3.5} fill={colors.shadow} opacity={0.18} />
      {scheme === 'dark' && (
        <G>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={colors.glow} stopOpacity={0.42} />
              <Stop offset={0.5} stopColor={colors.glow} stopOpacity={0.12} />
              <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse cx={4} cy={-6} rx={70} ry={40} fill={`url(#${gradientId})`} />
        </G>
      )}
      <Path d="M0-32Q12-29 23-30Q31-14 42-3L20 0Z" fill={colors.side} />
      <Path d="M0-32Q8-14 21 0H-21Q-8-14 0-32Z" fill={colors.front} />
      <Path d="M0-21Q2-8 8 0H-8Q-2-8 0-21Z" fill={colors.door} />
      <Path
        d="M0-35V-31L-31 0M23-33V-30L50-3"
        fill="none"
        stroke={colors.front}
        strokeWidth={0.8}
        strokeLinecap="round"
        opacity={0.8}
      />
    </G>
  );
}
