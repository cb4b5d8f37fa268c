import { isInBounds, wrapLongitude, type Coordinate } from './geo';
import type { MapViewport } from './mapModel';
import { getWorldSize, padBounds, projectLatitude } from './mercator';
import type { Town } from './town';

export interface TownLabel extends Coordinate {
  key: string;
  name: string;
  /** The name is below the dot unless a marker would cover it there. */
  isNameAbove: boolean;
}

/** A label has a dot at the town and the name centered below or above it. In points. */
export const TOWN_LABEL_HEIGHT = 24;
export const TOWN_DOT_SIZE = 5;

const CHARACTER_WIDTH = 6.5;
const NAME_HEIGHT = 12;
/** From the center of the dot to the center of the name. */
const NAME_OFFSET = 13.5;
const LABEL_GAP_X = 22;
const LABEL_GAP_Y = 52;
const MARKER_RADIUS = 17;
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

function overlapsAny(boxes: Box[], { x, y, halfWidth, halfHeight }: Box): boolean {
  return boxes.some(
    (box) =>
      Math.abs(box.y - y) < box.halfHeight + halfHeight && Math.abs(box.x - x) < box.halfWidth + halfWidth,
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
  const createBox = ({ lat, lon }: Coordinate, halfWidth: number, halfHeight: number): Box => ({
    x: (wrapLongitude(lon - camera.lon) / 360) * worldSize,
    y: projectLatitude(lat) * worldSize,
    halfWidth,
    halfHeight,
  });

  const markerBoxes = markers
    .filter((marker) => isInBounds(marker, paddedBounds))
    .map((marker) => createBox(marker, MARKER_RADIUS, MARKER_RADIUS));
  const labelBoxes: Box[] = [];
  const labels: TownLabel[] = [];
  let candidateCount = 0;
  for (const town of towns) {
    // The latitude test rejects most towns without a function call, which is slow on Hermes.
    if (town.lat < paddedBounds.south || town.lat > paddedBounds.north || !isInBounds(town, paddedBounds))
      continue;
    if (labels.length === MAX_LABEL_COUNT || ++candidateCount > MAX_CANDIDATE_COUNT) break;
    const box = createBox(town, (town.name.length * CHARACTER_WIDTH) / 2, NAME_HEIGHT / 2);
    if (overlapsAny(labelBoxes, box)) continue;
    const nameOffset = [NAME_OFFSET, -NAME_OFFSET].find(
      (offset) => !overlapsAny(markerBoxes, { ...box, y: box.y + offset }),
    );
    if (nameOffset === undefined) continue;
    labelBoxes.push({
      ...box,
      halfWidth: box.halfWidth + LABEL_GAP_X,
      halfHeight: box.halfHeight + LABEL_GAP_Y,
    });
    const { name, lat, lon } = town;
    labels.push({ key: `${name}:${lat}:${lon}`, name, lat, lon, isNameAbove: nameOffset < 0 });
  }
  return labels;
}
