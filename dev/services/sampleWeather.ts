import type { ForecastPeriod } from '../../src/domain/forecast';
import { COMPASS_POINTS, type Coordinate } from '../../src/domain/geo';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/lifetime';
import type { WeatherSnapshot } from '../../src/domain/weather';
import type { WeatherAlert } from '../../src/domain/weatherAlert';
import { createRandom } from './createRandom';
import { readLocalNormals } from './readLocalNormals';

const PERIOD_MS = 12 * HOUR_MS;
const DAY_START_MS = 6 * HOUR_MS;

/** Approximates the UTC offset from the longitude. */
const getOffsetHours = ({ lon }: Coordinate) => Math.round(lon / 15);

function formatLocalTime(timeMs: number, offsetHours: number): string {
  const offset = `${offsetHours < 0 ? '-' : '+'}${String(Math.abs(offsetHours)).padStart(2, '0')}:00`;
  return new Date(timeMs + offsetHours * HOUR_MS).toISOString().slice(0, 19) + offset;
}

export async function createSampleObservation(coordinate: Coordinate): Promise<WeatherSnapshot> {
  const { highC, lowC, elevationM } = await readLocalNormals(coordinate);
  const random = createRandom(coordinate, 1);
  const localHour = (Date.now() / HOUR_MS + getOffsetHours(coordinate)) % 24;
  const nightFactor = (1 - Math.cos(((localHour - 15) / 12) * Math.PI)) / 2;
  return {
    tempC: highC - nightFactor * (highC - lowC),
    windKt: random.getNumber(0, 16),
    humidityPct: Math.round(random.getNumber(15, 75)),
    clouds: random.pickItem(['Clear', 'Few', 'Scattered', 'Scattered', 'Broken', 'Overcast']),
    stationName: `Sample ${random.pickItem(['Airport', 'Ranger Station', 'Summit', 'Airfield'])}`,
    stationDistanceM: random.getNumber(4000, 60_000),
    stationElevationM: elevationM === null ? null : elevationM * random.getNumber(0.75, 1.05),
    observedAt: new Date(Date.now() - random.getNumber(5, 50) * MINUTE_MS).toISOString(),
  };
}

export async function createSampleForecast(coordinate: Coordinate): Promise<ForecastPeriod[]> {
  const { highC, lowC } = await readLocalNormals(coordinate);
  const random = createRandom(coordinate, 2);
  const offsetHours = getOffsetHours(coordinate);
  const firstPeriodIndex = Math.floor((Date.now() + offsetHours * HOUR_MS - DAY_START_MS) / PERIOD_MS);
  return Array.from({ length: 14 }, (_, index) => {
    const periodIndex = firstPeriodIndex + index;
    const startMs = periodIndex * PERIOD_MS + DAY_START_MS - offsetHours * HOUR_MS;
    const isDaytime = periodIndex % 2 === 0;
    const precipitationPct = random.pickItem([0, 0, 0, 0, 0, 10, 10, 30, 60]);
    const tempC = highC + random.getNumber(-3, 6) - precipitationPct / 15 - (isDaytime ? 0 : highC - lowC);
    const drySky = isDaytime
      ? random.pickItem(['Sunny', 'Sunny', 'Mostly Sunny', 'Partly Sunny', 'Mostly Cloudy'])
      : random.pickItem(['Clear', 'Mostly Clear', 'Partly Cloudy']);
    const wetSky = tempC < 1 ? 'Snow Showers' : tempC > 20 ? 'Thunderstorms' : 'Rain Showers';
    const minKt = random.pickItem([4.3, 8.7, 13]);
    return {
      startTime: formatLocalTime(startMs, offsetHours),
      endTime: formatLocalTime(startMs + PERIOD_MS, offsetHours),
      isDaytime,
      tempC,
      wind: { minKt, maxKt: minKt + 4.3, direction: random.pickItem(COMPASS_POINTS) },
      precipitationPct,
      shortForecast: precipitationPct < 30 ? drySky : `${precipitationPct < 60 ? 'Chance ' : ''}${wetSky}`,
      detailedForecast:
        precipitationPct < 30
          ? null
          : `Sample text: ${wetSky.toLowerCase()} at times, with gusts near the ridges.`,
    };
  });
}

export function createSampleAlerts(): WeatherAlert[] {
  const getTimeAfter = (hourCount: number) =>
    new Date((Math.ceil(Date.now() / HOUR_MS) + hourCount) * HOUR_MS).toISOString();
  return [
    {
      id: 'sample-red-flag',
      event: 'Red Flag Warning',
      severity: 'Severe',
      headline: 'Sample alert for gusty wind and low humidity',
      description:
        '* WINDS...Southwest 20 to 30 mph with gusts up to 45 mph.\n\n* HUMIDITY...As low as 8 percent.',
      instruction: 'Skip the campfire, and keep vehicles off dry grass.',
      startsAt: getTimeAfter(-3),
      endsAt: getTimeAfter(2),
    },
    {
      id: 'sample-flood',
      event: 'Flood Watch',
      severity: 'Moderate',
      headline: 'Sample alert for heavy rain',
      description: 'Storms may flood washes and slot canyons.',
      instruction: 'Camp on high ground.',
      startsAt: getTimeAfter(18),
      endsAt: getTimeAfter(30),
    },
  ];
}

/** About one site in five has an alert. */
export function hasSampleAlert(coordinate: Coordinate): boolean {
  return createRandom(coordinate, 3).getNumber(0, 1) < 0.2;
}
