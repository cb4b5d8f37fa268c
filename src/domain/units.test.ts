import {
  formatCount,
  formatDistance,
  formatDuration,
  formatFeet,
  formatTemperature,
  formatWindSpeed,
} from './units';

it.each([
  [2.14, 'mi', '2.1 mi'],
  [9.97, 'mi', '10 mi'],
  [1234.4, 'mi', '1,234 mi'],
  [50, 'km', '80 km'],
])('formats %d miles in %s as %s', (distanceMi, units, expected) => {
  expect(formatDistance(distanceMi, units)).toBe(expected);
});

it.each([
  [10800, 'mi', '10,800 ft'],
  [-282, 'mi', '-282 ft'],
  [10800, 'km', '3,292 m'],
])('formats %d feet in %s as %s', (lengthFt, units, expected) => {
  expect(formatFeet(lengthFt, units)).toBe(expected);
});

it.each([
  [20, 'mi', '68 °F'],
  [20, 'km', '20 °C'],
  [-0.2, 'km', '0 °C'],
])('formats %d °C in %s as %s', (temperatureC, units, expected) => {
  expect(formatTemperature(temperatureC, units)).toBe(expected);
});

it.each([
  ['mi', '12 mph'],
  ['km', '19 km/h'],
])('formats 10 knots in %s as %s', (units, expected) => {
  expect(formatWindSpeed(10, units)).toBe(expected);
});

it.each([
  [3599, '1:00'],
  [36000, '10:00'],
  [300, '0:05'],
])('formats %d seconds as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [1, '1 site'],
  [2418, '2,418 sites'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'site')).toBe(expected);
});
