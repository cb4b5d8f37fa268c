import type { MapType } from '../../src/domain/preferences';
import { getShapeColors, type ShapeColors } from '../../src/platform/mapDrawing/shapeColors';
import type { Theme } from '../../src/styles/theme';

/** How the preview imitates a map type. The phone draws the provider's tiles instead. */
export interface MapLook {
  shapeColors: ShapeColors;
  labelColor: string;
  boundaryDashes?: string;
  /** Noise that suggests imagery or relief. It is not geography. */
  texture?: 'imagery' | 'relief';
}

const TILE_LOOKS: Record<Exclude<MapType, 'roadmap'>, MapLook> = {
  satellite: {
    shapeColors: {
      land: '#3D4A2C',
      lake: '#0C2740',
      river: '#16394F',
      stateLine: '#C9CDB8',
      countryLine: '#F1EFDF',
    },
    labelColor: '#FFFFFF',
    texture: 'imagery',
  },
  terrain: {
    shapeColors: {
      land: '#D5E2BB',
      lake: '#9CCBE3',
      river: '#86BBD8',
      stateLine: '#8E957C',
      countryLine: '#6C735D',
    },
    labelColor: '#39422F',
    texture: 'relief',
  },
  osm: {
    shapeColors: {
      land: '#F7F5F1',
      lake: '#AAD3DF',
      river: '#AAD3DF',
      stateLine: '#A97FA6',
      countryLine: '#8D618B',
    },
    labelColor: '#222222',
    boundaryDashes: '6 3 1 3',
  },
};

export function getMapLook(mapType: MapType, theme: Theme): MapLook {
  return mapType === 'roadmap'
    ? { shapeColors: getShapeColors(theme), labelColor: theme.colors.textSecondary }
    : TILE_LOOKS[mapType];
}
