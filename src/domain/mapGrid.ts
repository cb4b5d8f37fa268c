import type { Coordinate } from './geo';
import { getWorldSize, projectLatitude, projectLongitude } from './mercator';

/** The side of a grid cell, in points. */
export const CELL_SIZE = 64;

/** A cell key is `row * rowStride + column`. The spare column holds longitude 180 itself. */
function getRowStride(zoom: number): number {
  return getWorldSize(zoom) / CELL_SIZE + 1;
}

/** Groups `items` by the key of the square of the world map that holds them at `zoom`. Order is kept. */
export function groupByCell<T extends Coordinate>(
  items: readonly T[],
  zoom: number,
): Map<number, [T, ...T[]]> {
  const cellsPerSide = getWorldSize(zoom) / CELL_SIZE;
  const rowStride = getRowStride(zoom);
  const itemsByCell = new Map<number, [T, ...T[]]>();
  for (const item of items) {
    const column = Math.floor(projectLongitude(item.lon) * cellsPerSide);
    const row = Math.floor(projectLatitude(item.lat) * cellsPerSide);
    const cellKey = row * rowStride + column;
    const cellItems = itemsByCell.get(cellKey);
    if (cellItems === undefined) itemsByCell.set(cellKey, [item]);
    else cellItems.push(item);
  }
  return itemsByCell;
}

/** Returns the differences between the key of a cell and the keys of the eight cells around it. */
export function getNeighborOffsets(zoom: number): number[] {
  const rowStride = getRowStride(zoom);
  return [-rowStride - 1, -rowStride, -rowStride + 1, -1, 1, rowStride - 1, rowStride, rowStride + 1];
}
