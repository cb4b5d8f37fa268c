import { createFlickrService } from './flickrService';
import { createNwsService, NWS_BASE_URL } from './nwsService';
import type { OnlineServices } from './onlineServices';
import { createOsrmService } from './osrmService';
import { createOverpassService } from './overpassService';
import { formatUserAgent } from './userAgent';

interface OnlineServiceSettings {
  appVersion: string;
  contactUrl?: string;
  flickrApiKey?: string;
}

export function createOnlineServices({
  appVersion,
  contactUrl,
  flickrApiKey,
}: OnlineServiceSettings): OnlineServices {
  const userAgent = formatUserAgent(appVersion, contactUrl);
  return {
    weather: createNwsService({ baseUrl: NWS_BASE_URL, userAgent }),
    photos: createFlickrService({ baseUrl: 'https://api.flickr.com', apiKey: flickrApiKey, userAgent }),
    routes: createOsrmService({ baseUrl: 'https://router.project-osrm.org', userAgent }),
    trails: createOverpassService({ baseUrl: 'https://overpass-api.de', userAgent }),
  };
}
