import { buildWeatherAlert, buildWeatherSnapshot } from '../../test/onlineBuilders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './lifetime';
import {
  formatAlertDescription,
  formatAlertTitle,
  formatForecastWind,
  formatObservationSource,
  formatRouteEstimate,
  formatSavedAge,
} from './onlineText';

const TIME_ZONE = 'America/Denver';
const NOW_MS = Date.parse('2026-06-15T14:15:00-06:00');

/** Replaces no-break spaces. */
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

it.each([
  [-HOUR_MS, 'Saved earlier'],
  [5 * MINUTE_MS, 'Saved 5 minutes ago'],
  [HOUR_MS, 'Saved 1 hour ago'],
  [9.5 * DAY_MS, 'Saved 9 days ago'],
])('formats an age of %i ms as "%s"', (ageMs, expected) => {
  expect(formatSavedAge(ageMs)).toBe(expected);
});

it.each([
  [80467, 3600, 'mi', '50.0 mi · 1:00'],
  [80467, 3599, 'km', '80.5 km · 1:00'],
  [11725, 777, 'mi', '7.3 mi · 0:13'],
])('formats %i m and %i s in %s as "%s"', (distanceM, durationS, units, expected) => {
  expect(formatRouteEstimate({ distanceM, durationS }, units)).toBe(expected);
});

it.each([
  ['2026-06-15T20:00:00Z', 5000, 'Observed 2:00 PM at Creede, 11 mi away'],
  ['2026-06-15T20:00:00Z', null, 'Observed 2:00 PM at Creede, 11 mi away'],
  ['2026-06-15T05:00:00Z', 7000, 'Observed Sun 11:00 PM at Creede, 11 mi away and 2,100 ft lower'],
  ['2026-06-01T20:00:00Z', 4000, 'Observed Jun 1 2:00 PM at Creede, 11 mi away and 900 ft higher'],
])('describes an observation at %s for a site at %s ft', (observedAt, elevationFt, expected) => {
  const snapshot = buildWeatherSnapshot({ observedAt, stationName: 'Creede' });
  expect(
    normalizeSpaces(formatObservationSource(snapshot, { elevationFt, timeZone: TIME_ZONE }, 'mi', NOW_MS)),
  ).toBe(expected);
});

it.each([
  ['2026-06-15T10:00:00-06:00', '2026-06-15T20:00:00-06:00', 'Red Flag Warning until 8 PM'],
  ['2026-06-15T20:00:00-06:00', '2026-06-16T10:00:00-06:00', 'Red Flag Warning from 8 PM until Tue 10 AM'],
  [null, null, 'Red Flag Warning'],
])('titles an alert from %s to %s', (startsAt, endsAt, expected) => {
  expect(normalizeSpaces(formatAlertTitle(buildWeatherAlert({ startsAt, endsAt }), TIME_ZONE, NOW_MS))).toBe(
    expected,
  );
});

it.each([
  [{ minKt: 4.345, maxKt: 8.69, direction: 'SW' }, 'mi', 'SW 5 to 10 mph'],
  [{ minKt: 8.69, maxKt: 8.69, direction: null }, 'km', '16 km/h'],
])('formats the wind %j in %s', (wind, units, expected) => {
  expect(formatForecastWind(wind, units)).toBe(expected);
});

it.each([
  ['* WINDS...West 20 mph.\n\nIMPACT...Falling limbs.', 'Winds: West 20 mph.\n\nImpact: Falling limbs.'],
  ['...DRY LIGHTNING TONIGHT...\n\n.A front arrives.', 'DRY LIGHTNING TONIGHT\n\nA front arrives.'],
  ['.5 inches of rain fell.', '.5 inches of rain fell.'],
])('removes the markup of the alert description %j', (description, expected) => {
  expect(formatAlertDescription(description)).toBe(expected);
});
