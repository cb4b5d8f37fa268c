import { foldNames, NAME_TERMINATOR } from './foldText';
import { getDistanceMi, type Coordinate } from './geo';
import type { SiteSummary } from './site';

/** Computes nothing in the comparator: `keys[index]` is the sort key of `sites[index]`. Ties keep their order. */
function sortByKeys(sites: readonly SiteSummary[], keys: readonly (string | number)[]): SiteSummary[] {
  return sites
    .map((site, index) => ({ site, key: keys[index] ?? '' }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ site }) => site);
}

/** Ignores case, accents and punctuation. */
export function sortSitesByName(sites: readonly SiteSummary[]): SiteSummary[] {
  return sortByKeys(sites, foldNames(sites).split(NAME_TERMINATOR));
}

export function sortSitesByDistance(sites: readonly SiteSummary[], origin: Coordinate): SiteSummary[] {
  return sortByKeys(
    sites,
    sites.map((site) => getDistanceMi(origin, site)),
  );
}
