import { createSelector } from '@reduxjs/toolkit';

import { getPlaceId, type SavedPlace } from '../domain/savedPlace';
import { reuseEqualList } from './createBrowseSelector';
import type { RootState } from './store';

export function selectSavedPlace({ favorites }: RootState, id: string): SavedPlace | undefined {
  return favorites.favoritesBySiteId[id] ?? favorites.waypointsById[id];
}

/** The note as last typed, whether or not it is stored yet. */
export function selectNote(state: RootState, id: string): string {
  return state.favorites.noteDraftsById[id] ?? selectSavedPlace(state, id)?.note ?? '';
}

export function selectIsNoteUnsaved({ favorites }: RootState, id: string): boolean {
  return favorites.hasNoteWriteFailed && id in favorites.noteDraftsById;
}

function comparePlaces(first: SavedPlace, second: SavedPlace): number {
  if (first.addedAt !== second.addedAt) return first.addedAt < second.addedAt ? 1 : -1;
  return first.name === second.name ? 0 : first.name < second.name ? -1 : 1;
}

function listPlaces(
  favorites: Record<string, SavedPlace>,
  waypoints: Record<string, SavedPlace>,
): SavedPlace[] {
  return [...Object.values(favorites), ...Object.values(waypoints)];
}

/** Keeps its identity, and so its old notes, until the order can change. A keystroke then sorts nothing. */
const selectSortInput = createSelector(
  [
    (state: RootState) => state.favorites.favoritesBySiteId,
    (state: RootState) => state.favorites.waypointsById,
  ],
  listPlaces,
  reuseEqualList<SavedPlace>(
    (first, second) =>
      first === second || (getPlaceId(first) === getPlaceId(second) && comparePlaces(first, second) === 0),
  ),
);

/** Newest first, then by name. */
export const selectSavedPlaceIds = createSelector([selectSortInput], (places) =>
  [...places].sort(comparePlaces).map(getPlaceId),
);

export function getSavedPlaces(state: RootState): SavedPlace[] {
  return selectSavedPlaceIds(state).flatMap((id) => selectSavedPlace(state, id) ?? []);
}
