import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDistanceMi, type Coordinate } from '../domain/geo';
import type { LocationPermission, Position } from '../domain/position';
import type { PositionResult } from '../platform/location';
import type { AppThunk } from './store';

const ANCHOR_TOLERANCE_MI = 0.1;

interface LocationState {
  permission: LocationPermission;
  status: 'idle' | 'locating' | 'unavailable';
  position: Position | null;
  /** The position that distances are measured from. It ignores small movements, so lists stay still. */
  anchor: Coordinate | null;
}

const initialState: LocationState = {
  permission: 'notRequested',
  status: 'idle',
  position: null,
  anchor: null,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    permissionChanged(state, { payload: permission }: PayloadAction<LocationPermission>) {
      return permission === 'granted' ? { ...state, permission } : { ...initialState, permission };
    },
    locatingStarted(state) {
      state.status = 'locating';
    },
    /** Keeps the anchor until the next result, so the list does not reorder while it waits for a fix. */
    positionExpired(state) {
      state.position = null;
    },
    positionReceived(state, { payload: result }: PayloadAction<PositionResult>): LocationState {
      if (result.status === 'denied') return { ...initialState, permission: 'denied' };
      if (state.permission !== 'granted') return state;
      if (result.status === 'unavailable') {
        return { ...state, status: 'unavailable', anchor: state.position === null ? null : state.anchor };
      }

      const { position } = result;
      const hasMoved = state.anchor === null || getDistanceMi(state.anchor, position) > ANCHOR_TOLERANCE_MI;
      const anchor = hasMoved ? { lat: position.lat, lon: position.lon } : state.anchor;
      return { ...state, status: 'idle', position, anchor };
    },
  },
});

export const { permissionChanged, locatingStarted, positionExpired, positionReceived } =
  locationSlice.actions;

/** Reads the permission without showing the system prompt. */
export const refreshPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { location }) => {
    dispatch(permissionChanged(await location.getPermission()));
  };

/** Asks for permission if necessary, then for one fix. Resolves to `null` when either is refused. */
export const requestLocation =
  (): AppThunk<Promise<Position | null>> =>
  async (dispatch, getState, { location }) => {
    if (getState().location.permission !== 'granted') {
      const permission = await location.requestPermission();
      dispatch(permissionChanged(permission));
      if (permission !== 'granted') return null;
    }
    dispatch(locatingStarted());
    const result = await location.getPosition();
    dispatch(positionReceived(result));
    return result.status === 'fixed' ? result.position : null;
  };
