import { createNearestTownFinder } from './nearestTown';

const findNearestTown = createNearestTownFinder([
  { name: 'Pika', state: 'ID', lat: 48.5, lon: -116.5, population: 900 },
  { name: 'Marmot', state: 'BC', lat: 49.05, lon: -116.5, population: 900 },
]);

it('returns the distance and the direction from the nearest town of the same country', () => {
  expect(findNearestTown({ lat: 48.95, lon: -116.5 }, 'ID')).toEqual({
    name: 'Pika',
    distanceMi: 31.1,
    bearing: 'N',
  });
});

it('names the state of a town in another state', () => {
  expect(findNearestTown({ lat: 48.5, lon: -117.2 }, 'WA')?.state).toBe('ID');
});

it('returns null when no town is in range', () => {
  expect(findNearestTown({ lat: 68, lon: -150 }, 'AK')).toBeNull();
});
