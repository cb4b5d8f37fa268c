import { createPolygonIndex } from './polygonIndex';

const buildSquare = (min: number, max: number) => [
  [min, min],
  [max, min],
  [max, max],
  [min, max],
  [min, min],
];
const findRegion = createPolygonIndex([
  { value: 'ring', geometry: { type: 'Polygon', coordinates: [buildSquare(0, 10), buildSquare(4, 6)] } },
  {
    value: 'islands',
    geometry: { type: 'MultiPolygon', coordinates: [[buildSquare(20, 22)], [buildSquare(30, 32)]] },
  },
]);

it.each([
  [2, 'ring'],
  [5, undefined],
  [31, 'islands'],
  [25, undefined],
])('finds the region at %d degrees', (degrees, expected) => {
  expect(findRegion({ lat: degrees, lon: degrees })).toBe(expected);
});
