import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import { MarkerLayer } from '../src/platform/mapDrawing/MarkerLayer';
import { buildViewport } from './buildViewport';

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
  useEffect(() => void reportViewport(buildViewport(camera)), [camera]);
  useEffect(() => void reportLoad(), []);

  return (
    <View testID="map" {...props} basemap={undefined} camera={camera} onPan={setCamera}>
      <MarkerLayer host={markerHost} {...props} />
    </View>
  );
}
