import type { CompassPoint } from '../../src/domain/geo';
import type { NearestTown } from '../../src/domain/site';
import type { Dataset, Place, SourceRecord } from '../sourceRecord';
import { CAMP_NAME, cleanName, getNameTokens, removePitchNumber } from './cleanName';

const MAX_NAMING_TOWN_DISTANCE_MI = 20;

const UNPREFERRED_NAME_DATASETS: Dataset[] = ['osm', 'usfsArchive'];

/** Datasets of map points, whose names are often only a landmark: "Marmot Bar", "Falls". */
const POINT_DATASETS: Dataset[] = ['osm', 'blmPoints'];
const FACILITY_NOUN =
  /camp|\b(?:(?:tent)?sites?|areas?|park|parc|shelters?|lean-tos?|trailhead|access|wayside|reserve|halte|bivouac|RV|WMA)\b/i;

const REDUNDANT_NOUN = /(?<=Campground|Site \d+) Campsites?$/;

const DIRECTION_NAMES: Record<CompassPoint, string> = {
  N: 'north',
  NE: 'northeast',
  E: 'east',
  SE: 'southeast',
  S: 'south',
  SW: 'southwest',
  W: 'west',
  NW: 'northwest',
};

export function hasProperName(record: SourceRecord): boolean {
  return getNameTokens(record.name).length > 0;
}

/** Returns `name` with `noun` before any trailing number, unless it already says what the place is. */
function addFacilityNoun(name: string, noun: string): string {
  return FACILITY_NOUN.test(name) ? name : name.replace(/(?: #?\d+)?$/, (number) => ` ${noun}${number}`);
}

function removeRedundantNumber(name: string, dataset: Dataset, hasSeveralPitches: boolean): string {
  if (hasSeveralPitches) return removePitchNumber(name).replace(/(?<!\d )\b(Campsite|Site)$/, '$1s');
  // Other numbers stay: they tell apart sites that are miles from each other.
  return dataset === 'blmPoints' || /\b1$/.test(name) ? removePitchNumber(name) : name;
}

/** Returns the name that the records give the place, or null when they give none or a generic one. */
export function getPlaceName(place: Place): string | null {
  const namedRecords = place.filter(hasProperName);
  const mixedCaseRecords = namedRecords.filter(({ name = '' }) => name !== name.toUpperCase());
  // "Elk Flat Campground" from a second agency record reads better than "Elk Flat Trail" from the first.
  const record =
    mixedCaseRecords.find(
      ({ dataset, name = '' }) =>
        dataset === 'bc' || (!UNPREFERRED_NAME_DATASETS.includes(dataset) && CAMP_NAME.test(name)),
    ) ??
    mixedCaseRecords[0] ??
    namedRecords[0];
  if (!record) {
    // A Forest Service page title is a real name even when it looks generic, such as "Camp 32".
    const pageTitle = place.find(({ dataset }) => dataset === 'usfsOpportunities')?.name;
    return pageTitle === undefined ? null : cleanName(pageTitle);
  }

  const name = cleanName(record.name ?? '');
  if (record.dataset === 'bc')
    return /\b(?:campground|camp$|(?:camp)?site|recreation)/i.test(name) ? name : `${name} Recreation Site`;
  const hasSeveralPitches =
    new Set(place.filter(({ dataset }) => dataset === record.dataset).map(({ key }) => key)).size > 1;
  const shortName = removeRedundantNumber(name, record.dataset, hasSeveralPitches).replace(
    REDUNDANT_NOUN,
    '',
  );
  return POINT_DATASETS.includes(record.dataset)
    ? addFacilityNoun(shortName, hasSeveralPitches ? 'Campsites' : 'Campsite')
    : shortName;
}

/** Returns a phrase such as "northwest of Moab". */
export function describeTownDirection({ name, bearing, distanceMi }: NearestTown): string {
  return distanceMi < 2 ? `near ${name}` : `${DIRECTION_NAMES[bearing]} of ${name}`;
}

/** Names a nameless site from its nearest town, or from its forest when the town is far away. */
export function generateName(areaName: string | null, town: NearestTown | null): string {
  if (town && (areaName === null || town.distanceMi <= MAX_NAMING_TOWN_DISTANCE_MI)) {
    return `Campsite ${describeTownDirection(town)}`;
  }
  return areaName ? `Campsite in ${areaName}` : 'Remote campsite';
}
