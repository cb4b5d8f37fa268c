import type { LandType } from '../src/domain/site';
import { assembleSite } from './assembleSite';
import type { Enrichers } from './enrich/createEnrichers';
import { selectCampsites } from './selectCampsites';
import type { Place } from './sourceRecord';
import { buildRecord } from './testing/buildRecord';

const freeTag = buildRecord('osm', { feeFlag: 'free', url: 'https://example.com/node' });

function assemble(place: Place, overrides: Partial<Enrichers> = {}) {
  const enrichers: Enrichers = {
    locateLand: () => ({ landType: 'USFS', areaName: null }),
    getElevationFt: () => null,
    getLteCarriers: () => null,
    findNearestTown: () => null,
    estimateClimate: () => null,
    findSupplies: () => ({ dumpStation: null, waterFill: null }),
    ...overrides,
  };
  const { campsites } = selectCampsites([place], () => ({ state: 'ID', country: 'US' }));
  return campsites.map((campsite) => assembleSite(campsite, enrichers, 's1', '1'))[0];
}

it.each<[LandType, boolean | null]>([
  ['USFS', true],
  ['BLM', true],
  ['other', null],
])('defaults tents and pets on %s land to %s', (landType, expected) => {
  expect(assemble([freeTag], { locateLand: () => ({ landType, areaName: null }) })).toMatchObject({
    tent: expected,
    pets: expected,
  });
});

it('lets a source overrule the federal default', () => {
  expect(assemble([{ ...freeTag, facts: { pets: false } }])?.pets).toBe(false);
});

it.each([
  [null, null],
  [[], false],
  [['Verizon' as const], true],
])('derives cellSignal from the carriers %j', (carriers, expected) => {
  expect(assemble([freeTag], { getLteCarriers: () => carriers })?.cellSignal).toBe(expected);
});

it('lists one source a publisher, the fee evidence first', () => {
  expect(assemble([buildRecord('usfsOpportunities'), buildRecord('usfsInventory'), freeTag])).toMatchObject({
    feeEvidence: 'community',
    sources: [
      { publisher: 'OpenStreetMap', url: 'https://example.com/node' },
      { publisher: 'Forest Service', url: null },
    ],
  });
});
