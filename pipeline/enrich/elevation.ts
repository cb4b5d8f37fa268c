import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import * as z from 'zod';

import type { Coordinate } from '../../src/domain/geo';
import { createPointIndex, getDistanceM } from '../pointIndex';
import { readJsonLines } from '../readers/readJsonLines';
import type { Place } from '../sourceRecord';

const FEET_PER_METER = 3.28084;
const SAMPLE_RADIUS_M = 100;
/** How far from the pin another record of the same place may be and still supply its elevation. */
const RECORD_RADIUS_M = 500;

const usgsSampleSchema = z.object({ latitude: z.number(), longitude: z.number(), elevation_m: z.number() });
const pointSampleSchema = z.object({
  lat: z.coerce.number(),
  lon: z.coerce.number(),
  elevation_ft: z.string(),
});

function readSamples(sourceDirectory: string): (Coordinate & { elevationFt: number })[] {
  const pointSamples = z
    .array(pointSampleSchema)
    .parse(parse(readFileSync(join(sourceDirectory, 'open/point-samples.csv')), { columns: true }));
  return [
    ...readJsonLines(join(sourceDirectory, 'federal/usgs_elevations.jsonl'), usgsSampleSchema).map((row) => ({
      lat: row.latitude,
      lon: row.longitude,
      elevationFt: row.elevation_m * FEET_PER_METER,
    })),
    ...pointSamples
      .filter((row) => row.elevation_ft !== '')
      .map(({ lat, lon, elevation_ft }) => ({ lat, lon, elevationFt: Number(elevation_ft) })),
  ];
}

/** The lookup prefers a USGS sample to an elevation that a record states, and never interpolates. */
export function createElevationLookup(
  sourceDirectory: string,
): (position: Coordinate, place: Place) => number | null {
  const findSamples = createPointIndex(readSamples(sourceDirectory), (sample) => sample);
  const getSampledElevation = (point: Coordinate | null) =>
    point ? findSamples(point, SAMPLE_RADIUS_M)[0]?.item.elevationFt : undefined;

  return (position, place) => {
    const nearbyRecords = place.filter(
      (record) => record.position && getDistanceM(position, record.position) <= RECORD_RADIUS_M,
    );
    const elevationFt = [
      getSampledElevation(position),
      ...nearbyRecords.map((record) => getSampledElevation(record.position)),
      ...nearbyRecords.map((record) => record.facts?.elevationFt),
    ].find((value) => value !== undefined);
    return elevationFt === undefined ? null : Math.round(elevationFt);
  };
}
