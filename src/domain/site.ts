import type { CompassPoint, Coordinate } from './geo';

/** In display order. */
export const AMENITIES = ['water', 'toilets', 'bigRig', 'tent', 'pets', 'fire', 'cellSignal'] as const;
export type Amenity = (typeof AMENITIES)[number];

/** `null` means not reported, which is different from `false`. */
export type AmenityFlags = Record<Amenity, boolean | null>;

export const LAND_TYPES = ['BLM', 'USFS', 'other'] as const;
export type LandType = (typeof LAND_TYPES)[number];

export const ACCESS_MODES = ['drive', 'highClearance', 'hike', 'boat'] as const;
export type AccessMode = (typeof ACCESS_MODES)[number];

/** Selects the header drawing. It is never displayed as a fact. */
export const LANDSCAPES = ['forest', 'desert', 'alpine', 'waterside', 'prairie'] as const;
export type Landscape = (typeof LANDSCAPES)[number];

export const LTE_CARRIERS = ['AT&T', 'T-Mobile', 'Verizon'] as const;
export type LteCarrier = (typeof LTE_CARRIERS)[number];

export const PUBLISHERS = [
  'Forest Service',
  'Bureau of Land Management',
  'National Park Service',
  'Recreation.gov',
  'Recreation Sites and Trails BC',
  'OpenStreetMap',
] as const;
export type Publisher = (typeof PUBLISHERS)[number];

export interface SiteSource {
  publisher: Publisher;
  url: string | null;
  /** ISO date, `YYYY-MM-DD`. */
  capturedOn: string;
}

export interface NearestTown {
  name: string;
  /** Present only when the town is in a different state or province from the site. */
  state?: string;
  distanceMi: number;
  /** The direction from the town to the site. */
  bearing: CompassPoint;
}

/** Estimated monthly normals: twelve whole degrees each, January first. */
export interface Climate {
  highsF: number[];
  lowsF: number[];
}

export interface SupplyPoint extends Coordinate {
  name: string | null;
}

interface SiteCore extends Coordinate, AmenityFlags {
  id: string;
  name: string;
  /** Postal code of the state or province. */
  state: string;
  country: string;
  elevationFt: number | null;
  landType: LandType;
  accessMode: AccessMode | null;
  landscape: Landscape;
}

/** One record of `sites.json`. */
export interface Site extends SiteCore {
  stayLimitDays: number | null;
  description: string;
  dataVersion: string;
  maxVehicleLengthFt: number | null;
  campsiteCount: number | null;
  /** Display text such as "May to October" or "All year". */
  season: string | null;
  permitRequired: boolean | null;
  nearestTown: NearestTown | null;
  /** `null` outside the FCC reporting area; empty where no carrier reports coverage. */
  lteCarriers: LteCarrier[] | null;
  /** IANA time zone name. */
  timeZone: string;
  climate: Climate | null;
  dumpStation: SupplyPoint | null;
  waterFill: SupplyPoint | null;
  feeEvidence: 'agency' | 'community';
  /** The fee evidence is first. */
  sources: SiteSource[];
}

/** The fields that the map, the list and the filters read. Every summary stays in memory. */
export interface SiteSummary extends SiteCore {
  nearestTownName: string | null;
  /** Bit `n` is set when month `n` (0 is January) is comfortable. */
  comfortableMonthMask: number;
}

export interface DataMeta {
  /** Dotted numbers such as `2027.1.1`. */
  version: string;
  siteCount: number;
  /** ISO date, `YYYY-MM-DD`. */
  builtAt: string;
}
