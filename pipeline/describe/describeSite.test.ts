import { extractFacts } from '../extract/extractFacts';
import { buildRecord } from '../testing/buildRecord';
import { describeSite, type DescriptionInput } from './describeSite';

function describeWith(overrides: Partial<DescriptionInput>): string {
  return describeSite({
    ...extractFacts([buildRecord('usfsOpportunities')]),
    landType: 'BLM',
    areaName: null,
    nearestTown: { name: 'Pika', distanceMi: 12, bearing: 'S' },
    ...overrides,
  });
}

it('says only what and where when nothing else is known', () => {
  expect(describeWith({})).toBe('A campground on BLM land south of Pika.');
});

it.each<[Partial<DescriptionInput>, string]>([
  [
    { areaName: 'Marmot National Forest', campsiteCount: 4 },
    'in the Marmot National Forest, with four campsites.',
  ],
  [
    { waterBodyName: 'Pika River', trees: ['aspen', 'fir'] },
    'beside the Pika River on BLM land south of Pika. It sits among aspen and fir trees.',
  ],
  [
    { toilets: true, toiletType: 'vault', water: false },
    "You'll find a vault toilet, but no drinking water.",
  ],
  [{ toilets: false, water: false }, 'It has no toilet or drinking water'],
  [
    { accessMode: 'highClearance', roadConditions: ['rough'] },
    'The road in is rough and calls for a high-clearance vehicle.',
  ],
  [{ waterBodyName: 'Pika Fork Creek' }, 'A campground beside Pika Fork Creek'],
  [{ isShaded: true, characters: ['quiet'] }, 'A quiet, shaded campground'],
  [{ activities: ['fishing', 'hiking'] }, "There's fishing and hiking in the area."],
  [{ accessMode: 'drive', allowsRvs: true }, 'RVs are allowed.'],
  [{ accessSignals: new Set(['backcountry']) }, 'Expect to arrive on foot or by water.'],
  [{ accessMode: 'boat' }, 'You reach it by water.'],
  [{ season: 'May to October' }, 'The usual season runs from May to October.'],
  [{ notices: ['packOut'] }, 'Take your trash out with you.'],
])('describes %j', (facts, expected) => {
  expect(describeWith(facts)).toContain(expected);
});

it('leaves measurements to their own fields', () => {
  expect(describeWith({ maxVehicleLengthFt: 30, stayLimitDays: 14 })).not.toMatch(/\d/);
});
