import { prepareNativeMap } from './setup/mockNativeMap';

import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { PhoneMap } from '../src/platform/phone/PhoneMap';
import { ThemeContext, themes } from '../src/styles/theme';

export const INITIAL_CAMERA = { lat: 38.57, lon: -109.55, zoom: 7 };

/** `update` changes some props, or `scheme`, and keeps the rest. */
export function renderPhoneMap({ isReady = true, ...overrides } = {}) {
  const props = {
    ref: createRef(),
    initialCamera: INITIAL_CAMERA,
    mapType: 'roadmap',
    isOnline: true,
    hasLoadTimedOut: false,
    basemap: null,
    markers: [],
    selectedId: null,
    position: null,
    areaCenter: null,
    bottomInset: 0,
    onLoad: jest.fn(),
    onViewportChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    ...overrides,
  };
  const createElement = ({ scheme = 'light', ...mapProps }) => (
    <ThemeContext value={themes[scheme]}>
      <PhoneMap {...mapProps} />
    </ThemeContext>
  );
  const { rerender } = render(createElement(props));
  if (isReady) prepareNativeMap();
  return { ...props, update: (changes) => rerender(createElement(Object.assign(props, changes))) };
}
