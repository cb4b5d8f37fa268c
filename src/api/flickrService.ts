import * as z from 'zod/mini';

import type { Photo } from '../domain/photo';
import { FLICKR_LICENSES, SEARCHED_LICENSE_IDS } from './flickrLicenses';
import { createHttpClient, type ClientOptions } from './httpClient';
import type { PhotoService } from './onlineServices';
import { ServiceError } from './serviceError';

const MAX_PHOTO_COUNT = 20;

const SEARCH_PARAMETERS = {
  method: 'flickr.photos.search',
  format: 'json',
  nojsoncallback: 1,
  radius: 5,
  radius_units: 'km',
  per_page: MAX_PHOTO_COUNT,
  // 2004-01-01. Without a limiting parameter, a geo search covers only the last 12 hours.
  min_upload_date: 1072915200,
  safe_search: 1,
  content_types: 0,
  media: 'photos',
  license: SEARCHED_LICENSE_IDS.join(','),
  extras: 'owner_name,license,url_q,url_m,url_z,url_l',
};

/** Flickr sends a numeric value as either a number or a string. */
const textSchema = z.pipe(z.union([z.string(), z.number()]), z.transform(String));

const flickrPhotoSchema = z.object({
  id: textSchema,
  secret: textSchema,
  server: textSchema,
  owner: z.string(),
  title: z.nullish(textSchema),
  ownername: z.nullish(textSchema),
  license: z.nullish(textSchema),
  url_q: z.nullish(z.string()),
  url_m: z.nullish(z.string()),
  url_z: z.nullish(z.string()),
  url_l: z.nullish(z.string()),
});

const searchSchema = z.discriminatedUnion('stat', [
  z.object({ stat: z.literal('ok'), photos: z.object({ photo: z.array(flickrPhotoSchema) }) }),
  z.object({ stat: z.literal('fail'), code: z.coerce.number() }),
]);

function readPhoto(photo: z.infer<typeof flickrPhotoSchema>): Photo {
  const urlPrefix = `https://live.staticflickr.com/${photo.server}/${photo.id}_${photo.secret}`;
  const mediumUrl = photo.url_z || photo.url_m || `${urlPrefix}.jpg`;
  return {
    photoId: photo.id,
    thumbUrl: photo.url_q || `${urlPrefix}_q.jpg`,
    mediumUrl,
    largeUrl: photo.url_l || mediumUrl,
    title: photo.title?.trim() ?? '',
    owner: photo.ownername?.trim() || 'Flickr member',
    license: FLICKR_LICENSES[photo.license ?? ''] ?? null,
    pageUrl: `https://www.flickr.com/photos/${photo.owner}/${photo.id}`,
  };
}

export function createFlickrService({
  apiKey,
  ...options
}: ClientOptions & { apiKey?: string }): PhotoService {
  const sendRequest = createHttpClient('Flickr', options);
  const trimmedApiKey = apiKey?.trim();

  return {
    async fetchPhotos({ lat, lon }, signal) {
      if (!trimmedApiKey) throw new ServiceError('Flickr apiKey is not set', 'notConfigured');
      const params = { ...SEARCH_PARAMETERS, api_key: trimmedApiKey, lat, lon };
      const response = await sendRequest({ url: '/services/rest/', params, signal });
      const search = response.parseBody(searchSchema);
      if (search.stat === 'fail') throw new ServiceError(`Flickr search failed with code ${search.code}`);
      return search.photos.photo.slice(0, MAX_PHOTO_COUNT).map(readPhoto);
    },
  };
}
