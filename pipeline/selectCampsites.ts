import type { Coordinate } from '../src/domain/geo';
import { classifyFee, getEvidenceType } from './classify/classifyFee';
import { findExclusion } from './classify/findExclusion';
import type { Jurisdiction } from './enrich/jurisdiction';
import { extractFacts, type PlaceFacts } from './extract/extractFacts';
import { choosePosition } from './join/choosePosition';
import { compareNames } from './join/compareNames';
import { getNameTokens } from './names/cleanName';
import { getPlaceName } from './names/nameSite';
import { createPointIndex } from './pointIndex';
import type { Dataset, ExclusionReason, Place, SourceRecord } from './sourceRecord';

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

const COINCIDENT_RADIUS_M = 5;
/** A fee or closed site this close may be the same place under another name. An undated tag gets the wider margin. */
const CONFLICT_RADIUS_M = { agency: 100, community: 200 };

/** A site known only from `SECONDARY_DATASETS`, this close to an agency site of its name, is a second pin for it. */
const NAMESAKE_RADIUS_M = 5000;
const SECONDARY_DATASETS: Dataset[] = [
  'osm',
  'blmFacilities',
  'ridbFacilities',
  'ridbSummaries',
  'usfsArchive',
  'blmAmenities',
];

function hasSignOfRoadAccess({ accessMode, accessSignals, allowsRvs }: PlaceFacts): boolean {
  if (accessMode !== null) return accessMode === 'drive' || accessMode === 'highClearance';
  // Mappers also tag roadside spots as backcountry, but not those that they close to vehicles.
  return accessSignals.has('nearRoad') && !(accessSignals.has('backcountry') && allowsRvs === false);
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

function isSecondary({ place }: Campsite): boolean {
  return place.every(({ dataset }) => SECONDARY_DATASETS.includes(dataset));
}

function isNamesake(first: Campsite, second: Campsite): boolean {
  if (first.name === null || second.name === null) return false;
  return ['same', 'similar'].includes(compareNames(getNameTokens(first.name), getNameTokens(second.name)));
}

/** Returns the checks of a candidate against its neighbours. */
function createConflictFinder(
  candidates: readonly Campsite[],
  droppedPlaces: readonly DroppedPlace[],
): (candidate: Campsite) => ExclusionReason | undefined {
  const findCandidates = createPointIndex(candidates, ({ position }) => position);
  const findUnavailable = createPointIndex(
    droppedPlaces
      .filter(({ reason }) => reason === 'charges a fee' || reason === 'closed')
      .flatMap(({ place }) => place),
    (record) => (record.dataset === 'blmAmenities' ? null : record.position),
  );
  return (candidate) => {
    const { position, feeEvidence } = candidate;
    // Of two separate places with the same coordinates at least one is misplaced, and nothing says which.
    if (findCandidates(position, COINCIDENT_RADIUS_M).length > 1) return 'bad coordinates';
    const isDuplicate =
      isSecondary(candidate) &&
      findCandidates(position, NAMESAKE_RADIUS_M).some(
        ({ item }) =>
          !isSecondary(item) && getEvidenceType(item.feeEvidence) === 'agency' && isNamesake(candidate, item),
      );
    if (isDuplicate) return 'duplicate of an agency site';
    const radiusM = CONFLICT_RADIUS_M[getEvidenceType(feeEvidence)];
    return findUnavailable(position, radiusM).length > 0 ? 'beside a fee or closed site' : undefined;
  };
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

  const findConflict = createConflictFinder(candidates, droppedPlaces);
  const campsites: Campsite[] = [];
  for (const candidate of candidates) {
    const reason = findConflict(candidate);
    if (reason) droppedPlaces.push({ place: candidate.place, reason });
    else campsites.push(candidate);
  }
  return { campsites, droppedPlaces };
}
