import { getClusterZoom, type Cluster } from './clusters';
import { isInBounds, type Coordinate } from './geo';
import { CELL_SIZE, groupByCell } from './mapGrid';
import type { MapMarker, MapViewport, PinMarker } from './mapModel';
import { padBounds } from './mercator';

/** With the 90 clusters, the map mounts at most 200 markers and the selected pin. */
const MAX_SAVED_PIN_COUNT = 110;
const MAX_FAVORITE_PIN_COUNT = 90;

export interface SavedPins {
  visiblePins: PinMarker[];
  /** The favorites that have a pin of their own, in view or not. No cluster counts them. */
  pinnedSiteIds: string[];
}

export function createPin(
  kind: PinMarker['kind'],
  id: string,
  { name, lat, lon }: Coordinate & { name: string },
): PinMarker {
  return { kind, key: `${kind}:${id}`, id, name, lat, lon };
}

/** Compares the fields that can differ under one key. A generic shallow comparison is slow for 10,000 pins. */
export function areMarkersEqual(first: MapMarker, second: MapMarker): boolean {
  const getLabel = (marker: MapMarker) => (marker.kind === 'cluster' ? marker.count : marker.name);
  return (
    first.key === second.key &&
    first.lat === second.lat &&
    first.lon === second.lon &&
    getLabel(first) === getLabel(second)
  );
}

/** Keeps the first pin of each grid cell, on ever coarser grids, until at most `maxCount` are in view. */
function thinPins(pins: readonly PinMarker[], { camera, bounds }: MapViewport, maxCount: number) {
  const paddedBounds = padBounds(bounds, CELL_SIZE, camera.zoom);
  let keptPins = pins;
  for (let zoom = getClusterZoom(camera.zoom); ; zoom--) {
    const visiblePins = keptPins.filter((pin) => isInBounds(pin, paddedBounds));
    if (visiblePins.length <= maxCount) return { keptPins, visiblePins };
    keptPins = Array.from(groupByCell(keptPins, zoom).values(), ([firstPin]) => firstPin);
  }
}

/**
 * Returns the gold pins in view. When there are too many, an evenly spread subset is shown and zooming in
 * reveals the rest. Favorites take precedence over waypoints, and one left out counts in its cluster.
 */
export function getSavedPins(
  favoritePins: readonly PinMarker[],
  waypointPins: readonly PinMarker[],
  viewport: MapViewport,
): SavedPins {
  const favorites = thinPins(favoritePins, viewport, MAX_FAVORITE_PIN_COUNT);
  const waypoints = thinPins(waypointPins, viewport, MAX_SAVED_PIN_COUNT - favorites.visiblePins.length);
  return {
    visiblePins: [...waypoints.visiblePins, ...favorites.visiblePins],
    pinnedSiteIds: favorites.keptPins.map(({ id }) => id),
  };
}

/** Returns a pin for a cluster of one site, and a bubble for any other. */
export function createClusterMarker(
  { key, lat, lon, sites }: Cluster,
  isFavorite: (siteId: string) => boolean,
): MapMarker {
  const [site] = sites;
  return site !== undefined && sites.length === 1
    ? createPin(isFavorite(site.id) ? 'favorite' : 'site', site.id, site)
    : { kind: 'cluster', key, lat, lon, count: sites.length };
}
