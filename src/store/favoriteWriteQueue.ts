import PQueue from 'p-queue';

import { writeSavedPlaces } from '../database/savedPlaceRepository';
import type { SavedPlace } from '../domain/savedPlace';
import type { SqlDatabase } from '../platform/sqlDatabase';
import { placesStored } from './favoritesSlice';
import type { AppThunk } from './store';

const queuesByDatabase = new WeakMap<SqlDatabase, PQueue>();

/** Runs `write` after every earlier one has settled, so that it reads the state that they left. */
export const enqueueWrite =
  <Result>(write: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> =>
  (dispatch, _getState, { database }) => {
    const queue = queuesByDatabase.get(database) ?? new PQueue({ concurrency: 1 });
    queuesByDatabase.set(database, queue);
    return queue.add(() => dispatch(write));
  };

/** Commits `places`, then shows them. Call it inside `enqueueWrite`. */
export const storePlaces =
  (places: readonly SavedPlace[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    if (places.length === 0) return;
    await writeSavedPlaces(database, places);
    dispatch(placesStored(places));
  };
