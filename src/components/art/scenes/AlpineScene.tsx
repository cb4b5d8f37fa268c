import { G, Path } from 'react-native-svg';

import { closeTerrain, type SceneProps } from '../canvas';
import { Grass, Pines, WoodedRidge } from '../plants';
import { Sky } from '../Sky';
import { Tent } from '../Tent';

export function AlpineScene({ palette }: SceneProps) {
  return (
    <G>
      <Sky
        palette={palette}
        sun={[248, 108]}
        clouds={[
          [84, 96, 0.7],
          [352, 132, 0.7],
        ]}
        birds={[128, 70]}
      />
      <Path
        d={closeTerrain(
          'M0 140L22 124L46 142L84 150L118 122L150 150L250 142L276 126L300 146L372 150L404 122L430 142',
        )}
        fill={palette.distant}
      />
      <Path
        d={closeTerrain(
          'M0 176L34 152L46 154L76 122L98 146L110 150L142 108L152 106L178 72L200 102L210 104L236 142L262 162L290 138L298 138L322 114L350 146L362 148L396 174L430 162',
        )}
        fill={palette.far}
      />
      <Path
        d="M178 72L200 102L210 104L236 142L262 162L286 210H204L186 172L194 148L176 122L184 100ZM76 122L98 146L110 150L128 210H92L76 170L82 148ZM322 114L350 146L362 148L396 174L416 210H344L324 174L330 150L320 136Z"
        fill={palette.farShade}
      />
      <Path
        d="M178 72L184 100L176 122L168 114L158 132L152 120L130 134L134 119L142 108L152 106ZM76 122L80 141L72 138L64 148L62 141L54 146ZM322 114L320 136L312 134L304 146L298 138Z"
        fill={palette.highlight}
      />
      <Path
        d="M178 72L200 102L210 104L226 128L212 122L210 136L196 120L190 130L176 122L184 100ZM76 122L96 144L87 141L82 148ZM322 114L346 141L336 138L334 148L320 136Z"
        fill={palette.accent}
      />
      <Path
        d="M142 146L128 170L138 164L132 186L150 158ZM296 156L282 180L292 174L290 188L302 166ZM50 164L38 184L54 172Z"
        fill={palette.farShade}
        opacity={0.5}
      />
      <WoodedRidge
        color={palette.middle}
        treeSpacing={6.5}
        getTreeHeight={() => 10}
        getGroundY={(x) => 200 + 11 * Math.sin(x / 70 - 1.6)}
      />
      <Path d={closeTerrain('M0 210Q70 206 150 220T300 216T430 212')} fill={palette.near} />
      <Path d={closeTerrain('M0 238Q80 244 170 234T320 236T430 230')} fill={palette.ground} />
      <Pines
        palette={palette}
        placements={[
          [104, 226, 28],
          [88, 228, 38],
          [22, 258, 88],
          [56, 258, 64],
          [332, 222, 26],
          [362, 254, 58],
          [420, 254, 66],
          [392, 262, 92],
        ]}
      />
      <Path
        d="M126 249L131 239L142 235L152 241L155 249ZM158 250L161 245L168 244L172 250Z"
        fill={palette.far}
      />
      <Path d="M142 235L152 241L155 249H141L144 242ZM168 244L172 250H166Z" fill={palette.farShade} />
      <Grass
        color={palette.foliage}
        placements={[
          [118, 251, 9],
          [188, 252, 7],
          [306, 250, 9],
        ]}
      />
      <Tent x={232} y={244} />
    </G>
  );
}
