import { getCompassPoint, type Coordinate } from '../../src/domain/geo';
import type { NearestTown } from '../../src/domain/site';
import type { Town } from '../../src/domain/town';
import { createPointIndex, METERS_PER_MILE } from '../pointIndex';
import { getCountry } from './jurisdiction';

const SEARCH_RADIUS_MI = 150;

/** The finder ignores towns across the international border. */
export function createNearestTownFinder(
  towns: readonly Town[],
): (position: Coordinate, state: string) => NearestTown | null {
  const findTowns = createPointIndex(towns, (town) => town);

  return (position, state) => {
    const nearest = findTowns(position, SEARCH_RADIUS_MI * METERS_PER_MILE).find(
      ({ item }) => getCountry(item.state) === getCountry(state),
    );
    if (!nearest) return null;
    const { item: town, distanceM } = nearest;
    return {
      name: town.name,
      ...(town.state !== state && { state: town.state }),
      distanceMi: Number((distanceM / METERS_PER_MILE).toFixed(1)),
      bearing: getCompassPoint(town, position),
    };
  };
}
