import { buildSiteSummary } from '../../test/builders';
import { findNearestSites } from './nearestSites';

const ORIGIN = { lat: 38, lon: -109.5 };
const SITES = [41, 38, 42, 39, 40].map((lat) => buildSiteSummary({ id: `lat-${lat}`, lat }));

it.each([
  [2, undefined, ['lat-38', 'lat-39']],
  [2, 'lat-38', ['lat-39', 'lat-40']],
  [9, 'lat-40', ['lat-38', 'lat-39', 'lat-41', 'lat-42']],
])('finds the nearest %i sites excluding %s', (count, excludedId, expectedIds) => {
  expect(findNearestSites(SITES, ORIGIN, count, excludedId).map(({ site }) => site.id)).toEqual(expectedIds);
});

it('reports the distance in miles', () => {
  expect(findNearestSites(SITES, ORIGIN, 1, 'lat-38')[0].distanceMi).toBeCloseTo(69.09, 2);
});
