import { join } from 'node:path';

import * as z from 'zod';

import type { Coordinate } from '../../src/domain/geo';
import { readJsonLines } from '../readers/readJsonLines';
import type { Place } from '../sourceRecord';
import { createPolygonIndex } from './polygonIndex';

export interface Jurisdiction {
  state: string;
  country: string;
}

const CANADIAN_PROVINCES = new Set('AB BC MB NB NL NS NT NU ON PE QC SK YT'.split(' '));

export function getCountry(state: string): string {
  return CANADIAN_PROVINCES.has(state) ? 'CA' : 'US';
}

const ringsSchema = z.array(z.array(z.array(z.number())));
const stateSchema = z.object({
  STUSAB: z.string(),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
  ]),
});

/** The locator returns null for a position that is in no US state and whose records name no Canadian province. */
export function createJurisdictionLocator(
  sourceDirectory: string,
): (position: Coordinate, place: Place) => Jurisdiction | null {
  const states = readJsonLines(join(sourceDirectory, 'federal/census_state_boundaries.jsonl'), stateSchema);
  const findState = createPolygonIndex(states.map(({ STUSAB, geometry }) => ({ geometry, value: STUSAB })));

  return (position, place) => {
    const state = findState(position);
    if (state) return { state, country: 'US' };
    const province = place.find((record) => CANADIAN_PROVINCES.has(record.state ?? ''))?.state;
    return province ? { state: province, country: 'CA' } : null;
  };
}
