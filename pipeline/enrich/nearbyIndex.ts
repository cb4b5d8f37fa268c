import KDBush from 'kdbush';

import { EARTH_RADIUS_MI, getDistanceMi, RADIANS_PER_DEGREE, type Coordinate } from '../../src/domain/geo';

export interface Neighbor<Item> {
  item: Item;
  distanceMi: number;
}

export type FindNearby<Item> = (center: Coordinate, radiusMi: number) => Neighbor<Item>[];

const MILES_PER_DEGREE = EARTH_RADIUS_MI * RADIANS_PER_DEGREE;

/** Returns a function that lists the `items` within `radiusMi` of `center`, nearest first. */
export function createNearbyIndex<Item extends Coordinate>(items: readonly Item[]): FindNearby<Item> {
  const index = new KDBush(items.length);
  for (const { lon, lat } of items) index.add(lon, lat);
  index.finish();

  return (center, radiusMi) => {
    const latRadius = radiusMi / MILES_PER_DEGREE;
    const lonRadius = latRadius / Math.cos((Math.abs(center.lat) + latRadius) * RADIANS_PER_DEGREE);
    return index
      .range(center.lon - lonRadius, center.lat - latRadius, center.lon + lonRadius, center.lat + latRadius)
      .flatMap((itemIndex) => items[itemIndex] ?? [])
      .map((item) => ({ item, distanceMi: getDistanceMi(center, item) }))
      .filter(({ distanceMi }) => distanceMi <= radiusMi)
      .sort((first, second) => first.distanceMi - second.distanceMi);
  };
}
