import type { Landscape } from '../domain/site';
import type { ColorScheme } from './theme';

/** The terrain colors run from the farthest layer to the nearest. */
export interface LandscapePalette {
  skyTop: string;
  skyMiddle: string;
  skyHorizon: string;
  distant: string;
  far: string;
  farShade: string;
  middle: string;
  near: string;
  ground: string;
  foliage: string;
  foliageShade: string;
  /** Snow, ripples or a dirt track. */
  highlight: string;
  /** Shaded snow, water, rock strata, grass or flowers. */
  accent: string;
}

export const SKY_COLORS = { sun: '#FFFBEA', cloud: '#FFFFFF', moon: '#F8ECC8', star: '#FFF8E2' } as const;

export const TENT_PALETTES = {
  light: { front: '#F8BE35', side: '#DE9412', door: '#6E4410', shadow: '#0E1517', glow: '#FFC94D' },
  dark: { front: '#F2B01E', side: '#C07C12', door: '#FFF0B8', shadow: '#000000', glow: '#FFC94D' },
} as const satisfies Record<ColorScheme, Record<string, string>>;

/** The dark scheme shows each landscape at night. */
export const LANDSCAPE_PALETTES: Record<Landscape, Record<ColorScheme, LandscapePalette>> = {
  forest: {
    light: {
      skyTop: '#B4DEDC',
      skyMiddle: '#DDEBD6',
      skyHorizon: '#FCE9BE',
      distant: '#BCD8C6',
      far: '#97C4B5',
      farShade: '#86B8AB',
      middle: '#62A398',
      near: '#3A857E',
      ground: '#226C69',
      foliage: '#135557',
      foliageShade: '#0C4348',
      highlight: '#FBF3DA',
      accent: '#8FB88F',
    },
    dark: {
      skyTop: '#0B1B2B',
      skyMiddle: '#153547',
      skyHorizon: '#336A6E',
      distant: '#2A5A63',
      far: '#224E58',
      farShade: '#1E4752',
      middle: '#19404A',
      near: '#14353E',
      ground: '#17393B',
      foliage: '#0C252C',
      foliageShade: '#081C22',
      highlight: '#5C9396',
      accent: '#2B5450',
    },
  },
  alpine: {
    light: {
      skyTop: '#A6D2E6',
      skyMiddle: '#D3E6EA',
      skyHorizon: '#FBE6CF',
      distant: '#BBCFDD',
      far: '#93AEC6',
      farShade: '#7290B0',
      middle: '#5B8E9F',
      near: '#5C9E88',
      ground: '#387F70',
      foliage: '#1A5A5E',
      foliageShade: '#11464E',
      highlight: '#FFFFFF',
      accent: '#D5E2F0',
    },
    dark: {
      skyTop: '#0C1530',
      skyMiddle: '#1C2B52',
      skyHorizon: '#454C7E',
      distant: '#363F6C',
      far: '#3C4C78',
      farShade: '#29365D',
      middle: '#1E3050',
      near: '#1C3A48',
      ground: '#17323C',
      foliage: '#0D202E',
      foliageShade: '#091824',
      highlight: '#BCC9E8',
      accent: '#7C8CB9',
    },
  },
  desert: {
    light: {
      skyTop: '#B5DDDB',
      skyMiddle: '#F4E6C8',
      skyHorizon: '#FBCE9B',
      distant: '#EDB896',
      far: '#DB875A',
      farShade: '#BC6545',
      middle: '#CE7850',
      near: '#B65F3E',
      ground: '#96482F',
      foliage: '#48634A',
      foliageShade: '#354D3D',
      highlight: '#EFB586',
      accent: '#E9A273',
    },
    dark: {
      skyTop: '#121B33',
      skyMiddle: '#3B3150',
      skyHorizon: '#A45B4E',
      distant: '#75444B',
      far: '#62363C',
      farShade: '#472833',
      middle: '#4C2A32',
      near: '#3B222B',
      ground: '#33212A',
      foliage: '#171A21',
      foliageShade: '#10131A',
      highlight: '#6B4143',
      accent: '#764446',
    },
  },
  waterside: {
    light: {
      skyTop: '#B2DCE6',
      skyMiddle: '#E3EBDF',
      skyHorizon: '#FDDFBC',
      distant: '#BDD3D2',
      far: '#93BDBF',
      farShade: '#7DADB4',
      middle: '#4F9494',
      near: '#E8D6A8',
      ground: '#2F7A6D',
      foliage: '#15595B',
      foliageShade: '#0D464C',
      highlight: '#FFF8E4',
      accent: '#6DBAC2',
    },
    dark: {
      skyTop: '#0A1830',
      skyMiddle: '#15335A',
      skyHorizon: '#3C6C8C',
      distant: '#2F587A',
      far: '#264A6B',
      farShade: '#1F3E5E',
      middle: '#15324A',
      near: '#3B5461',
      ground: '#16333C',
      foliage: '#0B202C',
      foliageShade: '#071822',
      highlight: '#D9DCC6',
      accent: '#1B4463',
    },
  },
  prairie: {
    light: {
      skyTop: '#A9D6E4',
      skyMiddle: '#D8EAE2',
      skyHorizon: '#FDEEC4',
      distant: '#C9D5BC',
      far: '#DAD597',
      farShade: '#C8C885',
      middle: '#B6C076',
      near: '#8CAB62',
      ground: '#5C8C55',
      foliage: '#3D7550',
      foliageShade: '#2A5E47',
      highlight: '#F4E7B4',
      accent: '#FCE08A',
    },
    dark: {
      skyTop: '#0E1730',
      skyMiddle: '#242F58',
      skyHorizon: '#6F6180',
      distant: '#4B4D6E',
      far: '#3B4860',
      farShade: '#334158',
      middle: '#2C4150',
      near: '#233A43',
      ground: '#1B3236',
      foliage: '#11242B',
      foliageShade: '#0B1B22',
      highlight: '#55616C',
      accent: '#E9E29A',
    },
  },
};
