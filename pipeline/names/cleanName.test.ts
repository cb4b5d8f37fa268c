import { cleanName, getNameTokens, removePitchNumber } from './cleanName';

it.each([
  ['MARMOT CR CG', 'Marmot Creek Campground'],
  ["MCPIKA'S END OF THE ROAD OHV REC SITE", "McPika's End of the Road OHV Recreation Site"],
  ['Marmot Bar (R12.50L)', 'Marmot Bar'],
  ['Marmot Campground - Pika Ranger District', 'Marmot Campground'],
  ['Marmot Lake (East)', 'Marmot Lake East'],
  ['Marmot Creek Upper Campground', 'Upper Marmot Creek Campground'],
  ['MARMOT BAR (LOWER SITE)', 'Lower Marmot Bar'],
  ['Marmot River: North Fork', 'North Fork Marmot River'],
  ['Marmot Draw, Pika NF Road Campsite', 'Marmot Draw Campsite'],
  ['St Marmot NSR - Pika Landing', 'Pika Landing'],
  ['Lean to - Marmot', 'Marmot Lean-to'],
  ['MARMOT LAKE Marmot Lake', 'Marmot Lake'],
  ['Mt Marmot Dispersed', 'Mt. Marmot Dispersed Camping'],
  ['Campground: Marmot Creek', 'Marmot Creek Campground'],
  ['Marmot Campground and Picnic Area', 'Marmot Campground'],
  ['Marmot Overlook: [phone removed]', 'Marmot Overlook'],
  ['Fr 12 Campground', 'Forest Road 12 Campground'],
])('cleans "%s"', (rawName, expected) => {
  expect(cleanName(rawName)).toBe(expected);
});

it.each([
  ['Marmot Campsite 38', 'Marmot Campsite'],
  ['Marmot #3 Campsite', 'Marmot Campsite'],
  ['Marmot Canyon 2 B', 'Marmot Canyon'],
  ['Marmot Campground #1 and #2', 'Marmot Campground'],
  ['Forest Road 12', 'Forest Road 12'],
])('removes the pitch number of "%s"', (name, expected) => {
  expect(removePitchNumber(name)).toBe(expected);
});

it.each([
  undefined,
  'Camp 3',
  'Dispersed Camping',
  'X12.34R',
  'XY7-User Created',
  '2040-007',
  'Small tent site',
  'Mile 12.5 Campsite',
])('treats %s as nameless', (name) => {
  expect(getNameTokens(name)).toEqual([]);
});
