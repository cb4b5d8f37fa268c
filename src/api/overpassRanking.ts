import * as z from 'zod/mini';

import type { Coordinate } from '../domain/geo';
import { getDistanceM, getNearestPointOnSegment } from '../domain/metricGeometry';
import { TRAIL_SEARCH_RADIUS_M, type NearbyPlace } from '../domain/nearbyPlace';
import { coordinateShape } from '../domain/siteSchema';

export const TRAIL_HIGHWAY_TYPES = ['path', 'footway', 'bridleway', 'cycleway'];

const MAX_PLACE_COUNT = 10;

const pointSchema = z.object(coordinateShape);

export const elementSchema = z.object({
  type: z.string(),
  id: z.number(),
  tags: z.optional(z.record(z.string(), z.string())),
  geometry: z.optional(z.array(pointSchema)),
  center: z.optional(pointSchema),
  members: z.optional(z.array(z.object({ type: z.string(), ref: z.number() }))),
});

type Element = z.infer<typeof elementSchema>;
type MeasuredPoint = Coordinate & { distanceM: number };

function findNearest(points: (MeasuredPoint | undefined)[]): MeasuredPoint | undefined {
  return points.reduce(
    (nearest, point) => (point && (!nearest || point.distanceM < nearest.distanceM) ? point : nearest),
    undefined,
  );
}

function locateWay(origin: Coordinate, { geometry, center }: Element): MeasuredPoint | undefined {
  const vertices = geometry ?? (center ? [center] : []);
  return findNearest(
    vertices.map((vertex, index) => {
      const point = getNearestPointOnSegment(origin, vertex, vertices[index + 1] ?? vertex);
      return { ...point, distanceM: getDistanceM(origin, point) };
    }),
  );
}

function getKind({ tags = {} }: Element): NearbyPlace['kind'] {
  const isBiking =
    tags.route === 'bicycle' ||
    tags.route === 'mtb' ||
    tags.highway === 'cycleway' ||
    tags.bicycle === 'designated' ||
    'mtb:scale' in tags;
  return isBiking ? 'biking' : 'hiking';
}

/** Returns the nearest named trails and routes, each name and kind once. */
export function rankNearbyPlaces(origin: Coordinate, elements: Element[]): NearbyPlace[] {
  const pointsByWayId = new Map(
    elements.filter(({ type }) => type === 'way').map((way) => [way.id, locateWay(origin, way)]),
  );

  /** A relation takes its nearest member way, because its own center can be hundreds of kilometers away. */
  function locateResult({ type, id, tags, members = [] }: Element): MeasuredPoint | undefined {
    if (type === 'way')
      return TRAIL_HIGHWAY_TYPES.includes(tags?.highway ?? '') ? pointsByWayId.get(id) : undefined;
    return findNearest(
      members.filter((member) => member.type === 'way').map(({ ref }) => pointsByWayId.get(ref)),
    );
  }

  const placesByKey = new Map<string, NearbyPlace>();
  for (const element of elements) {
    const name = element.tags?.name?.trim();
    const point = locateResult(element);
    if (!name || !point || point.distanceM > TRAIL_SEARCH_RADIUS_M) continue;
    const kind = getKind(element);
    const key = `${kind}:${name.toLowerCase()}`;
    if (point.distanceM < (placesByKey.get(key)?.distanceM ?? Infinity)) {
      placesByKey.set(key, { placeId: `${element.type}/${element.id}`, name, kind, ...point });
    }
  }
  return [...placesByKey.values()]
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_PLACE_COUNT);
}
