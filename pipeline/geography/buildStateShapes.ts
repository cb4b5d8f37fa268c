import type { Position } from 'geojson';

import {
  projectStatePoint,
  STATE_VIEW_BOX_SIZE,
  type StateShapeRecord,
} from '../../src/domain/stateProjection';
import { STATE_NAMES } from '../../src/domain/states';
import { getExtent, getRings, getVertexAreas, readNaturalEarth, readWesternAleutians } from './naturalEarth';

/** In view box units. */
const MIN_VERTEX_AREA = 0.7;
const MIN_ISLAND_SIZE = 1.2;

function formatRing(ring: Position[]): string {
  const { width, height } = getExtent(ring);
  const vertexAreas = getVertexAreas(ring);
  // A small island keeps its four largest vertices: a closed triangle.
  const minArea = Math.min(MIN_VERTEX_AREA, vertexAreas.toSorted((first, second) => second - first)[3] ?? 0);
  const vertices = ring.filter((_, index) => (vertexAreas[index] ?? 0) >= minArea).slice(0, -1);
  if (Math.max(width, height) < MIN_ISLAND_SIZE) return '';
  return `M${vertices
    .flat()
    .map((value) => Number(value.toFixed(1)))
    .join(' ')}Z`;
}

function buildStateShape(rings: Position[][]): StateShapeRecord {
  const projectedRings = rings.map((ring) =>
    ring.map(([lon = 0, lat = 0]) => {
      const { x, y } = projectStatePoint({ lat, lon });
      return [x, y];
    }),
  );
  const { minX, minY, width, height } = getExtent(projectedRings.flat());
  const size = Math.max(width, height);
  const originX = Number((minX - (size - width) / 2).toFixed(7));
  const originY = Number((minY - (size - height) / 2).toFixed(7));
  const scale = Math.floor(STATE_VIEW_BOX_SIZE / size);
  const path = projectedRings
    .map((ring) => formatRing(ring.map(([x = 0, y = 0]) => [(x - originX) * scale, (y - originY) * scale])))
    .join('');
  return { path, originX, originY, scale };
}

export function buildStateShapes(): Record<string, StateShapeRecord> {
  const northAmerica = readNaturalEarth('north-america_50m');
  return Object.fromEntries(
    Object.keys(STATE_NAMES).map((state) => [
      state,
      buildStateShape([
        ...getRings(northAmerica, 'subunits', state),
        ...(state === 'AK' ? readWesternAleutians() : []),
      ]),
    ]),
  );
}
