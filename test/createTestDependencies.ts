import { createTestDatabase } from './createTestDatabase';
import { createTestServices } from './createTestServices';
import { readBundledText } from './readBasemap';
import { TestMap } from './TestMap';

export const MOAB = { lat: 38.5733, lon: -109.5498, accuracyM: 10 };

export function readRealSites() {
  return JSON.parse(readBundledText('sites.json'));
}

/** Returns a real site that passes `predicate` and whose name occurs in no other site's name. */
export function findUniquelyNamedSite(predicate) {
  const sites = readRealSites();
  return sites.find(
    (site) => predicate(site) && sites.filter(({ name }) => name.includes(site.name)).length === 1,
  );
}

/** Serves `sites` as the bundled file, or the real sites when `sites` is omitted. */
export function createBundledData({ sites, version = '2027.1.1' } = {}) {
  const meta = sites
    ? { version, siteCount: sites.length, builtAt: '2027-01-10' }
    : JSON.parse(readBundledText('meta.json'));
  const readText = jest.fn(async (fileName) =>
    sites && fileName === 'sites.json' ? JSON.stringify(sites) : readBundledText(fileName),
  );
  return { meta, readText };
}

function createKeyValueStorage() {
  const values = new Map();
  return {
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
  };
}

function createConnectivity(isOnline) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createLocation(permission, position) {
  const listeners = new Set();
  const getResult = () => (position ? { status: 'fixed', position } : { status: 'unavailable' });
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => (permission = permission === 'denied' ? 'denied' : 'granted')),
    getPosition: jest.fn(async () => getResult()),
    watchPosition(listener) {
      listeners.add(listener);
      if (position) listener(getResult());
      return () => listeners.delete(listener);
    },
    emitResult: (result) => listeners.forEach((listener) => listener(result)),
  };
}

/** Real SQLite and in-memory stand-ins. Any option that names a dependency replaces it. */
export async function createTestDependencies({
  sites,
  isOnline = true,
  permission = 'notRequested',
  position = MOAB,
  ...overrides
} = {}) {
  return {
    operatingSystem: 'ios',
    MapView: TestMap,
    appearance: { setTheme: jest.fn() },
    database: await createTestDatabase(),
    keyValueStorage: createKeyValueStorage(),
    bundledData: createBundledData({ sites }),
    imageCache: { clear: jest.fn(async () => {}) },
    location: createLocation(permission, position),
    connectivity: createConnectivity(isOnline),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    links: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    services: createTestServices(),
    ...overrides,
  };
}
