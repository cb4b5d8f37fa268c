import L from 'leaflet';
import { createContext } from 'react';

import { wrapLongitude, type Coordinate } from '../../src/domain/geo';
import { MAX_ZOOM, MIN_ZOOM, type MapCamera, type MapViewport } from '../../src/domain/mapModel';

/** Leaflet does not repeat markers, so the preview shows one world, centered on North America. */
export const WORLD_EAST_LON = 80;

const LONG_PRESS_MS = 500;

export const LeafletMapContext = createContext<L.Map | null>(null);

export function toLatLng({ lat, lon }: Coordinate): L.LatLngTuple {
  return [lat, lon > WORLD_EAST_LON ? lon - 360 : lon];
}

function toCoordinate({ lat, lng }: L.LatLng): Coordinate {
  return { lat, lon: wrapLongitude(lng) };
}

export function createLeafletMap(container: HTMLElement, camera: MapCamera): L.Map {
  return L.map(container, {
    center: toLatLng(camera),
    zoom: camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 30,
    maxBounds: [
      [-85, WORLD_EAST_LON - 360],
      [85, WORLD_EAST_LON],
    ],
    maxBoundsViscosity: 1,
    renderer: L.svg({ padding: 1 }),
    attributionControl: false,
    zoomControl: false,
    trackResize: false,
  });
}

export function getViewport(map: L.Map): MapViewport {
  const bounds = map.getBounds();
  const west = wrapLongitude(bounds.getWest());
  return {
    camera: { ...toCoordinate(map.getCenter()), zoom: map.getZoom() },
    bounds: {
      west,
      south: bounds.getSouth(),
      east: west + bounds.getEast() - bounds.getWest(),
      north: bounds.getNorth(),
    },
  };
}

/** A click is a press. A right click, a held touch and a held mouse button are long presses. */
export function addPressListeners(
  map: L.Map,
  onPress: () => void,
  onLongPress: (coordinate: Coordinate) => void,
): void {
  let holdTimer: number | undefined;
  let wasHeld = false;
  const cancelHold = () => window.clearTimeout(holdTimer);
  map.on('mousedown', ({ latlng, originalEvent }) => {
    wasHeld = false;
    if (originalEvent.button !== 0) {
      // react-native-web ignores the press of a secondary button and then warns about its release.
      window.addEventListener('mouseup', (event) => event.stopPropagation(), { capture: true, once: true });
      return;
    }
    holdTimer = window.setTimeout(() => {
      wasHeld = true;
      onLongPress(toCoordinate(latlng));
    }, LONG_PRESS_MS);
  });
  map.on('mouseup mouseout movestart contextmenu unload', cancelHold);
  map.on('contextmenu', ({ latlng }) => onLongPress(toCoordinate(latlng)));
  map.on('click', () => {
    if (!wasHeld) onPress();
  });
}
