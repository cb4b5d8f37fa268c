import type { Units } from './preferences';

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
const MPH_PER_KNOT = 1.15078;
export const KMH_PER_KNOT = 1.852;

/** Rounds to a whole number and groups the digits, as in "10,800". Never returns "-0". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** For example "1 site" or "2,418 sites". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function convertMiles(distanceMi: number, units: Units): number {
  return units === 'mi' ? distanceMi : (distanceMi * METERS_PER_MILE) / 1000;
}

/** Keeps one decimal below 10, as in "2.1 mi" and "42 mi". */
export function formatDistance(distanceMi: number, units: Units): string {
  const distance = convertMiles(distanceMi, units);
  return distance < 9.95 ? `${distance.toFixed(1)} ${units}` : formatWholeDistance(distanceMi, units);
}

export function formatWholeDistance(distanceMi: number, units: Units): string {
  return `${formatInteger(convertMiles(distanceMi, units))} ${units}`;
}

/** Formats an elevation, a height difference or a vehicle length. */
export function formatFeet(lengthFt: number, units: Units): string {
  return units === 'mi' ? `${formatInteger(lengthFt)} ft` : `${formatInteger(lengthFt * METERS_PER_FOOT)} m`;
}

export function convertFahrenheitToCelsius(temperatureF: number): number {
  return ((temperatureF - 32) * 5) / 9;
}

export function getTemperatureUnit(units: Units): string {
  return units === 'mi' ? '°F' : '°C';
}

/** Returns the whole degrees without a unit. */
export function formatDegrees(temperatureC: number, units: Units): string {
  return formatInteger(units === 'mi' ? (temperatureC * 9) / 5 + 32 : temperatureC);
}

export function formatTemperature(temperatureC: number, units: Units): string {
  return `${formatDegrees(temperatureC, units)} ${getTemperatureUnit(units)}`;
}

export function formatWindSpeed(speedKt: number, units: Units): string {
  return units === 'mi'
    ? `${formatInteger(speedKt * MPH_PER_KNOT)} mph`
    : `${formatInteger(speedKt * KMH_PER_KNOT)} km/h`;
}

/** Formats as h:mm, rounded to the nearest minute. */
export function formatDuration(durationS: number): string {
  const minuteCount = Math.round(durationS / 60);
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}
