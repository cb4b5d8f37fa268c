import { lruMemoize } from '@reduxjs/toolkit';

import { getClusterAction, type ClusterAction } from '../domain/clusterAction';
import { createClusterIndex, excludeSites, getVisibleClusters } from '../domain/clusters';
import type { MapMarker } from '../domain/mapModel';
import { areMarkersEqual, createClusterMarker, createPin, getSavedPins } from '../domain/markers';
import { selectMatchingSites, selectMatchingSiteSet, selectSitesById } from './browseSelectors';
import { createBrowseSelector, reuseEqualList, type BrowseRootState } from './createBrowseSelector';

const CACHED_ZOOM_COUNT = 4;

const selectViewport = (state: BrowseRootState) => state.browse.viewport;
const selectFavorites = (state: BrowseRootState) => state.favorites.favoritesBySiteId;
const selectWaypoints = (state: BrowseRootState) => state.favorites.waypointsById;

/** Returns a function that builds the cluster index of a zoom on first use. */
const selectClusterIndexGetter = createBrowseSelector([selectMatchingSites], (sites) =>
  lruMemoize((zoom: number) => createClusterIndex(sites, zoom), { maxSize: CACHED_ZOOM_COUNT }),
);

/** Includes the favorites and the selection, so a change to either rebuilds no clusters. */
const selectVisibleClusters = createBrowseSelector(
  [selectClusterIndexGetter, selectViewport],
  (getIndex, viewport) => (viewport ? getVisibleClusters(getIndex, viewport) : []),
);

const selectFavoritePins = createBrowseSelector(
  [selectFavorites, selectSitesById, selectMatchingSiteSet],
  (favorites, sitesById, matchingSites) =>
    Object.values(favorites).flatMap((favorite) => {
      const site = sitesById.get(favorite.siteId);
      const isShown = site === undefined || matchingSites.has(site);
      return isShown ? [createPin('favorite', favorite.siteId, site ?? favorite)] : [];
    }),
  reuseEqualList(areMarkersEqual),
);

const selectWaypointPins = createBrowseSelector(
  [selectWaypoints],
  (waypoints) => Object.values(waypoints).map((waypoint) => createPin('waypoint', waypoint.id, waypoint)),
  reuseEqualList(areMarkersEqual),
);

const selectSavedPins = createBrowseSelector(
  [selectFavoritePins, selectWaypointPins, selectViewport],
  (favoritePins, waypointPins, viewport) =>
    viewport ? getSavedPins(favoritePins, waypointPins, viewport) : { visiblePins: [], pinnedSiteIds: [] },
);

const selectSelectedPin = createBrowseSelector(
  [(state) => state.browse.selectedId, selectSitesById, selectFavorites, selectWaypoints],
  (id, sitesById, favorites, waypoints) => {
    if (id === null) return null;
    const [site, favorite, waypoint] = [sitesById.get(id), favorites[id], waypoints[id]];
    if (waypoint) return createPin('waypoint', id, waypoint);
    if (favorite) return createPin('favorite', id, site ?? favorite);
    return site ? createPin('site', id, site) : null;
  },
);

/** The visible clusters without the sites that have a pin of their own. */
const selectShownClusters = createBrowseSelector(
  [selectVisibleClusters, selectSavedPins, selectSelectedPin],
  (clusters, { pinnedSiteIds }, selectedPin) =>
    excludeSites(clusters, new Set(selectedPin ? [...pinnedSiteIds, selectedPin.id] : pinnedSiteIds)),
);

export const selectMapMarkers = createBrowseSelector(
  [selectShownClusters, selectSavedPins, selectSelectedPin, selectFavorites],
  (clusters, { visiblePins }, selectedPin, favorites): MapMarker[] => [
    ...clusters.map((cluster) => createClusterMarker(cluster, (siteId) => siteId in favorites)),
    ...visiblePins,
    ...(selectedPin && !visiblePins.some(({ key }) => key === selectedPin.key) ? [selectedPin] : []),
  ],
  reuseEqualList(areMarkersEqual),
);

/** Returns what a press on a cluster does. A cluster that is no longer shown has no sites to choose from. */
export function selectClusterAction(state: BrowseRootState, clusterKey: string): ClusterAction {
  const viewport = selectViewport(state);
  const cluster = selectShownClusters(state).find(({ key }) => key === clusterKey);
  if (viewport === null || cluster === undefined) return { kind: 'choose', sites: [] };
  return getClusterAction(cluster.sites, viewport.camera.zoom, selectClusterIndexGetter(state));
}
