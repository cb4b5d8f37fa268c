import * as z from 'zod/mini';

import { HOUR_MS } from './lifetime';
import { dateTimeSchema } from './weather';

export const forecastPeriodSchema = z.object({
  /** Both times carry the UTC offset of the forecast's location. */
  startTime: dateTimeSchema,
  endTime: dateTimeSchema,
  isDaytime: z.boolean(),
  /** The high of a daytime period or the low of a night. */
  tempC: z.nullable(z.number()),
  wind: z.nullable(z.object({ minKt: z.number(), maxKt: z.number(), direction: z.nullable(z.string()) })),
  precipitationPct: z.nullable(z.number()),
  shortForecast: z.string(),
  /** Prose whose figures are in US units. */
  detailedForecast: z.nullable(z.string()),
});

export type ForecastPeriod = z.infer<typeof forecastPeriodSchema>;

/** A daytime period and the night after it. Either can be missing at the ends of a forecast. */
export interface ForecastDay {
  /** The local date, `YYYY-MM-DD`, on which the day starts or the night began. */
  date: string;
  /** "Today", "Tonight", "Overnight" or a weekday. */
  name: string;
  shortName: string;
  nightName: string;
  day: ForecastPeriod | null;
  night: ForecastPeriod | null;
  /** The day, or the night when the day has ended. */
  firstPeriod: ForecastPeriod;
  precipitationPct: number | null;
}

export const MAX_FORECAST_DAY_COUNT = 7;
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** Returns the period's start as if its local time were UTC. */
const getLocalStartMs = ({ startTime }: ForecastPeriod) => Date.parse(`${startTime.slice(0, 19)}Z`);

const formatIsoDate = (timeMs: number) => new Date(timeMs).toISOString().slice(0, 10);

/** A night that starts after midnight belongs to the previous date. */
function getPeriodDate(period: ForecastPeriod): string {
  return formatIsoDate(getLocalStartMs(period) - (period.isDaytime ? 0 : 12 * HOUR_MS));
}

function getDayNames(firstPeriod: ForecastPeriod, date: string, nowMs: number) {
  const utcOffsetMs = getLocalStartMs(firstPeriod) - Date.parse(firstPeriod.startTime);
  const today = formatIsoDate(nowMs + utcOffsetMs);
  if (date > today) {
    const weekday = WEEKDAY_NAMES[new Date(date).getUTCDay()] ?? date;
    return { shortName: weekday.slice(0, 3), name: weekday, nightName: `${weekday} night` };
  }
  const nightName = date < today ? 'Overnight' : 'Tonight';
  const name = firstPeriod.isDaytime ? 'Today' : nightName;
  return { shortName: name, name, nightName };
}

/** Groups the periods that have not ended into at most seven days. */
export function getForecastDays(periods: readonly ForecastPeriod[], nowMs: number): ForecastDay[] {
  const upcomingPeriods = periods.filter(({ endTime }) => Date.parse(endTime) > nowMs);
  return upcomingPeriods
    .flatMap((firstPeriod, index) => {
      if (!firstPeriod.isDaytime && upcomingPeriods[index - 1]?.isDaytime) return [];
      const nextPeriod = upcomingPeriods[index + 1];
      const day = firstPeriod.isDaytime ? firstPeriod : null;
      const night = day === null ? firstPeriod : nextPeriod?.isDaytime === false ? nextPeriod : null;
      const chances = [day, night].flatMap((period) => period?.precipitationPct ?? []);
      const date = getPeriodDate(firstPeriod);
      return {
        date,
        ...getDayNames(firstPeriod, date, nowMs),
        day,
        night,
        firstPeriod,
        precipitationPct: chances.length > 0 ? Math.max(...chances) : null,
      };
    })
    .slice(0, MAX_FORECAST_DAY_COUNT);
}

export interface TemperatureRange {
  minC: number;
  maxC: number;
}

/** Returns `null` when none of `days` has a temperature. */
export function getTemperatureRange(days: readonly ForecastDay[]): TemperatureRange | null {
  const temperaturesC = days
    .flatMap(({ day, night }) => [day, night])
    .flatMap((period) => period?.tempC ?? []);
  return temperaturesC.length === 0
    ? null
    : { minC: Math.min(...temperaturesC), maxC: Math.max(...temperaturesC) };
}
