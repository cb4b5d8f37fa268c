import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CustomWaypoint, Favorite } from '../domain/favorite';
import { getPlaceId, isFavorite, type SavedPlace } from '../domain/savedPlace';

interface FavoritesState {
  /** This record and the next change only after the database has committed the change. */
  favoritesBySiteId: Record<string, Favorite>;
  waypointsById: Record<string, CustomWaypoint>;
  /** Typed notes that the database does not hold yet. */
  noteDraftsById: Record<string, string>;
  /** Whether the latest attempt to write the drafts failed. */
  hasNoteWriteFailed: boolean;
  /** Removed since launch, and kept so that they can be restored. */
  removedPlacesById: Record<string, SavedPlace>;
}

const initialState: FavoritesState = {
  favoritesBySiteId: {},
  waypointsById: {},
  noteDraftsById: {},
  hasNoteWriteFailed: false,
  removedPlacesById: {},
};

function discardDraft(state: FavoritesState, id: string): void {
  Reflect.deleteProperty(state.noteDraftsById, id);
  if (Object.keys(state.noteDraftsById).length === 0) state.hasNoteWriteFailed = false;
}

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState,
  reducers: {
    placesStored(state, { payload: places }: PayloadAction<readonly SavedPlace[]>) {
      const { favoritesBySiteId, waypointsById, noteDraftsById, removedPlacesById } = state;
      for (const place of places) {
        const id = getPlaceId(place);
        if (isFavorite(place)) favoritesBySiteId[id] = place;
        else waypointsById[id] = place;
        if (id in removedPlacesById) Reflect.deleteProperty(removedPlacesById, id);
        if (noteDraftsById[id] === place.note) discardDraft(state, id);
      }
    },
    placeRemoved(state, { payload: place }: PayloadAction<SavedPlace>) {
      const id = getPlaceId(place);
      Reflect.deleteProperty(isFavorite(place) ? state.favoritesBySiteId : state.waypointsById, id);
      state.removedPlacesById[id] = { ...place, note: state.noteDraftsById[id] ?? place.note };
      discardDraft(state, id);
    },
    noteTyped(state, { payload }: PayloadAction<{ id: string; note: string }>) {
      state.noteDraftsById[payload.id] = payload.note;
    },
    noteWriteFailed(state) {
      state.hasNoteWriteFailed = true;
    },
  },
});

export const { placesStored, placeRemoved, noteTyped, noteWriteFailed } = favoritesSlice.actions;
