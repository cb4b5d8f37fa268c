import type { Climate } from './site';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

export const COMFORTABLE_MIN_HIGH_F = 60;
export const COMFORTABLE_MAX_HIGH_F = 85;
const FREEZING_POINT_F = 32;

/** Returns a mask in which bit `n` is set when month `n` (0 is January) is comfortable. */
export function getComfortableMonthMask(climate: Climate | null): number {
  if (climate === null) return 0;
  return climate.highsF.reduce((mask, highF, month) => {
    const isComfortable =
      highF >= COMFORTABLE_MIN_HIGH_F &&
      highF <= COMFORTABLE_MAX_HIGH_F &&
      (climate.lowsF[month] ?? FREEZING_POINT_F) > FREEZING_POINT_F;
    return isComfortable ? mask | (1 << month) : mask;
  }, 0);
}

export function isComfortableMonth(comfortableMonthMask: number, month: number): boolean {
  return (comfortableMonthMask & (1 << month)) !== 0;
}
