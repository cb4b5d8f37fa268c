import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript layer runs for real, above a mock of its native module.
const native = {
  setConfiguration: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = native;
const { createPhoneLocation } = require('./phoneLocation');

const TIMEOUT_MS = 30_000;
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const emitError = (code) => DeviceEventEmitter.emit('geolocationError', { ...ERROR_CODES, code });
const emitFix = (latitude) =>
  DeviceEventEmitter.emit('geolocationDidChange', { coords: { latitude, longitude: -109.5, accuracy: 8 } });
const buildResult = (lat) => ({ status: 'fixed', position: { lat, lon: -109.5, accuracyM: 8 } });

const createLocation = (permission = 'granted', requestPermission = jest.fn()) =>
  createPhoneLocation({ getPermission: async () => permission, requestPermission });

let stopWatching;

async function startWatching(location) {
  const listener = jest.fn();
  stopWatching = location.watchPosition(listener);
  await flushPromises();
  return listener;
}

async function getPosition(location, simulateSystem) {
  const result = location.getPosition();
  await flushPromises();
  await simulateSystem();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  stopWatching?.();
  jest.useRealTimers();
});

describe('configuration', () => {
  it('disables automatic prompts and background updates', () => {
    createLocation();
    expect(native.setConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ skipPermissionRequests: true, enableBackgroundLocationUpdates: false }),
    );
  });

  it('requests high accuracy, so that GPS works without a network', async () => {
    await startWatching(createLocation());
    expect(native.startObserving).toHaveBeenCalledWith(expect.objectContaining({ enableHighAccuracy: true }));
  });
});

describe('permission', () => {
  it('reports the answer of a request that is still open', async () => {
    const location = createLocation('notRequested', jest.fn().mockResolvedValue('denied'));
    void location.requestPermission();
    await expect(location.getPermission()).resolves.toBe('denied');
  });

  it('resolves to the current permission when the request fails', async () => {
    const location = createLocation('notRequested', jest.fn().mockRejectedValue(new Error('no activity')));
    await expect(location.requestPermission()).resolves.toBe('notRequested');
  });
});

describe('getPosition', () => {
  it('resolves to the first fix and stops the updates', async () => {
    await expect(getPosition(createLocation(), () => emitFix(38.5))).resolves.toEqual(buildResult(38.5));
    expect(native.stopObserving).toHaveBeenCalledTimes(1);
  });

  it.each(['denied', 'notRequested'])('starts no updates when the permission is %s', async (permission) => {
    await expect(createLocation(permission).getPosition()).resolves.toEqual({ status: 'denied' });
    expect(native.startObserving).not.toHaveBeenCalled();
  });

  it('waits for a fix after a transient error', async () => {
    const result = getPosition(createLocation(), () => {
      emitError(ERROR_CODES.POSITION_UNAVAILABLE);
      emitFix(38.5);
    });
    await expect(result).resolves.toEqual(buildResult(38.5));
  });

  it('resolves to unavailable after the timeout', async () => {
    const result = getPosition(createLocation(), () => jest.advanceTimersByTimeAsync(TIMEOUT_MS));
    await expect(result).resolves.toEqual({ status: 'unavailable' });
  });

  it.each([
    ['has not reported', () => undefined, 1],
    ['has reported a fix', () => emitFix(38.5), 2],
    ['has reported an error', () => emitError(ERROR_CODES.POSITION_UNAVAILABLE), 2],
  ])('restarts a running watch only after a report: it %s', async (_description, report, startCount) => {
    const location = createLocation();
    await startWatching(location);
    report();

    await getPosition(location, () => emitFix(39));

    expect(native.startObserving).toHaveBeenCalledTimes(startCount);
  });

  it('leaves a running watch running', async () => {
    const location = createLocation();
    const listener = await startWatching(location);
    emitFix(38.5);
    await getPosition(location, () => emitFix(39));

    emitFix(40);

    expect(listener.mock.calls.flat()).toEqual([38.5, 39, 40].map(buildResult));
  });
});

describe('watchPosition', () => {
  it('reports a revoked permission', async () => {
    const listener = await startWatching(createLocation());
    emitError(ERROR_CODES.PERMISSION_DENIED);
    expect(listener).toHaveBeenCalledWith({ status: 'denied' });
  });

  it('reports a fix that arrives after the timeout', async () => {
    const listener = await startWatching(createLocation());
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    emitFix(38.5);
    expect(listener.mock.calls.flat()).toEqual([{ status: 'unavailable' }, buildResult(38.5)]);
  });

  it('reports no timeout while the phone is stationary after a fix', async () => {
    const listener = await startWatching(createLocation());
    emitFix(38.5);
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    expect(listener.mock.calls.flat()).toEqual([buildResult(38.5)]);
  });

  it('starts no updates when it is stopped during the permission check', async () => {
    createLocation().watchPosition(jest.fn())();
    await flushPromises();
    expect(native.startObserving).not.toHaveBeenCalled();
  });
});
