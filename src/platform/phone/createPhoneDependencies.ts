import { Platform } from 'react-native';

import { version as appVersion } from '../../../app.json';
import { createOnlineServices } from '../../api/createOnlineServices';
import type { AppDependencies } from '../../store/dependencies';
import { createAndroidPermissions, createIosPermissions } from './locationPermissions';
import { phoneAppearance } from './phoneAppearance';
import { phoneBundledData } from './phoneBundledData';
import { createPhoneConnectivity } from './phoneConnectivity';
import { createPhoneDatabase } from './phoneDatabase';
import { phoneDocumentPicker } from './phoneDocumentPicker';
import { phoneImageCache } from './phoneImageCache';
import { phoneKeyValueStorage } from './phoneKeyValueStorage';
import { phoneLinks } from './phoneLinks';
import { createPhoneLocation } from './phoneLocation';
import { PhoneMap } from './PhoneMap';
import { phoneSharing } from './phoneSharing';
import { scheduleTileCachePruning } from './tileCache';

export function createPhoneDependencies(): AppDependencies {
  const isAndroid = Platform.OS === 'android';
  scheduleTileCachePruning();

  return {
    operatingSystem: isAndroid ? 'android' : 'ios',
    MapView: PhoneMap,
    appearance: phoneAppearance,
    database: createPhoneDatabase(),
    keyValueStorage: phoneKeyValueStorage,
    bundledData: phoneBundledData,
    imageCache: phoneImageCache,
    location: createPhoneLocation(
      isAndroid ? createAndroidPermissions(phoneKeyValueStorage) : createIosPermissions(),
    ),
    connectivity: createPhoneConnectivity(),
    sharing: phoneSharing,
    links: phoneLinks,
    documentPicker: phoneDocumentPicker,
    services: createOnlineServices({
      appVersion,
      contactUrl: process.env.EXPO_PUBLIC_CONTACT_URL,
      flickrApiKey: process.env.EXPO_PUBLIC_FLICKR_API_KEY,
    }),
  };
}
