import { join } from 'node:path';

import * as z from 'zod';

import type { LandType } from '../../src/domain/site';
import type { SourceRecord } from '../sourceRecord';
import { optionalTextField, textField, toPositiveInteger } from './fields';
import { readJsonLines } from './readJsonLines';

const facilitySchema = z.object({
  FacilityID: z.string(),
  FacilityName: textField,
  FacilityLatitude: z.number(),
  FacilityLongitude: z.number(),
  FacilityUseFeeDescription: optionalTextField,
  FacilityDescription: textField,
});

const summarySchema = z.object({
  facility_id: z.string(),
  name: textField,
  agency: z.string().optional(),
  rec_area: optionalTextField,
  lat: z.number(),
  lon: z.number(),
  reservable: z.boolean(),
  total_sites: z.int(),
  pets: z.boolean(),
  campfires: z.boolean(),
  confirmed_free: z.boolean(),
  max_rv_length_ft: z.int().optional(),
});

/** Smaller totals are often placeholder entries rather than campsites. */
const MIN_RELIABLE_SITE_COUNT = 3;
const LAND_TYPES: Record<string, LandType> = { FS: 'USFS', BLM: 'BLM' };

function getFacilityUrl(facilityId: string): string | undefined {
  return /^\d+$/.test(facilityId)
    ? `https://www.recreation.gov/camping/campgrounds/${facilityId}`
    : undefined;
}

export function readRidbFacilities(sourceDirectory: string): SourceRecord[] {
  return readJsonLines(join(sourceDirectory, 'federal/ridb_facilities.jsonl'), facilitySchema).map((row) => ({
    key: `ridb:${row.FacilityID}`,
    dataset: 'ridbFacilities',
    publisher: 'Recreation.gov',
    capturedOn: '2026-12-31',
    url: getFacilityUrl(row.FacilityID),
    name: row.FacilityName,
    position: { lat: row.FacilityLatitude, lon: row.FacilityLongitude },
    isCampsite: false,
    text: { description: row.FacilityDescription, fee: row.FacilityUseFeeDescription },
  }));
}

/** In this file `false` means not reported. A facility that takes reservations charges at least a booking fee. */
export function readRidbSummaries(sourceDirectory: string): SourceRecord[] {
  return readJsonLines(join(sourceDirectory, 'federal/ridb_campground_summaries.jsonl'), summarySchema).map(
    (row) => ({
      key: `ridb:${row.facility_id}`,
      dataset: 'ridbSummaries',
      publisher: 'Recreation.gov',
      capturedOn: '2027-01-01',
      url: getFacilityUrl(row.facility_id),
      name: row.name,
      position: { lat: row.lat, lon: row.lon },
      landType: row.agency === undefined ? undefined : (LAND_TYPES[row.agency] ?? 'other'),
      areaName: row.rec_area,
      isNationalParkUnit: row.agency === 'NPS',
      isCampsite: false,
      feeFlag: row.reservable ? 'charged' : row.confirmed_free ? 'corroboratesFree' : undefined,
      facts: {
        pets: row.pets || undefined,
        fire: row.campfires || undefined,
        campsiteCount: row.total_sites >= MIN_RELIABLE_SITE_COUNT ? row.total_sites : undefined,
        maxVehicleLengthFt: toPositiveInteger(row.max_rv_length_ft),
      },
      text: {},
    }),
  );
}
