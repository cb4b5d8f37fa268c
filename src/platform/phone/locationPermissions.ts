import Geolocation from '@react-native-community/geolocation';
import { requireNativeModule } from 'expo';
import { PermissionsAndroid } from 'react-native';

import type { LocationPermission } from '../../domain/position';
import type { LocationProvider } from '../location';
import type { KeyValueStorage } from '../storage';

export type LocationPermissions = Pick<LocationProvider, 'getPermission' | 'requestPermission'>;

const LAST_ANSWER_KEY = 'locationPermissionAnswer';

/**
 * Android reports only whether access is granted, so the last answer is stored to tell "denied" from
 * "not requested". An expired one-time grant thereby reads as "not requested", and may be requested again.
 */
export function createAndroidPermissions(storage: KeyValueStorage): LocationPermissions {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

  return {
    async getPermission() {
      // A grant of fine access includes coarse access.
      if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) return 'granted';
      const lastAnswer = await storage.getItem(LAST_ANSWER_KEY).catch(() => null);
      return lastAnswer === 'denied' ? 'denied' : 'notRequested';
    },

    async requestPermission() {
      const results = await PermissionsAndroid.requestMultiple([
        ACCESS_FINE_LOCATION,
        ACCESS_COARSE_LOCATION,
      ]);
      const answer =
        results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED ? 'granted' : 'denied';
      // A failed write only causes one more request later.
      await storage.setItem(LAST_ANSWER_KEY, answer).catch(() => undefined);
      return answer;
    },
  };
}

/** Implemented in `modules/location-authorization`, because the geolocation library cannot read the status. */
interface LocationAuthorizationModule {
  getPermission(): Promise<LocationPermission>;
}

export function createIosPermissions(): LocationPermissions {
  const authorization = requireNativeModule<LocationAuthorizationModule>('LocationAuthorization');

  return {
    getPermission: () => authorization.getPermission(),

    async requestPermission() {
      // `requestAuthorization` calls back only when the status changes, so a decided status must not reach it.
      const permission = await authorization.getPermission();
      if (permission !== 'notRequested') return permission;
      return new Promise((resolve) =>
        Geolocation.requestAuthorization(
          () => resolve('granted'),
          () => resolve('denied'),
        ),
      );
    },
  };
}
