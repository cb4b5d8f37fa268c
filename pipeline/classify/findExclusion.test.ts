import { buildRecord } from '../testing/buildRecord';
import { findExclusion } from './findExclusion';

it.each([
  ['Marmot Picnic Area', 'day use only'],
  ['Marmot Cabin', 'cabin or lookout'],
  ['Marmot Peak Lookout', 'cabin or lookout'],
  ['Marmot Group Campground', 'group only'],
  ['Marmot Scout Camp', 'private or youth camp'],
  ['Camp Marmot', 'private or youth camp'],
  ['Marmot Wilderness', 'whole area or route'],
  ['Marmot Back Country Byway', 'whole area or route'],
  ['Marmot Rest Area', 'not a campsite'],
  ['Marmot Mountains', 'whole area or route'],
  ['Scout Lake', undefined],
  ['Camp Creek', undefined],
  ['Cabin Creek', undefined],
  ['Marmot Campground and Picnic Area', undefined],
])('classifies the name "%s" as %s', (name, expected) => {
  expect(findExclusion([buildRecord('osm', { name })])).toBe(expected);
});

it.each([
  ['The flat is for day use only.', 'day use only'],
  ['Overnight camping is prohibited here.', 'day use only'],
  ['Closed due to a slide.', 'closed'],
  ['The campground is permanently closed.', 'closed'],
  ['Group campground.', 'group only'],
  ['The dock is temporarily closed.', undefined],
  ['The old cabin is day use only.', undefined],
  ['The campground is closed in winter.', undefined],
  ['No camping within sight of the spring.', undefined],
  ['Car camping is prohibited.', undefined],
])('classifies the description "%s" as %s', (description, expected) => {
  expect(findExclusion([buildRecord('usfsOpportunities', { text: { description } })])).toBe(expected);
});

it.each([
  ['Marmot Recreation Site', 'It has four shaded campsites.', undefined],
  ['Marmot Recreation Site', 'A fine spot for lunch.', 'not a campsite'],
  ['Marmot Hills', 'They have several campsites.', 'not a campsite'],
  ['Marmot Landing', 'It has a small camping area.', undefined],
  ['Marmot Overlook', 'It offers three camping spots.', undefined],
  ['Marmot Rocks', 'Its 7,500 acres hold six campsites.', 'whole area or route'],
  ['Marmot Landing', 'Six campsites face a 7,500-acre lake.', undefined],
])('classifies the general page "%s" with "%s" as %s', (name, description, expected) => {
  expect(findExclusion([buildRecord('blmPages', { name, isCampsite: false, text: { description } })])).toBe(
    expected,
  );
});

it.each([
  [undefined, 'group only'],
  ['campground', undefined],
] as const)('resolves a group-only flag beside an agency record of kind %s as %s', (kind, expected) => {
  const place = [buildRecord('usfsInventory', { kind }), buildRecord('osm', { exclusion: 'group only' })];
  expect(findExclusion(place)).toBe(expected);
});

it('ignores a closure on a 2016 page', () => {
  const archivePage = buildRecord('usfsArchive', { text: { description: 'Closed due to a slide.' } });
  expect(findExclusion([buildRecord('usfsOpportunities'), archivePage])).toBeUndefined();
});
