import { ServiceError, type ServiceFailure } from '../api/serviceError';
import { readCacheEntry, writeCacheEntry, type CacheEntry } from '../database/onlineCacheRepository';
import { isWithinLifetime } from '../domain/lifetime';
import type { AppDependencies } from './dependencies';
import type { OnlineResource, SiteRequest } from './onlineResources';

export type LoadFailure = ServiceFailure | 'offline';

/** A failure carries the cached entry, if there is one. */
export type LoadResult<Value> =
  | { failure: null; entry: CacheEntry<Value>; expiresAtMs: number }
  | { failure: LoadFailure; entry: CacheEntry<Value> | null };

interface LoadOptions {
  canFetch: boolean;
  /** Fetches even when the cached entry is fresh. */
  isForced: boolean;
  signal: AbortSignal;
}

/** Reads the cache, then the network if the entry is absent or expired. Never rejects, and caches no failure. */
export async function loadResource<Request extends SiteRequest, Value>(
  { database, services }: Pick<AppDependencies, 'database' | 'services'>,
  resource: OnlineResource<Request, Value>,
  request: Request,
  { canFetch, isForced, signal }: LoadOptions,
): Promise<LoadResult<Value>> {
  const cacheKey = { kind: resource.kind, key: `${request.site.lat},${request.site.lon}` };
  const createSuccess = (entry: CacheEntry<Value>) => ({
    failure: null,
    entry,
    expiresAtMs: entry.fetchedAtMs + resource.lifetimeMs,
  });

  // A corrupt row is a cache miss, and the next write replaces it.
  const storedEntry = await readCacheEntry(database, cacheKey, resource.schema).catch(() => null);
  const entry =
    storedEntry && resource.matchesRequest?.(storedEntry.value, request) !== false ? storedEntry : null;
  if (entry && !isForced && isWithinLifetime(entry.fetchedAtMs, resource.lifetimeMs, Date.now()))
    return createSuccess(entry);
  if (!canFetch) return { failure: 'offline', entry };

  try {
    const fetchedEntry = {
      value: await resource.fetchValue(services, request, signal),
      fetchedAtMs: Date.now(),
    };
    // A full disk costs only the cached copy.
    if (!signal.aborted) await writeCacheEntry(database, cacheKey, fetchedEntry).catch(() => undefined);
    return createSuccess(fetchedEntry);
  } catch (error) {
    return { failure: error instanceof ServiceError ? error.failure : 'failed', entry };
  }
}
