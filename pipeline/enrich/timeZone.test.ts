import { getTimeZone } from './timeZone';

it.each([
  ['central Arizona', 34.5, -111.8, 'AZ', 'America/Phoenix'],
  ['Arizona at the New Mexico line', 33.1, -109.06, 'AZ', 'America/Phoenix'],
  ['Arizona at the California line', 32.82, -114.47, 'AZ', 'America/Phoenix'],
  ['the Navajo Nation', 36.15, -109.4, 'AZ', 'America/Denver'],
  ['Minnesota at the Ontario border', 48, -89.9, 'MN', 'America/Chicago'],
  ['northern Idaho', 47.7, -116.6, 'ID', 'America/Los_Angeles'],
])('returns the zone of %s', (_, lat, lon, state, expected) => {
  expect(getTimeZone({ lat, lon }, { state, country: 'US' })).toBe(expected);
});
