import { writeFileSync } from 'node:fs';

import type { DataMeta } from '../src/domain/site';
import { buildSites } from './buildSites';
import { formatReport } from './output/formatReport';
import { assertVersionRaised, createReleaseLock } from './output/releaseLock';
import { serializeSites } from './output/serializeSites';
import { findSiteProblems, MAX_FILE_BYTES } from './output/validateSites';
import { FILE_PATHS, readBuildState } from './state/buildState';

function writeJson(filePath: string, value: unknown): void {
  writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

const sourceDirectory = process.argv[2];
if (!sourceDirectory) throw new Error('Usage: npm run data:build -- <source directory>');

const { release, lock: previousLock, registry: previousRegistry } = readBuildState();
const { sites, selection, registry } = buildSites(sourceDirectory, previousRegistry, release.version);
const sitesJson = serializeSites(sites);
console.log(`${formatReport(selection, sites)}\n\n${sitesJson.length} bytes`);

const problems = findSiteProblems(sites);
if (sitesJson.length >= MAX_FILE_BYTES)
  problems.push(`The output must be smaller than ${MAX_FILE_BYTES} bytes.`);
if (problems.length > 0) throw new Error(`The sites are invalid:\n${problems.join('\n')}`);

const lock = createReleaseLock(release.version, sitesJson);
assertVersionRaised(lock, previousLock);

const meta: DataMeta = { version: release.version, siteCount: sites.length, builtAt: release.builtAt };
writeFileSync(FILE_PATHS.sites, sitesJson);
writeJson(FILE_PATHS.meta, meta);
writeJson(FILE_PATHS.registry, registry);
writeJson(FILE_PATHS.lock, lock);
