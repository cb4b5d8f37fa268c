import { createContext, useContext, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import type {
  ImageMarkerProps,
  MarkerHost,
  MarkerPlacement,
  ViewMarkerProps,
} from '../../mapDrawing/markerHost';
import { toLatLng } from './mapGeometry';

/** How long after layout the native map keeps rasterizing a marker's view. */
const TRACKING_MS = 250;

export const ScreenReaderContext = createContext(false);

function useMarkerProps({ lat, lon, zIndex, label, onPress }: MarkerPlacement): MapMarkerProps {
  const isScreenReaderEnabled = useContext(ScreenReaderContext);
  return {
    coordinate: toLatLng({ lat, lon }),
    zIndex,
    accessibilityLabel: label,
    role: onPress && 'button',
    // Google Maps announces only the title, but it also shows the title in a callout when the marker is pressed.
    title: isScreenReaderEnabled ? label : undefined,
    tappable: onPress !== undefined,
    onPress,
  };
}

function ImageMarker({ image, ...placement }: ImageMarkerProps) {
  return (
    <Marker
      // Fabric orders siblings by zIndex. Replacing this marker avoids moving the others.
      key={placement.zIndex}
      {...useMarkerProps(placement)}
      // On iOS `image` creates a view for each marker. Android has no `icon`.
      {...(Platform.OS === 'ios' ? { icon: image } : { image })}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={false}
    />
  );
}

function ViewMarker({ anchorY, children, ...placement }: ViewMarkerProps) {
  const [phase, setPhase] = useState<'mounted' | 'laidOut' | 'drawn'>('mounted');
  useEffect(() => {
    if (phase !== 'laidOut') return;
    const timer = setTimeout(() => setPhase('drawn'), TRACKING_MS);
    return () => clearTimeout(timer);
  }, [phase]);
  return (
    <Marker
      {...useMarkerProps(placement)}
      anchor={{ x: 0.5, y: anchorY }}
      tracksViewChanges={phase !== 'drawn'}
    >
      <View collapsable={false} onLayout={() => setPhase('laidOut')}>
        {children}
      </View>
    </Marker>
  );
}

export const phoneMarkerHost: MarkerHost = { ImageMarker, ViewMarker };
