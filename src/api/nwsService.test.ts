import { setUpLoopbackServer } from '../../test/loopbackServer';
import { DAY_MS, HOUR_MS } from '../domain/lifetime';
import { createNwsService, NWS_BASE_URL } from './nwsService';

const SITE = { lat: 38.500049, lon: -109.512361 };
const STATIONS_PATH = '/gridpoints/GJT/1,2/stations';
const FORECAST_PATH = '/gridpoints/GJT/1,2/forecast';
const ZONE_ALERTS_PATH = '/alerts/active/zone/UTZ490';
const OUTSIDE_COVERAGE = { status: 404, body: { type: `${NWS_BASE_URL}/problems/InvalidPoint` } };
const server = setUpLoopbackServer();
let service;

const buildMeasurement = (value, unit, qualityControl = 'V') => ({
  value,
  unitCode: `wmoUnit:${unit}`,
  qualityControl,
});

function setStations(distancesKmById) {
  const features = Object.entries(distancesKmById).map(([id, distanceKm]) => ({
    geometry: { coordinates: [SITE.lon, SITE.lat + distanceKm / 111.196] },
    properties: { stationIdentifier: id, name: `Station ${id}`, elevation: buildMeasurement(1400, 'm') },
  }));
  server.setResponse(STATIONS_PATH, { body: { features } });
}

const buildObservation = ({ ageHours = 0, ...overrides } = {}) => ({
  body: {
    properties: {
      timestamp: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
      temperature: buildMeasurement(20, 'degC'),
      windSpeed: buildMeasurement(18.52, 'km_h-1'),
      relativeHumidity: buildMeasurement(23.6, 'percent'),
      cloudLayers: [{ amount: 'SCT' }],
      ...overrides,
    },
  },
});

const setObservation = (id, response) => server.setResponse(`/stations/${id}/observations/latest`, response);

beforeEach(() => {
  service = createNwsService(server);
  const properties = {
    observationStations: NWS_BASE_URL + STATIONS_PATH,
    forecast: NWS_BASE_URL + FORECAST_PATH,
    fireWeatherZone: `${NWS_BASE_URL}/zones/fire/UTZ490`,
  };
  server.setResponse('/points/', { body: { properties } });
  setStations({ D: 40, B: 20, A: 10, C: 30 });
  server.setResponse('/stations/', buildObservation());
});

afterEach(() => jest.restoreAllMocks());

