import { withSourceDirectory } from '../../test/withSourceDirectory';
import { createSupplyFinder } from './supplies';

const SITE = { lat: 38, lon: -109 };

const buildDump = (tags = {}, lat = 38.1) => ({
  lat,
  lon: -109,
  categories: ['dump'],
  tags: { amenity: 'sanitary_dump_station', ...tags },
});
const buildWater = (tags = {}, lat = 38.1) => ({
  lat,
  lon: -109,
  categories: ['water'],
  tags: { amenity: 'water_point', ...tags },
});

function findSupplies(...services) {
  const files = { 'open/osm-services.jsonl': services.map((service) => JSON.stringify(service)) };
  return withSourceDirectory(files, createSupplyFinder)(SITE);
}

it('finds the nearest supply of each kind', () => {
  expect(findSupplies(buildDump({}, 38.5), buildDump({}, 38.2), buildWater({}, 37.7))).toEqual({
    dumpStation: { name: null, lat: 38.2, lon: -109 },
    waterFill: { name: null, lat: 37.7, lon: -109 },
  });
});

it.each([
  [38.86, true],
  [38.88, false],
])('at latitude %d a station is within 60 miles: %s', (lat, isFound) => {
  expect(findSupplies(buildDump({}, lat)).dumpStation !== null).toBe(isFound);
});

it.each([
  { access: 'private' },
  { access: 'customers' },
  { access: 'permit' },
  { sanitary_dump_station: 'customers' },
  { name: 'Old dump (closed)' },
  { name: 'Lakeside FamCamp' },
  { operator: 'Cedar Bay Marina' },
  { waterway: 'sanitary_dump_station' },
])('omits a dump station tagged %j', (tags) => {
  expect(findSupplies(buildDump(tags)).dumpStation).toBeNull();
});

it.each([
  { drinking_water: 'no' },
  { drinking_water: 'boil' },
  { name: 'Non-potable water fill' },
  { name: 'Coyote Spring' },
])('omits water tagged %j', (tags) => {
  expect(findSupplies(buildWater(tags)).waterFill).toBeNull();
});

it.each([
  [{ drinking_water: 'yes' }, true],
  [{}, false],
])('counts a dump station tagged %j as a water fill: %s', (tags, isFound) => {
  expect(findSupplies(buildDump(tags)).waterFill !== null).toBe(isFound);
});

it.each([
  [{ name: 'Pine Flat RV Park' }, 'Pine Flat RV Park'],
  [{ name: 'Rest Area 9 (Eastbound)' }, 'Rest Area 9'],
  [{ name: 'RV Dump Station' }, null],
  [{ name: 'Free RV Dump', operator: 'Town of Alder' }, 'Town of Alder'],
  [{ name: 'The Very Long Name of a Regional Wastewater Authority' }, null],
])('names a station tagged %j as %s', (tags, expectedName) => {
  expect(findSupplies(buildDump(tags)).dumpStation.name).toBe(expectedName);
});
