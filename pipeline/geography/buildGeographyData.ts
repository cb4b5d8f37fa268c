import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { TownRow } from '../../src/domain/town';
import { serializeAsciiArray } from '../serializeAsciiArray';
import { buildOutlines } from './buildOutlines';
import { buildStateShapes } from './buildStateShapes';
import { readTowns } from './readTowns';

function writeAsset(relativePath: string, text: string): void {
  writeFileSync(path.join(__dirname, '../../src/assets', relativePath), text);
  console.log(`${relativePath}: ${Math.round(text.length / 1024)} KB`);
}

const townRows = readTowns().map(({ name, state, lat, lon, population }): TownRow => [
  name,
  state,
  lat,
  lon,
  population,
]);

writeAsset('data/towns.json', serializeAsciiArray(townRows));
writeAsset('data/outlines.json', serializeAsciiArray(buildOutlines()));
writeAsset('images/stateShapes.json', `${JSON.stringify(buildStateShapes())}\n`);
