import type { Ref } from 'react';

import type { Basemap } from '../domain/basemap';
import type { Coordinate } from '../domain/geo';
import type { MapCamera, MapMarker, MapViewport } from '../domain/mapModel';
import type { Position } from '../domain/position';
import type { MapType } from '../domain/preferences';

export interface MapHandle {
  /** Puts `camera` at the centre of the whole map view. */
  moveCamera(camera: MapCamera, isAnimated: boolean): void;
}

/** A map adapter only draws. Clustering, selection, camera logic and controls belong to the screen. */
export interface MapViewProps {
  ref: Ref<MapHandle>;
  initialCamera: MapCamera;
  mapType: MapType;
  isOnline: boolean;
  /** `onLoad` did not fire in time, so the adapter must draw without the provider's base map. */
  hasLoadTimedOut: boolean;
  /** The bundled outlines and towns; `null` until they are loaded. */
  basemap: Basemap | null;
  markers: readonly MapMarker[];
  /** The `id` of the selected pin. */
  selectedId: string | null;
  position: Position | null;
  /** The chosen area, if any. */
  areaCenter: Coordinate | null;
  /** The height of the controls that cover the bottom edge. The provider's logo stays above it. */
  bottomInset: number;
  /** The provider's base map has finished drawing. */
  onLoad(): void;
  /** Fires when the map is first laid out and after each camera movement. */
  onViewportChange(viewport: MapViewport): void;
  onMarkerPress(marker: MapMarker): void;
  onPress(): void;
  onLongPress(coordinate: Coordinate): void;
}
