import { createAction, nanoid } from '@reduxjs/toolkit';

import { deleteSavedPlace, readSavedPlaces } from '../database/savedPlaceRepository';
import type { Coordinate } from '../domain/geo';
import { createFavorite, WAYPOINT_ID_PREFIX, type SavedPlace } from '../domain/savedPlace';
import { selectSitesById } from './browseSelectors';
import { selectIsNoteUnsaved, selectNote, selectSavedPlace } from './favoriteSelectors';
import { noteTyped, noteWriteFailed, placeRemoved, placesStored } from './favoritesSlice';
import { enqueueWrite, storePlaces } from './favoriteWriteQueue';
import type { AppStartListening, AppThunk, RootState } from './store';
import { toastDismissed, toastShown, type Toast } from './toastSlice';

export const STORAGE_HINT = 'Your phone may be out of space.';

const restoreRequested = createAction<string>('favorites/restoreRequested');
const noteRetryRequested = createAction<string>('favorites/noteRetryRequested');

export const loadFavorites =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    dispatch(placesStored(await readSavedPlaces(database)));
  };

function isUndoOffered(state: RootState, id: string): boolean {
  const action = state.toast.current?.button?.action;
  return restoreRequested.match(action) && action.payload === id;
}

/** Returns the saved place, or what starring `id` saves. Once Undo has expired, a site starts afresh. */
function getPlaceToSave(state: RootState, id: string): SavedPlace | undefined {
  const site = selectSitesById(state).get(id);
  return (
    selectSavedPlace(state, id) ??
    (site && !isUndoOffered(state, id)
      ? createFavorite(site, new Date().toISOString())
      : state.favorites.removedPlacesById[id])
  );
}

/** Returns the places that have a note draft, with the draft as their note. */
export function getDraftPlaces(state: RootState): SavedPlace[] {
  return Object.entries(state.favorites.noteDraftsById).flatMap(([id, note]) => {
    const place = getPlaceToSave(state, id);
    return place ? [{ ...place, note }] : [];
  });
}

const enqueueWriteOrReport =
  (write: AppThunk<Promise<void>>, failureToast: Toast): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(enqueueWrite(write)).catch(() => void dispatch(toastShown(failureToast)));

const addPlace =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const place = getPlaceToSave(getState(), id);
    if (!place) return;
    await dispatch(storePlaces([{ ...place, note: getState().favorites.noteDraftsById[id] ?? place.note }]));
    if (isUndoOffered(getState(), id)) dispatch(toastDismissed());
  };

const deletePlace =
  (id: string, shouldOfferUndo: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const place = selectSavedPlace(getState(), id);
    if (!place) return;
    await deleteSavedPlace(database, place);
    dispatch(placeRemoved(place));
    if (!shouldOfferUndo) return;
    dispatch(
      toastShown({
        message: `Removed ${place.name}`,
        button: { label: 'Undo', action: restoreRequested(id) },
      }),
    );
  };

export const toggleFavorite = (id: string) =>
  enqueueWriteOrReport(
    (dispatch, getState) => {
      const state = getState();
      if (!selectSavedPlace(state, id)) return dispatch(addPlace(id));
      // Starring again brings back everything but a note, or a place that the catalog lacks.
      return dispatch(deletePlace(id, selectNote(state, id) !== '' || !selectSitesById(state).has(id)));
    },
    { message: `Couldn’t change your favorites. ${STORAGE_HINT}` },
  );

export const removePlace = (id: string) =>
  enqueueWriteOrReport(deletePlace(id, true), { message: `Couldn’t remove that favorite. ${STORAGE_HINT}` });

const restorePlace = (id: string) =>
  enqueueWriteOrReport(
    async (dispatch, getState) => {
      const place = getState().favorites.removedPlacesById[id];
      if (place) await dispatch(storePlaces([place]));
    },
    {
      message: `Couldn’t bring that back. ${STORAGE_HINT}`,
      button: { label: 'Retry', action: restoreRequested(id) },
    },
  );

/** Writes every note draft, starring its site if needed. Call it inside `enqueueWrite`. */
export const writeNoteDrafts = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  for (const id of Object.keys(getState().favorites.noteDraftsById)) await dispatch(addPlace(id));
};

/** Keystrokes typed during a write share the next one. */
export const saveNoteDrafts = () =>
  enqueueWrite((dispatch) => dispatch(writeNoteDrafts()).catch(() => void dispatch(noteWriteFailed())));

export const editNote =
  (id: string, note: string): AppThunk<Promise<void>> =>
  (dispatch) => {
    dispatch(noteTyped({ id, note }));
    return dispatch(saveNoteDrafts());
  };

/** Retries the drafts when the note field of `id`, which shows a failure itself, is no longer on screen. */
export const saveNoteOrReport =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(saveNoteDrafts());
    if (!selectIsNoteUnsaved(getState(), id)) return;
    const button = { label: 'Retry', action: noteRetryRequested(id) };
    dispatch(toastShown({ message: `Your note isn’t saved yet. ${STORAGE_HINT}`, button }));
  };

/** Resolves to the new waypoint's id, and rejects when the write fails. */
export const addWaypoint = ({ lat, lon }: Coordinate, name: string) =>
  enqueueWrite(async (dispatch) => {
    const id = WAYPOINT_ID_PREFIX + nanoid();
    await dispatch(storePlaces([{ id, name, lat, lon, note: '', addedAt: new Date().toISOString() }]));
    return id;
  });

/** Rejects when the write fails. */
export const renameWaypoint = (id: string, name: string) =>
  enqueueWrite(async (dispatch, getState) => {
    const waypoint = getState().favorites.waypointsById[id];
    if (waypoint) await dispatch(storePlaces([{ ...waypoint, name }]));
  });

export function addFavoriteListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: restoreRequested,
    effect: ({ payload: id }, { dispatch }) => dispatch(restorePlace(id)),
  });
  startListening({
    actionCreator: noteRetryRequested,
    effect: ({ payload: id }, { dispatch }) => dispatch(saveNoteOrReport(id)),
  });
}
