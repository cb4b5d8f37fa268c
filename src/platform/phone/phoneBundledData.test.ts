import { readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { phoneBundledData } from './phoneBundledData';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Pinyon.app',
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

describe('phoneBundledData', () => {
  it.each([
    ['android', 'data/sites.json', readFileAssets],
    ['ios', '/Pinyon.app/sites.json', readFile],
  ])('on %s reads %s as base64 and decodes it', async (operatingSystem, expectedPath, read) => {
    jest.replaceProperty(Platform, 'OS', operatingSystem);
    read.mockResolvedValue(Buffer.from('[{"id":"a"}]').toString('base64'));

    await expect(phoneBundledData.readText('sites.json')).resolves.toBe('[{"id":"a"}]');
    expect(read).toHaveBeenCalledWith(expectedPath, 'base64');
  });
});
