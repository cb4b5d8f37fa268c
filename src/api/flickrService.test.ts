import { inspect } from 'node:util';

import { setUpLoopbackServer } from '../../test/loopbackServer';
import { createFlickrService } from './flickrService';

const API_KEY = 'test-api-key';
const server = setUpLoopbackServer();

const fetchPhotos = (options = {}) =>
  createFlickrService({ baseUrl: server.baseUrl, apiKey: API_KEY, ...options }).fetchPhotos({
    lat: 38.5,
    lon: -109.5,
  });

function setPhotos(...overridesList) {
  const photo = overridesList.map((overrides) => ({
    id: '7',
    secret: 'abc',
    server: '42',
    owner: '9@N01',
    ...overrides,
  }));
  server.setResponse('/services/rest/', { body: { stat: 'ok', photos: { total: '999', photo } } });
}

it('searches 5 km with the limiting parameter, safe search and the license filter', async () => {
  setPhotos();
  await fetchPhotos();
  expect(Object.fromEntries(server.requests[0].url.searchParams)).toEqual({
    method: 'flickr.photos.search',
    api_key: API_KEY,
    format: 'json',
    nojsoncallback: '1',
    lat: '38.5',
    lon: '-109.5',
    radius: '5',
    radius_units: 'km',
    per_page: '20',
    min_upload_date: '1072915200',
    safe_search: '1',
    content_types: '0',
    media: 'photos',
    license: '4,5,7,8,9,10,11,12',
    extras: 'owner_name,license,url_q,url_m,url_z,url_l',
  });
});

it.each([5, '5'])('credits the photographer by name, with license %j and the page', async (license) => {
  setPhotos({ title: 'Arch', ownername: 'Ana Reyes', license });
  expect(await fetchPhotos()).toMatchObject([
    {
      photoId: '7',
      title: 'Arch',
      owner: 'Ana Reyes',
      license: { name: 'CC BY-SA 2.0', url: 'https://creativecommons.org/licenses/by-sa/2.0/' },
      pageUrl: 'https://www.flickr.com/photos/9@N01/7',
      thumbUrl: 'https://live.staticflickr.com/42/7_abc_q.jpg',
    },
  ]);
});

it('never shows an account id as the photographer', async () => {
  setPhotos({});
  expect(await fetchPhotos()).toMatchObject([{ owner: 'Flickr member', license: null }]);
});

it.each([
  [{ url_l: 'l.jpg', url_z: 'z.jpg', url_m: 'm.jpg' }, 'l.jpg'],
  [{ url_z: 'z.jpg', url_m: 'm.jpg' }, 'z.jpg'],
  [{ url_m: 'm.jpg' }, 'm.jpg'],
  [{}, 'https://live.staticflickr.com/42/7_abc.jpg'],
])('takes the largest image of %j', async (urls, largeUrl) => {
  setPhotos(urls);
  expect(await fetchPhotos()).toMatchObject([{ largeUrl }]);
});

it('keeps at most 20 photos', async () => {
  setPhotos(...Array.from({ length: 25 }, (_, id) => ({ id })));
  expect(await fetchPhotos()).toHaveLength(20);
});

it('resolves to an empty list when there are no photos', async () => {
  setPhotos();
  expect(await fetchPhotos()).toEqual([]);
});

it.each([100, 10, 105, 201, 3, 18, 112])('rejects on stat "fail" with code %i', async (code) => {
  server.setResponse('/', { body: { stat: 'fail', code, message: 'Refused' } });
  await expect(fetchPhotos()).rejects.toThrow(`code ${code}`);
});

it.each([undefined, '', '  '])('sends nothing when apiKey is %j', async (apiKey) => {
  await expect(fetchPhotos({ apiKey })).rejects.toMatchObject({ failure: 'notConfigured' });
  expect(server.requests).toEqual([]);
});

it.each([
  ['a timeout', { until: new Promise(() => {}) }],
  ['an error page that echoes it', { status: 500, body: `Failed: ${API_KEY}` }],
  ['a failure message that echoes it', { body: { stat: 'fail', code: 100, message: API_KEY } }],
])('keeps the key out of the error after %s', async (_description, response) => {
  server.setResponse('/', response);
  const error = await fetchPhotos({ timeoutMs: 200 }).catch((rejection) => rejection);
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(API_KEY);
});
