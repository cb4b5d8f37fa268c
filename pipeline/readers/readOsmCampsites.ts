import { join } from 'node:path';

import * as z from 'zod';

import { joinText, type SourceRecord } from '../sourceRecord';
import { parseUrlKeys, textField } from './fields';
import { getOsmAccessSignals, getOsmExclusion, getOsmFacts, getOsmFeeFlag, getOsmLandType } from './osmTags';
import { readJsonLines } from './readJsonLines';

const rowSchema = z.object({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int(),
  lat: z.number(),
  lon: z.number(),
  tags: z.record(z.string(), textField),
  state: z.string(),
  elevation_ft: z.number().optional(),
  near_forest_road: z.boolean().optional(),
  partial_tags: z.boolean().optional(),
});

export function readOsmCampsites(sourceDirectory: string): SourceRecord[] {
  return readJsonLines(join(sourceDirectory, 'open/osm-campsites.jsonl'), rowSchema).map(
    ({ tags, ...row }) => ({
      key: `osm:${row.type[0]}${row.id}`,
      references: parseUrlKeys(tags.website),
      dataset: 'osm',
      publisher: 'OpenStreetMap',
      capturedOn: row.partial_tags ? '2026-11-16' : '2026-12-31',
      url: `https://www.openstreetmap.org/${row.type}/${row.id}`,
      name: tags.name,
      position: { lat: row.lat, lon: row.lon },
      state: row.state,
      // `near_forest_road` is set only on land that the Forest Service owns.
      landType: getOsmLandType(tags) ?? (row.near_forest_road ? 'USFS' : undefined),
      areaName: tags.operator,
      // A `caravan_site` can be a shop's parking lot, and an untagged point can mark a whole area.
      isCampsite: tags.tourism === 'camp_site' && tags.fee === 'no',
      kind:
        tags.informal === 'yes' || tags.impromptu === 'yes'
          ? 'dispersed'
          : tags.camp_site === 'basic'
            ? 'primitive'
            : undefined,
      feeFlag: getOsmFeeFlag(tags),
      exclusion: getOsmExclusion(tags),
      accessSignals: [...getOsmAccessSignals(tags), ...(row.near_forest_road ? (['nearRoad'] as const) : [])],
      facts: { ...getOsmFacts(tags), elevationFt: row.elevation_ft },
      text: {
        description: joinText(tags.description, tags.note),
        rules: tags.reservation === 'required' ? 'Reservations are required.' : undefined,
        season: tags.opening_hours,
        stayLimit: tags.maxstay,
      },
    }),
  );
}
