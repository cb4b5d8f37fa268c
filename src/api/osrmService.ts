import PQueue from 'p-queue';
import * as z from 'zod/mini';

import type { Coordinate } from '../domain/geo';
import { getDistanceM, roundCoordinate } from '../domain/metricGeometry';
import { createHttpClient, type ClientOptions } from './httpClient';
import type { RouteService } from './onlineServices';

const REQUEST_INTERVAL_MS = 1000;
const ORIGIN_DECIMAL_COUNT = 3;
const MIN_REPORTED_GAP_M = 400;
const MAX_SNAP_DISTANCE_M = 5000;

const waypointSchema = z.union([
  z.object({ distance: z.number() }),
  z.object({ location: z.tuple([z.number(), z.number()]) }),
]);

const routeSchema = z.object({
  code: z.literal('Ok'),
  routes: z.array(z.object({ distance: z.number(), duration: z.number() })),
  waypoints: z.optional(z.array(waypointSchema)),
});

const noRouteSchema = z.object({ code: z.enum(['NoRoute', 'NoSegment']) });

/** Returns the distance from `requested` to the road that the server used in its place. */
function getSnapDistanceM(
  requested: Coordinate,
  waypoint: z.infer<typeof waypointSchema> | undefined,
): number {
  if (waypoint === undefined) return 0;
  if ('distance' in waypoint) return waypoint.distance;
  const [lon, lat] = waypoint.location;
  return getDistanceM(requested, { lat, lon });
}

export function createOsrmService(options: ClientOptions): RouteService {
  const sendRequest = createHttpClient('OSRM', options);
  const queue = new PQueue({ concurrency: 1 });

  /** Uses a timer because the queue's own `interval` reads the wall clock, and stalls when that is set back. */
  const waitForRequestSlot = (signal?: AbortSignal) =>
    new Promise<void>((grantSlot) => {
      void queue.add(async () => {
        grantSlot();
        if (!signal?.aborted) await new Promise<void>((resolve) => setTimeout(resolve, REQUEST_INTERVAL_MS));
      });
    });

  return {
    async fetchRouteEstimate(preciseOrigin, destination, signal) {
      const origin = roundCoordinate(preciseOrigin, ORIGIN_DECIMAL_COUNT);
      await waitForRequestSlot(signal);
      const response = await sendRequest({
        url: `/route/v1/driving/${origin.lon},${origin.lat};${destination.lon},${destination.lat}?overview=false`,
        signal,
      });
      if (response.matchesBody(noRouteSchema)) return null;

      const { routes, waypoints } = response.parseBody(routeSchema);
      const [route] = routes;
      const originGapM = getSnapDistanceM(origin, waypoints?.[0]);
      const destinationGapM = getSnapDistanceM(destination, waypoints?.[1]);
      if (route === undefined || Math.max(originGapM, destinationGapM) > MAX_SNAP_DISTANCE_M) return null;
      return {
        distanceM: route.distance,
        durationS: route.duration,
        roadGapM: destinationGapM >= MIN_REPORTED_GAP_M ? destinationGapM : null,
      };
    },
  };
}
