import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DroppedPinCard } from '../components/map/DroppedPinCard';
import { MapCanvas } from '../components/map/MapCanvas';
import { MapCard } from '../components/map/MapCard';
import { MapControls } from '../components/map/MapControls';
import { MapSearchBar } from '../components/map/MapSearchBar';
import { NoMatchNotice } from '../components/map/NoMatchNotice';
import { OfflineBanner } from '../components/map/OfflineBanner';
import { PinCard } from '../components/map/PinCard';
import { SiteChooserSheet } from '../components/map/SiteChooserSheet';
import { StatusBarScrim } from '../components/map/StatusBarScrim';
import { LocationNotice } from '../components/search/LocationNotice';
import { useBackButton } from '../hooks/useBackButton';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapLoadTimeout } from '../hooks/useMapLoadTimeout';
import { useMapSelection } from '../hooks/useMapSelection';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/useStore';
import type { MapHandle } from '../platform/mapView';
import { selectMatchingSites } from '../store/browseSelectors';
import { listBoundsCleared, listLimitedToViewport } from '../store/browseSlice';
import { requestLocation } from '../store/locationSlice';
import { preferencesChanged } from '../store/settingsSlice';
import type { TabScreenProps } from './routes';

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector((state) => state.connectivity.isOnline);
  const mapType = useAppSelector((state) => state.settings.preferences.mapType);
  const hasMatches = useAppSelector((state) => selectMatchingSites(state).length > 0);

  const mapRef = useRef<MapHandle>(null);
  const camera = useMapCamera(mapRef);
  const { hasTimedOut, handleLoad, retryLoad } = useMapLoadTimeout(isOnline, mapType, isFocused);
  const { selectedPin, droppedPin, chooser, closeChooser, selectPin, dropPin, pressMarker } =
    useMapSelection(camera);
  const [isLocationNoticeShown, setIsLocationNoticeShown] = useState(false);
  const [cardHeight, setCardHeight] = useState(0);
  const isCardOpen = selectedPin !== null || droppedPin !== null;
  const bottomInset = isCardOpen ? cardHeight : 0;

  function clearSelection() {
    Keyboard.dismiss();
    selectPin(null);
  }

  async function locateUser() {
    setIsLocationNoticeShown(true);
    const position = store.getState().location.position ?? (await dispatch(requestLocation()));
    if (position !== null) camera.showArea(position);
  }

  function listSitesInView() {
    dispatch(listLimitedToViewport());
    navigation.navigate('List');
  }

  function listNearbySites() {
    dispatch(listBoundsCleared());
    dispatch(preferencesChanged({ listSort: 'distance' }));
    navigation.navigate('List');
  }

  const focus = route.params?.focus;
  useEffect(() => {
    if (focus) camera.showSite(focus);
  }, [camera, focus]);

  useBackButton(isFocused && isCardOpen, clearSelection);

  return (
    <View onLayout={camera.handleLayout} style={styles.screen}>
      <MapCanvas
        ref={mapRef}
        initialCamera={camera.initialCamera}
        hasLoadTimedOut={hasTimedOut}
        bottomInset={bottomInset}
        onLoad={handleLoad}
        onMarkerPress={pressMarker}
        onPress={clearSelection}
        onLongPress={dropPin}
      />
      <StatusBarScrim />
      <MapControls bottomInset={bottomInset} onLocate={locateUser} onListSitesInView={listSitesInView} />
      {isCardOpen && (
        <MapCard label="Selected pin" onClose={clearSelection} onHeightChange={setCardHeight}>
          {selectedPin ? (
            <PinCard
              {...selectedPin}
              onOpenDetails={() => navigation.navigate('SiteDetail', { id: selectedPin.id })}
            />
          ) : (
            droppedPin && (
              <DroppedPinCard
                coordinate={droppedPin}
                onSaved={selectPin}
                onListNearbySites={listNearbySites}
                onClose={clearSelection}
              />
            )
          )}
        </MapCard>
      )}
      <MapSearchBar camera={camera} isScreenFocused={isFocused} onPointChosen={dropPin}>
        {(!isOnline || hasTimedOut) && <OfflineBanner onRetry={isOnline ? retryLoad : undefined} />}
        {!hasMatches && <NoMatchNotice />}
        {isLocationNoticeShown && (
          <LocationNotice isFloating onDismiss={() => setIsLocationNoticeShown(false)} />
        )}
      </MapSearchBar>
      <SiteChooserSheet {...chooser} onChoose={selectPin} onClose={closeChooser} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
