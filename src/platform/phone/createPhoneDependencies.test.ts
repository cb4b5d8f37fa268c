import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { version } from '../../../app.json';
import { createOnlineServices } from '../../api/createOnlineServices';
import { createPhoneDependencies } from './createPhoneDependencies';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-image', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('../../api/createOnlineServices', () => ({ createOnlineServices: jest.fn() }));
jest.mock('./PhoneMap', () => ({}));

beforeEach(() => jest.clearAllMocks());

describe('createPhoneDependencies', () => {
  it.each([
    ['android', []],
    ['ios', [['LocationAuthorization']]],
  ])('on %s requires only the native modules of that platform', (operatingSystem, expectedCalls) => {
    const platform = jest.replaceProperty(Platform, 'OS', operatingSystem);

    expect(createPhoneDependencies().operatingSystem).toBe(operatingSystem);
    expect(requireNativeModule.mock.calls).toEqual(expectedCalls);
    platform.restore();
  });

  it('configures the online services from app.json and the environment', () => {
    process.env.EXPO_PUBLIC_CONTACT_URL = 'https://example.org';
    process.env.EXPO_PUBLIC_FLICKR_API_KEY = 'flickr-key';

    createPhoneDependencies();

    expect(createOnlineServices).toHaveBeenCalledWith({
      appVersion: version,
      contactUrl: 'https://example.org',
      flickrApiKey: 'flickr-key',
    });
  });
});
