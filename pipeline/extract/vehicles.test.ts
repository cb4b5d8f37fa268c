import { hasTrailerWarning, parseVehicleLength, welcomesBigRigs } from './vehicles';

it.each([
  ['Takes trailers up to 38 feet.', 38],
  ["Fits a 26' RV.", 26],
  ['Spurs take 45 ft. Keep trailers under 30 ft.', 30],
  ['The vehicle limit is 50 feet. Vehicle height is limited to 13 feet.', 50],
  ['Keep vehicles 50 feet from the creek.', undefined],
  ['The ramp takes boat trailers of 20 feet.', undefined],
  ['An RV camp at 7,250 feet.', undefined],
])('parses the length in "%s" as %s', (text, expected) => {
  expect(parseVehicleLength(text)).toBe(expected);
});

it.each([
  ['The grade is not suitable for motorhomes.', true],
  ['Trailers are discouraged.', true],
  ['The bend may be prohibitive for trailers.', true],
  ['Turning space for large trailers and vans is limited.', true],
  ['No RVs.', true],
  ['No RV dump.', false],
  ['Trailers over 40 feet are not advised.', false],
])('finds a trailer warning in "%s": %s', (text, expected) => {
  expect(hasTrailerWarning(text)).toBe(expected);
});

it.each([
  ['The loop has room for large RVs.', true],
  ['The loop gives easy access to larger motorhomes.', true],
  ['The loop has no room for large RVs.', false],
  ['The loop has room for RVs.', false],
])('finds big rigs welcome in "%s": %s', (text, expected) => {
  expect(welcomesBigRigs(text)).toBe(expected);
});
