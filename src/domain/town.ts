import type { Coordinate } from './geo';

export interface Town extends Coordinate {
  name: string;
  /** Postal code of the state or province. */
  state: string;
  population: number;
}

/** One record of `towns.json`. */
export type TownRow = [name: string, state: string, lat: number, lon: number, population: number];

/** Returns the towns in file order, which is by descending population. */
export function parseTowns(json: string): Town[] {
  const rows = JSON.parse(json) as TownRow[];
  return rows.map(([name, state, lat, lon, population]) => ({ name, state, lat, lon, population }));
}
