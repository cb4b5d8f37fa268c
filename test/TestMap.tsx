import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import { padBounds } from '../src/domain/mercator';
import { MarkerLayer } from '../src/platform/mapDrawing/MarkerLayer';

const WIDTH = 390;
const HEIGHT = 760;

function getViewport(camera) {
  const center = { west: camera.lon, east: camera.lon, south: camera.lat, north: camera.lat };
  const { west, east } = padBounds(center, WIDTH / 2, camera.zoom);
  const { south, north } = padBounds(center, HEIGHT / 2, camera.zoom);
  return { camera, bounds: { west, east, south, north } };
}

function TestMarker({ label, onPress }) {
  return <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress} />;
}

/** Each render of a marker calls one of these mocks. */
export const markerHost = { ImageMarker: jest.fn(TestMarker), ViewMarker: jest.fn(TestMarker) };

/** Draws each marker as a button. The `map` view exposes the camera and every prop that it was given. */
export function TestMap({ ref, ...props }) {
  const [camera, setCamera] = useState(props.initialCamera);
  const reportViewport = useEffectEvent(props.onViewportChange);
  const reportLoad = useEffectEvent(props.onLoad);

  useImperativeHandle(ref, () => ({ moveCamera: setCamera }), []);
  useEffect(() => void reportViewport(getViewport(camera)), [camera]);
  useEffect(() => void reportLoad(), []);

  return (
    <View testID="map" {...props} basemap={undefined} camera={camera} onPan={setCamera}>
      <MarkerLayer host={markerHost} {...props} />
    </View>
  );
}
