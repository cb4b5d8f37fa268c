import type { Bounds, Coordinate } from './geo';

/** In drawing order. */
export const OUTLINE_KINDS = ['land', 'lake', 'river', 'stateLine', 'countryLine'] as const;
export type OutlineKind = (typeof OUTLINE_KINDS)[number];

/** The zoom from which each detail level applies. */
export const DETAIL_LEVEL_ZOOMS = [0, 3.5, 5, 6.5] as const;

export const OUTLINE_UNITS_PER_DEGREE = 1000;

/** One record of `outlines.json`. */
export interface Outline {
  kind: OutlineKind;
  /** The lowest detail level that includes the outline. */
  minLevel: number;
  bounds: Bounds;
  /** The vertices in `OUTLINE_UNITS_PER_DEGREE`, each as the difference from the previous one. */
  lonDeltas: number[];
  latDeltas: number[];
  /** One digit a vertex: the lowest detail level that includes it. */
  vertexLevels: string;
}

/** Sorted by kind in drawing order, then by descending size. */
export type Outlines = readonly Outline[];

/** Returns the vertices of `outline` at detail `level`. Longitudes are continuous, so they can exceed 180. */
export function decodeOutline(outline: Outline, level: number): Coordinate[] {
  const coordinates: Coordinate[] = [];
  let lon = 0;
  let lat = 0;
  for (let index = 0; index < outline.vertexLevels.length; index++) {
    lon += outline.lonDeltas[index] ?? 0;
    lat += outline.latDeltas[index] ?? 0;
    if (Number(outline.vertexLevels[index]) <= level) {
      coordinates.push({ lat: lat / OUTLINE_UNITS_PER_DEGREE, lon: lon / OUTLINE_UNITS_PER_DEGREE });
    }
  }
  return coordinates;
}

/** A ring encloses an area. The other kinds are lines. */
export function isRingKind(kind: OutlineKind): kind is 'land' | 'lake' {
  return kind === 'land' || kind === 'lake';
}
