import { CachesDirectoryPath, exists, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { AppState } from 'react-native';

/** react-native-maps stores each tile at `{zoom}/{column}/{row}` under this directory, on Android only. */
export const TILE_CACHE_DIRECTORY = `${CachesDirectoryPath}/map-tiles`;

const MAX_CACHE_BYTES = 100 * 1024 * 1024;

async function listSubdirectories(parentPaths: string[]): Promise<string[]> {
  const entries = await Promise.all(parentPaths.map((path) => readDir(path)));
  return entries.flat().flatMap((entry) => (entry.isDirectory() ? [entry.path] : []));
}

async function describeColumn(path: string) {
  const tiles = await readDir(path);
  return {
    path,
    sizeBytes: tiles.reduce((total, tile) => total + tile.size, 0),
    modifiedAtMs: Math.max(0, ...tiles.map((tile) => tile.mtime?.getTime() ?? 0)),
  };
}

/** Deletes the least recently written columns of tiles until the rest fit in `MAX_CACHE_BYTES`. */
async function pruneTileCache(): Promise<void> {
  if (!(await exists(TILE_CACHE_DIRECTORY))) return;

  const columnPaths = await listSubdirectories(await listSubdirectories([TILE_CACHE_DIRECTORY]));
  const columns = await Promise.all(columnPaths.map(describeColumn));
  columns.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);

  let totalBytes = 0;
  for (const column of columns) {
    totalBytes += column.sizeBytes;
    if (totalBytes > MAX_CACHE_BYTES) await unlink(column.path);
  }
}

/** Prunes each time the app enters the background, so that the directory scan never delays the launch. */
export function scheduleTileCachePruning(): void {
  AppState.addEventListener('change', (appState) => {
    if (appState !== 'background') return;
    pruneTileCache().catch((error: unknown) => console.warn('Failed to prune the tile cache.', error));
  });
}

export async function clearTileCache(): Promise<void> {
  if (await exists(TILE_CACHE_DIRECTORY)) await unlink(TILE_CACHE_DIRECTORY);
}
