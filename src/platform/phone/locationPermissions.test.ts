import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import Geolocation from '@react-native-community/geolocation';
import { requireNativeModule } from 'expo';
import { PermissionsAndroid } from 'react-native';

import { createAndroidPermissions, createIosPermissions } from './locationPermissions';

jest.mock('@react-native-community/geolocation', () => ({ requestAuthorization: jest.fn() }));
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

beforeEach(() => jest.clearAllMocks());

describe('createAndroidPermissions', () => {
  const storage = createAsyncStorage('permissions');
  const permissions = createAndroidPermissions(storage);

  const setSystemGrant = (isGranted) =>
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async (name) => isGranted && name === ACCESS_COARSE_LOCATION);

  function answerPrompt(coarseResult, fineResult = coarseResult) {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ [ACCESS_COARSE_LOCATION]: coarseResult, [ACCESS_FINE_LOCATION]: fineResult });
    return permissions.requestPermission();
  }

  beforeEach(async () => {
    await storage.clear();
    setSystemGrant(false);
  });

  it('reports notRequested without prompting on a first launch', async () => {
    const prompt = jest.spyOn(PermissionsAndroid, 'requestMultiple');
    await expect(permissions.getPermission()).resolves.toBe('notRequested');
    expect(prompt).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['granted', 'denied', 'granted'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'denied'],
  ])('treats coarse %s and fine %s as %s', async (coarseResult, fineResult, expectedPermission) => {
    await expect(answerPrompt(coarseResult, fineResult)).resolves.toBe(expectedPermission);
  });

  it('reports a denial on the next launch', async () => {
    await answerPrompt('denied');
    await expect(createAndroidPermissions(storage).getPermission()).resolves.toBe('denied');
  });

  it('detects a grant in the system settings after a denial', async () => {
    await answerPrompt('denied');
    setSystemGrant(true);
    await expect(permissions.getPermission()).resolves.toBe('granted');
  });

  it('reports an expired or revoked grant as notRequested', async () => {
    await answerPrompt('granted');
    await expect(permissions.getPermission()).resolves.toBe('notRequested');
  });

  it('resolves to the answer when it cannot be stored', async () => {
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    await expect(answerPrompt('denied')).resolves.toBe('denied');
  });
});

describe('createIosPermissions', () => {
  function createPermissions(systemPermission) {
    requireNativeModule.mockReturnValue({ getPermission: async () => systemPermission });
    return createIosPermissions();
  }

  it.each(['granted', 'denied', 'notRequested'])('reports %s without prompting', async (permission) => {
    await expect(createPermissions(permission).getPermission()).resolves.toBe(permission);
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  it.each(['granted', 'denied'])(
    'resolves a request without prompting when already %s',
    async (permission) => {
      await expect(createPermissions(permission).requestPermission()).resolves.toBe(permission);
      expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['granted', (onSuccess) => onSuccess()],
    ['denied', (_onSuccess, onError) => onError({ code: 1 })],
  ])('resolves to %s from the prompt', async (expectedPermission, answerPrompt) => {
    Geolocation.requestAuthorization.mockImplementation(answerPrompt);
    await expect(createPermissions('notRequested').requestPermission()).resolves.toBe(expectedPermission);
  });
});
