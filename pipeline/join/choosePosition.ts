import type { Coordinate } from '../../src/domain/geo';
import { getDistanceM } from '../pointIndex';
import { type Dataset, type Place } from '../sourceRecord';

/** Surveyed campsite positions come first. The position on a web page often marks a whole area. */
const POSITION_PRECEDENCE: Dataset[] = [
  'osm',
  'blmPoints',
  'usfsInventory',
  'usfsOpportunities',
  'nps',
  'bc',
  'blmPages',
  'blmFacilities',
  'ridbFacilities',
];
const MAX_DISAGREEMENT_M = 2000;

function isPrecise({ lat, lon }: Coordinate): boolean {
  return [lat, lon].some((degrees) => Number(degrees.toFixed(2)) !== degrees);
}

/** Returns the position with the least total distance to the others, so the pin stands on a real pitch. */
function findMedoid(positions: Coordinate[]): Coordinate | undefined {
  const getSpread = (center: Coordinate) =>
    positions.reduce((sum, position) => sum + getDistanceM(center, position), 0);
  return [...positions].sort((first, second) => getSpread(first) - getSpread(second))[0];
}

/** Returns the pin position to five decimals, or null when the sources give none or contradict each other. */
export function choosePosition(place: Place): Coordinate | null {
  const [preferred = [], ...others] = POSITION_PRECEDENCE.map((dataset) =>
    place.flatMap((record) =>
      record.dataset === dataset && record.position && isPrecise(record.position) ? [record.position] : [],
    ),
  ).filter((positions) => positions.length > 0);

  const otherPositions = others.flat();
  const confirmed = preferred.filter(
    (position) =>
      others.length === 0 ||
      otherPositions.some((other) => getDistanceM(position, other) <= MAX_DISAGREEMENT_M),
  );
  const position = findMedoid(confirmed);
  return position ? { lat: Number(position.lat.toFixed(5)), lon: Number(position.lon.toFixed(5)) } : null;
}
