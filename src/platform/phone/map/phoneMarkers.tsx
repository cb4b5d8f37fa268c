import { createContext, useContext, useEffect, useState } from 'react';
import { Image, Platform, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import type {
  ImageMarkerProps,
  MarkerHost,
  MarkerPlacement,
  ViewMarkerProps,
} from '../../mapDrawing/markerHost';
import { toLatLng } from './mapGeometry';

/** How long the native map keeps rasterizing a marker's view after its content is ready. */
const TRACKING_MS = 250;

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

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

function useViewTracking() {
  const [phase, setPhase] = useState<'mounted' | 'ready' | 'drawn'>('mounted');
  useEffect(() => {
    if (phase !== 'ready') return;
    const timer = setTimeout(() => setPhase('drawn'), TRACKING_MS);
    return () => clearTimeout(timer);
  }, [phase]);
  return { isTracking: phase !== 'drawn', handleContentReady: () => setPhase('ready') };
}

function AndroidImageMarker({ image, ...placement }: ImageMarkerProps) {
  return (
    <Marker {...useMarkerProps(placement)} image={image} anchor={CENTER_ANCHOR} tracksViewChanges={false} />
  );
}

/** On iOS the `image` and `icon` props draw nothing: they load through `RCTBridge.currentBridge`, which is nil. */
function IosImageMarker({ image, size, ...placement }: ImageMarkerProps) {
  const { isTracking, handleContentReady } = useViewTracking();
  return (
    <Marker {...useMarkerProps(placement)} anchor={CENTER_ANCHOR} tracksViewChanges={isTracking}>
      <Image source={image} onLoad={handleContentReady} style={{ width: size, height: size }} />
    </Marker>
  );
}

function ImageMarker(props: ImageMarkerProps) {
  const PlatformMarker = Platform.OS === 'ios' ? IosImageMarker : AndroidImageMarker;
  // A new image needs a new rasterization. Fabric orders siblings by zIndex, and a replacement moves no other marker.
  return <PlatformMarker key={`${props.image}:${props.zIndex}`} {...props} />;
}

function ViewMarker({ anchorY, children, ...placement }: ViewMarkerProps) {
  const { isTracking, handleContentReady } = useViewTracking();
  return (
    <Marker {...useMarkerProps(placement)} anchor={{ x: 0.5, y: anchorY }} tracksViewChanges={isTracking}>
      <View collapsable={false} onLayout={handleContentReady}>
        {children}
      </View>
    </Marker>
  );
}

export const phoneMarkerHost: MarkerHost = { ImageMarker, ViewMarker };
