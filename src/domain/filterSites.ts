import { isComfortableMonth } from './climate';
import type { FilterSettings } from './filterSettings';
import { getDistanceMi, type Coordinate } from './geo';
import { AMENITIES, type Amenity, type SiteSummary } from './site';

export interface FilterCounts {
  total: number;
  /** The total that results when each amenity's toggle is on. */
  byAmenity: Record<Amenity, number>;
}

type SitePredicate = (site: SiteSummary) => boolean;

/** Returns one predicate for each active filter, with the costliest last. */
function createPredicates(filters: FilterSettings, origin: Coordinate | null): SitePredicate[] {
  const { landTypes, comfortableMonth, minElevationFt, maxElevationFt, maxDistanceMi } = filters;
  const predicates: SitePredicate[] = [];
  for (const amenity of AMENITIES) {
    if (filters[amenity]) predicates.push((site) => site[amenity] === true);
  }
  if (landTypes.length > 0) {
    predicates.push((site) => landTypes.includes(site.landType));
  }
  if (filters.hideHikeAndBoatIn) {
    predicates.push((site) => site.accessMode !== 'hike' && site.accessMode !== 'boat');
  }
  if (comfortableMonth !== null) {
    predicates.push((site) => isComfortableMonth(site.comfortableMonthMask, comfortableMonth));
  }
  if (minElevationFt !== null) {
    predicates.push((site) => site.elevationFt !== null && site.elevationFt >= minElevationFt);
  }
  if (maxElevationFt !== null) {
    predicates.push((site) => site.elevationFt !== null && site.elevationFt <= maxElevationFt);
  }
  if (origin !== null && maxDistanceMi > 0) {
    predicates.push((site) => getDistanceMi(origin, site) <= maxDistanceMi);
  }
  return predicates;
}

/** Returns the sites that pass every filter, in input order. A null `origin` disables the distance limit. */
export function filterSites(
  sites: readonly SiteSummary[],
  filters: FilterSettings,
  origin: Coordinate | null,
): readonly SiteSummary[] {
  return createPredicates(filters, origin).reduce((passing, predicate) => passing.filter(predicate), sites);
}

/** `matchingSites` is the result of `filterSites`. */
export function getFilterCounts(matchingSites: readonly SiteSummary[]): FilterCounts {
  // Named fields are several times faster on Hermes than a loop over AMENITIES with computed keys.
  const byAmenity = { water: 0, toilets: 0, bigRig: 0, tent: 0, pets: 0, fire: 0, cellSignal: 0 };
  for (const site of matchingSites) {
    if (site.water) byAmenity.water++;
    if (site.toilets) byAmenity.toilets++;
    if (site.bigRig) byAmenity.bigRig++;
    if (site.tent) byAmenity.tent++;
    if (site.pets) byAmenity.pets++;
    if (site.fire) byAmenity.fire++;
    if (site.cellSignal) byAmenity.cellSignal++;
  }
  return { total: matchingSites.length, byAmenity };
}
