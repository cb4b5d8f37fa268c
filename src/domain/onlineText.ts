import { formatTime } from './dates';
import type { ForecastPeriod } from './forecast';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './lifetime';
import type { OnlineSite } from './onlineSite';
import type { Units } from './preferences';
import type { RouteEstimate } from './routeEstimate';
import {
  convertMiles,
  formatCount,
  formatDistance,
  formatDuration,
  formatFeet,
  formatWindSpeed,
  METERS_PER_FOOT,
  METERS_PER_MILE,
} from './units';
import type { WeatherSnapshot } from './weather';
import type { WeatherAlert } from './weatherAlert';

/** About 2 °F of temperature difference. */
const MIN_REPORTED_HEIGHT_FT = 500;

const preventLineBreaks = (text: string) => text.replaceAll(' ', '\u00A0');

export function formatMeters(distanceM: number, units: Units): string {
  return formatDistance(distanceM / METERS_PER_MILE, units);
}

/** A negative age means that the clock was set back. */
export function formatSavedAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'Saved earlier';
  if (ageMs < HOUR_MS) return `Saved ${formatCount(Math.floor(ageMs / MINUTE_MS), 'minute')} ago`;
  if (ageMs < DAY_MS) return `Saved ${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  return `Saved ${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

/** For example "50.0 mi · 1:00". */
export function formatRouteEstimate({ distanceM, durationS }: RouteEstimate, units: Units): string {
  return `${convertMiles(distanceM / METERS_PER_MILE, units).toFixed(1)} ${units} · ${formatDuration(durationS)}`;
}

/** Adds the weekday to a time on another day, or the date when the weekday would be ambiguous. */
function formatDayAndTime(isoDateTime: string, timeZone: string | null, nowMs: number): string {
  const instant = new Date(isoDateTime);
  const formatDay = (date: Date, options: Intl.DateTimeFormatOptions) =>
    date.toLocaleDateString('en-US', { ...options, timeZone: timeZone ?? undefined });
  const time = preventLineBreaks(formatTime(instant, timeZone));
  if (formatDay(instant, {}) === formatDay(new Date(nowMs), {})) return time;
  const isThisWeek = Math.abs(instant.getTime() - nowMs) < 6 * DAY_MS;
  return `${formatDay(instant, isThisWeek ? { weekday: 'short' } : { month: 'short', day: 'numeric' })} ${time}`;
}

/** For example "Observed 2:15 PM at Creede, 11 mi away and 2,100 ft lower". */
export function formatObservationSource(
  snapshot: WeatherSnapshot,
  site: OnlineSite,
  units: Units,
  nowMs: number,
): string {
  const time = formatDayAndTime(snapshot.observedAt, site.timeZone, nowMs);
  const source = `Observed ${time} at ${snapshot.stationName}, ${formatMeters(snapshot.stationDistanceM, units)} away`;
  if (snapshot.stationElevationM === null || site.elevationFt === null) return source;
  const heightFt = snapshot.stationElevationM / METERS_PER_FOOT - site.elevationFt;
  if (Math.abs(heightFt) < MIN_REPORTED_HEIGHT_FT) return source;
  const height = formatFeet(Math.round(Math.abs(heightFt) / 100) * 100, units);
  return `${source} and ${preventLineBreaks(height)} ${heightFt > 0 ? 'higher' : 'lower'}`;
}

/** For example "Red Flag Warning until 8 PM". */
export function formatAlertTitle(
  { event, startsAt, endsAt }: WeatherAlert,
  timeZone: string | null,
  nowMs: number,
): string {
  const start =
    startsAt !== null && Date.parse(startsAt) > nowMs
      ? ` from ${formatDayAndTime(startsAt, timeZone, nowMs)}`
      : '';
  const end = endsAt === null ? '' : ` until ${formatDayAndTime(endsAt, timeZone, nowMs)}`;
  return event + (start + end).replaceAll(':00', '');
}

/** Turns the provider's teletype markup, as in "* WINDS...West 20 mph", into "Winds: West 20 mph". */
export function formatAlertDescription(description: string): string {
  return description
    .replace(
      /^(?:\* )?([A-Z])([A-Z /]+)\.{3}(?=.)/gm,
      (_match, initial: string, rest: string) => `${initial}${rest.toLowerCase()}: `,
    )
    .replace(/^\.+(?!\d)|\.{3}$/gm, '');
}

/** For example "SW 5 to 10 mph". */
export function formatForecastWind(
  { minKt, maxKt, direction }: NonNullable<ForecastPeriod['wind']>,
  units: Units,
): string {
  const [minSpeed] = formatWindSpeed(minKt, units).split(' ');
  return [direction, minKt < maxKt && `${minSpeed} to`, formatWindSpeed(maxKt, units)]
    .filter(Boolean)
    .join(' ');
}
