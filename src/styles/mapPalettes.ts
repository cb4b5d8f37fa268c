import type { ColorScheme } from './theme';

/** The colors of the map that the app's palette lacks. */
export interface MapPalette {
  countryBoundary: string;
  river: string;
  park: string;
  road: string;
  highway: string;
  /** These two are drawn over provider tiles, whose brightness is unknown, so they are mid-tones. */
  overlayBoundary: string;
  overlayWater: string;
}

const overlayColors = { overlayBoundary: '#8C8468', overlayWater: '#4E9BB0' };

export const mapPalettes: Record<ColorScheme, MapPalette> = {
  light: {
    ...overlayColors,
    countryBoundary: '#A39A7E',
    river: '#B2D6DE',
    park: '#DCE3C6',
    road: '#FFFFFF',
    highway: '#F3D9A4',
  },
  dark: {
    ...overlayColors,
    countryBoundary: '#54686E',
    river: '#173E4D',
    park: '#13221D',
    road: '#283438',
    highway: '#4A4836',
  },
};
