import type { Coordinate } from './geo';

export type LocationPermission = 'notRequested' | 'granted' | 'denied';

export interface Position extends Coordinate {
  accuracyM: number;
}

/** A point that the user chose as the origin of distances, in place of the current position. */
export interface ChosenArea extends Coordinate {
  /** For example "Moab, UT". */
  label: string;
}

const APPROXIMATE_ACCURACY_M = 1000;

export function isApproximate(position: Position): boolean {
  return position.accuracyM >= APPROXIMATE_ACCURACY_M;
}
