import { buildViewport } from '../../test/buildViewport';
import { readBasemap } from '../../test/readBasemap';
import { selectShapes } from './basemap';
import { OUTLINE_KINDS } from './outlines';

const { outlines } = readBasemap();

const select = (lat, lon, zoom) => selectShapes(outlines, buildViewport({ lat, lon, zoom }));
const countVertices = (shapes) => shapes.reduce((sum, { coordinates }) => sum + coordinates.length, 0);
const hasVertexNear = (shapes, kind, lat, lon) =>
  shapes.some(
    (shape) =>
      shape.kind === kind &&
      shape.coordinates.some((vertex) => Math.hypot(vertex.lat - lat, vertex.lon - lon) < 0.3),
  );

it.each([
  ['stateLine', 'Four Corners', 37, -109.05],
  ['countryLine', 'El Paso', 31.76, -106.5],
  ['lake', 'the Great Salt Lake', 41, -112.2],
  ['river', 'the Colorado at Moab', 38.6, -109.6],
  ['land', 'Cape Mendocino', 40.44, -124.4],
  ['land', 'Hilo', 19.73, -155.08],
])('includes the %s at %s', (kind, _, lat, lon) => {
  expect(hasVertexNear(select(lat, lon, 8), kind, lat, lon)).toBe(true);
});

it('omits shapes far from the viewport', () => {
  expect(hasVertexNear(select(28, -82, 8), 'lake', 41, -112.2)).toBe(false);
});

it.each([179, -179])('includes the islands on both sides of 180° from longitude %d', (lon) => {
  const shapes = select(52, lon, 5);
  expect([hasVertexNear(shapes, 'land', 52.9, 173.2), hasVertexNear(shapes, 'land', 51.8, -176.7)]).toEqual([
    true,
    true,
  ]);
});

it('simplifies a shape at lower zooms', () => {
  const [low, middle, high] = [4, 5.5, 7].map(
    (zoom) =>
      select(39, -105, zoom).find(({ kind, key }) => kind === 'land' && key.startsWith('1:')).coordinates
        .length,
  );
  expect(low).toBeLessThan(middle);
  expect(middle).toBeLessThan(high);
});

it('omits the generalized rivers at street zooms', () => {
  expect(select(38.6, -109.6, 13).map(({ kind }) => kind)).not.toContain('river');
});

it('returns the same shape objects after a short pan', () => {
  const shapesBeforePan = select(39, -105, 7);
  const stateLines = select(39, -105.01, 7).filter(({ kind }) => kind === 'stateLine');
  expect(stateLines.map((shape) => shapesBeforePan.includes(shape))).toEqual(stateLines.map(() => true));
});

it('returns the shapes in drawing order', () => {
  expect([...new Set(select(45, -100, 4).map(({ kind }) => kind))]).toEqual(OUTLINE_KINDS);
});

it.each([2, 3, 3.5, 5, 6.5, 9, 18])('bounds the shapes and vertices everywhere at zoom %d', (zoom) => {
  for (let lat = 20; lat <= 75; lat += 5) {
    for (let lon = -180; lon <= -50; lon += 5) {
      const shapes = select(lat, lon, zoom);
      expect(shapes.length).toBeLessThanOrEqual(220);
      expect(countVertices(shapes)).toBeLessThanOrEqual(20_000);
    }
  }
});
