import type { Coordinate } from '../src/domain/geo';
import type { LandType, Publisher } from '../src/domain/site';

/** In order of precedence for names, positions and links. */
export const DATASETS = [
  'feeChecks',
  'usfsOpportunities',
  'usfsInventory',
  'nps',
  'blmPages',
  'blmPoints',
  'blmFacilities',
  'ridbFacilities',
  'bc',
  'osm',
  'ridbSummaries',
  'usfsArchive',
  'blmAmenities',
] as const;
export type Dataset = (typeof DATASETS)[number];

export type ExclusionReason =
  | 'charges a fee'
  | 'no evidence of being free'
  | 'not a campsite'
  | 'whole area or route'
  | 'day use only'
  | 'cabin or lookout'
  | 'group only'
  | 'private or youth camp'
  | 'event camp'
  | 'closed'
  | 'beside a fee or closed site'
  | 'duplicate of an agency site'
  | 'bad coordinates'
  | 'nameless without road access';

/**
 * `unconfirmedFree` needs a second source. `corroboratesFree` can only be that second source.
 * `likelyCharged` overrules everything except an agency's explicit statement.
 */
export type FeeClaim = 'free' | 'unconfirmedFree' | 'corroboratesFree' | 'likelyCharged' | 'charged';

/** `backcountry` means off the road network, by foot or by water. `possibleShore` leaves both open. */
export type AccessSignal =
  | 'boatOnly'
  | 'hikeOnly'
  | 'backcountry'
  | 'mentionsBoatAccess'
  | 'mentionsHikeAccess'
  | 'island'
  | 'possibleShore'
  | 'walkIn'
  | 'highClearance'
  | 'vehicleFacts'
  | 'roadDirections'
  | 'developedCampground'
  | 'nearRoad';

export type SiteKind =
  'horseCamp' | 'dispersed' | 'shelter' | 'campground' | 'campingArea' | 'recreationSite' | 'primitive';

/** An absent or `undefined` property means that the record does not say. */
export interface StatedFacts {
  water?: boolean;
  toilets?: boolean;
  bigRig?: boolean;
  rvs?: boolean;
  tent?: boolean;
  pets?: boolean;
  fire?: boolean;
  tables?: boolean;
  permitRequired?: boolean;
  maxVehicleLengthFt?: number;
  campsiteCount?: number;
  elevationFt?: number;
}

export interface RecordText {
  description?: string;
  rules?: string;
  directions?: string;
  fee?: string;
  water?: string;
  toilets?: string;
  season?: string;
  stayLimit?: string;
}

/** One record of any source, in the form that every stage after the readers consumes. */
export interface SourceRecord {
  /** Unique and stable across captures, such as `usfs:12345`. */
  key: string;
  /** Keys of records that this record cites as the same place. */
  references?: string[];
  dataset: Dataset;
  publisher: Publisher;
  capturedOn: string;
  url?: string;
  name?: string;
  position: Coordinate | null;
  /** Postal code of the state or province in which the record claims to be. */
  state?: string;
  landType?: LandType;
  /** The forest, park or recreation area. */
  areaName?: string;
  isNationalParkUnit?: boolean;
  /** False for a record that may describe a trail, a facility or a whole area. */
  isCampsite: boolean;
  kind?: SiteKind;
  /** The claim of a structured field. `text.fee` is classified separately. */
  feeFlag?: FeeClaim;
  exclusion?: ExclusionReason;
  accessSignals?: AccessSignal[];
  facts?: StatedFacts;
  text: RecordText;
}

/** The records of one physical place, in dataset precedence. */
export type Place = readonly SourceRecord[];

export function joinText(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join('\n');
}

export function getProse({ text }: SourceRecord): string {
  return joinText(text.description, text.rules);
}

/** False for the 2016 pages, which supply attributes but no status. */
export function isCurrent(record: SourceRecord): boolean {
  return record.dataset !== 'usfsArchive';
}
