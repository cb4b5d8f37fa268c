import { buildSite } from '../../test/builders';
import { findSiteProblems } from './validateSites';

const site = buildSite({ id: 'a', name: 'Marmot', lat: 40, lon: -110 });

it.each([
  [{ id: 'a' }, /id is not unique/],
  [{ lon: 110 }, /outside North America/],
  [{ state: 'ZZ' }, /state ZZ is unknown/],
  [{ description: '' }, /description/],
  [{ lat: 40 }, /duplicates a/],
  [{ name: 'Marmot', lat: 40.001 }, /duplicates a/],
])('reports a second site with %j', (overrides, expected) => {
  const secondSite = { ...site, id: 'b', name: 'Pika', lat: 41, ...overrides };
  expect(findSiteProblems([site, secondSite]).join()).toMatch(expected);
});
