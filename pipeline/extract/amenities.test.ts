import {
  detectFire,
  detectPets,
  detectTents,
  detectToilets,
  detectWater,
  parseToiletField,
  parseWaterField,
} from './amenities';

it.each([
  ['Yes, from a spigot', true],
  ['Potable in summer', true],
  ['No water here', false],
  ['Creek water can be treated', false],
  ['Non-potable', false],
  ['Bring drinking water', false],
  ['Drinking water available at the ranger office', undefined],
  ['N/A', undefined],
  ['', undefined],
])('reads the water field "%s" as %s', (field, expected) => {
  expect(parseWaterField(field)).toBe(expected);
});

it.each([
  ['One vault', true],
  ['No restroom here', false],
  ['Toilets nearby', undefined],
  ['', undefined],
])('reads the toilet field "%s" as %s', (field, expected) => {
  expect(parseToiletField(field)).toBe(expected);
});

it.each([
  ['The loop has drinking water.', true],
  ['The loop has no tables, bins or drinking water.', false],
  ['Potable water is not provided.', false],
  ['Drinking water is two miles away.', undefined],
  ['Boil all drinking water.', undefined],
  ['The loop has no water hookups.', undefined],
])('detects water in "%s" as %s', (prose, expected) => {
  expect(detectWater(prose)).toBe(expected);
});

it.each([
  ['The loop has an outhouse but no water.', true],
  ['The loop has no vault toilet.', false],
  ['The loop has no facilities.', false],
  ['Pack toilet paper.', undefined],
  ['Boaters must have a toilet.', undefined],
  ['The nearest restroom is in Pika.', undefined],
])('detects toilets in "%s" as %s', (prose, expected) => {
  expect(detectToilets(prose)).toBe(expected);
});

it.each([
  ['Each pitch has a fire ring.', true],
  ['Campfires are prohibited on the flat.', false],
  ['Each pitch has a fire pit. No fires outside the pits.', true],
  ['Stage 2 restrictions. No campfires.', undefined],
  ['The loop has no fire rings.', undefined],
])('detects fire in "%s" as %s', (prose, expected) => {
  expect(detectFire(prose)).toBe(expected);
});

it.each([
  ['Keep dogs leashed.', true],
  ['Pets are not allowed.', false],
  ['No dogs on the beach.', undefined],
])('detects pets in "%s" as %s', (prose, expected) => {
  expect(detectPets(prose)).toBe(expected);
});

it.each([
  ['Good ground for tents.', true],
  ['Hard-sided campers only.', false],
  ['The loop has no tent pads.', undefined],
])('detects tents in "%s" as %s', (prose, expected) => {
  expect(detectTents(prose)).toBe(expected);
});
