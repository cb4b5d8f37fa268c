import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { SKY_COLORS } from '../../styles/landscapePalettes';
import { useTheme } from '../../styles/theme';
import { CANVAS, getNoise, type SceneProps } from './canvas';

const HORIZON_Y = 200;
const CLOUD = 'M0 0a6 6 0 0 1 6-6h5a10 10 0 0 1 14-8a14 14 0 0 1 25 2a8 8 0 0 1 9 6h7a6 6 0 0 1 6 6Z';
const BIRDS = 'M0 0q4-4 7 1q3-5 7-2M19-9q3-3 5.5 1q2.5-4 5.5-1.5M25 6q2.5-2.5 4.5 1q2-3.5 4.5-1';
const CRESCENT = 'M-3-14.7A15 15 0 1 0 14.4 4.2A12.9 12.9 0 0 1-3-14.7Z';
const SPARKLE = 'q.6 3.4 4 4q-3.4.6-4 4q-.6-3.4-4-4q3.4-.6 4-4Z';

/** Zero-length segments, which a round line cap draws as dots. They start below the status bar. */
function buildStarsPath(count: number, seed: number): string {
  return Array.from({ length: count }, (_, index) => {
    const x = ((index + getNoise(seed + index)) / count) * CANVAS.width;
    return `M${x.toFixed(1)} ${(54 + getNoise(seed + index + 0.5) * 110).toFixed(1)}h.01`;
  }).join('');
}

interface SkyProps extends SceneProps {
  /** The center of the sun or the moon. */
  sun: readonly [x: number, y: number];
  clouds: readonly (readonly [x: number, y: number, scale: number])[];
  birds: readonly [x: number, y: number];
}

export function Sky({ palette, sun: [sunX, sunY], clouds, birds }: SkyProps) {
  const gradientId = useId();
  const isNight = useTheme().scheme === 'dark';
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={HORIZON_Y} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={palette.skyTop} />
          <Stop offset={0.52} stopColor={palette.skyMiddle} />
          <Stop offset={1} stopColor={palette.skyHorizon} />
        </LinearGradient>
      </Defs>
      <Rect width={CANVAS.width} height={CANVAS.height} fill={`url(#${gradientId})`} />
      {isNight ? (
        <G>
          <Path
            d={buildStarsPath(46, 1)}
            stroke={SKY_COLORS.star}
            strokeOpacity={0.45}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
          <Path
            d={buildStarsPath(13, 90)}
            stroke={SKY_COLORS.star}
            strokeOpacity={0.85}
            strokeWidth={1.9}
            strokeLinecap="round"
          />
          <Path d={`M104 70${SPARKLE}M208 56${SPARKLE}`} fill={SKY_COLORS.star} />
          <G fill={SKY_COLORS.moon} transform={`translate(${sunX} ${sunY - 14})`}>
            <Circle r={38} opacity={0.035} />
            <Circle r={26} opacity={0.05} />
            <Path d={CRESCENT} />
          </G>
        </G>
      ) : (
        <G>
          <G fill={SKY_COLORS.sun} transform={`translate(${sunX} ${sunY})`}>
            <Circle r={50} opacity={0.2} />
            <Circle r={35} opacity={0.32} />
            <Circle r={22} />
          </G>
          {clouds.map(([x, y, scale]) => (
            <Path
              key={x}
              d={CLOUD}
              fill={SKY_COLORS.cloud}
              opacity={0.7}
              transform={`translate(${x} ${y}) scale(${scale})`}
            />
          ))}
          <Path
            d={BIRDS}
            fill="none"
            stroke={palette.foliageShade}
            strokeOpacity={0.55}
            strokeWidth={1.2}
            strokeLinecap="round"
            transform={`translate(${birds.join(' ')})`}
          />
        </G>
      )}
    </G>
  );
}
