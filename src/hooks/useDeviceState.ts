import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isWithinLifetime, MINUTE_MS } from '../domain/lifetime';
import { connectivityChanged } from '../store/connectivitySlice';
import { saveNoteDrafts } from '../store/favoritePersistence';
import { positionExpired, positionReceived, refreshPermission } from '../store/locationSlice';
import { useDependencies } from './useDependencies';
import { useAppDispatch, useAppSelector } from './useStore';

/** The position is not watched in the background, where the phone can travel any distance. */
const BACKGROUND_POSITION_LIFETIME_MS = 2 * MINUTE_MS;

/** Keeps connectivity, the location permission and the position current in the store, and saves notes on backgrounding. */
export function useDeviceState(): void {
  const { connectivity, location } = useDependencies();
  const dispatch = useAppDispatch();
  const isGranted = useAppSelector((state) => state.location.permission === 'granted');
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(
    () => connectivity.subscribe((isOnline) => dispatch(connectivityChanged(isOnline))),
    [connectivity, dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsInBackground(appState === 'background');
      void dispatch(saveNoteDrafts());
      // The user may have changed the permission in the system settings.
      if (appState === 'active') void dispatch(refreshPermission());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!isInBackground) return;
    const startMs = Date.now();
    return () => {
      if (!isWithinLifetime(startMs, BACKGROUND_POSITION_LIFETIME_MS, Date.now()))
        dispatch(positionExpired());
    };
  }, [dispatch, isInBackground]);

  useEffect(() => {
    if (!isGranted || isInBackground) return;
    return location.watchPosition((result) => dispatch(positionReceived(result)));
  }, [dispatch, isGranted, isInBackground, location]);
}
