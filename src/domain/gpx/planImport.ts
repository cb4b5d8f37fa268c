import { getPlaceId, isFavorite, type SavedPlace } from '../savedPlace';
import type { SiteSummary } from '../site';
import type { GpxWaypoint } from './gpxFormat';
import { joinNotes } from './joinNotes';
import { createWaypointMatcher } from './matchWaypoint';

/** The counts are of places, and each place is in exactly one. */
export interface ImportSummary {
  addedFavoriteCount: number;
  addedWaypointCount: number;
  updatedNoteCount: number;
  unchangedCount: number;
  /** The names of the places whose imported note did not fit. */
  cutNoteNames: string[];
}

interface ImportInput {
  waypoints: readonly GpxWaypoint[];
  sites: readonly SiteSummary[];
  savedPlaces: readonly SavedPlace[];
  /** ISO datetime. */
  importedAt: string;
}

/** Merges `waypoints` into `savedPlaces`, and returns the places that are new or changed. */
export function planImport({ waypoints, sites, savedPlaces, importedAt }: ImportInput): {
  changedPlaces: SavedPlace[];
  summary: ImportSummary;
} {
  const matchWaypoint = createWaypointMatcher(sites, savedPlaces, importedAt);
  const mergedPlacesById = new Map<string, SavedPlace>();
  const cutNoteNamesById = new Map<string, string>();
  for (const waypoint of waypoints) {
    const match = matchWaypoint(waypoint);
    const id = getPlaceId(match);
    const place = mergedPlacesById.get(id) ?? match;
    const { note, isCut } = joinNotes(place.note, waypoint.note);
    mergedPlacesById.set(id, { ...place, note });
    if (isCut) cutNoteNamesById.set(id, place.name);
  }

  const savedNotesById = new Map(savedPlaces.map((place) => [getPlaceId(place), place.note]));
  const changedPlaces = [...mergedPlacesById.values()].filter(
    (place) => place.note !== savedNotesById.get(getPlaceId(place)),
  );
  const addedPlaces = changedPlaces.filter((place) => !savedNotesById.has(getPlaceId(place)));
  const addedFavoriteCount = addedPlaces.filter(isFavorite).length;
  return {
    changedPlaces,
    summary: {
      addedFavoriteCount,
      addedWaypointCount: addedPlaces.length - addedFavoriteCount,
      updatedNoteCount: changedPlaces.length - addedPlaces.length,
      unchangedCount: mergedPlacesById.size - changedPlaces.length,
      cutNoteNames: [...cutNoteNamesById.values()],
    },
  };
}
