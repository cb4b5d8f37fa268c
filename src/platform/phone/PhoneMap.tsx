import { useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE, UrlTile, type MapType as NativeMapType } from 'react-native-maps';

import { wrapLongitude } from '../../domain/geo';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/mapModel';
import { isApproximate } from '../../domain/position';
import type { MapType } from '../../domain/preferences';
import { useTheme } from '../../styles/theme';
import { MarkerLayer } from '../mapDrawing/MarkerLayer';
import { TownLabelLayer } from '../mapDrawing/TownLabelLayer';
import type { MapViewProps } from '../mapView';
import { toLatLng, toNativeCamera } from './map/mapGeometry';
import { MAX_OUTLINE_Z_INDEX, OutlineLayer } from './map/OutlineLayer';
import { phoneMarkerHost, ScreenReaderContext } from './map/phoneMarkers';
import { ROADMAP_STYLES } from './map/roadmapStyles';
import { useNativeCamera } from './map/useNativeCamera';
import { useScreenReaderEnabled } from './map/useScreenReaderEnabled';
import { TILE_CACHE_DIRECTORY } from './tileCache';

const OSM_URL_TEMPLATE = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';
const TILE_CACHE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60;

const NATIVE_MAP_TYPES: Record<MapType, NativeMapType> = {
  roadmap: 'standard',
  satellite: 'satellite',
  terrain: 'terrain',
  osm: 'none',
};

function getNativeMapType(
  { mapType, hasLoadTimedOut }: Pick<MapViewProps, 'mapType' | 'hasLoadTimedOut'>,
  isReady: boolean,
): NativeMapType {
  if (hasLoadTimedOut) return 'none';
  // iOS reports readiness when it starts to render tiles, and the UrlTile is mounted only after that.
  return mapType === 'osm' && !isReady ? 'standard' : NATIVE_MAP_TYPES[mapType];
}

/** Counts the retries after a timeout. Android reports `onMapLoaded` once, so each retry needs a new native map. */
function useLoadAttempt(hasLoadTimedOut: boolean): number {
  const [state, setState] = useState({ hasLoadTimedOut, attempt: 0 });
  if (state.hasLoadTimedOut !== hasLoadTimedOut) {
    setState({ hasLoadTimedOut, attempt: hasLoadTimedOut ? state.attempt : state.attempt + 1 });
  }
  return state.attempt;
}

export function PhoneMap(props: MapViewProps) {
  const { mapType, isOnline, hasLoadTimedOut, basemap, markers, position, areaCenter } = props;
  const { scheme, colors } = useTheme();
  const isScreenReaderEnabled = useScreenReaderEnabled();
  const attempt = useLoadAttempt(hasLoadTimedOut);
  const [readyAttempt, setReadyAttempt] = useState<number | null>(null);
  const isReady = readyAttempt === attempt;
  const { mapRef, camera, viewport, mapPadding, restoreCamera, handleLayout, handleRegionChangeComplete } =
    useNativeCamera({
      ...props,
      isReady,
    });
  const nativeMapType = getNativeMapType(props, isReady);

  return (
    <ScreenReaderContext value={isScreenReaderEnabled}>
      <MapView
        key={attempt}
        ref={mapRef}
        testID="native-map"
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        mapType={nativeMapType}
        // An empty array resets the style. Android ignores `undefined`.
        customMapStyle={mapType === 'roadmap' ? ROADMAP_STYLES[scheme] : []}
        userInterfaceStyle={scheme}
        initialCamera={toNativeCamera(camera, 0)}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        mapPadding={mapPadding}
        paddingAdjustmentBehavior="never"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        poiClickEnabled={false}
        moveOnMarkerPress={false}
        showsCompass={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        onLayout={handleLayout}
        onMapReady={() => {
          // Android is ready again, at its saved camera, each time that its screen is shown again.
          if (isReady) restoreCamera();
          else setReadyAttempt(attempt);
        }}
        onMapLoaded={() => {
          // After a timeout this event describes the empty "none" map.
          if (!hasLoadTimedOut) props.onLoad();
        }}
        onRegionChangeComplete={handleRegionChangeComplete}
        onPress={({ nativeEvent }) => {
          // A marker's press event bubbles to the map.
          if (nativeEvent.action !== 'marker-press') props.onPress();
        }}
        onLongPress={({ nativeEvent: { coordinate } }) =>
          props.onLongPress({ lat: coordinate.latitude, lon: wrapLongitude(coordinate.longitude) })
        }
      >
        {mapType === 'osm' && (
          <UrlTile
            testID="osm-tiles"
            urlTemplate={OSM_URL_TEMPLATE}
            tileCachePath={TILE_CACHE_DIRECTORY}
            tileCacheMaxAge={TILE_CACHE_MAX_AGE_SECONDS}
            offlineMode={!isOnline}
            zIndex={MAX_OUTLINE_Z_INDEX + 1}
          />
        )}
        {(!isOnline || hasLoadTimedOut) && basemap && viewport && (
          <>
            <OutlineLayer
              outlines={basemap.outlines}
              viewport={viewport}
              isOpaque={nativeMapType === 'none'}
            />
            <TownLabelLayer
              host={phoneMarkerHost}
              towns={basemap.towns}
              viewport={viewport}
              markers={markers}
              areaCenter={areaCenter}
              color={colors.textSecondary}
              backgroundColor={colors.mapLand}
            />
          </>
        )}
        {position && isApproximate(position) && (
          <Circle
            testID="position-accuracy"
            center={toLatLng(position)}
            radius={position.accuracyM}
            fillColor={colors.positionHalo}
            strokeColor={colors.positionHalo}
            zIndex={MAX_OUTLINE_Z_INDEX + 2}
          />
        )}
        <MarkerLayer
          host={phoneMarkerHost}
          mapType={mapType}
          markers={markers}
          selectedId={props.selectedId}
          position={position}
          areaCenter={areaCenter}
          onMarkerPress={props.onMarkerPress}
        />
      </MapView>
    </ScreenReaderContext>
  );
}
