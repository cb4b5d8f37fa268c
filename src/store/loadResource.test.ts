import { createTestDatabase } from '../../test/createTestDatabase';
import { createTestServices } from '../../test/createTestServices';
import { buildForecast } from '../../test/onlineBuilders';
import { migrateDatabase } from '../database/migrations';
import { MAX_CACHE_ROW_COUNT, readCacheEntry, writeCacheEntry } from '../database/onlineCacheRepository';
import { DAY_MS, HOUR_MS } from '../domain/lifetime';
import { loadResource } from './loadResource';
import {
  alertsResource,
  forecastResource,
  observationResource,
  photosResource,
  routeResource,
  trailsResource,
} from './onlineResources';

const NOW_MS = Date.parse('2026-06-15T20:00:00Z');
const REQUEST = { site: { lat: 38.5, lon: -109.5 }, origin: { lat: 39, lon: -110 } };
let database;
let services;
let clock;

const load = (resource, { request = REQUEST, ...options } = {}) =>
  loadResource({ database, services }, resource, request, {
    canFetch: true,
    isForced: false,
    signal: new AbortController().signal,
    ...options,
  });

const readRows = () => database.query('SELECT cache_key FROM online_cache');

beforeEach(async () => {
  database = await createTestDatabase();
  await migrateDatabase(database);
  services = createTestServices();
  clock = jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
});

afterEach(() => clock.mockRestore());

describe.each([
  ['observation', observationResource, HOUR_MS, () => services.weather.fetchObservation],
  ['forecast', forecastResource, HOUR_MS, () => services.weather.fetchForecast],
  ['alerts', alertsResource, HOUR_MS, () => services.weather.fetchAlerts],
  ['route', routeResource, DAY_MS, () => services.routes.fetchRouteEstimate],
  ['photos', photosResource, 7 * DAY_MS, () => services.photos.fetchPhotos],
  ['trails', trailsResource, 7 * DAY_MS, () => services.trails.fetchNearbyPlaces],
])('%s', (_kind, resource, lifetimeMs, getFetchMock) => {
  it.each([
    ['is reused until its lifetime ends', lifetimeMs - 1, 1],
    ['is fetched again when its lifetime ends', lifetimeMs, 2],
    ['is fetched again when the clock is set back', -1, 2],
  ])('%s', async (_description, elapsedMs, fetchCount) => {
    await load(resource);
    clock.mockReturnValue(NOW_MS + elapsedMs);
    await load(resource);
    expect(getFetchMock()).toHaveBeenCalledTimes(fetchCount);
  });

  it('is not cached after a failure', async () => {
    getFetchMock().mockRejectedValue(new Error('failure'));
    expect(await load(resource)).toEqual({ failure: 'failed', entry: null });
    expect(await readRows()).toEqual([]);
  });

  it('is returned with the failure when it has expired offline', async () => {
    const { entry } = await load(resource);
    clock.mockReturnValue(NOW_MS + lifetimeMs);
    expect(await load(resource, { canFetch: false })).toEqual({ failure: 'offline', entry });
  });
});

it.each([
  "payload = '[{\"pho'",
  'payload = \'[{"photoId":1}]\'',
  "payload = 'null'",
  "payload = x'00ff'",
  "fetched_at_ms = 'never'",
])('replaces a row corrupted with %s', async (assignment) => {
  const expected = await load(photosResource);
  await database.executeBatch([{ sql: `UPDATE online_cache SET ${assignment}` }]);
  expect(await load(photosResource, { canFetch: false })).toEqual({ failure: 'offline', entry: null });
  await load(photosResource);
  expect(await load(photosResource, { canFetch: false })).toEqual(expected);
});

it('returns the fetched value when the disk is full', async () => {
  jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('SQLITE_FULL'));
  expect(await load(trailsResource)).toMatchObject({
    failure: null,
    entry: { value: [{ name: 'Rim Trail' }] },
  });
});

it('caches an empty result', async () => {
  services.photos.fetchPhotos.mockResolvedValue([]);
  await load(photosResource);
  expect(await load(photosResource, { canFetch: false })).toMatchObject({
    failure: null,
    entry: { value: [] },
  });
});

it('treats a forecast whose periods have all ended as a failure', async () => {
  services.weather.fetchForecast.mockResolvedValue(buildForecast(NOW_MS - 8 * DAY_MS));
  expect(await load(forecastResource)).toEqual({ failure: 'failed', entry: null });
});

it.each([
  [0.0089, null],
  [0.0091, 'offline'],
])('reuses a route only within 1 km of its origin (%f degrees north)', async (latDelta, failure) => {
  const { entry } = await load(routeResource);
  const request = { ...REQUEST, origin: { lat: REQUEST.origin.lat + latDelta, lon: REQUEST.origin.lon } };
  expect(await load(routeResource, { request, canFetch: false })).toMatchObject({
    failure,
    entry: failure ? null : entry,
  });
});

it('evicts the earliest write when the cache is full, whatever the timestamps are', async () => {
  const getKey = (index) => ({ kind: 'photos', key: String(index) });
  for (let index = 0; index <= MAX_CACHE_ROW_COUNT; index++) {
    await writeCacheEntry(database, getKey(index), { value: [], fetchedAtMs: NOW_MS - index });
  }
  expect(await readRows()).toHaveLength(MAX_CACHE_ROW_COUNT);
  expect(await readCacheEntry(database, getKey(0), photosResource.schema)).toBeNull();
});
