import { getCompassPoint, getDistanceMi, isInBounds, wrapLongitude } from './geo';

it('measures one degree of latitude with an Earth radius of 3958.8 mi', () => {
  expect(getDistanceMi({ lat: 38, lon: -109 }, { lat: 39, lon: -109 })).toBeCloseTo(69.094, 3);
});

it.each([
  [{ lat: 39, lon: -109 }, 'N'],
  [{ lat: 38, lon: -108 }, 'E'],
  [{ lat: 37, lon: -110 }, 'SW'],
])('gives the compass point of %j from 38, -109 as %s', (destination, expected) => {
  expect(getCompassPoint({ lat: 38, lon: -109 }, destination)).toBe(expected);
});

it.each([
  [190, -170],
  [-190, 170],
  [180, -180],
  [-109.5, -109.5],
])('wraps longitude %d to %d', (lon, expected) => {
  expect(wrapLongitude(lon)).toBe(expected);
});

it.each([
  [175, true],
  [-175, true],
  [-160, false],
])('in bounds that cross 180°, longitude %d is inside: %s', (lon, expected) => {
  expect(isInBounds({ lat: 52, lon }, { west: 170, south: 50, east: 190, north: 55 })).toBe(expected);
});
