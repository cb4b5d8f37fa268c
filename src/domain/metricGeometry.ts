import { getDistanceMi, RADIANS_PER_DEGREE, wrapLongitude, type Coordinate } from './geo';
import { METERS_PER_MILE } from './units';

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return getDistanceMi(from, to) * METERS_PER_MILE;
}

export function roundCoordinate({ lat, lon }: Coordinate, decimalCount: number): Coordinate {
  return { lat: Number(lat.toFixed(decimalCount)), lon: Number(lon.toFixed(decimalCount)) };
}

/** Projects onto the plane tangent at `origin`, which is accurate over tens of kilometers. */
export function getNearestPointOnSegment(origin: Coordinate, start: Coordinate, end: Coordinate): Coordinate {
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const latDelta = end.lat - start.lat;
  const lonDelta = wrapLongitude(end.lon - start.lon);
  const squaredLength = latDelta ** 2 + (lonDelta * lonScale) ** 2;
  if (squaredLength === 0) return start;
  const dotProduct =
    (origin.lat - start.lat) * latDelta + wrapLongitude(origin.lon - start.lon) * lonDelta * lonScale ** 2;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return { lat: start.lat + fraction * latDelta, lon: wrapLongitude(start.lon + fraction * lonDelta) };
}
