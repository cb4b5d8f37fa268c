import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { phoneKeyValueStorage } from './phoneKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

describe('phoneKeyValueStorage', () => {
  it('resolves to null for an unknown key', async () => {
    await expect(phoneKeyValueStorage.getItem('unknown')).resolves.toBeNull();
  });

  it('writes to the database that released versions use', async () => {
    await phoneKeyValueStorage.setItem('units', 'km');
    await expect(createAsyncStorage('pinyon').getItem('units')).resolves.toBe('km');
  });
});
