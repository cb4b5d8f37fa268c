import type { Coordinate } from './geo';
import type { AccessMode, Amenity, LandType, SiteSummary } from './site';
import { getStateName } from './states';

export const AMENITY_LABELS: Record<Amenity, string> = {
  water: 'Water',
  toilets: 'Toilets',
  bigRig: 'Big rig',
  tent: 'Tents',
  pets: 'Pets',
  fire: 'Fires',
  cellSignal: 'Cell signal',
};

export const LAND_TYPE_LABELS: Record<LandType, string> = {
  BLM: 'BLM',
  USFS: 'National Forest',
  other: 'Other land',
};

export const ACCESS_LABELS: Record<AccessMode, string> = {
  drive: 'Drive-in',
  highClearance: 'High clearance',
  hike: 'Hike-in',
  boat: 'Boat-in',
};

/** For example "Colorado · near Creede". */
export function formatSiteLocation(site: Pick<SiteSummary, 'state' | 'nearestTownName'>): string {
  const stateName = getStateName(site.state);
  return site.nearestTownName === null ? stateName : `${stateName} · near ${site.nearestTownName}`;
}

/** Rounds to five decimals, about one metre, as in "38.5733, -109.5498". */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${Number(lat.toFixed(5))}, ${Number(lon.toFixed(5))}`;
}
