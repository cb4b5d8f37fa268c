import { RADIANS_PER_DEGREE, wrapLongitude, type Bounds } from './geo';

/** The latitude at which the Web Mercator world is square. */
const MAX_LATITUDE = 85.051129;

/** Returns the width of the world in points at `zoom`. */
export function getWorldSize(zoom: number): number {
  return 256 * 2 ** zoom;
}

/** Returns the zoom at which `worldFraction` of the world's width measures `points`. */
export function getZoomForSpan(worldFraction: number, points: number): number {
  return Math.log2(points / (worldFraction * getWorldSize(0)));
}

/** Returns 0 at 180° W and 1 at 180° E. */
export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

/** Returns 0 at the north edge of the map and 1 at the south edge. */
export function projectLatitude(lat: number): number {
  const clampedLat = lat > MAX_LATITUDE ? MAX_LATITUDE : lat < -MAX_LATITUDE ? -MAX_LATITUDE : lat;
  return 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Extends each side of `bounds` by `paddingPoints` at `zoom`. */
export function padBounds(bounds: Bounds, paddingPoints: number, zoom: number): Bounds {
  const padding = paddingPoints / getWorldSize(zoom);
  const west = wrapLongitude(bounds.west - padding * 360);
  return {
    west,
    south: unprojectLatitude(projectLatitude(bounds.south) + padding),
    east: west + (bounds.east - bounds.west) + 2 * padding * 360,
    north: unprojectLatitude(projectLatitude(bounds.north) - padding),
  };
}
