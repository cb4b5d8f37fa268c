import type { FilterSettings } from '../domain/filterSettings';
import { filterSites, getFilterCounts } from '../domain/filterSites';
import { isInBounds, type Coordinate } from '../domain/geo';
import { getNameIndex } from '../domain/nameIndex';
import type { ListSort } from '../domain/preferences';
import { searchSites } from '../domain/search';
import { findNamedState } from '../domain/searchQuery';
import { sortSitesByDistance, sortSitesByName } from '../domain/sortSites';
import { getSuggestions } from '../domain/suggestions';
import { createBrowseSelector, reuseEqualList, type BrowseRootState } from './createBrowseSelector';

const selectSites = (state: BrowseRootState) => state.catalog.sites;
const selectTowns = (state: BrowseRootState) => state.catalog.towns;
const selectSearchText = (state: BrowseRootState) => state.browse.searchText;

/** The point from which distances are measured. */
export function selectOrigin(state: BrowseRootState): Coordinate | null {
  return state.browse.chosenArea ?? state.location.anchor;
}

export function selectListSort(state: BrowseRootState): ListSort {
  return selectOrigin(state) === null ? 'name' : state.settings.preferences.listSort;
}

export const selectSitesById = createBrowseSelector(
  [selectSites],
  (sites) => new Map(sites.map((site) => [site.id, site])),
);

const selectSearchedSites = createBrowseSelector([selectSites, selectSearchText], searchSites);

/** The sites that pass the search and the filters. The list keeps its identity until its sites change. */
export const selectMatchingSites = createBrowseSelector(
  [selectSearchedSites, (state) => state.settings.filters, selectOrigin],
  filterSites,
  reuseEqualList(Object.is),
);

export const selectMatchingSiteSet = createBrowseSelector([selectMatchingSites], (sites) => new Set(sites));

/** Sorts the whole catalog, so a change of filter or search text needs no sort. */
const selectSortedSites = createBrowseSelector(
  [selectSites, (state) => (selectListSort(state) === 'distance' ? selectOrigin(state) : null)],
  (sites, origin) => (origin === null ? sortSitesByName(sites) : sortSitesByDistance(sites, origin)),
);

const selectNamedState = createBrowseSelector([selectSearchText], findNamedState);

export const selectListedSites = createBrowseSelector(
  [selectSortedSites, selectMatchingSiteSet, (state) => state.browse.listBounds, selectNamedState],
  (sortedSites, matchingSites, listBounds, namedState) => {
    const sites = sortedSites.filter(
      (site) => matchingSites.has(site) && (listBounds === null || isInBounds(site, listBounds)),
    );
    if (namedState === null) return sites;
    return [
      ...sites.filter((site) => site.state === namedState),
      ...sites.filter((site) => site.state !== namedState),
    ];
  },
);

export const selectSiteCountInView = createBrowseSelector(
  [selectMatchingSites, (state) => state.browse.viewport],
  (sites, viewport) => (viewport ? sites.filter((site) => isInBounds(site, viewport.bounds)).length : 0),
);

export const selectFilterCounts = createBrowseSelector(
  [selectSearchedSites, (_state, draftFilters: FilterSettings) => draftFilters, selectOrigin],
  (sites, draftFilters, origin) => getFilterCounts(filterSites(sites, draftFilters, origin)),
);

/** Site suggestions ignore the filters. */
export const selectSuggestions = createBrowseSelector(
  [selectSites, selectTowns, (_state, text: string) => text],
  getSuggestions,
);

/** Builds the search indexes, which the first keystroke would otherwise wait for. */
export function prepareSearch(state: BrowseRootState): void {
  getNameIndex(selectSites(state));
  getNameIndex(selectTowns(state));
}
