import type { Dataset, SourceRecord } from '../sourceRecord';
import { buildRecord, getPositionAt } from '../testing/buildRecord';
import { joinRecords } from './joinRecords';

function buildPoint(
  dataset: Dataset,
  name: string | undefined,
  distanceM: number,
  overrides: Partial<SourceRecord> = {},
) {
  return buildRecord(dataset, {
    key: `${dataset}:${distanceM}`,
    name,
    position: getPositionAt(distanceM),
    feeFlag: 'free',
    ...overrides,
  });
}

const campground = buildPoint('usfsOpportunities', 'Marmot Flat Campground', 0);
const references = [campground.key];

it.each([
  ['a record that cites its key', buildPoint('usfsInventory', 'Marmot Flat', 9000, { references })],
  ['a fee check without a position', buildPoint('feeChecks', undefined, 0, { references, position: null })],
  ['the same name within 2 km', buildPoint('osm', 'MARMOT FLATS CG', 1900)],
  ['a respelling nearby', buildPoint('osm', 'Marmott Flat', 500)],
  ['a numbered pitch', buildPoint('osm', 'Marmot Flat Campsite #12', 400)],
  ['a nameless point beside it', buildPoint('osm', undefined, 150)],
])('joins a campground with %s', (_, record) => {
  expect(joinRecords([campground, record])).toHaveLength(1);
});

it.each([
  ['the same name beyond 2 km', buildPoint('osm', 'Marmot Flat', 2100)],
  ['a differently named neighbour', buildPoint('usfsOpportunities', 'Pika Campground', 50)],
  ['its group site', buildPoint('usfsInventory', 'Marmot Flat Group', 400, { references })],
  ['another site that cites its page', buildPoint('osm', 'Pika Campground', 1000, { references })],
  ['a distant nameless point', buildPoint('osm', undefined, 400)],
])('keeps a campground apart from %s', (_, record) => {
  expect(joinRecords([campground, record])).toHaveLength(2);
});

it('joins a BLM area with its campsite on the same spot', () => {
  const records = [
    buildPoint('blmPoints', 'Marmot Bridge', 0),
    buildPoint('blmPoints', 'Marmot Campsite', 40),
  ];
  expect(joinRecords(records)).toHaveLength(1);
});

it('does not link two campgrounds through the nameless points between them', () => {
  const records = [
    campground,
    buildPoint('osm', undefined, 150),
    buildPoint('osm', undefined, 350),
    buildPoint('usfsOpportunities', 'Pika', 500),
  ];
  expect(joinRecords(records)).toHaveLength(2);
});

it('returns the same places for any input order', () => {
  const records = [campground, buildPoint('osm', 'Marmot Flat', 90), buildPoint('osm', 'Pika', 5000)];
  expect(joinRecords([...records].reverse())).toEqual(joinRecords(records));
});
