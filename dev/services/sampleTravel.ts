import type { Coordinate } from '../../src/domain/geo';
import { getDistanceM } from '../../src/domain/metricGeometry';
import type { NearbyPlace } from '../../src/domain/nearbyPlace';
import type { RouteEstimate } from '../../src/domain/routeEstimate';
import { createRandom } from './createRandom';

const TRAIL_NAMES = [
  'Rim Trail',
  'Creek Loop',
  'Overlook Trail',
  'Mesa Singletrack',
  'Aspen Grove Trail',
  'Old Mine Road',
  'Falls Trail',
  'Ridge Traverse',
  'Lakeshore Path',
  'Summit Spur',
];

export function createSampleRoute(origin: Coordinate, destination: Coordinate): RouteEstimate {
  const random = createRandom(destination, 5);
  const distanceM = getDistanceM(origin, destination) * random.getNumber(1.2, 1.45);
  return { distanceM, durationS: distanceM / random.getNumber(19, 25), roadGapM: null };
}

export function createSamplePlaces(origin: Coordinate): NearbyPlace[] {
  const random = createRandom(origin, 6);
  return TRAIL_NAMES.map((name, index): NearbyPlace => {
    const point = {
      lat: origin.lat + random.getNumber(-0.1, 0.1),
      lon: origin.lon + random.getNumber(-0.1, 0.1),
    };
    return {
      placeId: `sample/${index}`,
      name: `Sample ${name}`,
      kind: index % 2 === 1 && index < 9 ? 'biking' : 'hiking',
      ...point,
      distanceM: getDistanceM(origin, point),
    };
  }).sort((first, second) => first.distanceM - second.distanceM);
}
