import { join } from 'node:path';

import * as z from 'zod';

import { selectKeys } from '../collections';
import { type AccessSignal, type FeeClaim, type SourceRecord } from '../sourceRecord';
import { optionalTextField, parseUrlKeys, textField } from './fields';
import { readJsonLines } from './readJsonLines';

const pointShape = { FET_SUBTYPE: z.string(), LAT: z.number(), LONG: z.number() };

const campsiteSchema = z.object({
  ...pointShape,
  Original_GlobalID: z.string(),
  FET_NAME: textField,
  UNIT_NAME: optionalTextField,
  DESCRIPTION: optionalTextField,
  WEB_LINK: z.string().optional(),
  _coordinate_offset_m: z.number().optional(),
});

/** Newest first. The files overlap by identifier. */
const CAPTURES = [
  { fileName: 'federal/blm_primitive_campsites.jsonl', capturedOn: '2026-12-31' },
  { fileName: 'federal/blm_recreation_site_points.jsonl', capturedOn: '2026-05-20' },
];

const FEE_FLAGS: Record<string, FeeClaim> = { 'No Fee': 'free', Fee: 'charged' };
/** Areas whose points are typed "No Fee" although BLM's text for the area states a boater pass or a nightly fee. */
const FEE_AREA = /deschutes[ -]wild|john[ -]day[ -]wild|gerber-recreation/i;
/** Camps with an "R" river mile are on the wild Rogue, where boaters pay for a BLM permit. */
const ROGUE_RIVER_MILE = /\bR\d+\.\d+ ?[LRI]\b/;
const RIVER_CAMP_NAME = /\b[A-Z]\d+\.\d+ ?[LRI]\b|\w river camp\b/i;

export function readBlmPoints(sourceDirectory: string): SourceRecord[] {
  return CAPTURES.flatMap(({ fileName, capturedOn }) =>
    readJsonLines(join(sourceDirectory, fileName), campsiteSchema).map((row): SourceRecord => {
      const subtypeSegments = row.FET_SUBTYPE.split(' - ');
      const isPrimitive = subtypeSegments.includes('Primitive') || subtypeSegments.includes('Undeveloped');
      const isInFeeArea =
        FEE_AREA.test(`${row.UNIT_NAME} ${row.WEB_LINK}`) || ROGUE_RIVER_MILE.test(row.FET_NAME);
      return {
        key: `blm:${row.Original_GlobalID}`,
        references: parseUrlKeys(row.WEB_LINK),
        dataset: 'blmPoints',
        publisher: 'Bureau of Land Management',
        capturedOn,
        url: row.WEB_LINK?.match(/^https:\/\/www\.blm\.gov\/\S+$/)?.[0],
        name: row.FET_NAME,
        position: row._coordinate_offset_m === undefined ? { lat: row.LAT, lon: row.LONG } : null,
        landType: /forest service/i.test(row.FET_NAME) ? 'USFS' : 'BLM',
        areaName: row.UNIT_NAME,
        isCampsite: true,
        kind: isPrimitive ? 'primitive' : 'campground',
        feeFlag: isInFeeArea ? 'charged' : FEE_FLAGS[subtypeSegments.at(-1) ?? ''],
        accessSignals: selectKeys<AccessSignal>({
          boatOnly: RIVER_CAMP_NAME.test(row.FET_NAME),
          // Most of BLM's roadless points are river camps, and the dataset does not say which.
          possibleShore: isPrimitive,
          developedCampground: !isPrimitive,
        }),
        text: { description: row.DESCRIPTION },
      };
    }),
  );
}

/** Toilets and drinking-water taps. They are nameless, so each joins only a campsite immediately beside it. */
export function readBlmAmenities(sourceDirectory: string): SourceRecord[] {
  const filePath = join(sourceDirectory, 'federal/blm_toilet_and_water_points.jsonl');
  return readJsonLines(filePath, z.object(pointShape)).map((row) => ({
    key: `blmAmenity:${row.LAT},${row.LONG}`,
    dataset: 'blmAmenities',
    publisher: 'Bureau of Land Management',
    capturedOn: '2026-05-20',
    position: { lat: row.LAT, lon: row.LONG },
    isCampsite: false,
    facts: row.FET_SUBTYPE === 'Toilet' ? { toilets: true } : { water: true },
    text: {},
  }));
}
