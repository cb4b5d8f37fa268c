import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { Image } from 'expo-image';

import { phoneImageCache } from './phoneImageCache';
import { TILE_CACHE_DIRECTORY } from './tileCache';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('phoneImageCache', () => {
  it('clears the photos from memory and disk', async () => {
    await phoneImageCache.clear();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it.each([
    [true, [[TILE_CACHE_DIRECTORY]]],
    [false, []],
  ])('deletes the tile directory only if it exists (%s)', async (isPresent, expectedCalls) => {
    exists.mockResolvedValue(isPresent);
    await phoneImageCache.clear();
    expect(unlink.mock.calls).toEqual(expectedCalls);
  });
});
