export const MAP_TYPES = ['roadmap', 'satellite', 'terrain', 'osm'] as const;
export type MapType = (typeof MAP_TYPES)[number];

export const UNIT_SYSTEMS = ['mi', 'km'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const LIST_SORTS = ['distance', 'name'] as const;
export type ListSort = (typeof LIST_SORTS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Preferences {
  mapType: MapType;
  units: Units;
  listSort: ListSort;
  theme: ThemePreference;
}

export const DEFAULT_PREFERENCES: Preferences = {
  mapType: 'roadmap',
  units: 'mi',
  listSort: 'distance',
  theme: 'system',
};
