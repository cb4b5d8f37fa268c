import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  /** Pressing the button dismisses the toast and dispatches `action`. */
  button?: { label: string; action: UnknownAction };
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, action: PayloadAction<Toast>) {
      state.current = action.payload;
    },
    toastDismissed(state) {
      state.current = null;
    },
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
