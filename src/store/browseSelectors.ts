import type { FilterSettings } from '../domain/filterSettings';
import { filterSites, getFilterCounts } from '../domain/filterSites';
import { isInBounds, type Coordinate } from '../domain/geo';
import { getNameIndex } from '../domain/nameIndex';
import type { ListSort } from '../domain/preferences';
import { searchSites } from '../domain/search';
import { findNamedState } from '../domain/searchQuery';
import { sortSitesByDistance, sortSitesByName } from '../domain/sortSites';
import { getSuggestions } from '../domain/suggestions';
import { createAppSelector, reuseEqualList } from './createAppSelector';
import type { RootState } from './store';

const selectSites = (state: RootState) => state.catalog.sites;
const selectTowns = (state: RootState) => state.catalog.towns;
const selectSearchText = (state: RootState) => state.browse.searchText;

/** The point from which distances are measured. */
export function selectOrigin(state: RootState): Coordinate | null {
  return state.browse.chosenArea ?? state.location.anchor;
}

export function selectListSort(state: RootState): ListSort {
  return selectOrigin(state) === null ? 'name' : state.settings.preferences.listSort;
}

export const selectSitesById = createAppSelector(
  [selectSites],
  (sites) => new Map(sites.map((site) => [site.id, site])),
);

const selectSearchedSites = createAppSelector([selectSites, selectSearchText], searchSites);

/** The sites that pass the search and the filters. The list keeps its identity until its sites change. */
export const selectMatchingSites = createAppSelector(
  [selectSearchedSites, (state) => state.settings.filters, selectOrigin],
  filterSites,
  reuseEqualList(Object.is),
);

export const selectMatchingSiteSet = createAppSelector([selectMatchingSites], (sites) => new Set(sites));

/** Sorts the whole catalog, so a change of filter or search text needs no sort. */
const selectSortedSites = createAppSelector(
  [selectSites, (state) => (selectListSort(state) === 'distance' ? selectOrigin(state) : null)],
  (sites, origin) => (origin === null ? sortSitesByName(sites) : sortSitesByDistance(sites, origin)),
);

const selectNamedState = createAppSelector([selectSearchText], findNamedState);

export const selectListedSites = createAppSelector(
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

export const selectSiteCountInView = createAppSelector(
  [selectMatchingSites, (state) => state.browse.viewport],
  (sites, viewport) => (viewport ? sites.filter((site) => isInBounds(site, viewport.bounds)).length : 0),
);

export const selectFilterCounts = createAppSelector(
  [selectSearchedSites, (_state, draftFilters: FilterSettings) => draftFilters, selectOrigin],
  (sites, draftFilters, origin) => getFilterCounts(filterSites(sites, draftFilters, origin)),
);

/** Site suggestions ignore the filters. */
export const selectSuggestions = createAppSelector(
  [selectSites, selectTowns, (_state, text: string) => text],
  getSuggestions,
);

/** Builds the search indexes, which the first keystroke would otherwise wait for. */
export function prepareSearch(state: RootState): void {
  getNameIndex(selectSites(state));
  getNameIndex(selectTowns(state));
}
