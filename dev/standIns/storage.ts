import initSqlJs from 'sql.js';

import type { SqlDatabase } from '../../src/platform/sqlDatabase';
import type { KeyValueStorage } from '../../src/platform/storage';
import { createSqlJsDatabase } from '../sqlJsDatabase';
import { waitForSlowMode } from './waitForSlowMode';

const CACHE_NAME = 'pinyon';
const DATABASE_KEY = '/pinyon.sqlite';

/** Keeps the database file in Cache Storage, whose `put` replaces an entry atomically. */
export async function openPersistedDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs({ locateFile: (fileName) => `/bundled/${fileName}` });
  const cache = await caches.open(CACHE_NAME);
  const storedFile = await cache.match(DATABASE_KEY);
  const database = new Database(storedFile && new Uint8Array(await storedFile.arrayBuffer()));
  return createSqlJsDatabase(database, () =>
    cache.put(DATABASE_KEY, new Response(new Uint8Array(database.export()))),
  );
}

export const keyValueStorage: KeyValueStorage = {
  async getItem(key) {
    await waitForSlowMode('launch');
    return localStorage.getItem(key);
  },
  setItem: async (key, value) => localStorage.setItem(key, value),
};

export async function clearStorage(): Promise<void> {
  await caches.delete(CACHE_NAME);
  localStorage.clear();
}
