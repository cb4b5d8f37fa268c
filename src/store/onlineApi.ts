import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { deleteCacheEntries } from '../database/onlineCacheRepository';
import type { AppDependencies } from './dependencies';
import { loadResource, type LoadResult } from './loadResource';
import {
  alertsResource,
  forecastResource,
  observationResource,
  photosResource,
  routeResource,
  trailsResource,
  type OnlineResource,
  type SiteRequest,
} from './onlineResources';
import type { AppThunk } from './store';

export interface ResourceQuery<Request> {
  request: Request;
  canFetch: boolean;
}

export const onlineApi = createApi({
  reducerPath: 'online',
  baseQuery: fakeBaseQuery(),
  // SQLite is the cache. Removing a query as soon as it has no subscriber also aborts its request.
  keepUnusedDataFor: 0,
  endpoints(builder) {
    const defineQuery = <Request extends SiteRequest, Value>(resource: OnlineResource<Request, Value>) =>
      builder.query<LoadResult<Value>, ResourceQuery<Request>>({
        queryFn: async ({ request, canFetch }, { extra, forced = false, signal }) => ({
          data: await loadResource(extra as AppDependencies, resource, request, {
            canFetch,
            isForced: forced,
            signal,
          }),
        }),
      });
    return {
      observation: defineQuery(observationResource),
      forecast: defineQuery(forecastResource),
      alerts: defineQuery(alertsResource),
      photos: defineQuery(photosResource),
      route: defineQuery(routeResource),
      trails: defineQuery(trailsResource),
    };
  },
});

/** Deletes the route, weather, photo and trail caches and the cached images. Rejects if a deletion fails. */
export const clearOnlineCache =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database, imageCache }) => {
    await deleteCacheEntries(database);
    dispatch(onlineApi.util.resetApiState());
    await imageCache.clear();
  };
