import { getNativeMap, prepareNativeMap } from '../../../test/setup/mockNativeMap';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Image, Platform } from 'react-native';
import { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';

import { readBasemap } from '../../../test/readBasemap';
import { renderPhoneMap } from '../../../test/renderPhoneMap';
import { darkPalette, lightPalette } from '../../styles/palettes';

jest.mock('./tileCache', () => ({ TILE_CACHE_DIRECTORY: '/caches/map-tiles' }));

const basemap = readBasemap();
const cluster = { kind: 'cluster', key: 'cluster:1', count: 12, lat: 39, lon: -109 };
const pin = { kind: 'site', key: 'site:a', id: 'a', name: 'Willow Springs', lat: 38.7, lon: -109.7 };

const getShapes = () => [...screen.UNSAFE_queryAllByType(Polygon), ...screen.UNSAFE_queryAllByType(Polyline)];

describe('map types', () => {
  it.each([
    ['roadmap', 'standard'],
    ['satellite', 'satellite'],
    ['terrain', 'terrain'],
    ['osm', 'none'],
  ])('shows %s as the native type %s', (mapType, expectedType) => {
    renderPhoneMap({ mapType });
    expect(getNativeMap()).toHaveProp('mapType', expectedType);
    expect(screen.queryByTestId('osm-tiles') !== null).toBe(mapType === 'osm');
  });

  it('starts OpenStreetMap on a type that renders tiles, so that iOS reports readiness', () => {
    renderPhoneMap({ mapType: 'osm', isReady: false });
    expect(getNativeMap()).toHaveProp('mapType', 'standard');
  });

  it.each([true, false])('caches OpenStreetMap tiles for 7 days when isOnline is %s', (isOnline) => {
    renderPhoneMap({ mapType: 'osm', isOnline });
    expect(screen.getByTestId('osm-tiles').props).toMatchObject({
      urlTemplate: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
      tileCachePath: '/caches/map-tiles',
      tileCacheMaxAge: 604800,
      offlineMode: !isOnline,
    });
  });

  it.each([
    ['light', lightPalette.mapLand],
    ['dark', darkPalette.mapLand],
  ])('styles the roadmap in the %s theme', (scheme, landColor) => {
    renderPhoneMap({ scheme });
    expect(getNativeMap().props.customMapStyleString).toContain(landColor);
  });

  it('resets the style when the type changes from roadmap', () => {
    renderPhoneMap().update({ mapType: 'terrain' });
    expect(getNativeMap()).toHaveProp('customMapStyleString', '[]');
  });

  it.each(['rotateEnabled', 'pitchEnabled', 'toolbarEnabled', 'poiClickEnabled', 'moveOnMarkerPress'])(
    'turns off %s',
    (name) => {
      renderPhoneMap();
      expect(getNativeMap()).toHaveProp(name, false);
    },
  );
});

describe('loading', () => {
  it('reports the load of the base map', () => {
    const { onLoad } = renderPhoneMap();
    fireEvent(getNativeMap(), 'mapLoaded');
    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it('drops the base map after a timeout and does not report the empty map as loaded', () => {
    const { onLoad } = renderPhoneMap({ hasLoadTimedOut: true });
    fireEvent(getNativeMap(), 'mapLoaded');
    expect(getNativeMap()).toHaveProp('mapType', 'none');
    expect(onLoad).not.toHaveBeenCalled();
  });

  it('retries on a new native map at the current camera', () => {
    const { ref, update } = renderPhoneMap({ hasLoadTimedOut: true, markers: [pin] });
    act(() => ref.current.moveCamera({ lat: 45, lon: -120, zoom: 9 }, false));
    update({ hasLoadTimedOut: false });

    expect(screen.queryByLabelText(pin.name)).toBeNull();
    expect(getNativeMap().props).toMatchObject({
      mapType: 'standard',
      initialCamera: { center: { longitude: -120 }, zoom: 9 },
    });
    prepareNativeMap();
    expect(screen.getByLabelText(pin.name)).toBeOnTheScreen();
  });
});

describe('the bundled basemap', () => {
  it('is not drawn over a loaded online map', () => {
    renderPhoneMap({ basemap });
    expect(getShapes()).toEqual([]);
    expect(screen.queryByText('Grand Junction')).toBeNull();
  });

  it.each([{ isOnline: false }, { hasLoadTimedOut: true }])(
    'has state lines, lakes, coasts and towns with %j',
    (props) => {
      renderPhoneMap({ basemap, ...props });
      for (const kind of ['stateLine', 'lake', 'land'])
        expect(screen.getAllByTestId(`outline-${kind}`)).not.toEqual([]);
      expect(screen.getByText('Grand Junction')).toBeOnTheScreen();
    },
  );

  it("has no fill that could hide Google's cached tiles", () => {
    renderPhoneMap({ basemap, isOnline: false });
    const fillColors = screen.UNSAFE_getAllByType(Polygon).map(({ props }) => props.fillColor);
    expect(new Set(fillColors)).toEqual(new Set(['transparent']));
  });

  it('lies under the cached OpenStreetMap tiles', () => {
    renderPhoneMap({ basemap, isOnline: false, mapType: 'osm' });
    const maxZIndex = Math.max(...getShapes().map(({ props }) => props.zIndex));
    expect(maxZIndex).toBeLessThan(screen.UNSAFE_getByType(UrlTile).props.zIndex);
  });

  it("fills the sea and then the land in the theme's colors when there is no base map", () => {
    renderPhoneMap({ basemap, hasLoadTimedOut: true, scheme: 'dark' });
    const fillColors = screen.UNSAFE_getAllByType(Polygon).map(({ props }) => props.fillColor);
    expect([...new Set(fillColors)]).toEqual([darkPalette.mapWater, darkPalette.mapLand]);
  });
});

describe('markers', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  it('draws a pin on Android with the image prop and no child view', () => {
    const replacedProperty = jest.replaceProperty(Platform, 'OS', 'android');
    renderPhoneMap({ markers: [pin] });
    replacedProperty.restore();
    const { image, children, tracksViewChanges } = screen.UNSAFE_getByType(Marker).props;
    expect([image, children, tracksViewChanges]).toEqual([expect.anything(), undefined, false]);
  });

  it('draws a pin on iOS with a child image, because the image and icon props never load', () => {
    renderPhoneMap({ markers: [pin] });
    const marker = screen.UNSAFE_getByType(Marker);
    expect([marker.props.image, marker.props.icon]).toEqual([undefined, undefined]);
    expect(marker.findByType(Image).props.style).toEqual({ width: 44, height: 44 });
  });

  it('tracks a pin on iOS until its image has loaded, and again when it is selected', () => {
    jest.useFakeTimers();
    const { update } = renderPhoneMap({ markers: [pin] });
    act(() => jest.runOnlyPendingTimers());
    expect(screen.getByLabelText(pin.name)).toHaveProp('tracksViewChanges', true);

    fireEvent(screen.UNSAFE_getByType(Image), 'load');
    act(() => jest.runOnlyPendingTimers());
    expect(screen.getByLabelText(pin.name)).toHaveProp('tracksViewChanges', false);

    update({ selectedId: pin.id });
    expect(screen.getByLabelText(pin.name)).toHaveProp('tracksViewChanges', true);
  });

  it('stops tracking a cluster once it is drawn, and tracks it again when its count changes', () => {
    jest.useFakeTimers();
    const { update } = renderPhoneMap({ markers: [cluster] });
    fireEvent(screen.getByText('12'), 'layout');
    expect(screen.getByLabelText('Cluster of 12 sites')).toHaveProp('tracksViewChanges', true);
    act(() => jest.runOnlyPendingTimers());
    expect(screen.getByLabelText('Cluster of 12 sites')).toHaveProp('tracksViewChanges', false);

    update({ markers: [{ ...cluster, count: 5 }] });
    expect(screen.getByLabelText('Cluster of 5 sites')).toHaveProp('tracksViewChanges', true);
  });

  it('reports a marker press without a map press', () => {
    const { onMarkerPress, onPress } = renderPhoneMap({ markers: [pin] });
    const event = { nativeEvent: { action: 'marker-press' } };
    fireEvent.press(screen.getByLabelText(pin.name), event);
    fireEvent.press(getNativeMap(), event);
    expect(onMarkerPress.mock.calls).toEqual([[pin]]);
    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([
    [true, pin.name],
    [false, undefined],
  ])('with the screen reader enabled %s gives a pin the title %s', async (isEnabled, expectedTitle) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);
    renderPhoneMap({ markers: [pin] });
    await act(async () => {});
    expect(screen.getByLabelText(pin.name).props.title).toBe(expectedTitle);
  });

  it.each([
    [3000, 3000],
    [15, undefined],
  ])('draws a position accurate to %d m with a circle of radius %s', (accuracyM, expectedRadius) => {
    renderPhoneMap({ position: { lat: 38, lon: -109, accuracyM } });
    expect(screen.queryByTestId('position-accuracy')?.props.radius).toBe(expectedRadius);
  });
});

describe('presses on the map', () => {
  it('reports a press', () => {
    const { onPress } = renderPhoneMap();
    fireEvent.press(getNativeMap(), { nativeEvent: { action: 'press' } });
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports the coordinate of a long press', () => {
    const { onLongPress } = renderPhoneMap();
    fireEvent(getNativeMap(), 'longPress', {
      nativeEvent: { coordinate: { latitude: 38, longitude: -109 } },
    });
    expect(onLongPress).toHaveBeenCalledWith({ lat: 38, lon: -109 });
  });
});
