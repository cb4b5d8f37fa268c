import { HTML_BODY, setUpLoopbackServer, waitUntil } from '../../test/loopbackServer';
import { createOverpassService } from './overpassService';

const SITE = { lat: 40, lon: -110 };
const KM_PER_DEGREE = 111.196;
const server = setUpLoopbackServer();

const getPointNorth = (distanceKm) => ({ lat: SITE.lat + distanceKm / KM_PER_DEGREE, lon: SITE.lon });
const buildWay = (id, distanceKm, tags) => ({
  type: 'way',
  id,
  center: getPointNorth(distanceKm),
  tags: { highway: 'path', ...tags },
});
const buildRelation = (id, members, tags) => ({ type: 'relation', id, members, tags });

async function fetchRanking(elements) {
  server.setResponse('/api/interpreter', { body: { elements } });
  const places = await createOverpassService(server).fetchNearbyPlaces(SITE);
  return places.map(({ name, kind, distanceM }) => [name, kind, Math.round(distanceM / 100) / 10]);
}

afterEach(() => jest.restoreAllMocks());

it('posts a form-encoded query of 25 km around the site', async () => {
  await fetchRanking([]);
  const { method, body } = server.requests[0];
  expect(method).toBe('POST');
  expect(new URLSearchParams(body).get('data')).toContain(
    'rel(around:25000,40,-110)[route~"^(hiking|foot|bicycle|mtb)$"][name]->.routes;',
  );
});

it('resolves to an empty list when nothing is nearby', async () => {
  expect(await fetchRanking([])).toEqual([]);
});

it('measures to the nearest point between the vertices of a way', async () => {
  const { lat } = getPointNorth(1);
  const geometry = [
    { lat, lon: -110.1 },
    { lat, lon: -109.7 },
  ];
  const way = { type: 'way', id: 1, geometry, tags: { highway: 'path', name: 'Bench' } };
  expect(await fetchRanking([way])).toEqual([['Bench', 'hiking', 1]]);
});

it('locates a route by its nearest member way, which is not a result itself', async () => {
  const members = [
    { type: 'node', ref: 3 },
    { type: 'way', ref: 1 },
    { type: 'way', ref: 2 },
    { type: 'way', ref: 99 },
  ];
  const ranking = await fetchRanking([
    buildWay(1, 9),
    buildWay(2, 4, { highway: 'track', name: 'County Road' }),
    buildWay(3, 1),
    buildRelation(1, members, { route: 'hiking', name: 'Divide' }),
    buildRelation(2, [{ type: 'way', ref: 99 }], { route: 'hiking', name: 'Elsewhere' }),
  ]);
  expect(ranking).toEqual([['Divide', 'hiking', 4]]);
});

it.each([
  [{ route: 'bicycle' }, 'biking'],
  [{ route: 'mtb' }, 'biking'],
  [{ highway: 'cycleway' }, 'biking'],
  [{ bicycle: 'designated' }, 'biking'],
  [{ 'mtb:scale': '0' }, 'biking'],
  [{ bicycle: 'yes' }, 'hiking'],
  [{ highway: 'bridleway' }, 'hiking'],
])('classifies %j as %s', async (tags, kind) => {
  expect(await fetchRanking([buildWay(1, 2, { name: 'Loop', ...tags })])).toEqual([['Loop', kind, 2]]);
});

it('merges equal names of one kind into the nearest', async () => {
  const ranking = await fetchRanking([
    buildWay(1, 5, { name: 'Loop' }),
    buildWay(2, 2, { name: 'Loop' }),
    buildWay(3, 3, { name: 'Loop', highway: 'cycleway' }),
  ]);
  expect(ranking).toEqual([
    ['Loop', 'hiking', 2],
    ['Loop', 'biking', 3],
  ]);
});

it('drops results beyond 25 km', async () => {
  const ranking = await fetchRanking([
    buildWay(1, 25.1, { name: 'Far' }),
    buildWay(2, 24.9, { name: 'Near' }),
  ]);
  expect(ranking).toEqual([['Near', 'hiking', 24.9]]);
});

it('keeps the 10 nearest rather than the lowest ids', async () => {
  const ranking = await fetchRanking(
    Array.from({ length: 15 }, (_, id) => buildWay(id, 15 - id, { name: `Trail ${id}` })),
  );
  expect(ranking.map(([, , distanceKm]) => distanceKm)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

it.each([
  [
    'a runtime remark',
    { body: { elements: [buildWay(1, 1, { name: 'Partial' })], remark: 'runtime error: out of memory' } },
    'failed',
  ],
  ['HTTP 504', { status: 504, body: HTML_BODY }, 'failed'],
  ['HTTP 429', { status: 429, body: HTML_BODY }, 'rateLimited'],
  ['HTTP 400', { status: 400, body: HTML_BODY }, 'refused'],
  ['HTTP 406', { status: 406, body: HTML_BODY }, 'refused'],
])('rejects on %s', async (_description, response, failure) => {
  server.setResponse('/', response);
  await expect(createOverpassService(server).fetchNearbyPlaces(SITE)).rejects.toMatchObject({ failure });
});

it.each([
  [29_999, 1],
  [30_000, 2],
  [-60_000, 2],
])('%i ms after HTTP 429, a retry brings the request count to %i', async (elapsedMs, requestCount) => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1_000_000);
  server.setResponse('/', { status: 429 });
  const service = createOverpassService(server);
  await service.fetchNearbyPlaces(SITE).catch(() => {});
  clock.mockReturnValue(1_000_000 + elapsedMs);
  await service.fetchNearbyPlaces(SITE).catch(() => {});
  expect(server.requests).toHaveLength(requestCount);
});

it('holds a second request until the first has finished', async () => {
  let releaseResponse;
  server.setResponse('/', { status: 429, until: new Promise((resolve) => (releaseResponse = resolve)) });
  const service = createOverpassService(server);
  const results = Promise.allSettled([service.fetchNearbyPlaces(SITE), service.fetchNearbyPlaces(SITE)]);
  await waitUntil(() => server.requests.length > 0);
  releaseResponse();
  await results;
  expect(server.requests).toHaveLength(1);
});
