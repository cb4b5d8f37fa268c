import { isInBounds, wrapLongitude, type Coordinate } from './geo';
import type { MapViewport } from './mapModel';
import { getWorldSize, padBounds, projectLatitude } from './mercator';
import type { Town } from './town';

export interface TownLabel extends Coordinate {
  key: string;
  name: string;
}

/** A label has a dot at the town and the name centered below it. In points. */
export const TOWN_LABEL_HEIGHT = 24;
export const TOWN_DOT_SIZE = 5;

const CHARACTER_WIDTH = 6.5;
const LABEL_GAP_X = 22;
const LABEL_GAP_Y = 40;
const MARKER_RADIUS = 20;
const VIEWPORT_MARGIN_POINTS = 16;

const MAX_LABEL_COUNT = 24;
/** Only this many of the largest towns in view compete for a label. */
const MAX_CANDIDATE_COUNT = 300;

interface Box {
  x: number;
  y: number;
  halfWidth: number;
  halfHeight: number;
}

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.y - second.y) < first.halfHeight + second.halfHeight &&
    Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth
  );
}

/**
 * Returns labels for the largest `towns` in `viewport` that are clear of each other and of `markers`.
 * `towns` must be sorted by descending population.
 */
export function selectTownLabels(
  towns: readonly Town[],
  { camera, bounds }: MapViewport,
  markers: readonly Coordinate[],
): TownLabel[] {
  const worldSize = getWorldSize(camera.zoom);
  const paddedBounds = padBounds(bounds, VIEWPORT_MARGIN_POINTS, camera.zoom);
  const createBox = (
    { lat, lon }: Coordinate,
    halfWidth: number,
    halfHeight: number,
    offsetY: number,
  ): Box => ({
    x: (wrapLongitude(lon - camera.lon) / 360) * worldSize,
    y: projectLatitude(lat) * worldSize + offsetY,
    halfWidth,
    halfHeight,
  });

  const occupiedBoxes = markers
    .filter((marker) => isInBounds(marker, paddedBounds))
    .map((marker) => createBox(marker, MARKER_RADIUS, MARKER_RADIUS, 0));
  const labels: TownLabel[] = [];
  let candidateCount = 0;
  for (const town of towns) {
    // The latitude test rejects most towns without a function call, which is slow on Hermes.
    if (town.lat < paddedBounds.south || town.lat > paddedBounds.north || !isInBounds(town, paddedBounds))
      continue;
    if (labels.length === MAX_LABEL_COUNT || ++candidateCount > MAX_CANDIDATE_COUNT) break;
    const box = createBox(
      town,
      (town.name.length * CHARACTER_WIDTH) / 2,
      TOWN_LABEL_HEIGHT / 2,
      (TOWN_LABEL_HEIGHT - TOWN_DOT_SIZE) / 2,
    );
    if (occupiedBoxes.some((occupiedBox) => doBoxesOverlap(occupiedBox, box))) continue;
    occupiedBoxes.push({
      ...box,
      halfWidth: box.halfWidth + LABEL_GAP_X,
      halfHeight: box.halfHeight + LABEL_GAP_Y,
    });
    labels.push({
      key: `${town.name}:${town.lat}:${town.lon}`,
      name: town.name,
      lat: town.lat,
      lon: town.lon,
    });
  }
  return labels;
}
