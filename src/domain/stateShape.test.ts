import { getStateShape } from './stateShape';
import { STATE_NAMES } from './states';

it.each(Object.keys(STATE_NAMES))('fits the outline of %s to the view box', (state) => {
  const values = getStateShape(state, { lat: 40, lon: -100 })
    .path.match(/-?[\d.]+/g)
    .map(Number);
  expect(Math.min(...values)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...values)).toBeGreaterThan(95);
  expect(Math.max(...values)).toBeLessThanOrEqual(100);
});

it.each([
  ['Four Corners', 'UT', { lat: 37, lon: -109.05 }, 89, 100],
  ['the center of Colorado', 'CO', { lat: 39, lon: -105.55 }, 50, 50],
  ['Attu, west of 180°', 'AK', { lat: 52.9, lon: 173.1 }, 1, 83],
  ['a point far outside the state', 'CO', { lat: 50, lon: -80 }, 100, 0],
])('positions the dot for %s', (_, state, coordinate, x, y) => {
  expect(getStateShape(state, coordinate)).toMatchObject({
    x: expect.closeTo(x, -0.6),
    y: expect.closeTo(y, -0.6),
  });
});

it('returns null for an unknown postal code', () => {
  expect(getStateShape('', { lat: 40, lon: -100 })).toBeNull();
});
