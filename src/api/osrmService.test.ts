import { setUpLoopbackServer } from '../../test/loopbackServer';
import { createOsrmService } from './osrmService';

const ORIGIN = { lat: 38.573315, lon: -109.549843 };
const DESTINATION = { lat: 38.12345, lon: -109.54321 };
const ROUTE = { code: 'Ok', routes: [{ distance: 80467, duration: 3600 }] };
const server = setUpLoopbackServer();

function fetchEstimate(response) {
  server.setResponse('/route/v1/driving/', response);
  return createOsrmService(server).fetchRouteEstimate(ORIGIN, DESTINATION);
}

const buildSnappedRoute = (...distances) => ({
  body: { ...ROUTE, waypoints: distances.map((distance) => ({ distance })) },
});

it('sends longitude first and rounds the position to 3 decimals', async () => {
  await fetchEstimate({ body: ROUTE });
  const { pathname, search } = server.requests[0].url;
  expect(pathname + search).toBe('/route/v1/driving/-109.55,38.573;-109.54321,38.12345?overview=false');
});

it('reads a route without waypoints', async () => {
  expect(await fetchEstimate({ body: ROUTE })).toEqual({ distanceM: 80467, durationS: 3600, roadGapM: null });
});

it.each([
  ['NoRoute', { status: 400, body: { code: 'NoRoute' } }],
  ['NoSegment', { status: 400, body: { code: 'NoSegment' } }],
  ['NoRoute with HTTP 200', { body: { code: 'NoRoute' } }],
  ['empty routes', { body: { code: 'Ok', routes: [] } }],
  ['an origin over 5 km from a road', buildSnappedRoute(5001, 0)],
  ['a destination over 5 km from a road', buildSnappedRoute(0, 5001)],
])('resolves to null for %s', async (_description, response) => {
  expect(await fetchEstimate(response)).toBeNull();
});

it.each([
  [399, null],
  [400, 400],
  [5000, 5000],
])('reports a destination %i m from the road as a gap of %s', async (distance, roadGapM) => {
  expect(await fetchEstimate(buildSnappedRoute(1000, distance))).toMatchObject({ roadGapM });
});

it('computes the gap from the location of a waypoint without a distance', async () => {
  const waypoints = [
    { location: [-109.55, 38.573] },
    { location: [DESTINATION.lon, DESTINATION.lat + 0.01] },
  ];
  const { roadGapM } = await fetchEstimate({ body: { ...ROUTE, waypoints } });
  expect(roadGapM).toBeCloseTo(1112, 0);
});

it('rejects on another HTTP 400 code', async () => {
  await expect(fetchEstimate({ status: 400, body: { code: 'InvalidQuery' } })).rejects.toThrow('HTTP 400');
});

describe('request rate', () => {
  let service;

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    server.setResponse('/', { body: ROUTE });
    service = createOsrmService(server);
    await service.fetchRouteEstimate(ORIGIN, DESTINATION);
  });

  afterEach(() => jest.useRealTimers());

  it('sends one request a second, also after the clock is set back', async () => {
    jest.setSystemTime(Date.now() - 86_400_000);
    const second = service.fetchRouteEstimate(ORIGIN, DESTINATION);
    const third = service.fetchRouteEstimate(ORIGIN, DESTINATION);
    await jest.advanceTimersByTimeAsync(1000);
    await second;
    expect(server.requests).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(1000);
    await third;
    expect(server.requests).toHaveLength(3);
  });

  it('neither sends nor waits for a request that was canceled in the queue', async () => {
    const canceled = service.fetchRouteEstimate(ORIGIN, DESTINATION, AbortSignal.abort()).catch(() => {});
    const next = service.fetchRouteEstimate(ORIGIN, DESTINATION);
    await jest.advanceTimersByTimeAsync(1000);
    await Promise.all([canceled, next]);
    expect(server.requests).toHaveLength(2);
  });
});
