import { HTML_BODY, setUpLoopbackServer, waitUntil } from '../../test/loopbackServer';
import { createFlickrService } from './flickrService';
import { createNwsService } from './nwsService';
import { createOsrmService } from './osrmService';
import { createOverpassService } from './overpassService';
import { formatUserAgent } from './userAgent';

const SITE = { lat: 38.5, lon: -109.5 };
const NEVER = new Promise(() => {});
const server = setUpLoopbackServer();

describe.each([
  ['NWS observation', (options) => createNwsService(options).fetchObservation(SITE)],
  ['NWS forecast', (options) => createNwsService(options).fetchForecast(SITE)],
  ['NWS alerts', (options) => createNwsService(options).fetchAlerts(SITE)],
  ['Flickr', (options) => createFlickrService({ ...options, apiKey: 'key' }).fetchPhotos(SITE)],
  ['OSRM', (options) => createOsrmService(options).fetchRouteEstimate(SITE, SITE)],
  ['Overpass', (options) => createOverpassService(options).fetchNearbyPlaces(SITE)],
])('%s', (_name, callService) => {
  it.each([
    ['HTTP 403', { status: 403, body: HTML_BODY }],
    ['HTTP 429', { status: 429, body: {} }],
    ['HTTP 500', { status: 500, body: { title: 'Unexpected' } }],
    ['HTTP 504', { status: 504, body: HTML_BODY }],
    ['an HTML body with HTTP 200', { body: HTML_BODY }],
    ['truncated JSON', { body: '{"features":[{"id":' }],
    ['an empty body', { body: '' }],
    ['JSON of another shape', { body: { message: 'Sign in to use this network' } }],
  ])('rejects on %s', async (_description, response) => {
    server.setResponse('/', response);
    await expect(callService({ baseUrl: server.baseUrl })).rejects.toMatchObject({ name: 'ServiceError' });
  });

  it('rejects on a timeout', async () => {
    server.setResponse('/', { until: NEVER });
    await expect(callService({ baseUrl: server.baseUrl, timeoutMs: 20 })).rejects.toThrow('ECONNABORTED');
  });

  it("sends the app's User-Agent", async () => {
    const userAgent = formatUserAgent('1.2.0', 'https://contact.test');
    await callService({ baseUrl: server.baseUrl, userAgent }).catch(() => {});
    expect(server.requests[0].headers['user-agent']).toBe('Pinyon/1.2.0 (https://contact.test)');
  });
});

it('cancels a request in flight when its signal aborts', async () => {
  server.setResponse('/', { until: NEVER });
  const controller = new AbortController();
  const result = createOverpassService(server).fetchNearbyPlaces(SITE, controller.signal);
  await waitUntil(() => server.requests.length === 1);
  controller.abort();
  await expect(result).rejects.toThrow('ERR_CANCELED');
});

it.each([undefined, '', ' '])('omits the contact from the User-Agent when contactUrl is %j', (contactUrl) => {
  expect(formatUserAgent('1.2.0', contactUrl)).toBe('Pinyon/1.2.0');
});
