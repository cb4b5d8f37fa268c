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
  [{ fee: 'no', operator: 'Marmot State Park' }, 'likelyCharged'],
  [{ fee: 'no', website: 'https://dnr.wa.gov/marmot' }, 'likelyCharged'],
  [{ fee: 'no', website: 'https://marmotcampground.com' }, 'likelyCharged'],
  [{ fee: 'no', access: 'permit' }, 'likelyCharged'],
  [{ fee: 'no', reservation: 'required' }, 'likelyCharged'],
  [{ fee: 'no', backcountry: 'yes', dog: 'no' }, 'likelyCharged'],
  [{ fee: 'no', operator: 'Marmot State Forest' }, 'free'],
])('derives the fee claim of %j', (tags, expected) => {
  expect(getOsmFeeFlag(tags)).toBe(expected);
});

it.each([
  [{ access: 'yes' }, undefined],
  [{ end_date: '2030-01-01' }, 'event camp'],
  [{ abandoned: 'yes' }, 'closed'],
  [{ group_only: 'yes' }, 'group only'],
  [{ access: 'customers' }, 'private or youth camp'],
  [{ tents: 'no' }, 'not a campsite'],
  [{ tents: 'no', caravans: 'yes' }, undefined],
  [{ shelter_type: 'picnic_shelter' }, 'not a campsite'],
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
  [{ backcountry: 'yes', toilets: 'vault' }, []],
  [{ backcountry: 'yes', operator: 'State of Maine' }, ['possibleShore', 'backcountry']],
  [{ canoe: 'yes' }, ['boatOnly']],
  [{ website: 'https://marmotwatertrail.org' }, ['boatOnly']],
  [{ website: 'https://example.org/marmot-marine-park' }, ['island']],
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
  [{ caravans: 'yes' }, { rvs: true }],
  [{ caravans: 'no' }, { bigRig: false, rvs: false }],
  [{ large_vehicles: 'yes' }, { bigRig: true }],
  [{ openfire: 'permit' }, {}],
])('derives the facts of %j', (tags, expected) => {
  expect(getOsmFacts(tags)).toEqual(expected);
});
