import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import type { MultiPolygon, Polygon } from 'geojson';

import type { Coordinate } from '../../src/domain/geo';

export interface Region<Value> {
  geometry: Polygon | MultiPolygon;
  value: Value;
}

/** Returns a lookup of the value of the first region that contains a coordinate. */
export function createPolygonIndex<Value>(
  regions: readonly Region<Value>[],
): (point: Coordinate) => Value | undefined {
  const polygons = regions.flatMap(({ geometry, value }) =>
    (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).map((coordinates) => ({
      coordinates,
      value,
    })),
  );
  const tree = new Flatbush(polygons.length);
  for (const { coordinates } of polygons) {
    const outerRing = coordinates[0] ?? [];
    const [west, south, east, north] = outerRing.reduce<[number, number, number, number]>(
      (box, [lon = 0, lat = 0]) => [
        Math.min(box[0], lon),
        Math.min(box[1], lat),
        Math.max(box[2], lon),
        Math.max(box[3], lat),
      ],
      [Infinity, Infinity, -Infinity, -Infinity],
    );
    tree.add(west, south, east, north);
  }
  tree.finish();

  return ({ lat, lon }) =>
    tree
      .search(lon, lat, lon, lat)
      .sort((first, second) => first - second)
      .flatMap((index) => polygons[index] ?? [])
      .find(({ coordinates }) => booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates }))?.value;
}
