import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Outlines } from '../domain/basemap';
import type { DataMeta, SiteSummary } from '../domain/site';
import type { Town } from '../domain/town';

interface CatalogState {
  sites: readonly SiteSummary[];
  meta: DataMeta | null;
  /** Empty until loaded, which happens after launch. */
  towns: readonly Town[];
  outlines: Outlines | null;
}

const initialState: CatalogState = { sites: [], meta: null, towns: [], outlines: null };

// A shallow freeze stops Immer from walking and freezing every element.
export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    sitesLoaded: (state, { payload }: PayloadAction<{ sites: SiteSummary[]; meta: DataMeta | null }>) => ({
      ...state,
      sites: Object.freeze(payload.sites),
      meta: payload.meta,
    }),
    townsLoaded: (state, { payload }: PayloadAction<Town[]>) => ({ ...state, towns: Object.freeze(payload) }),
    outlinesLoaded: (state, { payload }: PayloadAction<Outlines>) => ({
      ...state,
      outlines: Object.freeze(payload),
    }),
  },
});

export const { sitesLoaded, townsLoaded, outlinesLoaded } = catalogSlice.actions;
