import type { Coordinate } from './geo';
import { getWorldSize, projectLatitude, projectLongitude } from './mercator';

/** The side of a grid cell, in points. */
export const CELL_SIZE = 64;

/** Groups `items` by the square of the world map that holds them at `zoom`. Input order is kept. */
export function groupByCell<T extends Coordinate>(items: readonly T[], zoom: number): [T, ...T[]][] {
  const cellsPerSide = getWorldSize(zoom) / CELL_SIZE;
  const itemsByCell = new Map<number, [T, ...T[]]>();
  for (const item of items) {
    const column = Math.floor(projectLongitude(item.lon) * cellsPerSide);
    const row = Math.floor(projectLatitude(item.lat) * cellsPerSide);
    const cellKey = row * (cellsPerSide + 1) + column;
    const cellItems = itemsByCell.get(cellKey);
    if (cellItems === undefined) itemsByCell.set(cellKey, [item]);
    else cellItems.push(item);
  }
  return [...itemsByCell.values()];
}
