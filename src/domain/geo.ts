export interface Coordinate {
  lat: number;
  lon: number;
}

/**
 * A rectangle in degrees. `west` is in [-180, 180) and `east` is `west` plus the width, so `east`
 * exceeds 180 when the rectangle crosses the antimeridian.
 */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const EARTH_RADIUS_MI = 3958.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance in miles. */
export function getDistanceMi(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * lonSine * lonSine;
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the compass point nearest to the initial bearing from `from` to `to`. */
export function getCompassPoint(from: Coordinate, to: Coordinate): CompassPoint {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const bearing = Math.atan2(
    Math.sin(lonDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta),
  );
  const sectorIndex = Math.round(bearing / RADIANS_PER_DEGREE / 45 + 8) % 8;
  return COMPASS_POINTS[sectorIndex] ?? 'N';
}

/** Wraps a longitude into [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

export function isInBounds({ lat, lon }: Coordinate, bounds: Bounds): boolean {
  const unwrappedLon = lon < bounds.west ? lon + 360 : lon;
  return lat >= bounds.south && lat <= bounds.north && unwrappedLon <= bounds.east;
}
