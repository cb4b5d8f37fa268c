import { LTE_GRID, sampleLteGrid } from './cellCoverage';

/** Its pixel column, 14563, is odd, so it reads the low nibble. The next column reads the high nibble. */
const ODD_COLUMN_POSITION = { lat: 40, lon: -100 };
const EVEN_COLUMN_POSITION = { lat: 40, lon: -99.995 };

const grid = new Uint8Array((LTE_GRID.columnCount * LTE_GRID.rowCount) / 2);

it.each([
  [0x0d, ODD_COLUMN_POSITION, ['AT&T', 'Verizon']],
  [0xa0, EVEN_COLUMN_POSITION, ['T-Mobile']],
  [0x88, ODD_COLUMN_POSITION, []],
  [0xf0, ODD_COLUMN_POSITION, null],
  [0xff, { lat: 62, lon: -150 }, null],
])('samples a grid of the byte %d at %j', (byte, position, expected) => {
  expect(sampleLteGrid(grid.fill(byte), position)).toEqual(expected);
});
