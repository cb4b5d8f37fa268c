import * as z from 'zod/mini';

import type { OnlineServices } from '../api/onlineServices';
import { ServiceError } from '../api/serviceError';
import { forecastPeriodSchema, getForecastDays } from '../domain/forecast';
import type { Coordinate } from '../domain/geo';
import { DAY_MS, HOUR_MS } from '../domain/lifetime';
import { getDistanceM } from '../domain/metricGeometry';
import { nearbyPlaceSchema } from '../domain/nearbyPlace';
import { photoSchema } from '../domain/photo';
import { routeEstimateSchema } from '../domain/routeEstimate';
import { weatherSnapshotSchema } from '../domain/weather';
import { weatherAlertSchema } from '../domain/weatherAlert';

const ROUTE_REUSE_RADIUS_M = 1000;

export interface SiteRequest {
  site: Coordinate;
}

/** One kind of online data: how to fetch it, and when a cached value can stand in for it. */
export interface OnlineResource<Request, Value> {
  kind: string;
  lifetimeMs: number;
  schema: z.ZodMiniType<Value>;
  fetchValue(services: OnlineServices, request: Request, signal: AbortSignal): Promise<Value>;
  /** A cached value that fails this test is never shown, whatever its age. */
  matchesRequest?(value: Value, request: Request): boolean;
}

function defineResource<Value, Request = SiteRequest>(resource: OnlineResource<Request, Value>) {
  return resource;
}

export const observationResource = defineResource({
  kind: 'observation',
  lifetimeMs: HOUR_MS,
  schema: z.nullable(weatherSnapshotSchema),
  fetchValue: ({ weather }, { site }, signal) => weather.fetchObservation(site, signal),
});

export const forecastResource = defineResource({
  kind: 'forecast',
  lifetimeMs: HOUR_MS,
  schema: z.array(forecastPeriodSchema),
  async fetchValue({ weather }, { site }, signal) {
    const periods = await weather.fetchForecast(site, signal);
    const isOutdated = periods.length > 0 && getForecastDays(periods, Date.now()).length === 0;
    if (isOutdated) throw new ServiceError(`All ${periods.length} forecast periods have ended`);
    return periods;
  },
});

export const alertsResource = defineResource({
  kind: 'alerts',
  lifetimeMs: HOUR_MS,
  schema: z.array(weatherAlertSchema),
  fetchValue: ({ weather }, { site }, signal) => weather.fetchAlerts(site, signal),
});

export const photosResource = defineResource({
  kind: 'photos',
  lifetimeMs: 7 * DAY_MS,
  schema: z.array(photoSchema),
  fetchValue: ({ photos }, { site }, signal) => photos.fetchPhotos(site, signal),
});

export const trailsResource = defineResource({
  kind: 'trails',
  lifetimeMs: 7 * DAY_MS,
  schema: z.array(nearbyPlaceSchema),
  fetchValue: ({ trails }, { site }, signal) => trails.fetchNearbyPlaces(site, signal),
});

export const routeResource = defineResource({
  kind: 'route',
  lifetimeMs: DAY_MS,
  schema: z.object({
    originLat: z.number(),
    originLon: z.number(),
    estimate: z.nullable(routeEstimateSchema),
  }),
  fetchValue: async ({ routes }, { site, origin }: SiteRequest & { origin: Coordinate }, signal) => ({
    originLat: origin.lat,
    originLon: origin.lon,
    estimate: await routes.fetchRouteEstimate(origin, site, signal),
  }),
  matchesRequest: ({ originLat, originLon }, { origin }) =>
    getDistanceM({ lat: originLat, lon: originLon }, origin) <= ROUTE_REUSE_RADIUS_M,
});
