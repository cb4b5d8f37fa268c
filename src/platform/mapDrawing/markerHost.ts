import type { ComponentType, ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';

import type { Coordinate } from '../../domain/geo';

export interface MarkerPlacement extends Coordinate {
  zIndex: number;
  /** The accessible name. A marker without one is hidden from screen readers. */
  label?: string;
  onPress?(): void;
}

export interface ImageMarkerProps extends MarkerPlacement {
  image: ImageRequireSource;
  /** The side of the square image in points. */
  size: number;
}

export interface ViewMarkerProps extends MarkerPlacement {
  /** The fraction of the view's height that lies above the coordinate. */
  anchorY: number;
  /** A host may rasterize this once, so a marker whose content changes needs a new key. */
  children: ReactElement;
}

/** The components with which a map adapter places an image or a view at a coordinate. */
export interface MarkerHost {
  ImageMarker: ComponentType<ImageMarkerProps>;
  ViewMarker: ComponentType<ViewMarkerProps>;
}

export const MARKER_Z_INDEXES = {
  townLabel: 10,
  area: 11,
  position: 12,
  site: 13,
  cluster: 14,
  favorite: 15,
  waypoint: 15,
  selected: 16,
} as const;
