import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { CANVAS, closeTerrain, type SceneProps } from '../canvas';
import { Grass, Pines, WoodedRidge } from '../plants';
import { Sky } from '../Sky';
import { Tent } from '../Tent';

const WATERLINE_Y = 186;

/** Mirrors the far shore in the waterline at 60% of its height. */
const REFLECTION_TRANSFORM = `translate(0 ${WATERLINE_Y * 1.6}) scale(1 -0.6)`;

function FarShore({ palette }: SceneProps) {
  return (
    <G>
      <Path
        d="M0 150Q40 150 70 158Q150 160 190 140Q204 133 218 142Q250 164 280 160Q330 150 366 134Q398 122 430 138V186H0Z"
        fill={palette.distant}
      />
      <Path
        d="M0 152L40 146L92 118Q102 113 112 120L146 146L170 150L246 186H290L342 156Q352 151 362 155L430 168V186H0Z"
        fill={palette.far}
      />
      <Path
        d="M100 116Q106 116 112 120L146 146L170 150L246 186H150L116 158L118 142ZM352 153L362 155L430 168V186H384L360 172Z"
        fill={palette.farShade}
      />
      <WoodedRidge
        color={palette.middle}
        treeSpacing={6.5}
        bottomY={WATERLINE_Y}
        getGroundY={(x) => WATERLINE_Y - Math.max(0, Math.abs(x - 262) - 36) / 16}
        getTreeHeight={(x) => Math.min(12, Math.max(0, Math.abs(x - 262) - 36) / 3)}
      />
    </G>
  );
}

export function WatersideScene({ palette }: SceneProps) {
  const gradientId = useId();
  return (
    <G>
      <Sky
        palette={palette}
        sun={[258, 132]}
        clouds={[
          [110, 96, 0.8],
          [344, 122, 0.55],
        ]}
        birds={[190, 94]}
      />
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.skyMiddle} />
          <Stop offset={0.7} stopColor={palette.accent} />
        </LinearGradient>
      </Defs>
      <Rect
        y={WATERLINE_Y}
        width={CANVAS.width}
        height={CANVAS.height - WATERLINE_Y}
        fill={`url(#${gradientId})`}
      />
      <FarShore palette={palette} />
      <G opacity={0.35} transform={REFLECTION_TRANSFORM}>
        <FarShore palette={palette} />
      </G>
      <Path
        d="M238 191H278M244 198H274M236 205H266M272 205H280M248 212H272M252 220H264"
        stroke={palette.highlight}
        strokeOpacity={0.85}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path
        d="M120 200H156M170 210H194M330 202H368M352 216H378M288 246H330M312 251H346"
        stroke={palette.highlight}
        strokeOpacity={0.4}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Path
        d="M280 231Q288 236 308 236T338 231Q338 243 324 243H294Q280 243 280 231Z"
        fill={palette.foliageShade}
      />
      <Path d={closeTerrain('M0 220Q90 216 170 228T262 254Q300 266 430 258')} fill={palette.near} />
      <Path d={closeTerrain('M0 218Q90 214 160 229T240 256Q290 274 430 264')} fill={palette.ground} />
      <Pines
        palette={palette}
        placements={[
          [96, 236, 56],
          [12, 250, 92],
          [72, 246, 76],
          [42, 262, 124],
        ]}
      />
      <Path
        d="M386 266Q386 240 381 222M397 266Q397 236 399 210M409 266Q409 244 416 226"
        fill="none"
        stroke={palette.foliage}
        strokeWidth={1.3}
      />
      <Path
        d="M381.5 224L383.5 233M399 214L398.4 224M415 229L412.6 237"
        stroke={palette.foliageShade}
        strokeWidth={4.4}
        strokeLinecap="round"
      />
      <Grass
        color={palette.foliage}
        placements={[
          [376, 268, 28],
          [402, 270, 36],
          [424, 270, 32],
          [108, 252, 9],
          [208, 254, 8],
        ]}
      />
      <Tent x={146} y={244} />
    </G>
  );
}
