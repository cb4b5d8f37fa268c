import { getNativeMap, NATIVE_MAP_SIZE, prepareNativeMap } from '../../../../test/setup/mockNativeMap';

import { act, fireEvent } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { buildViewport } from '../../../../test/buildViewport';
import { INITIAL_CAMERA, renderPhoneMap } from '../../../../test/renderPhoneMap';
import { offsetCamera } from '../../../domain/camera';

jest.mock('../tileCache', () => ({ TILE_CACHE_DIRECTORY: '/caches/map-tiles' }));

const TARGET = { lat: 44, lon: -114, zoom: 9 };
const setCamera = jest.spyOn(MapView.prototype, 'setCamera');
const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');

const closeTo = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, expect.closeTo(value, 4)]));
const expectViewport = (camera) => ({
  camera: closeTo(camera),
  bounds: closeTo(buildViewport(camera).bounds),
});
const expectNativeCamera = ({ lat, lon, zoom }) =>
  expect.objectContaining({ center: closeTo({ latitude: lat, longitude: lon }), zoom });

/** Sends the region of the padded area, as Google does when the whole view comes to rest at `camera`. */
function finishMovement(camera, { isGesture = false, lonDeltaOffset = 0 } = {}) {
  const { top, bottom } = getNativeMap().props.mapPadding;
  const { west, east } = buildViewport(camera).bounds;
  const north = offsetCamera(camera, camera.zoom, top - NATIVE_MAP_SIZE.height / 2).lat;
  const south = offsetCamera(camera, camera.zoom, NATIVE_MAP_SIZE.height / 2 - bottom).lat;
  const region = {
    latitude: (north + south) / 2,
    longitude: camera.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west + lonDeltaOffset,
  };
  fireEvent(getNativeMap(), 'regionChangeComplete', { nativeEvent: { region, isGesture } });
}

beforeEach(() => jest.clearAllMocks());

describe('the viewport', () => {
  it('is reported after layout, even if the native map never becomes ready', () => {
    const { onViewportChange } = renderPhoneMap({ isReady: false });
    fireEvent(getNativeMap(), 'layout', { nativeEvent: { layout: NATIVE_MAP_SIZE } });
    expect(onViewportChange.mock.calls).toEqual([[expectViewport(INITIAL_CAMERA)]]);
  });

  it.each([0, 280, 500])('covers the whole view with a bottom inset of %d', (bottomInset) => {
    const { onViewportChange } = renderPhoneMap({ bottomInset });
    finishMovement(TARGET, { isGesture: true });
    expect(onViewportChange).toHaveBeenLastCalledWith(expectViewport(TARGET));
  });

  it.each([
    ['iOS', 0],
    ['Android', -360],
  ])('crosses 180° from the region that %s reports', (_, lonDeltaOffset) => {
    const camera = { lat: 52, lon: -179, zoom: 5 };
    const { onViewportChange } = renderPhoneMap();
    finishMovement(camera, { lonDeltaOffset });
    expect(onViewportChange).toHaveBeenLastCalledWith(expectViewport(camera));
    expect(onViewportChange.mock.lastCall[0].bounds.east).toBeGreaterThan(180);
  });

  it('is unchanged while the view is hidden', () => {
    const { onViewportChange } = renderPhoneMap();
    fireEvent(getNativeMap(), 'layout', { nativeEvent: { layout: { width: 0, height: 0 } } });
    expect(onViewportChange).toHaveBeenCalledTimes(1);
  });
});

describe('the bottom inset', () => {
  it('lifts the logo without moving the center of the padded area', () => {
    const { update } = renderPhoneMap();
    setCamera.mockClear();
    update({ bottomInset: 280 });
    expect(getNativeMap().props.mapPadding).toMatchObject({ top: 280, bottom: 280 });
    expect(setCamera).not.toHaveBeenCalled();
  });

  it('keeps the view in position when it covers more than half of the map', () => {
    renderPhoneMap().update({ bottomInset: 500 });
    const { top, bottom } = getNativeMap().props.mapPadding;
    expect(bottom).toBe(500);
    expect(setCamera).toHaveBeenLastCalledWith(
      expectNativeCamera(offsetCamera(INITIAL_CAMERA, INITIAL_CAMERA.zoom, (top - bottom) / 2)),
    );
  });
});

describe('moveCamera', () => {
  it.each([
    [true, animateCamera],
    [false, setCamera],
  ])('centers the target when isAnimated is %s', (isAnimated, command) => {
    const { ref } = renderPhoneMap({ bottomInset: 280 });
    act(() => ref.current.moveCamera(TARGET, isAnimated));
    expect(command.mock.lastCall[0]).toEqual(expectNativeCamera(TARGET));
  });

  it('applies a request from before the native map was ready', () => {
    const { ref } = renderPhoneMap({ isReady: false });
    act(() => ref.current.moveCamera(TARGET, true));
    prepareNativeMap();
    expect(setCamera.mock.calls).toEqual([[expectNativeCamera(TARGET)]]);
  });

  it('applies a request from while the screen was detached', () => {
    const { ref } = renderPhoneMap();
    act(() => ref.current.moveCamera(TARGET, true));
    animateCamera.mockClear();
    fireEvent(getNativeMap(), 'mapReady');
    expect(animateCamera.mock.lastCall[0]).toEqual(expectNativeCamera(TARGET));
  });

  it.each([
    ['was cancelled', INITIAL_CAMERA, false, 2],
    ['was interrupted by a gesture', INITIAL_CAMERA, true, 1],
    ['finished', TARGET, false, 1],
  ])('repeats an animation at most once, when it %s', (_, restingCamera, isGesture, expectedCount) => {
    const { ref } = renderPhoneMap();
    act(() => ref.current.moveCamera(TARGET, true));
    finishMovement(restingCamera, { isGesture });
    finishMovement(restingCamera);
    expect(animateCamera).toHaveBeenCalledTimes(expectedCount);
  });
});
