import type { CustomWaypoint, Favorite } from './favorite';
import type { SiteSummary } from './site';
import { cleanText, truncateText } from './userText';

/** Anything that the Favorites tab lists. */
export type SavedPlace = Favorite | CustomWaypoint;

export const MAX_NAME_LENGTH = 100;

/** No site id starts with this. */
export const WAYPOINT_ID_PREFIX = 'spot:';

export function isFavorite(place: SavedPlace): place is Favorite {
  return 'siteId' in place;
}

export function getPlaceId(place: SavedPlace): string {
  return isFavorite(place) ? place.siteId : place.id;
}

export function createFavorite(
  { id, name, state, lat, lon }: Pick<SiteSummary, 'id' | 'name' | 'state' | 'lat' | 'lon'>,
  addedAt: string,
): Favorite {
  return { siteId: id, name, state, lat, lon, note: '', addedAt };
}

/** Returns `name` as one trimmed line of at most `MAX_NAME_LENGTH`. */
export function cleanName(name: string): string {
  return truncateText(cleanText(name).replace(/\s+/g, ' '), MAX_NAME_LENGTH).trimEnd();
}
