import Geolocation from '@react-native-community/geolocation';

import type { LocationPermission } from '../../domain/position';
import type { LocationProvider, PositionResult } from '../location';
import type { LocationPermissions } from './locationPermissions';
import { createPositionStream } from './positionStream';

/** A GPS cold start without network assistance takes about this long. */
const FIRST_FIX_TIMEOUT_MS = 30_000;

export function createPhoneLocation(permissions: LocationPermissions): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The plain Android provider uses either GPS or the network, and fails with approximate access.
    locationProvider: 'playServices',
  });
  const subscribe = createPositionStream();
  let pendingRequest: Promise<LocationPermission> | null = null;

  // Closing the system prompt reactivates the app, which reads the permission before the answer is stored.
  const getPermission = () => pendingRequest ?? permissions.getPermission();

  function requestPermission() {
    pendingRequest ??= permissions
      .requestPermission()
      // Android rejects a request that is made while the app has no activity.
      .catch(() => permissions.getPermission())
      .finally(() => {
        pendingRequest = null;
      });
    return pendingRequest;
  }

  function watchPosition(listener: (result: PositionResult) => void) {
    let isStopped = false;
    let unsubscribe: (() => void) | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    // Starting a watch without permission raises an uncaught SecurityException on Android.
    void getPermission().then((permission) => {
      if (isStopped) return;
      if (permission !== 'granted') return listener({ status: 'denied' });

      timer = setTimeout(() => listener({ status: 'unavailable' }), FIRST_FIX_TIMEOUT_MS);
      unsubscribe = subscribe((result) => {
        clearTimeout(timer);
        listener(result);
      });
    });

    return () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe?.();
    };
  }

  const getPosition = () =>
    new Promise<PositionResult>((resolve) => {
      const stopWatching = watchPosition((result) => {
        stopWatching();
        resolve(result);
      });
    });

  return { getPermission, requestPermission, getPosition, watchPosition };
}
