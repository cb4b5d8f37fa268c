import type { Coordinate } from './geo';
import { projectLatitude, projectLongitude } from './mercator';

export const STATE_VIEW_BOX_SIZE = 100;

/** One record of `stateShapes.json`. A projected point `p` is at `(p - origin) * scale` in the view box. */
export interface StateShapeRecord {
  path: string;
  originX: number;
  originY: number;
  scale: number;
}

/** Projects to Web Mercator. The eastern hemisphere has negative `x`, so that the Aleutians adjoin Alaska. */
export function projectStatePoint({ lat, lon }: Coordinate): { x: number; y: number } {
  return { x: projectLongitude(lon > 0 ? lon - 360 : lon), y: projectLatitude(lat) };
}
