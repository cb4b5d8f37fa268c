import { join } from 'node:path';

import * as z from 'zod';

import { STATE_NAMES } from '../../src/domain/states';
import type { SourceRecord } from '../sourceRecord';
import { optionalTextField, textField, toPosition } from './fields';
import { readJsonLines } from './readJsonLines';

const rowSchema = z.object({
  url: z.url(),
  name: textField,
  state: z.string().optional(),
  lat: z.number().optional(),
  lng: z.number().optional(),
  fees: optionalTextField,
  stayLimit: optionalTextField,
  description: textField,
  directions: optionalTextField,
});

const STATE_CODES = new Map(Object.entries(STATE_NAMES).map(([code, name]) => [name, code]));
const STATE_SUFFIX = new RegExp(` -(?: (?:${[...STATE_CODES.keys()].join('|')}))?$`);

export function readBlmPages(sourceDirectory: string): SourceRecord[] {
  return readJsonLines(join(sourceDirectory, 'federal/blm_web_pages.jsonl'), rowSchema).map((row) => ({
    key: `blmPage:${row.url.split('/').at(-1)}`,
    dataset: 'blmPages',
    publisher: 'Bureau of Land Management',
    capturedOn: '2026-12-13',
    url: row.url,
    name: row.name.replace(STATE_SUFFIX, '').replace(/\|.*/, ''),
    position: toPosition(row.lat, row.lng),
    state: STATE_CODES.get(row.state ?? ''),
    landType: 'BLM',
    isCampsite: false,
    text: {
      description: row.description,
      directions: row.directions,
      fee: row.fees,
      stayLimit: row.stayLimit,
    },
  }));
}
