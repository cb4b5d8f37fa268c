import { buildSiteSummary } from '../../test/builders';
import { getSuggestions } from './suggestions';

const SITES = [
  ['Moab Rim', 'UT'],
  ['Utah Flats', 'CO'],
  ['Willow Springs', 'UT'],
  ...Array.from({ length: 20 }, (_, index) => [`Spring Creek ${index}`, 'ID']),
].map(([name, state], index) => buildSiteSummary({ id: `site-${index}`, name, state }));

const TOWNS = [
  ['Salt Lake City', 'UT'],
  ['Moabville', 'TX'],
  ['Moab', 'UT'],
  ['St. George', 'UT'],
  ...['MO', 'MA', 'IL', 'OR', 'OH'].map((state) => ['Springfield', state]),
].map(([name, state], index) => ({ name, state, lat: 40, lon: -110, population: 1000 - index }));

function getLabels(text) {
  return getSuggestions(SITES, TOWNS, text).map(({ site, town, state, siteCount }) =>
    town ? `${town.name}, ${town.state}` : (site?.name ?? `${state} (${siteCount})`),
  );
}

it.each([
  ['moab', ['Moab, UT', 'Moabville, TX', 'Moab Rim']],
  ['moab ut', ['Moab, UT', 'Moab Rim']],
  ['moab uta', ['Moab, UT', 'Moab Rim']],
  ['Moab, Utah', ['Moab, UT', 'Moab Rim']],
  ['Moab, UT 84532', ['Moab, UT', 'Moab Rim']],
  ['camping near salt lake', ['Salt Lake City, UT']],
  ['saint george', ['St. George, UT']],
  ['lake city', ['Salt Lake City, UT']],
  ['springfield or', ['Springfield, OR']],
  ['utah', ['UT (2)', 'Utah Flats']],
  ['ida', ['ID (20)']],
  ['wyoming', []],
  ['', []],
])('suggests for %j', (text, expectedLabels) => {
  expect(getLabels(text)).toEqual(expectedLabels);
});

it('shares eight rows between the three largest towns and the sites', () => {
  expect(getLabels('spring')).toEqual([
    ...['Springfield, MO', 'Springfield, MA', 'Springfield, IL'],
    ...[0, 1, 2, 3, 4].map((index) => `Spring Creek ${index}`),
  ]);
});

it('gives towns the rows that no site needs', () => {
  expect(getLabels('springfield')).toHaveLength(5);
});

it('suggests only the point for pasted coordinates', () => {
  expect(getSuggestions(SITES, TOWNS, '38.5733, -109.5498')).toEqual([
    { kind: 'coordinate', coordinate: { lat: 38.5733, lon: -109.5498 } },
  ]);
});
