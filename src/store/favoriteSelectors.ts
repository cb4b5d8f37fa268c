import { createSelector } from '@reduxjs/toolkit';

import type { SavedPlace } from '../domain/savedPlace';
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

/** Newest first, then by name. */
export const selectSavedPlaces = createSelector(
  [
    (state: RootState) => state.favorites.favoritesBySiteId,
    (state: RootState) => state.favorites.waypointsById,
  ],
  (favorites, waypoints): SavedPlace[] =>
    [...Object.values(favorites), ...Object.values(waypoints)].sort(comparePlaces),
);
