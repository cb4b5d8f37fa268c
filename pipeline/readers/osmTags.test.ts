import { getOsmAccessSignals, getOsmExclusion, getOsmFacts, getOsmFeeFlag, getOsmLandType } from './osmTags';

it.each([
  [{ fee: 'no' }, 'free'],
  [{}, undefined],
  [{ fee: 'donation' }, undefined],
  [{ fee: 'yes' }, 'charged'],
  [{ fee: 'Jun-Aug' }, 'charged'],
  [{ fee: 'no', charge: '7 USD' }, 'charged'],
  [{ fee: 'no', 'fee:conditional': 'yes @ Su' }, 'charged'],
  [{ fee: 'no', name: 'Marmot RV Park' }, 'likelyCharged'],
  [{ fee: 'no', power_supply: 'yes' }, 'likelyCharged'],
  [{ fee: 'no', operator: 'Marmot National Park' }, 'likelyCharged'],
])('derives the fee claim of %j', (tags, expected) => {
  expect(getOsmFeeFlag(tags)).toBe(expected);
});

it.each([
  [{ access: 'yes' }, undefined],
  [{ end_date: '2030-01-01' }, 'event camp'],
  [{ abandoned: 'yes' }, 'closed'],
  [{ group_only: 'yes' }, 'group only'],
  [{ access: 'customers' }, 'private or youth camp'],
  [{ scout: 'yes' }, 'private or youth camp'],
  [{ operator: 'Marmot LLC' }, 'private or youth camp'],
])('derives the exclusion of %j', (tags, expected) => {
  expect(getOsmExclusion(tags)).toBe(expected);
});

it.each([
  [{ operator: 'U.S. Forest Service' }, 'USFS'],
  [{ operator: 'BLM' }, 'BLM'],
  [{ operator: 'Marmot State Forest Service' }, 'other'],
  [{}, undefined],
])('derives the land type of %j', (tags, expected) => {
  expect(getOsmLandType(tags)).toBe(expected);
});

it.each([
  [{ caravans: 'yes' }, ['vehicleFacts']],
  [{ caravans: 'no' }, []],
  [{ backcountry: 'yes' }, ['backcountry']],
  [{ backcountry: 'yes', name: 'Marmot County Park' }, []],
  [{ canoe: 'yes' }, ['boatOnly']],
  [{ operator: 'Marmot Hiking Trail Association' }, ['hikeOnly']],
  [{ '4wd_only': 'yes' }, ['highClearance']],
])('derives the access signals of %j', (tags, expected) => {
  expect(getOsmAccessSignals(tags)).toEqual(expected);
});

it.each([
  [{}, {}],
  [{ drinking_water: 'untreated' }, { water: false }],
  [{ toilets: 'vault' }, { toilets: true }],
  [{ dog: 'leashed' }, { pets: true }],
  [{ caravans: 'yes' }, {}],
  [{ caravans: 'no' }, { bigRig: false }],
  [{ large_vehicles: 'yes' }, { bigRig: true }],
  [{ openfire: 'permit' }, {}],
])('derives the facts of %j', (tags, expected) => {
  expect(getOsmFacts(tags)).toEqual(expected);
});
