import L from 'leaflet';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { Image } from 'react-native';

import type { ImageMarkerProps, MarkerHost, ViewMarkerProps } from '../../src/platform/mapDrawing/markerHost';
import { LeafletMapContext, toLatLng } from './leafletMap';

/** Leaflet adds a marker's offset to its y position in pixels, so one step must exceed the map's height. */
const Z_INDEX_STEP = 10_000;

function ViewMarker({ lat, lon, zIndex, anchorY, label, onPress, children }: ViewMarkerProps) {
  const map = useContext(LeafletMapContext);
  const isPressable = onPress !== undefined;
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker(toLatLng({ lat, lon }), {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      interactive: isPressable,
      keyboard: false,
    }),
  );
  const handleClick = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (map === null) return;
    marker.addTo(map).on('click', () => handleClick());
    return () => {
      marker.remove().off('click');
    };
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng(toLatLng({ lat, lon })).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, lat, lon, zIndex]);

  const attributes = {
    className: 'preview-marker',
    style: { translate: `-50% ${-anchorY * 100}%` },
    'aria-label': label,
  };
  return createPortal(
    isPressable ? (
      <button type="button" {...attributes}>
        {children}
      </button>
    ) : (
      <div role="img" aria-hidden={label === undefined} {...attributes}>
        {children}
      </div>
    ),
    element,
  );
}

function ImageMarker({ image, size, ...placement }: ImageMarkerProps) {
  return (
    <ViewMarker {...placement} anchorY={0.5}>
      <Image source={image} aria-hidden style={{ width: size, height: size }} />
    </ViewMarker>
  );
}

export const previewMarkerHost: MarkerHost = { ImageMarker, ViewMarker };
