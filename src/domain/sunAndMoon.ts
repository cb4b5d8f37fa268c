import { getMoonIllumination, getTimes } from 'suncalc';

import { DAY_MS } from './lifetime';
import type { Site } from './site';

const MOON_PHASE_NAMES = [
  'New moon',
  'Waxing crescent',
  'First quarter',
  'Waxing gibbous',
  'Full moon',
  'Waning gibbous',
  'Last quarter',
  'Waning crescent',
];

/** A new, quarter or full moon keeps its name for about a day on either side of the exact instant. */
const PRINCIPAL_PHASE_TOLERANCE = 1 / 29.53;

interface SunTimes {
  sunrise: Date | null;
  /** The sunset that follows today's noon. In the far north it can fall after midnight. */
  sunset: Date | null;
  polarState: 'day' | 'night' | null;
}

/** Formats as "M/D/YYYY". */
function formatLocalDate(instant: Date, timeZone: string): string {
  return instant.toLocaleDateString('en-US', { year: 'numeric', month: 'numeric', day: 'numeric', timeZone });
}

/** Returns the month of `instant` in `timeZone`; 0 is January. */
export function getLocalMonth(instant: Date, timeZone: string): number {
  return parseInt(formatLocalDate(instant, timeZone), 10) - 1;
}

/** Returns the times of the solar day whose noon falls on the date that `now` has in the site's time zone. */
export function getSunTimes(
  { lat, lon, timeZone }: Pick<Site, 'lat' | 'lon' | 'timeZone'>,
  now: Date,
): SunTimes {
  const getSolarDay = (dayOffset: number) => getTimes(new Date(now.getTime() + dayOffset * DAY_MS), lat, lon);
  const today = formatLocalDate(now, timeZone);
  // Near midnight, the solar day that contains `now` can belong to an adjacent date.
  const times =
    [-1, 1].map(getSolarDay).find(({ solarNoon }) => formatLocalDate(solarNoon, timeZone) === today) ??
    getSolarDay(0);
  return {
    sunrise: times.sunrise,
    sunset: times.sunset,
    polarState: times.alwaysUp ? 'day' : times.alwaysDown ? 'night' : null,
  };
}

export function getMoonPhase(now: Date): { name: string; illuminationPct: number } {
  const { phase, fraction } = getMoonIllumination(now);
  const nearestQuarter = Math.round(phase * 4);
  const isPrincipal = Math.abs(phase - nearestQuarter / 4) <= PRINCIPAL_PHASE_TOLERANCE;
  const nameIndex = isPrincipal ? (nearestQuarter % 4) * 2 : Math.floor(phase * 4) * 2 + 1;
  return { name: MOON_PHASE_NAMES[nameIndex] ?? 'Moon', illuminationPct: Math.round(fraction * 100) };
}
