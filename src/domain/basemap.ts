import type { Bounds, Coordinate } from './geo';
import type { MapViewport } from './mapModel';
import { padBounds } from './mercator';
import { decodeOutline, DETAIL_LEVEL_ZOOMS, type Outline, type OutlineKind, type Outlines } from './outlines';
import type { Town } from './town';

export type { Outlines };

export interface Basemap {
  outlines: Outlines;
  towns: readonly Town[];
}

export interface BasemapShape {
  /** Stays the same while the map pans, and changes with the detail level. */
  key: string;
  kind: OutlineKind;
  /** Longitudes are continuous, so they can exceed 180. */
  coordinates: readonly Coordinate[];
}

const MAX_SHAPE_COUNTS: Record<OutlineKind, number> = {
  land: 50,
  lake: 40,
  river: 40,
  stateLine: 70,
  countryLine: 20,
};

/** Shapes this far outside the view are included, so that a short pan reveals no gap. */
const VIEWPORT_MARGIN_POINTS = 256;

/** The rivers are generalized to about a mile, so above this zoom they would mislead. */
const MAX_RIVER_ZOOM = 11;

const shapeCache = new WeakMap<Outline, BasemapShape[]>();

export function parseOutlines(json: string): Outlines {
  return JSON.parse(json) as Outlines;
}

function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  if (first.south > second.north || first.north < second.south) return false;
  return [-360, 0, 360].some(
    (shift) => first.west + shift <= second.east && first.east + shift >= second.west,
  );
}

/** Returns the same object for the same `outline` and `level`, so that a drawn shape is not sent to the map again. */
function getShape(outline: Outline, outlineIndex: number, level: number): BasemapShape {
  const shapesByLevel = shapeCache.get(outline) ?? [];
  shapeCache.set(outline, shapesByLevel);
  return (shapesByLevel[level] ??= {
    key: `${outlineIndex}:${level}`,
    kind: outline.kind,
    coordinates: decodeOutline(outline, level),
  });
}

/** Returns the largest shapes of each kind around `viewport`, simplified for its zoom, in drawing order. */
export function selectShapes(outlines: Outlines, { camera, bounds }: MapViewport): BasemapShape[] {
  const level = DETAIL_LEVEL_ZOOMS.filter((minZoom) => camera.zoom >= minZoom).length - 1;
  const paddedBounds = padBounds(bounds, VIEWPORT_MARGIN_POINTS, camera.zoom);
  const remainingCounts = { ...MAX_SHAPE_COUNTS, ...(camera.zoom > MAX_RIVER_ZOOM && { river: 0 }) };
  const shapes: BasemapShape[] = [];
  outlines.forEach((outline, outlineIndex) => {
    if (outline.minLevel > level || remainingCounts[outline.kind] === 0) return;
    if (!doBoundsIntersect(outline.bounds, paddedBounds)) return;
    remainingCounts[outline.kind]--;
    shapes.push(getShape(outline, outlineIndex, level));
  });
  return shapes;
}
