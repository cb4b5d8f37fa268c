import type { MapCamera, MapViewport } from '../src/domain/mapModel';
import { padBounds } from '../src/domain/mercator';

/** Returns the viewport of a view of `width` by `height` points. */
export function buildViewport(camera: MapCamera, width = 390, height = 760): MapViewport {
  const center = { west: camera.lon, south: camera.lat, east: camera.lon, north: camera.lat };
  const { west, east } = padBounds(center, width / 2, camera.zoom);
  const { south, north } = padBounds(center, height / 2, camera.zoom);
  return { camera, bounds: { west, south, east, north } };
}
