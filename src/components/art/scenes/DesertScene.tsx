import { G, Path } from 'react-native-svg';

import { closeTerrain, type SceneProps } from '../canvas';
import { Grass, Shrubs } from '../plants';
import { Sky } from '../Sky';
import { Tent } from '../Tent';

export function DesertScene({ palette }: SceneProps) {
  return (
    <G>
      <Sky
        palette={palette}
        sun={[212, 132]}
        clouds={[
          [96, 88, 0.6],
          [346, 136, 0.6],
        ]}
        birds={[222, 80]}
      />
      <Path
        d={closeTerrain(
          'M0 180L18 172L22 158H70L120 186L156 182L166 174L168 164H190L193 175L212 186L232 184L240 177L241 166H245L247 177L262 186L350 180L366 170L369 156H430',
        )}
        fill={palette.distant}
      />
      <Path
        d={closeTerrain(
          'M0 204L20 190L44 170L47 130L53 124H74L77 120H112L118 126L120 150L125 151L126 136H131L135 170L160 190L196 206L232 204L258 188L276 168L278 128L280 116H285L287 142L292 143L294 112L299 106H318L324 113L328 166L352 186L392 202L430 198',
        )}
        fill={palette.far}
      />
      <Path
        d="M100 120H112L118 126L120 150L125 151L126 136H131L135 170L160 190L196 206L150 216L118 188L102 170L104 142ZM311 106H318L324 113L328 166L352 186L392 202L352 216L326 186L312 168L314 136ZM283 116H285L287 142L292 143L290 168L284 166ZM62 132H64L66 168H61ZM82 126H84L85 160H81ZM302 116H303.5L305 156H301Z"
        fill={palette.farShade}
      />
      <Path
        d="M44 170H102L106 174H39ZM29 183H113L116 186H25ZM276 168H312L315 172H272ZM264 181H322L324 184H261Z"
        fill={palette.accent}
      />
      <Path d={closeTerrain('M0 208Q70 200 150 208T300 206T430 208')} fill={palette.middle} />
      <Shrubs
        color={palette.near}
        placements={[
          [36, 212, 5],
          [110, 213, 4],
          [178, 216, 5],
          [318, 212, 4],
          [404, 214, 5],
        ]}
      />
      <Path d={closeTerrain('M0 222Q80 214 180 224T340 220T430 222')} fill={palette.near} />
      <Path
        d="M250 207Q226 211 254 218T252 238H288Q300 222 266 216T254 207Z"
        fill={palette.highlight}
        opacity={0.75}
      />
      <Path d={closeTerrain('M0 238Q90 226 190 233T330 238T430 230')} fill={palette.ground} />
      <Path
        d="M360 251Q367 243 361 234L352 226H358L366 233L367 222H372L371 235L383 226H388L374 240Q373 246 378 251Z"
        fill={palette.foliageShade}
      />
      <Shrubs
        color={palette.foliageShade}
        placements={[
          [386, 234, 22],
          [350, 232, 20],
          [378, 218, 22],
        ]}
      />
      <Shrubs
        color={palette.foliage}
        placements={[
          [367, 204, 17],
          [355, 218, 21],
          [343, 230, 13],
          [384, 226, 13],
          [30, 252, 17],
          [98, 248, 9],
          [300, 251, 10],
        ]}
      />
      <Grass
        color={palette.foliageShade}
        placements={[
          [62, 252, 26],
          [68, 253, 18],
          [54, 253, 16],
          [262, 252, 9],
          [410, 252, 12],
        ]}
      />
      <Tent x={168} y={244} />
    </G>
  );
}
