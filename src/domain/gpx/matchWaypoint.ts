import { foldWords } from '../foldText';
import { getDistanceMi, type Coordinate } from '../geo';
import { formatCoordinate } from '../labels';
import { cleanName, createFavorite, getPlaceId, WAYPOINT_ID_PREFIX, type SavedPlace } from '../savedPlace';
import type { SiteSummary } from '../site';
import { METERS_PER_MILE } from '../units';
import type { GpxWaypoint } from './gpxFormat';

const MATCH_RADIUS_MI = 100 / METERS_PER_MILE;
const MAX_ID_LENGTH = 200;

function getNameKey(name: string): string {
  return foldWords(name).join(' ');
}

/** Equal for the same name and position, so a waypoint from another app gets the same id on every import. */
function deriveWaypointId(place: Coordinate & { name: string }): string {
  return `${WAYPOINT_ID_PREFIX}${formatCoordinate(place)}, ${place.name}`;
}

/** Ids become object keys and are exported again, so a file's id must be a short, plain line. */
function isUsableId(id: string): boolean {
  return id.length <= MAX_ID_LENGTH && !(id in Object.prototype) && !/[\p{Cc}\ufffe\uffff]/u.test(id);
}

/**
 * Returns a function that gives the saved place that a waypoint stands for, or a new place without a note.
 * `importedAt` dates a new place when the waypoint has no time.
 */
export function createWaypointMatcher(
  sites: readonly SiteSummary[],
  savedPlaces: readonly SavedPlace[],
  importedAt: string,
): (waypoint: GpxWaypoint) => SavedPlace {
  const placesById = new Map(savedPlaces.map((place) => [getPlaceId(place), place]));
  const placesByDerivedId = new Map(savedPlaces.map((place) => [deriveWaypointId(place), place]));
  const sitesById = new Map(sites.map((site) => [site.id, site]));
  const sitesByName = new Map<string, SiteSummary[]>();
  for (const site of sites) {
    const nameKey = getNameKey(site.name);
    const namesakes = sitesByName.get(nameKey);
    if (namesakes) namesakes.push(site);
    else sitesByName.set(nameKey, [site]);
  }

  function findSiteByName(waypoint: GpxWaypoint): SiteSummary | undefined {
    return (sitesByName.get(getNameKey(waypoint.name)) ?? [])
      .filter((site) => getDistanceMi(site, waypoint) <= MATCH_RADIUS_MI)
      .sort((first, second) => getDistanceMi(first, waypoint) - getDistanceMi(second, waypoint))[0];
  }

  return (waypoint) => {
    const { lat, lon, state, addedAt = importedAt } = waypoint;
    const fields = { name: cleanName(waypoint.name) || 'Unnamed spot', lat, lon, note: '', addedAt };
    const id = waypoint.id !== undefined && isUsableId(waypoint.id) ? waypoint.id : '';

    const savedPlace = placesById.get(id);
    if (savedPlace) return savedPlace;
    if (id.startsWith(WAYPOINT_ID_PREFIX)) return { id, ...fields };

    const site = sitesById.get(id) ?? findSiteByName(waypoint);
    if (site) return placesById.get(site.id) ?? createFavorite(site, addedAt);
    if (id !== '' && state !== undefined && /^[A-Z]{2}$/.test(state)) return { siteId: id, state, ...fields };

    const derivedId = deriveWaypointId(fields);
    return placesById.get(derivedId) ?? placesByDerivedId.get(derivedId) ?? { id: derivedId, ...fields };
  };
}
