import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { browseSlice } from './browseSlice';
import { catalogSlice } from './catalogSlice';
import { connectivitySlice } from './connectivitySlice';
import type { AppDependencies } from './dependencies';
import { addFavoriteListeners } from './favoritePersistence';
import { favoritesSlice } from './favoritesSlice';
import { locationSlice } from './locationSlice';
import { onlineApi } from './onlineApi';
import { addSettingsListeners } from './settingsPersistence';
import { settingsSlice } from './settingsSlice';
import { startupSlice } from './startupSlice';
import { toastSlice } from './toastSlice';

const rootReducer = combineReducers({
  browse: browseSlice.reducer,
  catalog: catalogSlice.reducer,
  connectivity: connectivitySlice.reducer,
  favorites: favoritesSlice.reducer,
  location: locationSlice.reducer,
  settings: settingsSlice.reducer,
  startup: startupSlice.reducer,
  toast: toastSlice.reducer,
  [onlineApi.reducerPath]: onlineApi.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppDependencies, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, AppDependencies>;

export function createStore(dependencies: AppDependencies) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, AppDependencies>({
    extra: dependencies,
  });
  addSettingsListeners(listeners.startListening);
  addFavoriteListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The development checks would walk every site and town on each action.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(onlineApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
