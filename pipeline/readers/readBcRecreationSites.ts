import { join } from 'node:path';

import * as z from 'zod';

import type { SourceRecord } from '../sourceRecord';
import { optionalTextField, textField, toPositiveInteger } from './fields';
import { readJsonLines } from './readJsonLines';

const rowSchema = z.object({
  FOREST_FILE_ID: z.string(),
  PROJECT_NAME: textField,
  LATITUDE: z.number(),
  LONGITUDE: z.number(),
  DEFINED_CAMPSITES: z.int(),
  CLOSURE_IND: z.enum(['Y', 'N']),
  SITE_DESCRIPTION: optionalTextField,
  DRIVING_DIRECTIONS: optionalTextField,
});

/** The dataset has no fee field, so a record is published only when it joins a free OpenStreetMap site. */
export function readBcRecreationSites(sourceDirectory: string): SourceRecord[] {
  return readJsonLines(join(sourceDirectory, 'open/bc-recreation-sites.jsonl'), rowSchema).map((row) => ({
    key: `bc:${row.FOREST_FILE_ID}`,
    dataset: 'bc',
    publisher: 'Recreation Sites and Trails BC',
    capturedOn: '2025-11-22',
    url: `https://www.sitesandtrailsbc.ca/resource/${row.FOREST_FILE_ID}`,
    name: row.PROJECT_NAME,
    position: { lat: row.LATITUDE, lon: row.LONGITUDE },
    state: 'BC',
    landType: 'other',
    isCampsite: row.DEFINED_CAMPSITES > 0,
    kind: 'recreationSite',
    exclusion: row.CLOSURE_IND === 'Y' ? 'closed' : undefined,
    facts: { campsiteCount: toPositiveInteger(row.DEFINED_CAMPSITES) },
    text: { description: row.SITE_DESCRIPTION, directions: row.DRIVING_DIRECTIONS },
  }));
}
