import { G, Path } from 'react-native-svg';

import { closeTerrain, type SceneProps } from '../canvas';
import { Grass, Pines, Shrubs, WoodedRidge } from '../plants';
import { Sky } from '../Sky';
import { Tent } from '../Tent';

export function ForestScene({ palette }: SceneProps) {
  return (
    <G>
      <Sky
        palette={palette}
        sun={[246, 116]}
        clouds={[
          [96, 100, 0.85],
          [330, 128, 0.6],
        ]}
        birds={[168, 88]}
      />
      <Path
        d={closeTerrain(
          'M0 140Q30 122 56 128T118 136Q150 118 172 128T232 146Q282 126 312 136T372 134Q402 120 430 130',
        )}
        fill={palette.distant}
      />
      <Path
        d={closeTerrain(
          'M0 166Q44 158 84 140Q108 128 130 139Q186 168 236 168Q290 164 326 148Q346 139 368 148Q402 162 430 160',
        )}
        fill={palette.far}
      />
      <Path
        d="M108 134Q120 134 130 139Q186 168 236 168L170 190Q150 168 128 160T108 134ZM348 144Q358 144 368 148Q402 162 430 160V190H396Q382 168 364 162T348 144Z"
        fill={palette.farShade}
      />
      <WoodedRidge
        color={palette.middle}
        treeSpacing={6.5}
        getTreeHeight={() => 10}
        getGroundY={(x) => 188 + 11 * Math.sin(x / 72 - 2.2)}
      />
      <WoodedRidge
        color={palette.near}
        treeSpacing={11}
        getTreeHeight={() => 19}
        getGroundY={(x) => 214 + 9 * Math.sin(x / 66 - 0.9)}
      />
      <Path d={closeTerrain('M0 232Q90 238 170 229T310 232T430 226')} fill={palette.ground} />
      <Path
        d="M186 244Q176 250 204 256T196 280H250Q262 260 222 253Q198 249 198 244Z"
        fill={palette.highlight}
        opacity={0.25}
      />
      <Pines
        palette={palette}
        placements={[
          [108, 244, 58],
          [14, 256, 104],
          [80, 252, 84],
          [46, 266, 136],
          [312, 244, 54],
          [340, 252, 82],
          [416, 256, 100],
          [380, 266, 128],
        ]}
      />
      <Shrubs
        color={palette.foliage}
        placements={[
          [126, 252, 11],
          [290, 250, 9],
        ]}
      />
      <Grass
        color={palette.accent}
        placements={[
          [148, 250, 8],
          [264, 252, 9],
        ]}
      />
      <Tent x={192} y={243} />
    </G>
  );
}
