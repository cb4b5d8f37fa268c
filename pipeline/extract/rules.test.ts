import {
  detectPermitRequirement,
  parseCampsiteCount,
  parseSeason,
  parseStayLimit,
  parseStayLimitField,
} from './rules';

it.each([
  ['Mind the 12-day stay limit.', 12],
  ['Stays are limited to nine nights.', 9],
  ['Camping on the flat is restricted to 10 days.', 10],
  ['Maximum stay = 8 cumulative days.', 8],
  ['Book 30 days ahead.', undefined],
  ['A 7 day limit in summer and a 21 day limit in fall.', undefined],
])('parses the stay limit in "%s" as %s', (prose, expected) => {
  expect(parseStayLimit(prose)).toBe(expected);
});

it.each([
  ['12', 12],
  ['12 nights in any 40 days', 12],
  ['Summer 6 days, fall 12 days', 6],
  ['', undefined],
])('parses the stay limit field "%s" as %s', (field, expected) => {
  expect(parseStayLimitField(field)).toBe(expected);
});

it.each([
  ['The loop has 11 campsites.', 11],
  ['Six primitive sites line the creek.', 6],
  ['Campsites: 17', 17],
  ['It has four campsites at the head of the valley.', 4],
  ['The remaining five sites face north.', undefined],
  ['Two sites are accessible.', undefined],
  ['It has 4 tent sites and 3 trailer sites.', undefined],
  ['It has 3 picnic sites.', undefined],
])('parses the campsite count in "%s" as %s', (description, expected) => {
  expect(parseCampsiteCount(description)).toBe(expected);
});

it.each([
  ['Late Apr to early Nov', 'April to November'],
  ['6/10 - 10/20', 'June to October'],
  ['Memorial Day through Labor Day', 'May to September'],
  ['April/May to October', 'April to October'],
  ['Jan 1 to Dec 31', 'All year'],
  ['Usable year-round', 'All year'],
  ['July 4', undefined],
  ['Late June to early July', undefined],
  ['Closed December to March', undefined],
])('parses the season "%s" as %s', (field, expected) => {
  expect(parseSeason(field)).toBe(expected);
});

it.each([
  ['A free overnight permit is required on the flat.', true],
  ['A campfire permit is required.', undefined],
  ['No permit required on the flat.', undefined],
])('detects a permit requirement in "%s" as %s', (prose, expected) => {
  expect(detectPermitRequirement(prose)).toBe(expected);
});
