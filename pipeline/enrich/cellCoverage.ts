import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { RADIANS_PER_DEGREE, type Coordinate } from '../../src/domain/geo';
import { LTE_CARRIERS, type LteCarrier } from '../../src/domain/site';

/** A window of the zoom-8 Web Mercator pixel grid: four bits a cell, row-major, even column in the high nibble. */
export const LTE_GRID = {
  worldSize: 65_536,
  firstColumn: 9984,
  firstRow: 22_336,
  columnCount: 10_624,
  rowCount: 5888,
};
const CARRIER_BITS: Record<LteCarrier, number> = { 'AT&T': 1, 'T-Mobile': 2, Verizon: 4 };

/** Returns the carriers that report LTE at `position`, or null outside the reporting area. */
export function sampleLteGrid(grid: Uint8Array, { lat, lon }: Coordinate): LteCarrier[] | null {
  const { worldSize, firstColumn, firstRow, columnCount, rowCount } = LTE_GRID;
  const column = Math.floor(((lon + 180) / 360) * worldSize) - firstColumn;
  const row =
    Math.floor(((1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2) * worldSize) - firstRow;
  if (column < 0 || column >= columnCount || row < 0 || row >= rowCount) return null;

  const byte = grid[(row * columnCount + column) >> 1] ?? 0;
  const cell = column % 2 === 0 ? byte >> 4 : byte & 15;
  return cell === 0 ? null : LTE_CARRIERS.filter((carrier) => (cell & CARRIER_BITS[carrier]) !== 0);
}

export function readLteGrid(sourceDirectory: string): Uint8Array {
  return gunzipSync(readFileSync(join(sourceDirectory, 'open/lte-coverage.bin.gz')));
}
