import type { Coordinate } from './geo';

/** What the online sections need of a site, a removed favorite or a custom waypoint. */
export interface OnlineSite extends Coordinate {
  id: string;
  elevationFt: number | null;
  /** IANA time zone name; `null` selects the device's time zone. */
  timeZone: string | null;
}
