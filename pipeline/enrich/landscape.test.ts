import { chooseLandscape } from './landscape';

const site = {
  name: 'Marmot',
  lat: 39,
  lon: -107,
  state: 'CO',
  elevationFt: 7000,
  landType: 'USFS',
  accessMode: null,
} as const;

it.each([
  [{}, 'forest'],
  [{ elevationFt: 10_500 }, 'alpine'],
  [{ name: 'Marmot Lake' }, 'waterside'],
  [{ landType: 'BLM', state: 'UT' } as const, 'desert'],
  [{ landType: 'other', state: 'KS', elevationFt: 2000 } as const, 'prairie'],
])('chooses the landscape for %j', (overrides, expected) => {
  expect(chooseLandscape({ ...site, ...overrides }, { areaName: null, isWaterside: false })).toBe(expected);
});
