import { DEFAULT_FILTERS } from '../src/domain/filterSettings';
import { DEFAULT_PREFERENCES } from '../src/domain/preferences';

export function buildBrowseState({
  sites = [],
  filters = DEFAULT_FILTERS,
  listSort = 'distance',
  anchor = null,
  favorites = [],
  waypoints = [],
  ...browse
}) {
  return {
    catalog: { sites, towns: [] },
    settings: { filters, preferences: { ...DEFAULT_PREFERENCES, listSort } },
    location: { anchor },
    favorites: {
      favoritesBySiteId: Object.fromEntries(favorites.map((favorite) => [favorite.siteId, favorite])),
      waypointsById: Object.fromEntries(waypoints.map((waypoint) => [waypoint.id, waypoint])),
    },
    browse: {
      searchText: '',
      chosenArea: null,
      listBounds: null,
      viewport: null,
      selectedId: null,
      ...browse,
    },
  };
}
