import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, UIManager } from 'react-native';

// react-native-maps reads both when it loads, so import this module before it.
NativeModules.RNMapsAirModule = {};
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

export const NATIVE_MAP_SIZE = { width: 390, height: 760 };

export function getNativeMap() {
  return screen.getByTestId('native-map');
}

/** Sends the events after which react-native-maps mounts the map's children. */
export function prepareNativeMap() {
  fireEvent(getNativeMap(), 'layout', { nativeEvent: { layout: NATIVE_MAP_SIZE } });
  fireEvent(getNativeMap(), 'mapReady');
}