describe('fetchObservation', () => {
  it('follows the links from the rounded point to the nearest station', async () => {
    await service.fetchObservation(SITE);
    expect(server.getPaths()).toEqual([
      '/points/38.5,-109.5124',
      STATIONS_PATH,
      '/stations/A/observations/latest',
    ]);
    expect(server.requests[0].headers.accept).toBe('application/geo+json');
  });

  it('returns the readings and the station', async () => {
    expect(await service.fetchObservation(SITE)).toEqual({
      tempC: 20,
      windKt: expect.closeTo(10),
      humidityPct: 24,
      clouds: 'Scattered',
      stationName: 'Station A',
      stationDistanceM: expect.closeTo(10_000, 0),
      stationElevationM: 1400,
      observedAt: expect.any(String),
    });
  });

  it.each([
    [{ value: 5, unitCode: 'unit:m_s-1', qualityControl: 'qc:V' }, expect.closeTo(9.72)],
    [buildMeasurement(10, 'kt', 'Z'), 10],
    [buildMeasurement(0, 'km_h-1'), 0],
    [buildMeasurement(null, 'km_h-1'), null],
    [buildMeasurement(10, 'furlong_d-1'), null],
    [buildMeasurement(10, 'km_h-1', 'X'), null],
    [buildMeasurement(10, 'km_h-1', 'qc:Q'), null],
    [undefined, null],
  ])('reads the wind %j in knots', async (windSpeed, windKt) => {
    setObservation('A', buildObservation({ windSpeed }));
    expect(await service.fetchObservation(SITE)).toMatchObject({ tempC: 20, windKt });
  });

  it.each([
    [[], null],
    [['CLR'], 'Clear'],
    [['SKC'], 'Clear'],
    [['FEW', 'OVC', 'BKN'], 'Overcast'],
    [['VV'], 'Obscured'],
  ])('reads the cloud layers %j as %s', async (amounts, clouds) => {
    setObservation('A', buildObservation({ cloudLayers: amounts.map((amount) => ({ amount })) }));
    expect(await service.fetchObservation(SITE)).toMatchObject({ clouds });
  });

  it.each([
    ['HTTP 404', { status: 404 }],
    ['HTTP 500', { status: 500 }],
    ['a null temperature', buildObservation({ temperature: buildMeasurement(null, 'degC') })],
    ['a rejected temperature', buildObservation({ temperature: buildMeasurement(70, 'degC', 'X') })],
    ['an old reading', buildObservation({ ageHours: 4 })],
  ])('tries the next station after %s', async (_description, response) => {
    setObservation('A', response);
    expect(await service.fetchObservation(SITE)).toMatchObject({ stationName: 'Station B' });
  });

  it('returns the newest reading when all are old', async () => {
    setObservation('A', buildObservation({ ageHours: 30 }));
    setObservation('B', buildObservation({ ageHours: 5 }));
    setObservation('C', { status: 500 });
    expect(await service.fetchObservation(SITE)).toMatchObject({ stationName: 'Station B' });
  });

  it.each([
    ['outside coverage', () => server.setResponse('/points/', OUTSIDE_COVERAGE)],
    [
      'for null links',
      () => server.setResponse('/points/', { body: { properties: { observationStations: null } } }),
    ],
    ['for an empty station list', () => setStations({})],
    ['when no station is within 80 km', () => setStations({ A: 81 })],
    [
      'when the three nearest stations have no data',
      () => ['A', 'B', 'C'].forEach((id) => setObservation(id, { status: 404 })),
    ],
  ])('resolves to null %s', async (_description, arrange) => {
    arrange();
    expect(await service.fetchObservation(SITE)).toBeNull();
  });

  it('rejects when no station has data and one request failed', async () => {
    server.setResponse('/stations/', { status: 404 });
    setObservation('B', { status: 503 });
    await expect(service.fetchObservation(SITE)).rejects.toThrow('HTTP 503');
  });
});

describe('point lookup', () => {
  const countLookups = () => server.getPaths().filter((path) => path.startsWith('/points/')).length;

  it('is shared by the three methods', async () => {
    await Promise.allSettled([
      service.fetchObservation(SITE),
      service.fetchForecast(SITE),
      service.fetchAlerts(SITE),
    ]);
    expect(countLookups()).toBe(1);
  });

  it('is repeated after a day', async () => {
    await service.fetchObservation(SITE);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
    await service.fetchObservation(SITE);
    expect(countLookups()).toBe(2);
  });

  it('is repeated after a failure', async () => {
    server.setResponse('/points/', { status: 500 });
    await service.fetchObservation(SITE).catch(() => {});
    await service.fetchObservation(SITE).catch(() => {});
    expect(countLookups()).toBe(2);
  });
});

