import type { Position } from 'geojson';
import { feature, merge, mesh } from 'topojson-client';
import type { GeometryObject, MultiPolygon, Polygon } from 'topojson-specification';

import { wrapLongitude } from '../../src/domain/geo';
import { getWorldSize } from '../../src/domain/mercator';
import {
  DETAIL_LEVEL_ZOOMS,
  isRingKind,
  OUTLINE_KINDS,
  OUTLINE_UNITS_PER_DEGREE,
  type Outline,
  type OutlineKind,
} from '../../src/domain/outlines';
import {
  getExtent,
  getPaths,
  readWesternAleutians,
  getVertexAreas,
  readNaturalEarth,
  type NaturalEarth,
} from './naturalEarth';

const MAX_LEVEL = DETAIL_LEVEL_ZOOMS.length - 1;
/** The zoom at which each level below `MAX_LEVEL` is simplified. `MAX_LEVEL` keeps every vertex. */
const SIMPLIFICATION_ZOOMS = [3, 4.5, 6];
const MIN_VERTEX_AREA_POINTS = 0.5;
const MIN_SIZE_POINTS: Record<OutlineKind, number> = {
  land: 5,
  lake: 6,
  river: 60,
  stateLine: 0,
  countryLine: 0,
};

/** Returns the lowest level at whose scale, in points per degree, `isVisible` holds. */
function findMinLevel(isVisible: (pointsPerDegree: number) => boolean): number {
  const level = SIMPLIFICATION_ZOOMS.findIndex((zoom) => isVisible(getWorldSize(zoom) / 360));
  return level === -1 ? MAX_LEVEL : level;
}

/** Removes the jumps at the antimeridian. The westernmost longitude of the result is in [-180, 180). */
function unwrapPath(path: Position[]): Position[] {
  let previousLon = path[0]?.[0] ?? 0;
  const continuousPath = path.map(([lon = 0, lat = 0]) => {
    previousLon += wrapLongitude(lon - previousLon);
    return [previousLon, lat];
  });
  const { minX } = getExtent(continuousPath);
  return continuousPath.map(([lon = 0, lat = 0]) => [lon + wrapLongitude(minX) - minX, lat]);
}

function encodeOutline(kind: OutlineKind, degreePath: Position[]): Outline {
  const path = degreePath.map((position) =>
    position.map((degrees) => Math.round(degrees * OUTLINE_UNITS_PER_DEGREE)),
  );
  const { minX, minY, width, height } = getExtent(path);
  const toDegrees = (units: number) => units / OUTLINE_UNITS_PER_DEGREE;
  const getDeltas = (axis: number) =>
    path.map((position, index) => (position[axis] ?? 0) - (path[index - 1]?.[axis] ?? 0));
  const vertexLevels = getVertexAreas(degreePath).map((area) =>
    findMinLevel((scale) => area * scale ** 2 >= MIN_VERTEX_AREA_POINTS),
  );
  const minVertexCount = isRingKind(kind) ? 4 : 2;
  return {
    kind,
    minLevel: Math.max(
      findMinLevel((scale) => toDegrees(Math.hypot(width, height)) * scale >= MIN_SIZE_POINTS[kind]),
      vertexLevels.toSorted()[minVertexCount - 1] ?? MAX_LEVEL,
    ),
    bounds: {
      west: toDegrees(minX),
      south: toDegrees(minY),
      east: toDegrees(minX + width),
      north: toDegrees(minY + height),
    },
    lonDeltas: getDeltas(0),
    latDeltas: getDeltas(1),
    vertexLevels: vertexLevels.join(''),
  };
}

function mergeCountries(
  source: NaturalEarth,
  isIncluded: (country: GeometryObject) => boolean,
): Position[][] {
  return getPaths(
    merge(source, source.objects.countries.geometries.filter(isIncluded) as (Polygon | MultiPolygon)[]),
  );
}

function readPaths(): Record<OutlineKind, Position[][]> {
  const northAmerica = readNaturalEarth('north-america_50m');
  const { countries, subunits, lakes, rivers } = northAmerica.objects;
  // The North America file is clipped at 45° W, inside Greenland.
  const detailedCountryIds = countries.geometries.map(({ id }) => id).filter((id) => id !== 'GRL');
  const getCountryId = (subunit: GeometryObject) => (subunit.properties as { gu: string }).gu;
  return {
    land: [
      ...mergeCountries(northAmerica, ({ id }) => detailedCountryIds.includes(id)),
      ...readWesternAleutians(),
      ...mergeCountries(
        readNaturalEarth('world_110m'),
        ({ id }) => id !== 'ATA' && !detailedCountryIds.includes(id),
      ),
    ],
    lake: feature(northAmerica, lakes).features.flatMap(({ geometry }) => getPaths(geometry)),
    river: feature(northAmerica, rivers).features.flatMap(({ geometry }) => getPaths(geometry)),
    stateLine: getPaths(
      mesh(
        northAmerica,
        subunits,
        (first, second) => first !== second && getCountryId(first) === getCountryId(second),
      ),
    ),
    countryLine: getPaths(mesh(northAmerica, countries, (first, second) => first !== second)),
  };
}

/** Returns North America's outlines at 1:50 million, and the other continents' land at 1:110 million. */
export function buildOutlines(): Outline[] {
  const pathsByKind = readPaths();
  const getSize = ({ bounds }: Outline) => Math.hypot(bounds.east - bounds.west, bounds.north - bounds.south);
  return OUTLINE_KINDS.flatMap((kind) =>
    pathsByKind[kind]
      .map((path) => encodeOutline(kind, unwrapPath(path)))
      .filter(({ bounds }) =>
        isRingKind(kind) ? bounds.east > bounds.west && bounds.north > bounds.south : true,
      )
      .sort((first, second) => getSize(second) - getSize(first)),
  );
}
