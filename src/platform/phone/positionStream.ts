import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation';

import type { PositionResult } from '../location';

type PositionListener = (result: PositionResult) => void;

/** High accuracy turns on GPS, the only source without a network. */
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 25,
  interval: 5_000,
  maximumAge: 60_000,
};

/**
 * Shares one native watch among all listeners, and returns the subscribe function. Single fixes use it too:
 * the library's `getCurrentPosition` ends a running watch on iOS, and ignores `timeout` with Play services.
 */
export function createPositionStream(): (listener: PositionListener) => () => void {
  const listeners = new Set<PositionListener>();
  let watchId: number | null = null;
  let hasReported = false;

  const publishResult = (result: PositionResult) => [...listeners].forEach((listener) => listener(result));

  function startWatch() {
    hasReported = false;
    watchId = Geolocation.watchPosition(
      ({ coords }) => {
        hasReported = true;
        publishResult({
          status: 'fixed',
          position: { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy },
        });
      },
      (error) => {
        hasReported = true;
        // Both systems also report other errors while they are still acquiring a fix.
        if (error.code === error.PERMISSION_DENIED) publishResult({ status: 'denied' });
      },
      WATCH_OPTIONS,
    );
  }

  function stopWatch() {
    if (watchId !== null) Geolocation.clearWatch(watchId);
    watchId = null;
  }

  return (listener) => {
    listeners.add(listener);
    // A watch that has reported stays silent until the phone moves, so a new listener needs a restart.
    if (hasReported) stopWatch();
    if (watchId === null) startWatch();

    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) stopWatch();
    };
  };
}