describe('fetchForecast', () => {
  const TIMES = { startTime: '2026-06-15T06:00:00-06:00', endTime: '2026-06-15T18:00:00-06:00' };

  it.each([
    [
      { temperature: 68, temperatureUnit: 'F' },
      { tempC: 20, shortForecast: 'Sunny' },
    ],
    [{ temperature: 12, temperatureUnit: 'C' }, { tempC: 12 }],
    [{ temperature: null, temperatureUnit: 'F' }, { tempC: null }],
    [
      { windSpeed: '5 to 10 mph', windDirection: 'SW' },
      { wind: { minKt: expect.closeTo(4.345), maxKt: expect.closeTo(8.69), direction: 'SW' } },
    ],
    [{ windSpeed: '0 mph', windDirection: '' }, { wind: { minKt: 0, maxKt: 0, direction: null } }],
    [{ windSpeed: null }, { wind: null }],
    [{ probabilityOfPrecipitation: { value: 40 } }, { precipitationPct: 40 }],
    [{ probabilityOfPrecipitation: { value: null } }, { precipitationPct: null }],
  ])('reads the period %j', async (fields, expected) => {
    const periods = [{ ...TIMES, isDaytime: true, shortForecast: 'Sunny', ...fields }];
    server.setResponse(FORECAST_PATH, { body: { properties: { periods } } });
    expect(await service.fetchForecast(SITE)).toMatchObject([expected]);
  });

  it.each([404, 500, 503])('rejects on HTTP %i', async (status) => {
    server.setResponse(FORECAST_PATH, { status });
    await expect(service.fetchForecast(SITE)).rejects.toThrow(`HTTP ${status}`);
  });

  it('resolves to an empty list outside coverage', async () => {
    server.setResponse('/points/', OUTSIDE_COVERAGE);
    expect(await service.fetchForecast(SITE)).toEqual([]);
  });
});

describe('fetchAlerts', () => {
  const EXPIRES = '2026-06-15T14:00:00-06:00';
  const ENDS = '2026-06-15T20:00:00-06:00';

  const buildAlerts = (...overridesList) => ({
    body: {
      features: overridesList.map((overrides) => ({
        properties: {
          id: 'a',
          event: 'Wind Advisory',
          severity: 'Moderate',
          expires: EXPIRES,
          ends: null,
          ...overrides,
        },
      })),
    },
  });

  function fetchAlerts(pointResponse, zoneResponse = buildAlerts()) {
    server.setResponse('/alerts/active', pointResponse);
    server.setResponse(ZONE_ALERTS_PATH, zoneResponse);
    return service.fetchAlerts(SITE);
  }

  it('merges the alerts of the point and of the fire zone by id', async () => {
    const alerts = await fetchAlerts(
      buildAlerts({ id: 'a' }, { id: 'b' }),
      buildAlerts({ id: 'b' }, { id: 'c' }),
    );
    expect(alerts.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
    expect(server.requests.map(({ url }) => url.search)).toContain('?status=actual&point=38.5,-109.5124');
  });

  it.each([
    [ENDS, ENDS],
    [null, EXPIRES],
  ])('ends an alert whose "ends" is %s at %s', async (ends, endsAt) => {
    expect(await fetchAlerts(buildAlerts({ ends }))).toMatchObject([{ endsAt }]);
  });

  it.each([{ messageType: 'Cancel' }, { status: 'Test' }])('omits an alert with %j', async (overrides) => {
    expect(await fetchAlerts(buildAlerts(), buildAlerts(overrides))).toEqual([]);
  });

  it('joins wrapped lines and keeps paragraphs', async () => {
    const alerts = await fetchAlerts(
      buildAlerts({ description: 'Strong\nwind.\n\n* WHERE...Ridges.', instruction: null }),
    );
    expect(alerts).toMatchObject([{ description: 'Strong wind.\n\n* WHERE...Ridges.', instruction: null }]);
  });

  it('resolves to an empty list outside coverage', async () => {
    server.setResponse('/points/', OUTSIDE_COVERAGE);
    expect(
      await fetchAlerts({ status: 400, body: { type: `${NWS_BASE_URL}/problems/InvalidParameter` } }),
    ).toEqual([]);
  });

  it.each([
    ['the point query', { status: 500 }, buildAlerts()],
    ['the point query with another HTTP 400', { status: 400, body: 'Bad request' }, buildAlerts()],
    ['the fire zone query', buildAlerts(), { status: 500 }],
  ])('never reports "no alerts" after a failure of %s', async (_description, pointResponse, zoneResponse) => {
    await expect(fetchAlerts(pointResponse, zoneResponse)).rejects.toThrow('HTTP');
  });

  it('keeps an alert for the point when the fire zone query fails', async () => {
    expect(await fetchAlerts(buildAlerts({}), { status: 500 })).toHaveLength(1);
  });
});
