import type { ComponentType } from 'react';

import type { OnlineServices } from '../api/onlineServices';
import type { OperatingSystem } from '../domain/placeLinks';
import type { SystemAppearance } from '../platform/appearance';
import type { Connectivity } from '../platform/connectivity';
import type { LocationProvider } from '../platform/location';
import type { MapViewProps } from '../platform/mapView';
import type { DocumentPicker, Links, Sharing } from '../platform/sharing';
import type { SqlDatabase } from '../platform/sqlDatabase';
import type { BundledData, ImageCache, KeyValueStorage } from '../platform/storage';

/** Everything that an entry point hands to `App`. Thunks receive it as their extra argument. */
export interface AppDependencies {
  operatingSystem: OperatingSystem;
  MapView: ComponentType<MapViewProps>;
  appearance: SystemAppearance;
  database: SqlDatabase;
  keyValueStorage: KeyValueStorage;
  bundledData: BundledData;
  imageCache: ImageCache;
  location: LocationProvider;
  connectivity: Connectivity;
  sharing: Sharing;
  links: Links;
  documentPicker: DocumentPicker;
  services: OnlineServices;
}
