import { createHash } from 'node:crypto';

import type { Site } from '../../src/domain/site';
import { buildSites } from '../buildSites';
import type { Place } from '../sourceRecord';
import { readBuildState } from '../state/buildState';

const SAMPLE_SIZE = 150;
const AUDITED_FIELDS = [
  'accessMode',
  'water',
  'toilets',
  'bigRig',
  'tent',
  'pets',
  'fire',
  'stayLimitDays',
  'maxVehicleLengthFt',
  'campsiteCount',
  'season',
] as const;

function formatSite(site: Site, place: Place): string {
  const claims = AUDITED_FIELDS.filter((field) => site[field] !== null).map(
    (field) => `${field}=${site[field]}`,
  );
  const records = place.map(({ key, url, name, feeFlag, accessSignals, facts, text }) =>
    JSON.stringify({ key, url, name, feeFlag, accessSignals, facts, text }),
  );
  return [
    `## ${site.id} ${site.name}, ${site.state}`,
    claims.join(' '),
    site.description,
    ...records,
    '',
  ].join('\n');
}

const [sourceDirectory, seed] = process.argv.slice(2);
if (!sourceDirectory || !seed)
  throw new Error('Usage: tsx pipeline/audit/printAuditSample.ts <source directory> <seed>');

const { release, registry } = readBuildState();
const { sites, selection } = buildSites(sourceDirectory, registry, release.version);
const sample = sites
  .map((site, index) => ({
    drawOrder: createHash('sha256').update(`${seed}:${site.id}`).digest('hex'),
    entry: formatSite(site, selection.campsites[index]?.place ?? []),
  }))
  .sort((first, second) => (first.drawOrder < second.drawOrder ? -1 : 1))
  .slice(0, SAMPLE_SIZE);
console.log(sample.map(({ entry }) => entry).join('\n'));
