import { getComfortableMonthMask, isComfortableMonth } from './climate';

const APRIL = 3;

it.each([
  [60, 33, true],
  [85, 60, true],
  [59, 40, false],
  [86, 60, false],
  [70, 32, false],
])('a month with a high of %d °F and a low of %d °F is comfortable: %s', (highF, lowF, expected) => {
  const climate = {
    highsF: Array(12).fill(0).with(APRIL, highF),
    lowsF: Array(12).fill(0).with(APRIL, lowF),
  };
  expect(isComfortableMonth(getComfortableMonthMask(climate), APRIL)).toBe(expected);
});

it('has no comfortable month without a climate estimate', () => {
  expect(getComfortableMonthMask(null)).toBe(0);
});
