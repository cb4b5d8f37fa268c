import type { DataMeta, Site, SiteSummary } from '../domain/site';
import { summarizeSite } from '../domain/siteSummary';
import type { SqlDatabase } from '../platform/sqlDatabase';

export async function readDataMeta(database: SqlDatabase): Promise<DataMeta | null> {
  const [meta] = await database.query<DataMeta>(
    'SELECT version, site_count AS siteCount, built_at AS builtAt FROM data_meta',
  );
  return meta ?? null;
}

/**
 * Returns the summaries ordered by id. SQLite joins them into one JSON array, so one string crosses
 * the native boundary at launch instead of one object a row.
 */
export async function readSiteSummaries(database: SqlDatabase): Promise<SiteSummary[]> {
  const [row] = await database.query<{ summaries: string | null }>(
    'SELECT group_concat(summary) AS summaries FROM (SELECT summary FROM site_summaries ORDER BY id)',
  );
  return JSON.parse(`[${row?.summaries ?? ''}]`) as SiteSummary[];
}

export async function readSite(database: SqlDatabase, siteId: string): Promise<Site | null> {
  const [row] = await database.query<{ record: string }>('SELECT record FROM sites WHERE id = ?', [siteId]);
  return row ? (JSON.parse(row.record) as Site) : null;
}

/** Replaces every site and the data version in one transaction. */
export function replaceSites(database: SqlDatabase, sites: Site[], meta: DataMeta): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM sites' },
    { sql: 'DELETE FROM site_summaries' },
    { sql: 'DELETE FROM data_meta' },
    {
      sql: 'INSERT INTO sites (id, record) VALUES (?, ?)',
      parameterRows: sites.map((site) => [site.id, JSON.stringify(site)]),
    },
    {
      sql: 'INSERT INTO site_summaries (id, summary) VALUES (?, ?)',
      parameterRows: sites.map((site) => [site.id, JSON.stringify(summarizeSite(site))]),
    },
    {
      sql: 'INSERT INTO data_meta (version, site_count, built_at) VALUES (?, ?, ?)',
      parameterRows: [[meta.version, meta.siteCount, meta.builtAt]],
    },
  ]);
}
