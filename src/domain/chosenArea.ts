import type { Coordinate } from './geo';
import type { ChosenArea } from './position';
import type { Town } from './town';

export function createTownArea({ name, state, lat, lon }: Town): ChosenArea {
  return { label: `${name}, ${state}`, lat, lon };
}

export function createPointArea({ lat, lon }: Coordinate): ChosenArea {
  return { label: `${lat.toFixed(3)}, ${lon.toFixed(3)}`, lat, lon };
}
