import { memo, type ComponentType } from 'react';
import Svg from 'react-native-svg';

import type { Landscape } from '../../domain/site';
import { LANDSCAPE_PALETTES } from '../../styles/landscapePalettes';
import { useTheme } from '../../styles/theme';
import { CANVAS, type SceneProps } from './canvas';
import { AlpineScene } from './scenes/AlpineScene';
import { DesertScene } from './scenes/DesertScene';
import { ForestScene } from './scenes/ForestScene';
import { PrairieScene } from './scenes/PrairieScene';
import { WatersideScene } from './scenes/WatersideScene';

const SCENES: Record<Landscape, ComponentType<SceneProps>> = {
  forest: ForestScene,
  desert: DesertScene,
  alpine: AlpineScene,
  waterside: WatersideScene,
  prairie: PrairieScene,
};

/** A decorative drawing that covers its parent, cropped at the sides or the top. */
export const LandscapeArt = memo(function LandscapeArt({ landscape }: { landscape: Landscape }) {
  const { scheme } = useTheme();
  const Scene = SCENES[landscape];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Scene palette={LANDSCAPE_PALETTES[landscape][scheme]} />
    </Svg>
  );
});
