import { Circle, G, Path } from 'react-native-svg';

import { closeTerrain, type SceneProps } from '../canvas';
import { Grass, Shrubs } from '../plants';
import { Sky } from '../Sky';
import { Tent } from '../Tent';

const WINDMILL_BLADE_ANGLES = [0, 36, 72, 108, 144, 180, 216, 252, 288, 324];

export function PrairieScene({ palette }: SceneProps) {
  return (
    <G>
      <Sky
        palette={palette}
        sun={[232, 140]}
        clouds={[
          [84, 112, 1.3],
          [268, 132, 0.9],
          [6, 150, 0.7],
          [200, 76, 0.55],
        ]}
        birds={[252, 88]}
      />
      <Path
        d={closeTerrain(
          'M0 178L40 174L54 164H96L112 174L170 178L300 174L332 170L344 161H372L388 172L430 176',
        )}
        fill={palette.distant}
      />
      <Path d={closeTerrain('M0 186Q70 172 150 184T290 182T430 186')} fill={palette.far} />
      <Path d={closeTerrain('M0 204Q120 204 220 194T430 190')} fill={palette.farShade} />
      <Shrubs
        color={palette.near}
        placements={[
          [196, 197, 7],
          [208, 196, 5],
          [392, 190, 6],
        ]}
      />
      <Path d={closeTerrain('M0 196Q70 188 160 204T310 210T430 204')} fill={palette.middle} />
      <Path d={closeTerrain('M0 226Q110 228 220 216T430 216')} fill={palette.near} />
      <Path
        d="M150 202Q176 208 152 216T150 244H188Q146 228 168 217T155 203Z"
        fill={palette.highlight}
        opacity={0.8}
      />
      <G transform="translate(326 164)" fill={palette.foliageShade}>
        <Path
          d="M-9 50L0 0L9 50M-3 17H3L-5.5 32H5.5L-8 46M0 0H19"
          fill="none"
          stroke={palette.foliageShade}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
        <Path d="M16-1.5L25-5V5L16 1.5Z" />
        {WINDMILL_BLADE_ANGLES.map((angle) => (
          <Path key={angle} d="M0 0L-2.4-13H2.4Z" transform={`rotate(${angle})`} />
        ))}
      </G>
      <Path d={closeTerrain('M0 232Q90 228 190 235T330 234T430 232')} fill={palette.ground} />
      <G fill={palette.foliageShade}>
        <Circle cx={92} cy={196} r={19} />
        <Circle cx={52} cy={200} r={16} />
        <Circle cx={72} cy={190} r={22} />
        <Path d="M63 246Q68 230 66 210H73Q72 232 78 246Z" />
      </G>
      <G fill={palette.foliage}>
        <Circle cx={42} cy={190} r={17} />
        <Circle cx={64} cy={172} r={22} />
        <Circle cx={88} cy={180} r={16} />
      </G>
      <Grass
        color={palette.foliage}
        placements={[
          [12, 258, 26],
          [34, 256, 16],
          [112, 252, 12],
          [168, 253, 9],
          [300, 252, 11],
          [362, 256, 18],
          [388, 258, 28],
          [416, 258, 22],
        ]}
      />
      <Path
        d="M8 231h.01M24 237h.01M110 239h.01M132 246h.01M306 242h.01M340 246h.01M360 237h.01M384 229h.01M401 235h.01M413 235h.01"
        stroke={palette.accent}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
      <Tent x={226} y={244} />
    </G>
  );
}
