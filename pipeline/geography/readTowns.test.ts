import { parseGeoNamesTowns } from './readTowns';

function buildLine({
  id = 1,
  name = 'Moab',
  lat = 38.57332,
  featureCode = 'PPL',
  country = 'US',
  adminCode = 'UT',
  population = 5000,
} = {}) {
  return [
    id,
    name,
    name,
    '',
    lat,
    -109.54984,
    'P',
    featureCode,
    country,
    '',
    adminCode,
    '',
    '',
    '',
    population,
  ].join('\t');
}

const parseRecords = (...records) => parseGeoNamesTowns(`${records.map(buildLine).join('\n')}\n`);

it('reads a town with its coordinates rounded', () => {
  expect(parseRecords({})).toEqual([
    { name: 'Moab', state: 'UT', lat: 38.573, lon: -109.55, population: 5000 },
  ]);
});

it('gives a province its postal code', () => {
  expect(parseRecords({ country: 'CA', adminCode: '02' })[0].state).toBe('BC');
});

it.each([
  { id: 5301692 },
  { country: 'MX' },
  { featureCode: 'PPLX' },
  { featureCode: 'PPLQ' },
  { featureCode: '' },
  { name: 'Buffalo (historical)' },
])('omits a record with %j', (record) => {
  expect(parseRecords(record)).toEqual([]);
});

it.each([
  ['Middlebury (village)', 'Middlebury'],
  ['City of Milford (balance)', 'Milford'],
  ['New Century, KS', 'New Century'],
  ['City of Sammamish', 'City of Sammamish'],
])('names "%s" as "%s"', (name, expectedName) => {
  expect(parseRecords({ name })[0].name).toBe(expectedName);
});

it('keeps the larger of two nearby namesakes, and a distant one, by descending population', () => {
  const towns = parseRecords({ population: 10 }, { population: 900 }, { population: 20, lat: 41 });
  expect(towns.map(({ population }) => population)).toEqual([900, 20]);
});
