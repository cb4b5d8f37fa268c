import type { SqlDatabase } from '../platform/sqlDatabase';

/** Entry `n` upgrades schema version `n` to `n + 1`. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE site_summaries (id TEXT PRIMARY KEY NOT NULL, summary TEXT NOT NULL)',
    'CREATE TABLE sites (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL)',
    'CREATE TABLE data_meta (version TEXT NOT NULL, site_count INTEGER NOT NULL, built_at TEXT NOT NULL)',
    `CREATE TABLE favorites (
      site_id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      state TEXT NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      note TEXT NOT NULL,
      added_at TEXT NOT NULL
    )`,
    `CREATE TABLE custom_waypoints (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      note TEXT NOT NULL,
      added_at TEXT NOT NULL
    )`,
    `CREATE TABLE online_cache (
      kind TEXT NOT NULL,
      cache_key TEXT NOT NULL,
      payload TEXT NOT NULL,
      fetched_at_ms INTEGER NOT NULL,
      PRIMARY KEY (kind, cache_key)
    )`,
  ],
];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Stored schema version ${storedVersion} exceeds supported version ${MIGRATIONS.length}.`);
  }
}

/** Applies the pending migrations in one transaction. A database from a newer app is left untouched. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new NewerSchemaError(storedVersion);
  if (storedVersion === MIGRATIONS.length) return;

  const statements = [
    ...MIGRATIONS.slice(storedVersion).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await database.executeBatch(statements.map((sql) => ({ sql })));
}
