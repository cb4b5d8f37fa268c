import * as z from 'zod/mini';

import { isNewerVersion } from '../domain/dataVersion';
import type { DataMeta, Site } from '../domain/site';
import { siteSchema } from '../domain/siteSchema';
import type { SqlDatabase } from '../platform/sqlDatabase';
import type { BundledData } from '../platform/storage';
import { replaceSites } from './siteRepository';

export type ImportStep = 'reading' | 'saving';

export class DamagedBundleError extends Error {}

export function isImportNeeded(bundledMeta: DataMeta, storedMeta: DataMeta | null): boolean {
  return storedMeta === null || isNewerVersion(bundledMeta.version, storedMeta.version);
}

async function readBundledSites(bundledData: BundledData): Promise<Site[]> {
  const sitesSchema = z.array(siteSchema).check(z.length(bundledData.meta.siteCount));
  try {
    return sitesSchema.parse(JSON.parse(await bundledData.readText('sites.json')));
  } catch (cause) {
    throw new DamagedBundleError('sites.json is unreadable or does not match meta.json.', { cause });
  }
}

/** Validates the whole bundled file before the first write, so a failure leaves the stored sites whole. */
export async function importSites(
  database: SqlDatabase,
  bundledData: BundledData,
  onStep?: (step: ImportStep) => void,
): Promise<void> {
  onStep?.('reading');
  const sites = await readBundledSites(bundledData);
  onStep?.('saving');
  await replaceSites(database, sites, bundledData.meta);
}
