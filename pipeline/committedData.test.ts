import { readFileSync } from 'node:fs';

import { AMENITIES, LAND_TYPES, type Site } from '../src/domain/site';
import { createReleaseLock } from './output/releaseLock';
import { serializeSites } from './output/serializeSites';
import { findSiteProblems, MAX_FILE_BYTES } from './output/validateSites';
import { FILE_PATHS, readBuildState } from './state/buildState';

const sitesJson = readFileSync(FILE_PATHS.sites, 'utf8');
const sites = JSON.parse(sitesJson) as Site[];
const usSites = sites.filter(({ country }) => country === 'US');
const { release, lock, registry } = readBuildState();

function getShare(population: Site[], isCounted: (site: Site) => boolean): number {
  return population.filter(isCounted).length / population.length;
}

function findNames(isMatch: (site: Site) => unknown): string[] {
  return sites.filter(isMatch).map(({ name }) => name);
}

describe('the file', () => {
  it('has valid sites with unique ids, valid coordinates and no duplicates', () => {
    expect(findSiteProblems(sites)).toEqual([]);
  });

  it('is in canonical form', () => {
    expect(serializeSites(sites) === sitesJson).toBe(true);
  });

  it('stays under the size limit', () => {
    expect(Buffer.byteLength(sitesJson)).toBeLessThan(MAX_FILE_BYTES);
  });

  it('is the content that the lock records for the release version', () => {
    expect(createReleaseLock(release.version, sitesJson)).toEqual(lock);
  });

  it('agrees with meta.json', () => {
    expect(JSON.parse(readFileSync(FILE_PATHS.meta, 'utf8'))).toEqual({
      ...release,
      siteCount: sites.length,
    });
  });

  it('uses only registered ids', () => {
    const registeredIds = new Set(Object.values(registry.idsByKey));
    expect(findNames(({ id }) => !registeredIds.has(id))).toEqual([]);
  });
});

describe('coverage', () => {
  it('includes 2,100 sites that are not hike-in or boat-in', () => {
    expect(
      findNames(({ accessMode }) => accessMode !== 'hike' && accessMode !== 'boat').length,
    ).toBeGreaterThanOrEqual(2100);
  });

  it('has most sites in the United States', () => {
    expect(usSites.length).toBeGreaterThan(sites.length / 2);
  });

  it.each([
    ['elevationFt', 0.7],
    ['cellSignal', 0.9],
  ] as const)('knows %s on a share of %d of US sites', (field, minimumShare) => {
    expect(getShare(usSites, (site) => site[field] !== null)).toBeGreaterThanOrEqual(minimumShare);
  });

  it.each(['water', 'toilets'] as const)('knows %s on four in five Forest Service campgrounds', (field) => {
    const campgrounds = sites.filter(
      ({ name, sources }) =>
        name.includes('Campground') && sources.some(({ publisher }) => publisher === 'Forest Service'),
    );
    expect(getShare(campgrounds, (site) => site[field] !== null)).toBeGreaterThanOrEqual(0.8);
  });

  it.each(AMENITIES)('has sites for the %s filter', (amenity) => {
    expect(sites.some((site) => site[amenity])).toBe(true);
  });

  it.each(LAND_TYPES)('has sites on %s land', (landType) => {
    expect(sites.some((site) => site.landType === landType)).toBe(true);
  });

  it('has sites with both water and room for a big rig', () => {
    expect(sites.some(({ water, bigRig }) => water && bigRig)).toBe(true);
  });
});

it.each<[string, (site: Site) => unknown]>([
  ['a name in capitals throughout', ({ name }) => name === name.toUpperCase()],
  [
    'a river mile, placeholder or district in its name',
    ({ name }) => /\d\.\d+[LR]\b|\[|Ranger District|User Created/.test(name),
  ],
  [
    'a unit of length in its description',
    ({ description }) => /\d ?(?:mi|miles|ft|feet|km)\b/.test(description),
  ],
  ['fee evidence from before 2024', ({ sources }) => (sources[0]?.capturedOn ?? '') < '2024'],
  [
    'a fee evidence type that contradicts its first source',
    ({ feeEvidence, sources }) =>
      (feeEvidence === 'community') !== (sources[0]?.publisher === 'OpenStreetMap'),
  ],
  ['room for a big rig but no ordinary road', ({ bigRig, accessMode }) => bigRig && accessMode !== 'drive'],
  [
    'room for a big rig but a limit under 35 ft',
    ({ bigRig, maxVehicleLengthFt }) => bigRig && (maxVehicleLengthFt ?? 35) < 35,
  ],
])('has no site with %s', (_, isViolation) => {
  expect(findNames(isViolation)).toEqual([]);
});
