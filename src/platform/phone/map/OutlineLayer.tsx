import { memo, useMemo } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import { selectShapes, type BasemapShape, type Outlines } from '../../../domain/basemap';
import type { MapViewport } from '../../../domain/mapModel';
import { isRingKind, OUTLINE_KINDS } from '../../../domain/outlines';
import { mapPalettes } from '../../../styles/mapPalettes';
import { useTheme } from '../../../styles/theme';
import { getShapeColors, STROKE_WIDTHS } from '../../mapDrawing/shapeColors';
import { toLatLng } from './mapGeometry';

/** Overlays with a higher zIndex, such as cached tiles, cover the outlines. */
export const MAX_OUTLINE_Z_INDEX = OUTLINE_KINDS.length;

/** Four polygons cover the world, because an edge cannot span 180°. */
const SEA_POLYGONS = [-180, -90, 0, 90].map((west) => [
  { latitude: -85, longitude: west },
  { latitude: -85, longitude: west + 90 },
  { latitude: 85, longitude: west + 90 },
  { latitude: 85, longitude: west },
]);

const Shape = memo(function Shape({ shape, isOpaque }: { shape: BasemapShape; isOpaque: boolean }) {
  const theme = useTheme();
  const { kind } = shape;
  const { overlayBoundary, overlayWater } = mapPalettes[theme.scheme];
  const color = getShapeColors(theme)[kind];
  const overlayColor = kind === 'stateLine' || kind === 'countryLine' ? overlayBoundary : overlayWater;
  const props = {
    testID: `outline-${kind}`,
    coordinates: shape.coordinates.map(toLatLng),
    strokeColor: isOpaque ? color : overlayColor,
    strokeWidth: STROKE_WIDTHS[kind],
    zIndex: OUTLINE_KINDS.indexOf(kind) + 1,
  };
  return isRingKind(kind) ? (
    <Polygon {...props} fillColor={isOpaque ? color : 'transparent'} />
  ) : (
    <Polyline {...props} />
  );
});

const Sea = memo(function Sea() {
  const { mapWater } = useTheme().colors;
  return SEA_POLYGONS.map((coordinates, index) => (
    <Polygon key={index} coordinates={coordinates} fillColor={mapWater} strokeColor={mapWater} zIndex={0} />
  ));
});

interface OutlineLayerProps {
  outlines: Outlines;
  viewport: MapViewport;
  /** Fills the land and the water. Without it only lines are drawn, so that Google's cached tiles stay visible. */
  isOpaque: boolean;
}

/**
 * Android ignores a polygon's zIndex and stacks polygons in the order in which they are added. A lake is never added
 * before the land around it, and the keys make a change of `isOpaque` add every shape again after the sea.
 */
export function OutlineLayer({ outlines, viewport, isOpaque }: OutlineLayerProps) {
  const shapes = useMemo(() => selectShapes(outlines, viewport), [outlines, viewport]);
  return (
    <>
      {isOpaque && <Sea />}
      {shapes.map((shape) => (
        <Shape key={`${shape.key}:${isOpaque}`} shape={shape} isOpaque={isOpaque} />
      ))}
    </>
  );
}
