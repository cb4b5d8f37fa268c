import { AMENITIES, type Amenity, type LandType } from './site';

export const MAX_DISTANCE_MI = 500;
export const MAX_ELEVATION_FT = 12000;

/** An amenity flag of `false` means that its filter is off. */
export interface FilterSettings extends Record<Amenity, boolean> {
  /** 0 means any distance. */
  maxDistanceMi: number;
  /** Empty means any land type. */
  landTypes: LandType[];
  hideHikeAndBoatIn: boolean;
  /** 0 is January. */
  comfortableMonth: number | null;
  /** While either limit is set, a site of unknown elevation does not match. */
  minElevationFt: number | null;
  maxElevationFt: number | null;
}

export const DEFAULT_FILTERS: FilterSettings = {
  water: false,
  toilets: false,
  bigRig: false,
  tent: false,
  pets: false,
  fire: false,
  cellSignal: false,
  maxDistanceMi: 0,
  landTypes: [],
  hideHikeAndBoatIn: false,
  comfortableMonth: null,
  minElevationFt: null,
  maxElevationFt: null,
};

/** The distance limit is ignored, and therefore not counted, without an origin. */
export function countActiveFilters(filters: FilterSettings, hasOrigin: boolean): number {
  return [
    ...AMENITIES.map((amenity) => filters[amenity]),
    hasOrigin && filters.maxDistanceMi > 0,
    filters.landTypes.length > 0,
    filters.hideHikeAndBoatIn,
    filters.comfortableMonth !== null,
    filters.minElevationFt !== null || filters.maxElevationFt !== null,
  ].filter(Boolean).length;
}
