import { exists, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { AppState } from 'react-native';

import { scheduleTileCachePruning, TILE_CACHE_DIRECTORY } from './tileCache';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

/** Each tile is `[zoom/column/row, size in MiB, modification time]`. */
function storeTiles(tiles) {
  exists.mockResolvedValue(tiles.length > 0);
  readDir.mockImplementation(async (directory) => {
    const entriesByPath = new Map();
    for (const [tileName, sizeMib, modifiedAtMs] of tiles) {
      const tilePath = `${TILE_CACHE_DIRECTORY}/${tileName}`;
      if (!tilePath.startsWith(`${directory}/`)) continue;
      const path = tilePath.split('/', directory.split('/').length + 1).join('/');
      const isDirectory = () => path !== tilePath;
      entriesByPath.set(path, { path, isDirectory, size: sizeMib * 2 ** 20, mtime: new Date(modifiedAtMs) });
    }
    return [...entriesByPath.values()];
  });
}

async function changeAppState(appState) {
  scheduleTileCachePruning();
  AppState.addEventListener.mock.lastCall[1](appState);
  await new Promise(setImmediate);
}

beforeEach(() => jest.clearAllMocks());

describe('scheduleTileCachePruning', () => {
  it('deletes the least recently written columns beyond 100 MiB in the background', async () => {
    storeTiles([
      ['8/50/1', 20, 1],
      ['8/50/2', 20, 5],
      ['8/51/1', 40, 2],
      ['9/100/1', 40, 4],
      ['9/101/1', 40, 3],
    ]);

    await changeAppState('background');

    expect(unlink.mock.calls.flat()).toEqual([
      `${TILE_CACHE_DIRECTORY}/9/101`,
      `${TILE_CACHE_DIRECTORY}/8/51`,
    ]);
  });

  it('keeps a cache of exactly 100 MiB', async () => {
    storeTiles([['8/50/1', 100, 1]]);
    await changeAppState('background');
    expect(unlink).not.toHaveBeenCalled();
  });

  it.each([
    ['the directory does not exist', [], 'background'],
    ['the app becomes active', [['8/50/1', 200, 1]], 'active'],
  ])('reads nothing when %s', async (_description, tiles, appState) => {
    storeTiles(tiles);
    await changeAppState(appState);
    expect(readDir).not.toHaveBeenCalled();
  });
});
