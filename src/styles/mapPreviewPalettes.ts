import type { MapType } from '../domain/preferences';

interface MapPreviewPalette {
  land: string;
  woods: string;
  water: string;
  highway: string;
  road: string;
  /** Contour lines; `none` on a map type without relief. */
  contour: string;
}

export const MAP_PREVIEW_PALETTES: Record<MapType, MapPreviewPalette> = {
  roadmap: {
    land: '#EDE8D8',
    woods: '#DFE3C8',
    water: '#A9D2DA',
    highway: '#FFFFFF',
    road: '#FFFFFF',
    contour: 'none',
  },
  satellite: {
    land: '#6F6C45',
    woods: '#31492F',
    water: '#1C4658',
    highway: '#C9BE9A',
    road: '#A39A76',
    contour: '#263B26',
  },
  terrain: {
    land: '#E3E8C8',
    woods: '#C2D8A6',
    water: '#9CCBDD',
    highway: '#FFFFFF',
    road: '#F7F7EC',
    contour: '#8FA672',
  },
  osm: {
    land: '#F2EFE9',
    woods: '#ADD19E',
    water: '#AAD3DF',
    highway: '#E892A2',
    road: '#F6C98F',
    contour: 'none',
  },
};
