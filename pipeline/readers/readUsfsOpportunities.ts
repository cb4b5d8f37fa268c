import { join } from 'node:path';

import * as z from 'zod';

import { joinText, type SiteKind, type SourceRecord } from '../sourceRecord';
import { optionalTextField, textField } from './fields';
import { readJsonLines } from './readJsonLines';

const rowSchema = z.object({
  recareaid: z.int(),
  infra_cn: z.string().optional(),
  recareaname: textField,
  forestname: z.string(),
  recareaurl: z.url(),
  latitude: z.number(),
  longitude: z.number(),
  markeractivity: z.string().optional(),
  openstatus: z.string(),
  feedescription: optionalTextField,
  recareadescription: optionalTextField,
  restrictions: optionalTextField,
  reservation_info: optionalTextField,
  _open_season: optionalTextField,
});

const KINDS: Record<string, SiteKind> = {
  'Campground Camping': 'campground',
  'RV Camping': 'campground',
  'Dispersed Camping': 'dispersed',
  'Horse Camping': 'horseCamp',
};

/** Plain `closed` is absent: in a winter capture it denotes the off season. */
const CLOSED_STATUSES = ['temporarily closed', 'unreachable', 'not cleared'];
const TRUNCATED_FOREST_NAME_LENGTH = 50;

export function readUsfsOpportunities(sourceDirectory: string): SourceRecord[] {
  const filePath = join(sourceDirectory, 'federal/usfs_recreation_opportunities.jsonl');
  return readJsonLines(filePath, rowSchema).map((row) => ({
    key: `usfs:${row.recareaid}`,
    references: row.infra_cn ? [`infra:${row.infra_cn}`] : [],
    dataset: 'usfsOpportunities',
    publisher: 'Forest Service',
    capturedOn: '2026-12-31',
    url: row.recareaurl,
    name: row.recareaname,
    position: { lat: row.latitude, lon: row.longitude },
    landType: 'USFS',
    areaName: row.forestname.length < TRUNCATED_FOREST_NAME_LENGTH ? row.forestname : undefined,
    isCampsite: row.markeractivity !== undefined,
    kind: KINDS[row.markeractivity ?? ''],
    exclusion: CLOSED_STATUSES.includes(row.openstatus)
      ? 'closed'
      : row.markeractivity === 'Group Camping'
        ? 'group only'
        : undefined,
    accessSignals: row.markeractivity === 'Campground Camping' ? ['developedCampground'] : [],
    text: {
      description: row.recareadescription,
      rules: joinText(row.restrictions, row.reservation_info),
      fee: row.feedescription,
      season: row._open_season,
    },
  }));
}
