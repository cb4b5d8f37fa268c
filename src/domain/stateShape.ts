import stateShapes from '../assets/images/stateShapes.json';
import type { Coordinate } from './geo';
import { projectStatePoint, STATE_VIEW_BOX_SIZE, type StateShapeRecord } from './stateProjection';

const SHAPES_BY_STATE: Readonly<Record<string, StateShapeRecord>> = stateShapes;

function clampToViewBox(value: number): number {
  return Math.min(STATE_VIEW_BOX_SIZE, Math.max(0, value));
}

/**
 * Returns the outline of `state` as an SVG path that fills a 100 x 100 view box, and the position of
 * `coordinate` in that box. Returns `null` for an unknown postal code.
 */
export function getStateShape(
  state: string,
  coordinate: Coordinate,
): { path: string; x: number; y: number } | null {
  const shape = SHAPES_BY_STATE[state];
  if (shape === undefined) return null;
  const { x, y } = projectStatePoint(coordinate);
  return {
    path: shape.path,
    x: clampToViewBox((x - shape.originX) * shape.scale),
    y: clampToViewBox((y - shape.originY) * shape.scale),
  };
}
