import { join } from 'node:path';

import * as z from 'zod';

import { joinText, type SiteKind, type SourceRecord } from '../sourceRecord';
import { optionalTextField, parseUrlKeys } from './fields';
import { readJsonLines } from './readJsonLines';

const rowSchema = z.object({
  site_cn: z.string(),
  _name: optionalTextField,
  public_site_name: optionalTextField,
  recarea_name: optionalTextField,
  site_type: z.string().optional(),
  site_subtype: z.string().optional(),
  latitude: z.number(),
  longitude: z.number(),
  fee_charged: z.enum(['Y', 'N']),
  fee_description: optionalTextField,
  water_availability: optionalTextField,
  restroom_availability: optionalTextField,
  directions: optionalTextField,
  site_directions: optionalTextField,
  restrictions: optionalTextField,
  operational_hours: optionalTextField,
  open_season: optionalTextField,
  seasonal_operational_status: z.string().optional(),
  usda_portal_url: z.string().optional(),
  rec1stop_url: z.string().optional(),
});

/** Newest first. The files overlap by control number. */
const CAPTURES = [
  { fileName: 'federal/usfs_infra_california.jsonl', capturedOn: '2026-09-03' },
  { fileName: 'federal/usfs_infra_campgrounds.jsonl', capturedOn: '2026-05-20' },
];

const KINDS: Record<string, SiteKind> = {
  CAMPGROUND: 'campground',
  'CAMPING AREA': 'primitive',
  'HORSE CAMP': 'horseCamp',
};

export function readUsfsInventory(sourceDirectory: string): SourceRecord[] {
  return CAPTURES.flatMap(({ fileName, capturedOn }) =>
    readJsonLines(join(sourceDirectory, fileName), rowSchema).map((row): SourceRecord => {
      const siteType = row.site_type ?? row.site_subtype ?? '';
      return {
        key: `infra:${row.site_cn}`,
        references: parseUrlKeys(row.usda_portal_url, row.rec1stop_url),
        dataset: 'usfsInventory',
        publisher: 'Forest Service',
        capturedOn,
        url: row.usda_portal_url?.match(/^https:\/\/www\.fs\.usda\.gov\/\S+$/)?.[0],
        name: row._name ?? row.public_site_name ?? row.recarea_name,
        position: { lat: row.latitude, lon: row.longitude },
        landType: 'USFS',
        isCampsite: true,
        kind: KINDS[siteType],
        feeFlag: row.fee_charged === 'Y' ? 'charged' : 'unconfirmedFree',
        // The only file with a status was captured in summer, when CLOSED is not the off season.
        exclusion:
          row.seasonal_operational_status === 'CLOSED'
            ? 'closed'
            : siteType === 'GROUP CAMPGROUND'
              ? 'group only'
              : undefined,
        accessSignals: siteType === 'CAMPGROUND' ? ['developedCampground'] : [],
        text: {
          rules: joinText(row.restrictions, row.operational_hours),
          directions: joinText(row.directions, row.site_directions),
          fee: row.fee_description,
          water: row.water_availability,
          toilets: row.restroom_availability,
          season: row.open_season,
        },
      };
    }),
  );
}
