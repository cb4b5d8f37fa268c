import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportStep } from '../database/importSites';

export type StartupFailure = 'damagedBundle' | 'newerSchema' | 'storage';

export type StartupState =
  | { status: 'launching' }
  | { status: 'importing'; step: ImportStep; isUpdate: boolean }
  | { status: 'failed'; failure: StartupFailure; hasPreviousSites: boolean }
  | { status: 'ready' };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: (): StartupState => ({ status: 'launching' }),
  reducers: {
    startupChanged: (_state, action: PayloadAction<StartupState>) => action.payload,
  },
});

export const { startupChanged } = startupSlice.actions;
