import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Bounds } from '../domain/geo';
import type { MapViewport } from '../domain/mapModel';
import type { ChosenArea } from '../domain/position';
import { settingsLoaded } from './settingsSlice';

interface BrowseState {
  searchText: string;
  chosenArea: ChosenArea | null;
  /** Limits the list to the sites that were in view on the map. */
  listBounds: Bounds | null;
  viewport: MapViewport | null;
  /** The id of the site or custom waypoint whose pin is selected. */
  selectedId: string | null;
}

const initialState: BrowseState = {
  searchText: '',
  chosenArea: null,
  listBounds: null,
  viewport: null,
  selectedId: null,
};

export const browseSlice = createSlice({
  name: 'browse',
  initialState,
  reducers: {
    searchTextChanged(state, action: PayloadAction<string>) {
      state.searchText = action.payload;
      state.listBounds = null;
    },
    areaChosen(state, action: PayloadAction<ChosenArea>) {
      state.chosenArea = action.payload;
      state.searchText = '';
      state.listBounds = null;
      state.selectedId = null;
    },
    areaCleared(state) {
      state.chosenArea = null;
    },
    viewportChanged(state, action: PayloadAction<MapViewport>) {
      state.viewport = action.payload;
    },
    listLimitedToViewport(state) {
      state.listBounds = state.viewport?.bounds ?? null;
    },
    listBoundsCleared(state) {
      state.listBounds = null;
    },
    pinSelected(state, action: PayloadAction<string | null>) {
      state.selectedId = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(settingsLoaded, (state, action) => {
      state.chosenArea = action.payload.chosenArea;
    });
  },
});

export const {
  searchTextChanged,
  areaChosen,
  areaCleared,
  viewportChanged,
  listLimitedToViewport,
  listBoundsCleared,
  pinSelected,
} = browseSlice.actions;
