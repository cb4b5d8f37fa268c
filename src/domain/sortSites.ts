import { foldNames, NAME_TERMINATOR } from './foldText';
import { getDistanceMi, type Coordinate } from './geo';
import type { SiteSummary } from './site';

const FEET_PER_MILE = 5280;

/** Ignores case, accents and punctuation. Ties keep their order. */
export function sortSitesByName(sites: readonly SiteSummary[]): SiteSummary[] {
  const foldedNames = foldNames(sites).split(NAME_TERMINATOR);
  return sites
    .map((site, index) => ({ site, key: foldedNames[index] ?? '' }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ site }) => site);
}

/**
 * Sorts to the nearest foot; ties keep their order. Each key is `distanceFt * sites.length + index`, so the
 * engine sorts plain numbers natively instead of calling a comparator.
 */
export function sortSitesByDistance(sites: readonly SiteSummary[], origin: Coordinate): SiteSummary[] {
  const keys = new Float64Array(sites.length);
  sites.forEach((site, index) => {
    keys[index] = Math.round(getDistanceMi(origin, site) * FEET_PER_MILE) * sites.length + index;
  });
  const sortedSites: SiteSummary[] = [];
  keys.sort().forEach((key) => {
    const site = sites[key % sites.length];
    if (site) sortedSites.push(site);
  });
  return sortedSites;
}
