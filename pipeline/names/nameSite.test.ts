import { buildRecord } from '../testing/buildRecord';
import { generateName, getPlaceName } from './nameSite';

it.each([
  [
    'Marmot Campsites',
    [1, 2].map((index) =>
      buildRecord('blmPoints', { key: `blm:${index}`, name: `Marmot Campsite ${index}` }),
    ),
  ],
  [
    'Marmot Lake Recreation Site',
    [buildRecord('bc', { name: 'Marmot Lake' }), buildRecord('osm', { name: undefined })],
  ],
  [
    'Marmot Campground',
    [
      buildRecord('blmPages', { name: 'Marmot Trail' }),
      buildRecord('blmPoints', { name: 'Marmot Campground' }),
    ],
  ],
  ['Marmot Canoe Campsite', [buildRecord('osm', { name: 'Marmot Canoe 1' })]],
  ['Marmot River Campsite 6', [buildRecord('osm', { name: 'Marmot River 6' })]],
  ['Marmot County Park', [buildRecord('osm', { name: 'Marmot County Park' })]],
  ['Camp 77', [buildRecord('usfsOpportunities', { name: 'Camp 77' })]],
  [null, [buildRecord('osm', { name: 'Camp 77' })]],
])('names a place %s', (expected, place) => {
  expect(getPlaceName(place)).toBe(expected);
});

it.each([
  [1, 'Campsite near Pika'],
  [12, 'Campsite northwest of Pika'],
  [40, 'Campsite in Marmot National Forest'],
])('names a nameless site %d miles from town', (distanceMi, expected) => {
  expect(generateName('Marmot National Forest', { name: 'Pika', distanceMi, bearing: 'NW' })).toBe(expected);
});
