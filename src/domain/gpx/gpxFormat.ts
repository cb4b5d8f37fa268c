import type { Coordinate } from '../geo';
import { formatInteger } from '../units';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_WAYPOINT_COUNT = 10_000;

export interface GpxWaypoint extends Coordinate {
  name: string;
  note: string;
  /** ISO datetime. */
  addedAt?: string;
  /** A site id or a custom waypoint id. Only Pinyon's exports have one. */
  id?: string;
  /** The postal code of an exported favorite's state. */
  state?: string;
}

/** A refusal of a file. Its message is written for the user. */
export class GpxError extends Error {}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new GpxError(
      'This file is over the 10 MB limit. Export it again without tracks, or in smaller parts.',
    );
  }
}

export function checkWaypointCount(count: number): void {
  if (count > MAX_WAYPOINT_COUNT) {
    throw new GpxError(
      `This file has ${formatInteger(count)} waypoints, and the limit is ${formatInteger(MAX_WAYPOINT_COUNT)}. Export it again in smaller parts.`,
    );
  }
}
