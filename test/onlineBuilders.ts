import { HOUR_MS } from '../src/domain/lifetime';

export function buildWeatherSnapshot(overrides = {}) {
  return {
    tempC: 20,
    windKt: 10,
    humidityPct: 24,
    clouds: 'Scattered',
    stationName: 'Canyonlands Field',
    stationDistanceM: 17703,
    stationElevationM: 1500,
    observedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildForecastPeriod(overrides = {}) {
  return {
    startTime: '2026-06-15T06:00:00-06:00',
    endTime: '2026-06-15T18:00:00-06:00',
    isDaytime: true,
    tempC: 25,
    wind: { minKt: 4.345, maxKt: 8.69, direction: 'SW' },
    precipitationPct: null,
    shortForecast: 'Sunny',
    detailedForecast: null,
    ...overrides,
  };
}

/** Returns 14 periods of 12 hours each, the first one a day. */
export function buildForecast(startMs = Date.now()) {
  return Array.from({ length: 14 }, (_, index) =>
    buildForecastPeriod({
      startTime: new Date(startMs + index * 12 * HOUR_MS).toISOString(),
      endTime: new Date(startMs + (index + 1) * 12 * HOUR_MS).toISOString(),
      ...(index % 2 === 1 && { isDaytime: false, tempC: 5, shortForecast: 'Mostly Clear' }),
    }),
  );
}

export function buildWeatherAlert(overrides = {}) {
  return {
    id: 'alert-1',
    event: 'Red Flag Warning',
    severity: 'Severe',
    headline: null,
    description: 'Gusty wind and dry air.',
    instruction: 'Do not light a campfire.',
    startsAt: null,
    endsAt: new Date(Date.now() + 5 * HOUR_MS).toISOString(),
    ...overrides,
  };
}

export function buildPhoto(overrides = {}) {
  const { photoId = '1' } = overrides;
  return {
    photoId,
    thumbUrl: `https://photos.test/${photoId}_q.jpg`,
    mediumUrl: `https://photos.test/${photoId}_z.jpg`,
    largeUrl: `https://photos.test/${photoId}_b.jpg`,
    title: 'Mesa at dusk',
    owner: 'Ana Reyes',
    license: { name: 'CC BY 2.0', url: 'https://licenses.test/by' },
    pageUrl: `https://photos.test/${photoId}`,
    ...overrides,
  };
}

export function buildNearbyPlace(overrides = {}) {
  return {
    placeId: 'way/1',
    name: 'Rim Trail',
    kind: 'hiking',
    lat: 38.51,
    lon: -109.5,
    distanceM: 1112,
    ...overrides,
  };
}
