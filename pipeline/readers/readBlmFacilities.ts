import { join } from 'node:path';

import * as z from 'zod';

import type { SourceRecord } from '../sourceRecord';
import { optionalTextField, textField } from './fields';
import { readJsonLines } from './readJsonLines';

const commonShape = { State: z.string().optional(), StayLimit: optionalTextField };

const facilitySchema = z.object({
  ...commonShape,
  FacilityID: z.string(),
  FacilityName: textField,
  FacilityLatitude: z.number(),
  FacilityLongitude: z.number(),
  FacilityUseFeeDescription: optionalTextField,
  FacilityDescription: optionalTextField,
  BLMFacURL: z.url(),
});

const areaSchema = z.object({
  ...commonShape,
  RecAreaID: z.string(),
  RecAreaName: textField,
  RecAreaLatitude: z.number(),
  RecAreaLongitude: z.number(),
  RecAreaFeeDescription: optionalTextField,
  BLMRecURL: z.url(),
});

const COMMON_FIELDS = {
  dataset: 'blmFacilities',
  publisher: 'Bureau of Land Management',
  capturedOn: '2026-12-31',
  landType: 'BLM',
  isCampsite: false,
} as const;

export function readBlmFacilities(sourceDirectory: string): SourceRecord[] {
  const facilities = readJsonLines(
    join(sourceDirectory, 'federal/blm_ridb_camping_facilities.jsonl'),
    facilitySchema,
  );
  const areas = readJsonLines(join(sourceDirectory, 'federal/blm_ridb_camping_areas.jsonl'), areaSchema);
  return [
    ...facilities.map((row) => ({
      ...COMMON_FIELDS,
      key: `ridb:${row.FacilityID}`,
      url: row.BLMFacURL,
      name: row.FacilityName,
      position: { lat: row.FacilityLatitude, lon: row.FacilityLongitude },
      state: row.State,
      text: {
        description: row.FacilityDescription,
        fee: row.FacilityUseFeeDescription,
        stayLimit: row.StayLimit,
      },
    })),
    ...areas.map((row) => ({
      ...COMMON_FIELDS,
      key: `ridbArea:${row.RecAreaID}`,
      url: row.BLMRecURL,
      name: row.RecAreaName,
      position: { lat: row.RecAreaLatitude, lon: row.RecAreaLongitude },
      state: row.State,
      text: { fee: row.RecAreaFeeDescription, stayLimit: row.StayLimit },
    })),
  ];
}
