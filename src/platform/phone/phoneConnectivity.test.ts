import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript layer runs for real, above a mock of its native module.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { createPhoneConnectivity } = require('./phoneConnectivity');

const flushPromises = () => new Promise(setImmediate);
const emitState = (isConnected) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'cellular', isConnected });

async function subscribe(isConnected) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'cellular', isConnected });
  const listener = jest.fn();
  const unsubscribe = createPhoneConnectivity().subscribe(listener);
  await flushPromises();
  return { listener, unsubscribe };
}

describe('createPhoneConnectivity', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports an initial isConnected of %s as isOnline %s', async (isConnected, expectedIsOnline) => {
    const { listener } = await subscribe(isConnected);
    expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
  });

  it('reports a lost connection', async () => {
    const { listener } = await subscribe(true);
    emitState(false);
    expect(listener).toHaveBeenLastCalledWith(false);
  });

  it('reports nothing after unsubscribing', async () => {
    const { listener, unsubscribe } = await subscribe(true);
    unsubscribe();
    emitState(false);
    expect(listener).not.toHaveBeenCalledWith(false);
  });

  it('sends no reachability request', async () => {
    globalThis.fetch = jest.fn();
    await subscribe(true);
    expect(fetch).not.toHaveBeenCalled();
  });
});
