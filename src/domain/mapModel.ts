import type { Bounds, Coordinate } from './geo';

export interface MapCamera extends Coordinate {
  /** Web Mercator zoom: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface MapViewport {
  camera: MapCamera;
  /** The area that the whole map view covers, including the part under the controls. */
  bounds: Bounds;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;

interface MarkerBase extends Coordinate {
  /** Stays the same while the map pans. */
  key: string;
}

export interface ClusterMarker extends MarkerBase {
  kind: 'cluster';
  count: number;
}

export interface PinMarker extends MarkerBase {
  kind: 'site' | 'favorite' | 'waypoint';
  /** The id of the site or of the custom waypoint. */
  id: string;
  name: string;
}

export type MapMarker = ClusterMarker | PinMarker;
