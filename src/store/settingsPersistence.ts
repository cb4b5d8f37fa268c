import { isAnyOf } from '@reduxjs/toolkit';

import { parseStoredSettings, type StoredSettings } from '../domain/storedSettings';
import type { KeyValueStorage } from '../platform/storage';
import { areaChosen, areaCleared, viewportChanged } from './browseSlice';
import { STORAGE_HINT } from './favoritePersistence';
import {
  amenityFilterToggled,
  filtersApplied,
  filtersReset,
  preferencesChanged,
  settingsLoaded,
} from './settingsSlice';
import type { AppStartListening, AppThunk } from './store';
import { toastShown } from './toastSlice';

/** Resolves to `null` for a value that is missing, unreadable or not JSON. */
function readSetting(storage: KeyValueStorage, key: keyof StoredSettings): Promise<unknown> {
  return storage
    .getItem(key)
    .then((json): unknown => JSON.parse(json ?? 'null'))
    .catch(() => null);
}

export const loadSettings =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { keyValueStorage }) => {
    const [filters, preferences, chosenArea, camera] = await Promise.all([
      readSetting(keyValueStorage, 'filters'),
      readSetting(keyValueStorage, 'preferences'),
      readSetting(keyValueStorage, 'chosenArea'),
      readSetting(keyValueStorage, 'camera'),
    ]);
    dispatch(settingsLoaded(parseStoredSettings({ filters, preferences, chosenArea, camera })));
  };

const saveSetting =
  <Key extends keyof StoredSettings>(key: Key, value: StoredSettings[Key]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { keyValueStorage }) => {
    try {
      await keyValueStorage.setItem(key, JSON.stringify(value));
    } catch {
      // The camera is saved after every pan and is not a choice of the user's, so its failure is not reported.
      if (key === 'camera') return;
      dispatch(toastShown({ message: `Couldn’t save that for next time. ${STORAGE_HINT}` }));
    }
  };

export function addSettingsListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(filtersApplied, filtersReset, amenityFilterToggled),
    effect: (_action, { dispatch, getState }) =>
      dispatch(saveSetting('filters', getState().settings.filters)),
  });
  startListening({
    actionCreator: preferencesChanged,
    effect: (_action, { dispatch, getState }) =>
      dispatch(saveSetting('preferences', getState().settings.preferences)),
  });
  startListening({
    matcher: isAnyOf(areaChosen, areaCleared),
    effect: (_action, { dispatch, getState }) =>
      dispatch(saveSetting('chosenArea', getState().browse.chosenArea)),
  });
  startListening({
    actionCreator: viewportChanged,
    effect: (action, { dispatch }) => dispatch(saveSetting('camera', action.payload.camera)),
  });
}
