import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_FILTERS, type FilterSettings } from '../domain/filterSettings';
import type { MapCamera } from '../domain/mapModel';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { Amenity } from '../domain/site';
import type { StoredSettings } from '../domain/storedSettings';

interface SettingsState {
  filters: FilterSettings;
  preferences: Preferences;
  /** Where the map was left in the previous launch. */
  restoredCamera: MapCamera | null;
}

const initialState: SettingsState = {
  filters: DEFAULT_FILTERS,
  preferences: DEFAULT_PREFERENCES,
  restoredCamera: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded(_state, { payload }: PayloadAction<StoredSettings>) {
      return { filters: payload.filters, preferences: payload.preferences, restoredCamera: payload.camera };
    },
    filtersApplied(state, action: PayloadAction<FilterSettings>) {
      state.filters = action.payload;
    },
    filtersReset(state) {
      state.filters = DEFAULT_FILTERS;
    },
    amenityFilterToggled(state, { payload: amenity }: PayloadAction<Amenity>) {
      state.filters[amenity] = !state.filters[amenity];
    },
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state.preferences, action.payload);
    },
  },
});

export const { settingsLoaded, filtersApplied, filtersReset, amenityFilterToggled, preferencesChanged } =
  settingsSlice.actions;
