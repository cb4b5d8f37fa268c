import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitCamera, offsetCamera } from '../domain/camera';
import { isInBounds, wrapLongitude, type Coordinate } from '../domain/geo';
import type { MapCamera } from '../domain/mapModel';
import { getWorldSize, projectLatitude } from '../domain/mercator';
import type { MapHandle } from '../platform/mapView';
import { useAppSelector, useAppStore } from './useStore';

/** The western United States, where most sites are. */
const DEFAULT_CAMERA: MapCamera = { lat: 41.5, lon: -113.5, zoom: 4.3 };

/** Shows about an hour's drive around a point. */
const AREA_ZOOM = 8.5;
/** Keeps a town or two in view around a site, even on the offline map. */
const SITE_ZOOM = 9;
const CLUSTER_ZOOM = 13;

// The points that the search controls, the pin card, the map buttons and a marker cover.
const TOP_CONTROLS_HEIGHT = 150;
const PIN_CARD_HEIGHT = 300;
const BUTTON_COLUMN = { width: 88, height: 110 };
const MARKER_MARGIN = 56;

export type MapCameraControls = ReturnType<typeof useMapCamera>;

/** The camera movements of the Map screen. The camera also follows each newly chosen area. */
export function useMapCamera(mapRef: RefObject<MapHandle | null>) {
  const store = useAppStore();
  const isAnimated = !useReducedMotion();
  const topInset = useSafeAreaInsets().top;
  const sizeRef = useRef<{ width: number; height: number }>(useWindowDimensions());
  const initialCamera = useAppSelector((state) => state.settings.restoredCamera) ?? DEFAULT_CAMERA;

  const controls = useMemo(() => {
    const topPadding = topInset + TOP_CONTROLS_HEIGHT;
    const getViewport = () => store.getState().browse.viewport;
    const moveCamera = (camera: MapCamera) => mapRef.current?.moveCamera(camera, isAnimated);
    const showAboveCard = (coordinate: Coordinate, zoom: number) =>
      moveCamera(offsetCamera(coordinate, zoom, (PIN_CARD_HEIGHT - topPadding) / 2));
    const getFittingCamera = (coordinates: readonly Coordinate[], maxZoom: number) =>
      fitCamera(
        coordinates,
        sizeRef.current,
        { top: topPadding, bottom: BUTTON_COLUMN.height + MARKER_MARGIN, horizontal: MARKER_MARGIN },
        maxZoom,
      );

    return {
      handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        if (layout.height > 0) sizeRef.current = layout;
      },

      /** Centres `coordinate`. It does not zoom out when the point is already in view. */
      showArea(coordinate: Coordinate) {
        const viewport = getViewport();
        const isInView = viewport !== null && isInBounds(coordinate, viewport.bounds);
        moveCamera(offsetCamera(coordinate, Math.max(AREA_ZOOM, isInView ? viewport.camera.zoom : 0), 0));
      },

      showSite(coordinate: Coordinate) {
        showAboveCard(coordinate, SITE_ZOOM);
      },

      showAll(coordinates: readonly Coordinate[]) {
        if (coordinates.length > 0) moveCamera(getFittingCamera(coordinates, SITE_ZOOM));
      },

      expandCluster(coordinates: readonly Coordinate[], minZoom: number) {
        const camera = getFittingCamera(coordinates, Math.max(minZoom, CLUSTER_ZOOM));
        moveCamera({ ...camera, zoom: Math.max(camera.zoom, minZoom) });
      },

      /** Pans only when the pin card, or the buttons above it, would cover `coordinate`. */
      revealPin(coordinate: Coordinate) {
        const camera = getViewport()?.camera;
        if (!camera) return;
        const { width, height } = sizeRef.current;
        const worldSize = getWorldSize(camera.zoom);
        const rightMargin = width / 2 - (wrapLongitude(coordinate.lon - camera.lon) / 360) * worldSize;
        const bottomMargin =
          height / 2 - (projectLatitude(coordinate.lat) - projectLatitude(camera.lat)) * worldSize;
        const coveredHeight =
          PIN_CARD_HEIGHT + (rightMargin < BUTTON_COLUMN.width ? BUTTON_COLUMN.height : 0);
        if (bottomMargin < coveredHeight) showAboveCard(coordinate, camera.zoom);
      },
    };
  }, [isAnimated, mapRef, store, topInset]);

  const chosenArea = useAppSelector((state) => state.browse.chosenArea);
  const shownAreaRef = useRef(chosenArea);
  useEffect(() => {
    if (chosenArea !== null && chosenArea !== shownAreaRef.current) controls.showArea(chosenArea);
    shownAreaRef.current = chosenArea;
  }, [chosenArea, controls]);

  return useMemo(() => ({ ...controls, initialCamera }), [controls, initialCamera]);
}
