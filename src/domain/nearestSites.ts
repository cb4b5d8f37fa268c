import { getDistanceMi, type Coordinate } from './geo';

interface SiteDistance<T> {
  site: T;
  distanceMi: number;
}

/** Returns the `count` sites nearest to `coordinate`, nearest first, without sorting all of `sites`. */
export function findNearestSites<T extends Coordinate & { id: string }>(
  sites: readonly T[],
  coordinate: Coordinate,
  count: number,
  excludedId?: string,
): SiteDistance<T>[] {
  let nearest: SiteDistance<T>[] = [];
  for (const site of sites) {
    const distanceMi = getDistanceMi(coordinate, site);
    if (site.id !== excludedId && distanceMi < (nearest[count - 1]?.distanceMi ?? Infinity)) {
      nearest = [...nearest, { site, distanceMi }]
        .sort((first, second) => first.distanceMi - second.distanceMi)
        .slice(0, count);
    }
  }
  return nearest;
}
