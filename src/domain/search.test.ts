import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildSite } from '../../test/builders';
import { MAX_QUERY_LENGTH, searchSites } from './search';

const SITES = [
  ['Orchard Creek', 'ID'],
  ['Indian Flat', 'UT'],
  ['Upper Ash Creek', 'AZ'],
  ['Ash Creek', 'AZ'],
  ['Ash Creek Camp', 'CA'],
  ['Wash Creek', 'NC'],
  ["Sam's Creek Campground", 'CO'],
  ['Cañon Bonito', 'NM'],
  ['Canon Rim', 'CO'],
  ['Mt. Baldy', 'CA'],
  ['Mount Baldy View', 'NM'],
  ['Baldy Lake', 'MT'],
  ['St. Joe River', 'ID'],
  ['Saint Joe Lake', 'MT'],
  ['Stone Cellar', 'CO'],
  ['Bear Creek', 'OR'],
  ['Hickory Ridge', 'IN'],
  ['Deadhorse (Site #2)', 'AK'],
  ['Rock & Pine', 'WV'],
  ['Laurel Fork', 'VA'],
  ['Salmon Landing', 'AK'],
  ['Upper La Sal', 'UT'],
  ['N Fk Łutsel CG', 'BC'],
  ['Mount Adams', 'WA'],
  ['Mount Washington Trailhead', 'NV'],
].map(([name, state], index) => buildSite({ id: `site-${index}`, name, state }));

const searchNames = (query) => searchSites(SITES, query).map(({ name }) => name);

it.each([
  ['sams creek', ["Sam's Creek Campground"]],
  ["Sam's Creek", ["Sam's Creek Campground"]],
  ['sam’s creek', ["Sam's Creek Campground"]],
  ['sam`s creek', ["Sam's Creek Campground"]],
  ['canon', ['Cañon Bonito', 'Canon Rim']],
  ['CAÑON', ['Cañon Bonito', 'Canon Rim']],
  ['arizona', ['Upper Ash Creek', 'Ash Creek']],
  ['AZ', ['Upper Ash Creek', 'Ash Creek']],
  ['az', ['Upper Ash Creek', 'Ash Creek']],
  ['ariz', ['Upper Ash Creek', 'Ash Creek']],
  ['or', ['Bear Creek', 'Orchard Creek']],
  ['in', ['Hickory Ridge', 'Indian Flat']],
  ['virginia', ['Laurel Fork']],
  ['west virginia', ['Rock & Pine']],
  ['fork, b.c.', ['N Fk Łutsel CG']],
  ['ash creek', ['Ash Creek', 'Ash Creek Camp', 'Upper Ash Creek']],
  ['ash creek, arizona', ['Ash Creek', 'Upper Ash Creek']],
  ['ash creek az', ['Ash Creek', 'Upper Ash Creek']],
  ['Ash Creek, AZ, USA', ['Ash Creek', 'Upper Ash Creek']],
  ['arizona ash creek', ['Ash Creek', 'Upper Ash Creek']],
  ['  creek   ash ', ['Upper Ash Creek', 'Ash Creek', 'Ash Creek Camp']],
  ['creek or', ['Bear Creek', 'Orchard Creek']],
  ['creek, or', ['Bear Creek']],
  ['mt baldy', ['Mt. Baldy', 'Mount Baldy View']],
  ['mount baldy', ['Mt. Baldy', 'Mount Baldy View']],
  ['baldy, mt', ['Baldy Lake']],
  ['st joe', ['St. Joe River', 'Saint Joe Lake']],
  ['saint joe', ['St. Joe River', 'Saint Joe Lake']],
  ['st', ['St. Joe River', 'Saint Joe Lake', 'Stone Cellar']],
  ['north fork lutsel campground', ['N Fk Łutsel CG']],
  ['mount washington', ['Mount Washington Trailhead', 'Mount Adams']],
  ['la sal', ['Upper La Sal', 'Salmon Landing']],
  ['stone cellar campground', ['Stone Cellar']],
  ['ash creek camp', ['Ash Creek Camp']],
  ['free camping in arizona', ['Upper Ash Creek', 'Ash Creek']],
  ['ash creek az usa', ['Ash Creek', 'Upper Ash Creek']],
  ['rock and pine', ['Rock & Pine']],
  ['dead horse 2', ['Deadhorse (Site #2)']],
])('finds %j', (query, expectedNames) => {
  expect(searchNames(query)).toEqual(expectedNames);
});

it.each(['%', '_', '(', '\\', '.*', "'; DROP TABLE", 'constructor', '🏕'])('finds nothing for %j', (query) => {
  expect(searchNames(query)).toEqual([]);
});

it.each(['', '   '])('keeps every site for the blank query %j', (query) => {
  expect(searchSites(SITES, query)).toEqual(SITES);
});

it('cuts 10,000 pasted characters at the limit', () => {
  expect(searchNames('bear creek'.padEnd(MAX_QUERY_LENGTH).padEnd(10_000, 'x'))).toEqual(['Bear Creek']);
});

describe('properties', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom('Mt.', 'St', 'Creek', "O'Brien", 'Cañon', 'Utah', 'or', 'N', '#4'),
    fc.stringMatching(/^[A-Za-z0-9]{1,8}$/),
  );
  const nameArbitrary = fc
    .tuple(fc.array(wordArbitrary, { minLength: 1, maxLength: 4 }), fc.constantFrom(' ', ' - ', '/', '\n'))
    .map(([words, separator]) => words.join(separator));
  const sitesArbitrary = fc.array(
    fc.record({ name: nameArbitrary, state: fc.constantFrom('UT', 'OR', 'MT') }),
    { minLength: 1, maxLength: 20 },
  );

  it.each([
    ['its name', ({ name }) => name],
    ['its name in capitals, padded', ({ name }) => `  ${name.toUpperCase()} `],
    ['its name and state', ({ name, state }) => `${name}, ${state}`],
    ['its words reversed', ({ name }) => name.split(' ').reverse().join(' ')],
  ])('finds every site by %s', (_description, buildQuery) => {
    fc.assert(
      fc.property(sitesArbitrary, (sites) => {
        for (const site of sites) expect(searchSites(sites, buildQuery(site))).toContain(site);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lists once each site that matches when searched alone, for any text', () => {
    const queryArbitrary = fc.oneof(wordArbitrary, nameArbitrary, fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(sitesArbitrary, queryArbitrary, (sites, query) => {
        const expected = sites.filter((site) => searchSites([site], query).length > 0);
        const matches = searchSites(sites, query);
        expect(matches).toHaveLength(expected.length);
        expect(new Set(matches)).toEqual(new Set(expected));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
