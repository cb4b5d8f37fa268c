import { writeFile } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/cache', writeFile: jest.fn() }));

// The share library's JavaScript layer runs for real, above a mock of its native module.
const openShareSheet = jest.fn();
NativeModules.RNShare = { getConstants: () => ({}), open: openShareSheet };
const { phoneSharing } = require('./phoneSharing');

const file = { name: 'Pinyon favorites.gpx', mimeType: 'application/gpx+xml', content: '<gpx/>' };

beforeEach(() => openShareSheet.mockReset().mockResolvedValue({ success: true }));

describe('phoneSharing', () => {
  it('shares text unchanged', async () => {
    await phoneSharing.shareText('Cañon — 38.5, -109.5');
    expect(openShareSheet).toHaveBeenCalledWith(expect.objectContaining({ message: 'Cañon — 38.5, -109.5' }));
  });

  it('writes a file to the cache directory and shares its URL', async () => {
    await phoneSharing.shareFile(file);

    expect(writeFile).toHaveBeenCalledWith('/cache/Pinyon favorites.gpx', '<gpx/>', 'utf8');
    expect(openShareSheet).toHaveBeenCalledWith(
      expect.objectContaining({ urls: ['file:///cache/Pinyon%20favorites.gpx'], type: file.mimeType }),
    );
  });

  it.each([
    ['shareText', 'text'],
    ['shareFile', file],
  ])('%s resolves when the user cancels', async (methodName, argument) => {
    openShareSheet.mockResolvedValue({ success: false });
    await expect(phoneSharing[methodName](argument)).resolves.toBeUndefined();
  });

  it('rejects when the file cannot be written', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(phoneSharing.shareFile(file)).rejects.toThrow('ENOSPC');
  });
});
