import { join } from 'node:path';

import * as z from 'zod';

import { selectKeys } from '../collections';
import { joinText, type AccessSignal, type FeeClaim, type SourceRecord } from '../sourceRecord';
import { optionalTextField, textField, toPosition, toPositiveInteger } from './fields';
import { readJsonLines } from './readJsonLines';

const numberField = z.coerce.number().optional();
const listField = z.array(z.string()).default([]);

const rowSchema = z.object({
  id: z.string(),
  parkCode: z.string(),
  name: textField,
  latitude: numberField,
  longitude: numberField,
  fees: z.array(z.object({ cost: z.coerce.number(), description: optionalTextField })).default([]),
  description: textField,
  directionsOverview: optionalTextField,
  regulationsOverview: optionalTextField,
  reservationInfo: optionalTextField,
  amenities: z.object({ potableWater: listField, toilets: listField }).optional(),
  campsites: z.object({ totalSites: numberField, tentOnly: numberField }),
  accessibility: z.object({
    accessRoads: listField,
    rvAllowed: numberField,
    rvMaxLength: numberField,
    rvInfo: optionalTextField,
    fireStovePolicy: optionalTextField,
  }),
});
type Row = z.infer<typeof rowSchema>;

/** A roadless record with more campsites than this covers a whole river or trail. */
const MAX_ROADLESS_CAMPSITE_COUNT = 30;
const ENTRANCE_FEE = /\b(?:entrance|entry) (?:fee|pass)/i;

function getFeeNotes(row: Row): string {
  return joinText(...row.fees.map((fee) => fee.description));
}

function getFeeFlag(row: Row, entranceFeeParks: ReadonlySet<string>): FeeClaim | undefined {
  if (entranceFeeParks.has(row.parkCode) || row.fees.some((fee) => fee.cost > 0)) return 'charged';
  return row.fees.length > 0 ? 'free' : undefined;
}

export function readNpsCampgrounds(sourceDirectory: string): SourceRecord[] {
  const rows = readJsonLines(join(sourceDirectory, 'federal/nps_campgrounds.jsonl'), rowSchema);
  // An entrance fee stated for one campground applies to the whole park.
  const entranceFeeParks = new Set(
    rows
      .filter((row) => ENTRANCE_FEE.test(joinText(getFeeNotes(row), row.reservationInfo)))
      .map((row) => row.parkCode),
  );

  return rows.map((row) => {
    const { accessRoads, rvAllowed, rvMaxLength, rvInfo, fireStovePolicy } = row.accessibility;
    const roads = accessRoads.join();
    return {
      key: `nps:${row.id}`,
      dataset: 'nps',
      publisher: 'National Park Service',
      capturedOn: '2024-02-29',
      url: `https://www.nps.gov/${row.parkCode}/`,
      name: row.name,
      position: toPosition(row.latitude, row.longitude),
      landType: 'other',
      isNationalParkUnit: true,
      isCampsite: true,
      feeFlag: getFeeFlag(row, entranceFeeParks),
      exclusion:
        roads === 'No Roads' && (row.campsites.totalSites ?? 0) > MAX_ROADLESS_CAMPSITE_COUNT
          ? 'whole area or route'
          : undefined,
      accessSignals: selectKeys<AccessSignal>({
        backcountry: roads === 'No Roads',
        highClearance: roads.includes('High clearance'),
        roadDirections: roads.includes('All vehicles OK'),
      }),
      facts: {
        tent: row.campsites.tentOnly ? true : undefined,
        bigRig: rvAllowed === 0 ? false : undefined,
        campsiteCount: toPositiveInteger(row.campsites.totalSites),
        maxVehicleLengthFt: toPositiveInteger(rvMaxLength),
      },
      text: {
        description: row.description,
        rules: joinText(
          row.regulationsOverview,
          row.reservationInfo,
          rvInfo,
          fireStovePolicy,
          getFeeNotes(row),
        ),
        directions: row.directionsOverview,
        water: row.amenities?.potableWater.join(', '),
        toilets: row.amenities?.toilets.join(', '),
      },
    };
  });
}
