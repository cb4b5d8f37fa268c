import type { Coordinate } from '../src/domain/geo';
import { classifyFee } from './classify/classifyFee';
import { findExclusion } from './classify/findExclusion';
import { groupBy } from './collections';
import type { Jurisdiction } from './enrich/jurisdiction';
import { extractFacts, type PlaceFacts } from './extract/extractFacts';
import { choosePosition } from './join/choosePosition';
import { getPlaceName } from './names/nameSite';
import type { ExclusionReason, Place, SourceRecord } from './sourceRecord';

/** A place that passed every rule. */
export interface Campsite extends Jurisdiction {
  place: Place;
  /** Null when the sources give no usable name. */
  name: string | null;
  position: Coordinate;
  feeEvidence: SourceRecord;
  facts: PlaceFacts;
}

export interface DroppedPlace {
  place: Place;
  reason: ExclusionReason;
}

export interface Selection {
  campsites: Campsite[];
  droppedPlaces: DroppedPlace[];
}

type LocateJurisdiction = (position: Coordinate, place: Place) => Jurisdiction | null;

function hasSignOfRoadAccess({ accessMode, accessSignals }: PlaceFacts): boolean {
  if (accessMode !== null) return accessMode === 'drive' || accessMode === 'highClearance';
  return accessSignals.has('nearRoad') && !accessSignals.has('backcountry');
}

function evaluatePlace(place: Place, locateJurisdiction: LocateJurisdiction): Campsite | ExclusionReason {
  const fee = classifyFee(place);
  if (fee.status !== 'free') return fee.status;
  const exclusion = findExclusion(place);
  if (exclusion) return exclusion;

  const position = choosePosition(place);
  const jurisdiction = position && locateJurisdiction(position, place);
  if (!position || !jurisdiction) return 'bad coordinates';

  const name = getPlaceName(place);
  const facts = extractFacts(place);
  if (name === null && !hasSignOfRoadAccess(facts)) return 'nameless without road access';
  return { place, name, position, ...jurisdiction, feeEvidence: fee.evidence, facts };
}

/** Separates the places that are free public campsites from the others, each with the first rule that it fails. */
export function selectCampsites(places: readonly Place[], locateJurisdiction: LocateJurisdiction): Selection {
  const candidates: Campsite[] = [];
  const droppedPlaces: DroppedPlace[] = [];
  for (const place of places) {
    const result = evaluatePlace(place, locateJurisdiction);
    if (typeof result === 'string') droppedPlaces.push({ place, reason: result });
    else candidates.push(result);
  }

  // Of two separate places with identical coordinates at least one is misplaced, and nothing says which.
  const groups = [...groupBy(candidates, ({ position }) => `${position.lat},${position.lon}`).values()];
  for (const { place } of groups.filter((group) => group.length > 1).flat()) {
    droppedPlaces.push({ place, reason: 'bad coordinates' });
  }
  return { campsites: groups.filter((group) => group.length === 1).flat(), droppedPlaces };
}
