import Svg, { Path, Rect } from 'react-native-svg';

import type { MapType } from '../../domain/preferences';
import { MAP_PREVIEW_PALETTES } from '../../styles/mapPreviewPalettes';

const WOODS =
  'M0 0H92C96 14 80 20 74 32S52 54 34 50 8 56 0 52ZM150 0H200V26C186 32 176 22 164 20S148 8 150 0Z';
const CONTOURS =
  'M36 24C36 18 46 15 51 19S46 32 40 30 36 26 36 24ZM26 25C25 13 48 6 59 14S54 39 41 38 27 32 26 25ZM15 26C13 6 52-4 68 9S62 46 42 45 16 38 15 26ZM160 0C162 12 182 18 200 15M172 0C176 7 190 8 200 6';
const LAKE = 'M134 72C130 58 144 48 158 50S182 38 200 44V72Z';
const RIVER = 'M148 54C138 44 142 34 132 26S126 8 128 0';
const ROADS = 'M98 40C104 52 100 62 106 72M112 30C130 40 160 36 200 33M56 58C50 62 48 68 50 72';
const HIGHWAY = 'M0 62C30 64 66 60 90 46S116 18 112 0';

/** One drawn valley in the colors of `mapType`. It fills its parent. */
export function MapPreview({ mapType }: { mapType: MapType }) {
  const palette = MAP_PREVIEW_PALETTES[mapType];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 200 72" preserveAspectRatio="xMidYMid slice">
      <Rect width={200} height={72} fill={palette.land} />
      <Path d={WOODS} fill={palette.woods} />
      <Path d={CONTOURS} fill="none" stroke={palette.contour} />
      <Path d={LAKE} fill={palette.water} />
      <Path d={RIVER} fill="none" stroke={palette.water} strokeWidth={2.5} />
      <Path d={ROADS} fill="none" stroke={palette.road} strokeWidth={2.5} />
      <Path d={HIGHWAY} fill="none" stroke={palette.highway} strokeWidth={4.5} />
    </Svg>
  );
}
