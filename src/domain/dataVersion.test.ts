import { isNewerVersion } from './dataVersion';

it.each([
  ['2027.1.10', '2027.1.9', true],
  ['2027.1.1', '2027.01.1', false],
  ['2026.12.1', '2027.1.1', false],
  ['2027.1.1', '2027.1', true],
])('isNewerVersion(%s, %s) is %s', (candidate, current, expected) => {
  expect(isNewerVersion(candidate, current)).toBe(expected);
});
