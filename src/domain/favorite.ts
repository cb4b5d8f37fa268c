import type { Coordinate } from './geo';

export const MAX_NOTE_LENGTH = 500;

/** Holds the site's name, state and coordinates so that it outlives the site. */
export interface Favorite extends Coordinate {
  siteId: string;
  name: string;
  state: string;
  note: string;
  /** ISO datetime. */
  addedAt: string;
}

/** A spot of the user's own. It is not a verified free site. */
export interface CustomWaypoint extends Coordinate {
  id: string;
  name: string;
  note: string;
  /** ISO datetime. */
  addedAt: string;
}
