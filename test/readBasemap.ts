import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseOutlines, type Basemap } from '../src/domain/basemap';
import { parseTowns } from '../src/domain/town';

export function readBundledText(fileName: string): string {
  return readFileSync(path.join(__dirname, '../src/assets/data', fileName), 'utf8');
}

/** Returns the committed outlines and towns. */
export function readBasemap(): Basemap {
  return {
    outlines: parseOutlines(readBundledText('outlines.json')),
    towns: parseTowns(readBundledText('towns.json')),
  };
}
