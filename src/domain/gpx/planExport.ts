import { getPlaceId, isFavorite, type SavedPlace } from '../savedPlace';
import { MAX_FILE_BYTES, MAX_WAYPOINT_COUNT, type GpxWaypoint } from './gpxFormat';

/** Upper bounds: the markup of one waypoint or of the root element, and one character escaped as `&quot;`. */
const MAX_MARKUP_BYTES = 400;
const MAX_CHARACTER_BYTES = 6;

function createGpxWaypoint(place: SavedPlace): GpxWaypoint {
  const { name, lat, lon, note, addedAt } = place;
  return {
    name,
    lat,
    lon,
    note,
    addedAt,
    id: getPlaceId(place),
    ...(isFavorite(place) && { state: place.state }),
  };
}

/** Returns the waypoints of each file of an export. There are several only when one could exceed an import limit. */
export function planExport(places: readonly SavedPlace[]): GpxWaypoint[][] {
  const parts: GpxWaypoint[][] = [];
  let part: GpxWaypoint[] = [];
  let remainingBytes = 0;
  for (const place of places) {
    const textLength = getPlaceId(place).length + place.name.length + place.note.length;
    const maxBytes = MAX_MARKUP_BYTES + MAX_CHARACTER_BYTES * textLength;
    if (maxBytes > remainingBytes || part.length === MAX_WAYPOINT_COUNT) {
      part = [];
      parts.push(part);
      remainingBytes = MAX_FILE_BYTES - MAX_MARKUP_BYTES;
    }
    part.push(createGpxWaypoint(place));
    remainingBytes -= maxBytes;
  }
  return parts;
}
