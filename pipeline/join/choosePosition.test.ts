import type { Dataset } from '../sourceRecord';
import { buildRecord, getPositionAt } from '../testing/buildRecord';
import { choosePosition } from './choosePosition';

const buildPoint = (dataset: Dataset, distanceM: number) =>
  buildRecord(dataset, { position: getPositionAt(distanceM) });

it('prefers a mapped position to the position on a web page', () => {
  expect(choosePosition([buildPoint('blmPages', 900), buildPoint('osm', 0)])).toEqual(getPositionAt(0));
});

it('chooses the central pitch', () => {
  expect(choosePosition([-300, 0, 500].map((distanceM) => buildPoint('blmPoints', distanceM)))).toEqual(
    getPositionAt(0),
  );
});

it.each([
  ['positions that disagree', [buildPoint('usfsOpportunities', 0), buildPoint('usfsInventory', 5000)]],
  [
    'a position rounded to two decimals',
    [buildRecord('blmPages', { position: { lat: 44.1, lon: -114.55 } })],
  ],
  ['no position', [buildRecord('blmPages', { position: null })]],
])('returns null for %s', (_, place) => {
  expect(choosePosition(place)).toBeNull();
});
