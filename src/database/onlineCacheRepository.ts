import * as z from 'zod/mini';

import type { SqlDatabase } from '../platform/sqlDatabase';

/** Six rows a site, so the cache holds about the last 200 sites that were fetched. */
export const MAX_CACHE_ROW_COUNT = 1200;

export interface CacheKey {
  kind: string;
  key: string;
}

export interface CacheEntry<Value> {
  value: Value;
  fetchedAtMs: number;
}

/** Resolves to `null` when the row is absent. Rejects when it does not match `schema`. */
export async function readCacheEntry<Value>(
  database: SqlDatabase,
  { kind, key }: CacheKey,
  schema: z.ZodMiniType<Value>,
): Promise<CacheEntry<Value> | null> {
  const [row] = await database.query<{ payload: string; fetched_at_ms: unknown }>(
    'SELECT payload, fetched_at_ms FROM online_cache WHERE kind = ? AND cache_key = ?',
    [kind, key],
  );
  if (row === undefined) return null;
  return {
    value: z.parse(schema, JSON.parse(row.payload)),
    fetchedAtMs: z.parse(z.number(), row.fetched_at_ms),
  };
}

/** Evicts by `rowid`, which follows the order of the writes even when the clock is set back. */
export function writeCacheEntry(
  database: SqlDatabase,
  { kind, key }: CacheKey,
  { value, fetchedAtMs }: CacheEntry<unknown>,
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'INSERT OR REPLACE INTO online_cache (kind, cache_key, payload, fetched_at_ms) VALUES (?, ?, ?, ?)',
      parameterRows: [[kind, key, JSON.stringify(value), fetchedAtMs]],
    },
    {
      sql: 'DELETE FROM online_cache WHERE rowid IN (SELECT rowid FROM online_cache ORDER BY rowid DESC LIMIT -1 OFFSET ?)',
      parameterRows: [[MAX_CACHE_ROW_COUNT]],
    },
  ]);
}

export function deleteCacheEntries(database: SqlDatabase): Promise<void> {
  return database.executeBatch([{ sql: 'DELETE FROM online_cache' }]);
}
