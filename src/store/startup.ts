import { DamagedBundleError, importSites, isImportNeeded } from '../database/importSites';
import { migrateDatabase, NewerSchemaError } from '../database/migrations';
import { readDataMeta, readSiteSummaries } from '../database/siteRepository';
import { parseOutlines } from '../domain/basemap';
import { parseTowns } from '../domain/town';
import { prepareSearch } from './browseSelectors';
import { outlinesLoaded, sitesLoaded, townsLoaded } from './catalogSlice';
import { loadFavorites } from './favoritePersistence';
import { refreshPermission } from './locationSlice';
import { loadSettings } from './settingsPersistence';
import { startupChanged, type StartupFailure } from './startupSlice';
import type { AppThunk } from './store';
import { toastShown } from './toastSlice';

function classifyStartupError(error: unknown): StartupFailure {
  if (error instanceof DamagedBundleError) return 'damagedBundle';
  return error instanceof NewerSchemaError ? 'newerSchema' : 'storage';
}

/** Opens the app on whatever sites the database holds. */
export const openStoredSites =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    try {
      const [sites, meta] = await Promise.all([
        readSiteSummaries(database),
        readDataMeta(database),
        dispatch(loadFavorites()),
      ]);
      dispatch(sitesLoaded({ sites, meta }));
      dispatch(startupChanged({ status: 'ready' }));
    } catch (error) {
      dispatch(
        startupChanged({ status: 'failed', failure: classifyStartupError(error), hasPreviousSites: false }),
      );
    }
  };

export const startApp =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database, bundledData }) => {
    dispatch(startupChanged({ status: 'launching' }));
    let hasPreviousSites = false;
    try {
      await Promise.all([dispatch(loadSettings()), dispatch(refreshPermission()), migrateDatabase(database)]);
      const storedMeta = await readDataMeta(database);
      hasPreviousSites = storedMeta !== null;
      if (isImportNeeded(bundledData.meta, storedMeta)) {
        await importSites(database, bundledData, (step) =>
          dispatch(startupChanged({ status: 'importing', step, isUpdate: hasPreviousSites })),
        );
      }
    } catch (error) {
      dispatch(startupChanged({ status: 'failed', failure: classifyStartupError(error), hasPreviousSites }));
      return;
    }
    await dispatch(openStoredSites());
  };

/** Loads the towns and outlines. It runs after the first screen is drawn, so it does not delay the launch. */
export const loadGeography =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { bundledData }) => {
    try {
      dispatch(outlinesLoaded(parseOutlines(await bundledData.readText('outlines.json'))));
      dispatch(townsLoaded(parseTowns(await bundledData.readText('towns.json'))));
      prepareSearch(getState());
    } catch {
      dispatch(toastShown({ message: 'Town names couldn’t be loaded. Updating Pinyon should fix this.' }));
    }
  };
