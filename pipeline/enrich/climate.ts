import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import * as z from 'zod/mini';

import type { Climate, Site } from '../../src/domain/site';
import { createPointIndex, METERS_PER_MILE, type Neighbor } from '../pointIndex';
import { createStationFinder, interpolateClimate, type Station } from './climateModel';

type ClimateSite = Pick<Site, 'lat' | 'lon' | 'elevationFt' | 'country'>;

const RELIEF_RADIUS_MI = 35;
const MIN_RELIEF_SAMPLE_COUNT = 5;
const MAX_FLAT_RELIEF_FT = 800;

const numberSchema = z.pipe(z.string().check(z.minLength(1)), z.coerce.number());

/** Reads the rows of a CSV file in `sourceDirectory` that have an elevation. `getNumber` throws for a non-numeric cell. */
function readElevationRows(sourceDirectory: string, fileName: string) {
  const text = readFileSync(path.join(sourceDirectory, 'open', fileName), 'utf8');
  return parse<Record<string, string>>(text, { columns: true })
    .filter((row) => row.elevation_ft !== '')
    .map((row) => {
      const getNumber = (column: string) => {
        const result = numberSchema.safeParse(row[column]);
        if (!result.success)
          throw new Error(`${fileName}: ${column} is not a number in ${JSON.stringify(row)}`);
        return result.data;
      };
      return {
        sample: { lat: getNumber('lat'), lon: getNumber('lon'), elevationFt: getNumber('elevation_ft') },
        getNumber,
      };
    });
}

export function readStations(sourceDirectory: string): Station[] {
  return readElevationRows(sourceDirectory, 'climate-normals.csv').map(({ sample, getNumber }) => {
    const readSeries = (prefix: string) =>
      Array.from({ length: 12 }, (_, month) => getNumber(`${prefix}_${String(month + 1).padStart(2, '0')}`));
    return { ...sample, highsF: readSeries('high_f'), lowsF: readSeries('low_f') };
  });
}

/** Returns the median elevation of `samples` if they show flat terrain, otherwise `null`. */
function getFlatTerrainElevationFt(samples: Neighbor<{ elevationFt: number }>[]): number | null {
  const elevationsFt = samples.map(({ item }) => item.elevationFt).sort((first, second) => first - second);
  const reliefFt = Math.max(...elevationsFt) - Math.min(...elevationsFt);
  if (elevationsFt.length < MIN_RELIEF_SAMPLE_COUNT || reliefFt > MAX_FLAT_RELIEF_FT) return null;
  return elevationsFt[Math.floor(elevationsFt.length / 2)] ?? null;
}

/**
 * Returns a function that estimates a site's monthly normals. The result is `null` outside the US, far from
 * every station, and where `elevationFt` is unknown and the terrain is not flat.
 */
export function createClimateEstimator(sourceDirectory: string): (site: ClimateSite) => Climate | null {
  const stations = readStations(sourceDirectory);
  const findStations = createStationFinder(stations);
  // Stations are mostly in valleys, so the relief also needs the elevations of campsites.
  const campsiteSamples = readElevationRows(sourceDirectory, 'point-samples.csv').map(({ sample }) => sample);
  const findSamples = createPointIndex([...stations, ...campsiteSamples], (sample) => sample);

  return (site) => {
    if (site.country !== 'US') return null;
    const elevationFt =
      site.elevationFt ?? getFlatTerrainElevationFt(findSamples(site, RELIEF_RADIUS_MI * METERS_PER_MILE));
    return elevationFt === null ? null : interpolateClimate(findStations(site), elevationFt);
  };
}
