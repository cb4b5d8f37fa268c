import type { CompassPoint } from '../../src/domain/geo';
import type { NearestTown } from '../../src/domain/site';
import type { Place, SourceRecord } from '../sourceRecord';
import { cleanName, getNameTokens, removePitchNumber } from './cleanName';

const MAX_NAMING_TOWN_DISTANCE_MI = 20;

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

/** Returns the name that the records give the place, or null when they give none or a generic one. */
export function getPlaceName(place: Place): string | null {
  const namedRecords = place.filter(hasProperName);
  const record = namedRecords.find(({ name = '' }) => name !== name.toUpperCase()) ?? namedRecords[0];
  if (!record) return null;

  const name = cleanName(record.name ?? '');
  if (record.dataset === 'bc') return /\b(?:camp|site|recreation)/i.test(name) ? name : `${name} Recreation Site`;
  const hasSeveralPitches = new Set(place.filter(({ dataset }) => dataset === record.dataset).map(({ key }) => key)).size > 1;
  if (hasSeveralPitches) return removePitchNumber(name).replace(/\b(Campsite|Site)$/, '$1s');
  return record.dataset === 'blmPoints' ? removePitchNumber(name) : name;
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
