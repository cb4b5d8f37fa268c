import PQueue from 'p-queue';
import * as z from 'zod/mini';

import type { Coordinate } from '../domain/geo';
import { isWithinLifetime } from '../domain/lifetime';
import { TRAIL_SEARCH_RADIUS_M } from '../domain/nearbyPlace';
import { createHttpClient, type ClientOptions } from './httpClient';
import type { TrailService } from './onlineServices';
import { elementSchema, rankNearbyPlaces, TRAIL_HIGHWAY_TYPES } from './overpassRanking';
import { ServiceError } from './serviceError';

const GEOMETRY_RADIUS_M = 5000;
const RATE_LIMIT_PAUSE_MS = 30_000;
const REFUSAL_STATUSES = [400, 406];

const resultSchema = z.object({ elements: z.array(elementSchema), remark: z.optional(z.string()) });

/** Has no result limit, because the server would keep the lowest ids rather than the nearest elements. */
function buildQuery({ lat, lon }: Coordinate): string {
  const searchArea = `around:${TRAIL_SEARCH_RADIUS_M},${lat},${lon}`;
  return `[out:json][timeout:8][maxsize:134217728];
rel(${searchArea})[route~"^(hiking|foot|bicycle|mtb)$"][name]->.routes;
(way(${searchArea})[highway~"^(${TRAIL_HIGHWAY_TYPES.join('|')})$"][name][footway!~"sidewalk|crossing"];
 way(r.routes)(${searchArea}););
way._[access!~"^(private|no)$"]->.candidate_ways;
way.candidate_ways(around:${GEOMETRY_RADIUS_M},${lat},${lon})->.nearby_ways;
.nearby_ways out tags geom;
(.candidate_ways; - .nearby_ways;); out tags center;
rel.routes(bw.candidate_ways); out body;`;
}

export function createOverpassService(options: ClientOptions): TrailService {
  const sendRequest = createHttpClient('Overpass', options);
  const queue = new PQueue({ concurrency: 1 });
  let rateLimitedAtMs = -Infinity;

  async function fetchElements(coordinate: Coordinate, signal?: AbortSignal) {
    if (isWithinLifetime(rateLimitedAtMs, RATE_LIMIT_PAUSE_MS, Date.now())) {
      throw new ServiceError(
        `Overpass requests pause for ${RATE_LIMIT_PAUSE_MS} ms after HTTP 429`,
        'rateLimited',
      );
    }
    const response = await sendRequest({
      method: 'POST',
      url: '/api/interpreter',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      data: { data: buildQuery(coordinate) },
      signal,
    });
    if (response.status === 429) {
      rateLimitedAtMs = Date.now();
      throw new ServiceError('Overpass responded with HTTP 429', 'rateLimited');
    }
    if (REFUSAL_STATUSES.includes(response.status)) {
      throw new ServiceError(`Overpass responded with HTTP ${response.status}`, 'refused');
    }
    const { elements, remark } = response.parseBody(resultSchema);
    if (remark?.startsWith('runtime error')) throw new ServiceError(`Overpass reported ${remark}`);
    return elements;
  }

  return {
    async fetchNearbyPlaces(coordinate, signal) {
      // The queue's `signal` option needs `AbortSignal.throwIfAborted`, which React Native lacks.
      return rankNearbyPlaces(coordinate, await queue.add(() => fetchElements(coordinate, signal)));
    },
  };
}
