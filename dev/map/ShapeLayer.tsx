import L from 'leaflet';
import { useEffect, useMemo } from 'react';

import { selectShapes, type BasemapShape, type Outlines } from '../../src/domain/basemap';
import type { MapViewport } from '../../src/domain/mapModel';
import { isRingKind } from '../../src/domain/outlines';
import { STROKE_WIDTHS } from '../../src/platform/mapDrawing/shapeColors';
import { LAND_PATTERN_FILL, LandPattern } from './LandPattern';
import { WORLD_EAST_LON } from './leafletMap';
import type { MapLook } from './mapLooks';

const MIN_GRID_ZOOM = 9.5;

/** A shape that passes the world's east edge is drawn again at the west edge. */
function createPaths({ kind, coordinates }: BasemapShape, look: MapLook): L.Path[] {
  const color = look.shapeColors[kind];
  const lonOffsets = coordinates.some(({ lon }) => lon > WORLD_EAST_LON) ? [0, -360] : [0];
  return lonOffsets.map((lonOffset) => {
    const latLngs = coordinates.map(({ lat, lon }): L.LatLngTuple => [lat, lon + lonOffset]);
    const options = { interactive: false, smoothFactor: 0.4 };
    if (isRingKind(kind)) {
      return L.polygon(latLngs, {
        ...options,
        stroke: false,
        fillOpacity: 1,
        fillColor: kind === 'land' ? LAND_PATTERN_FILL : color,
      });
    }
    return L.polyline(latLngs, {
      ...options,
      color,
      weight: STROKE_WIDTHS[kind],
      dashArray: kind === 'river' ? undefined : look.boundaryDashes,
    });
  });
}

interface ShapeLayerProps {
  map: L.Map;
  outlines: Outlines;
  viewport: MapViewport;
  look: MapLook;
}

export function ShapeLayer({ map, outlines, viewport, look }: ShapeLayerProps) {
  const shapes = useMemo(() => selectShapes(outlines, viewport), [outlines, viewport]);
  useEffect(() => {
    const group = L.layerGroup(shapes.flatMap((shape) => createPaths(shape, look))).addTo(map);
    return () => {
      group.remove();
    };
  }, [map, shapes, look]);
  return <LandPattern look={look} hasGrid={viewport.camera.zoom >= MIN_GRID_ZOOM} />;
}
