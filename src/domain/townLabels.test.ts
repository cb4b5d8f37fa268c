import { buildViewport } from '../../test/buildViewport';
import { readBasemap } from '../../test/readBasemap';
import { selectTownLabels } from './townLabels';

const buildTown = (name, lat, lon) => ({ name, state: 'UT', lat, lon, population: 1000 });
const selectNames = (towns, camera, markers = []) =>
  selectTownLabels(towns, buildViewport(camera), markers).map(({ name }) => name);

const CAMERA = { lat: 38.5, lon: -109.5, zoom: 8 };
const MOAB = buildTown('Moab', 38.573, -109.55);
const SPANISH_VALLEY = buildTown('Spanish Valley', 38.47, -109.41);

it('omits towns outside the viewport', () => {
  expect(selectNames([buildTown('Denver', 39.74, -104.98), MOAB], CAMERA)).toEqual(['Moab']);
});

it.each([
  [8, ['Moab']],
  [11, ['Moab', 'Spanish Valley']],
])('at zoom %d labels %j of two neighboring towns', (zoom, expectedNames) => {
  expect(selectNames([MOAB, SPANISH_VALLEY], { ...CAMERA, zoom })).toEqual(expectedNames);
});

it.each([
  ['north of', 38.64, [{ isNameAbove: false }]],
  ['south of', 38.5, [{ isNameAbove: true }]],
  ['on', 38.573, []],
])('keeps the name clear of a marker %s the town', (_, lat, expectedLabels) => {
  expect(selectTownLabels([MOAB], buildViewport(CAMERA), [{ lat, lon: -109.55 }])).toMatchObject(
    expectedLabels,
  );
});

it('labels both sides of 180° and detects collisions across it', () => {
  const towns = [
    buildTown('Adak', 51.88, -176.65),
    buildTown('West', 54, 179.9),
    buildTown('East', 54, -179.9),
  ];
  expect(selectNames(towns, { lat: 52, lon: 180, zoom: 5 })).toEqual(['Adak', 'West']);
});

it('keeps the key of a label while the map pans', () => {
  const [before, after] = [-109.5, -109.8].map(
    (lon) => selectTownLabels([MOAB], buildViewport({ ...CAMERA, lon }), [])[0].key,
  );
  expect(after).toBe(before);
});

it('limits the labels in a large, densely settled view', () => {
  const viewport = buildViewport({ lat: 40, lon: -82, zoom: 6 }, 1200, 1200);
  expect(selectTownLabels(readBasemap().towns, viewport, [])).toHaveLength(24);
});
