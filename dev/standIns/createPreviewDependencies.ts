import type { AppDependencies } from '../../src/store/dependencies';
import { PreviewMap } from '../map/PreviewMap';
import { createStandInServices } from '../services/createStandInServices';
import { getSettings } from '../settings/settingsStore';
import { appearance } from './appearance';
import { loadBundledData } from './bundledData';
import { connectivity } from './connectivity';
import { locationProvider } from './location';
import { documentPicker, links, sharing } from './sharing';
import { keyValueStorage, openPersistedDatabase } from './storage';

function CrashingMap(): never {
  throw new Error('launch is set to "crash".');
}

export async function createPreviewDependencies(): Promise<AppDependencies> {
  const [database, bundledData] = await Promise.all([openPersistedDatabase(), loadBundledData()]);
  return {
    get operatingSystem() {
      return getSettings().os;
    },
    get MapView() {
      return getSettings().launch === 'crash' ? CrashingMap : PreviewMap;
    },
    appearance,
    database,
    keyValueStorage,
    bundledData,
    // A page cannot clear the browser's HTTP cache, which holds the preview's images.
    imageCache: { clear: () => Promise.resolve() },
    location: locationProvider,
    connectivity,
    sharing,
    links,
    documentPicker,
    services: createStandInServices((serviceName) => getSettings()[serviceName]),
  };
}
