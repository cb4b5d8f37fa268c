import { readBasemap, readBundledText } from '../../test/readBasemap';
import stateShapes from '../../src/assets/images/stateShapes.json';
import { decodeOutline, DETAIL_LEVEL_ZOOMS, isRingKind } from '../../src/domain/outlines';
import { STATE_NAMES } from '../../src/domain/states';
import { buildOutlines } from './buildOutlines';
import { buildStateShapes } from './buildStateShapes';
import { readTowns } from './readTowns';

const { outlines, towns } = readBasemap();

it.each([
  ['towns.json', towns, readTowns],
  ['outlines.json', outlines, buildOutlines],
  ['stateShapes.json', stateShapes, buildStateShapes],
])('the committed %s equals a fresh build', (_, committedData, build) => {
  expect(JSON.stringify(build()) === JSON.stringify(committedData)).toBe(true);
});

it.each(['towns.json', 'outlines.json'])('%s is ASCII', (fileName) => {
  expect(readBundledText(fileName)).not.toMatch(/[^\n -~]/);
});

it('has towns in every state and province, and nowhere else', () => {
  expect(new Set(towns.map(({ state }) => state))).toEqual(new Set(Object.keys(STATE_NAMES)));
});

it('has only named towns in North America', () => {
  expect(
    towns.filter(({ name, lat, lon }) => !(name !== '' && lat > 18 && lat < 84 && lon > -180 && lon < -52)),
  ).toEqual([]);
});

it('lists the towns by descending population', () => {
  expect(
    towns.filter(({ population }, index) => index > 0 && population > towns[index - 1].population),
  ).toEqual([]);
});

it('has enough vertices in each outline, and closed rings, at every level that includes it', () => {
  const invalidOutlines = outlines.filter((outline) =>
    DETAIL_LEVEL_ZOOMS.some((_, level) => {
      if (level < outline.minLevel) return false;
      const vertices = decodeOutline(outline, level);
      if (!isRingKind(outline.kind)) return vertices.length < 2;
      return (
        vertices.length < 4 ||
        vertices[0].lat !== vertices.at(-1).lat ||
        vertices[0].lon !== vertices.at(-1).lon
      );
    }),
  );
  expect(invalidOutlines).toEqual([]);
});

it('keeps each vertex inside the bounds of its outline', () => {
  const outsideVertices = outlines.flatMap(({ bounds, ...outline }) =>
    decodeOutline(outline, DETAIL_LEVEL_ZOOMS.length).filter(
      ({ lat, lon }) => lat < bounds.south || lat > bounds.north || lon < bounds.west || lon > bounds.east,
    ),
  );
  expect(outsideVertices).toEqual([]);
});

it('keeps the state shapes, which are in the JavaScript bundle, under 60 KB', () => {
  expect(JSON.stringify(stateShapes).length).toBeLessThan(60_000);
});
