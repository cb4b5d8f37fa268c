import 'leaflet/dist/leaflet.css';
import './previewMap.css';

import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import type { MapViewport } from '../../src/domain/mapModel';
import { isApproximate } from '../../src/domain/position';
import { MarkerLayer } from '../../src/platform/mapDrawing/MarkerLayer';
import { TownLabelLayer } from '../../src/platform/mapDrawing/TownLabelLayer';
import type { MapViewProps } from '../../src/platform/mapView';
import { useTheme } from '../../src/styles/theme';
import { addPressListeners, createLeafletMap, getViewport, LeafletMapContext, toLatLng } from './leafletMap';
import { getMapLook } from './mapLooks';
import { previewMarkerHost } from './previewMarkers';
import { ShapeLayer } from './ShapeLayer';

const ANIMATION_SECONDS = 0.45;

/** The browser's stand-in for the phone's map. It draws the bundled basemap and requests no tiles. */
export function PreviewMap({ ref, ...props }: MapViewProps) {
  const { mapType, isOnline, hasLoadTimedOut, basemap, markers, position, areaCenter } = props;
  const theme = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(null);
  const [view, setView] = useState<{ map: L.Map; viewport: MapViewport } | null>(null);
  const getProps = useEffectEvent(() => props);

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (container === null) return;
    const map = createLeafletMap(container, getProps().initialCamera);
    mapRef.current = map;
    const reportViewport = () => {
      if (map.getSize().x === 0) return;
      const viewport = getViewport(map);
      setView({ map, viewport });
      getProps().onViewportChange(viewport);
    };
    map.on('moveend', reportViewport);
    addPressListeners(
      map,
      () => getProps().onPress(),
      (coordinate) => getProps().onLongPress(coordinate),
    );
    // A hidden container measures 0 x 0. The map keeps its last size until it is shown again.
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth > 0 && container.clientHeight > 0) map.invalidateSize();
    });
    resizeObserver.observe(container);
    reportViewport();
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, isAnimated) {
        const map = mapRef.current;
        // flyTo divides by the size of the map.
        if (isAnimated && map?.getSize().x)
          map.flyTo(toLatLng(camera), camera.zoom, { duration: ANIMATION_SECONDS });
        else map?.setView(toLatLng(camera), camera.zoom, { animate: false });
      },
    }),
    [],
  );

  const hasTiles = isOnline && !hasLoadTimedOut;
  useEffect(() => {
    if (hasTiles) getProps().onLoad();
  }, [hasTiles, mapType]);

  const map = view?.map ?? null;
  useEffect(() => {
    if (map === null || position === null || !isApproximate(position)) return;
    const options = {
      radius: position.accuracyM,
      stroke: false,
      fillColor: theme.colors.positionHalo,
      fillOpacity: 1,
    };
    const circle = L.circle(toLatLng(position), { ...options, interactive: false, pane: 'shadowPane' }).addTo(
      map,
    );
    return () => {
      circle.remove();
    };
  }, [map, position, theme]);

  const look = useMemo(() => getMapLook(hasTiles ? mapType : 'roadmap', theme), [hasTiles, mapType, theme]);
  return (
    <LeafletMapContext value={map}>
      <div
        ref={containerRef}
        role="region"
        aria-label="Map"
        className="preview-map"
        data-map-type={mapType}
        style={{ background: look.shapeColors[basemap ? 'lake' : 'land'] }}
      />
      {view && basemap && (
        <>
          <ShapeLayer {...view} outlines={basemap.outlines} look={look} />
          <TownLabelLayer
            host={previewMarkerHost}
            towns={basemap.towns}
            viewport={view.viewport}
            markers={markers}
            areaCenter={areaCenter}
            color={look.labelColor}
            backgroundColor="transparent"
          />
        </>
      )}
      <MarkerLayer host={previewMarkerHost} {...props} />
    </LeafletMapContext>
  );
}
