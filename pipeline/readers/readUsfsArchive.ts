import { join } from 'node:path';

import * as z from 'zod';

import type { SourceRecord } from '../sourceRecord';
import { textField } from './fields';
import { readJsonLines } from './readJsonLines';

const FOOT_MARK = /(?<=\b(?:under|over|to|than|length:?) \d{2}) \| /gi;

/** The capture replaced both apostrophes and line breaks with ` | ` and joined paragraphs without a space. */
export function repairArchiveText(text: string): string {
  return text
    .replace(/ \| (?=(?:s|t|ll|re|ve)\b)/g, "'")
    .replace(FOOT_MARK, "' ")
    .replace(/ \| /g, '\n')
    .replace(/(?<=[a-z]{2}[.!])(?=[A-Z])/g, ' ');
}

const archiveTextField = textField.transform(repairArchiveText).optional();

const rowSchema = z.object({
  recid: z.int(),
  title: archiveTextField,
  lat: z.number(),
  lng: z.number(),
  elevation: z.number().optional(),
  amenities: z.array(z.string()).default([]),
  fees: archiveTextField,
  restrictions: archiveTextField,
  water: archiveTextField,
  restroom: archiveTextField,
  openSeason: archiveTextField,
  description: archiveTextField,
  directions: archiveTextField,
});

export function readUsfsArchive(sourceDirectory: string): SourceRecord[] {
  return readJsonLines(join(sourceDirectory, 'federal/usfs_web_pages_2016.jsonl'), rowSchema).map((row) => ({
    key: `usfs2016:${row.recid}`,
    references: [`usfs:${row.recid}`],
    dataset: 'usfsArchive',
    publisher: 'Forest Service',
    capturedOn: '2016-08-31',
    name: row.title,
    position: { lat: row.lat, lon: row.lng },
    landType: 'USFS',
    isCampsite: false,
    accessSignals: row.amenities.includes('rv') ? ['vehicleFacts'] : [],
    facts: { elevationFt: row.elevation, tables: row.amenities.includes('tables') || undefined },
    text: {
      description: row.description,
      rules: row.restrictions,
      directions: row.directions,
      fee: row.fees,
      water: row.water,
      toilets: row.restroom,
      season: row.openSeason,
    },
  }));
}
