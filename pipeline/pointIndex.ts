import KDBush from 'kdbush';

import { getDistanceMi, RADIANS_PER_DEGREE, type Coordinate } from '../src/domain/geo';

export const METERS_PER_MILE = 1609.344;
const METERS_PER_DEGREE = 111_000;

export interface Neighbor<Item> {
  item: Item;
  distanceM: number;
}

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return getDistanceMi(from, to) * METERS_PER_MILE;
}

/** Returns a search for the items within `radiusM` of a coordinate, nearest first. Items without a position are skipped. */
export function createPointIndex<Item>(
  items: readonly Item[],
  getPosition: (item: Item) => Coordinate | null,
): (center: Coordinate, radiusM: number) => Neighbor<Item>[] {
  const entries = items.flatMap((item) => {
    const position = getPosition(item);
    return position ? [{ item, position }] : [];
  });
  const tree = new KDBush(entries.length);
  for (const { position } of entries) tree.add(position.lon, position.lat);
  tree.finish();

  return (center, radiusM) => {
    const latRadius = radiusM / METERS_PER_DEGREE;
    const lonRadius =
      latRadius / Math.cos(Math.min(89, Math.abs(center.lat) + latRadius) * RADIANS_PER_DEGREE);
    return tree
      .range(center.lon - lonRadius, center.lat - latRadius, center.lon + lonRadius, center.lat + latRadius)
      .sort((first, second) => first - second)
      .flatMap((index) => entries[index] ?? [])
      .map(({ item, position }) => ({ item, distanceM: getDistanceM(center, position) }))
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort((first, second) => first.distanceM - second.distanceM);
  };
}
