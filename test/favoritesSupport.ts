import { fireEvent, screen } from '@testing-library/react-native';

import { readSavedPlaces, writeSavedPlaces } from '../src/database/savedPlaceRepository';
import { migrateDatabase } from '../src/database/migrations';
import { buildSite } from './builders';
import { createTestDependencies } from './createTestDependencies';
import { flushUpdates, launchApp, openTab } from './renderApp';

export const EMPTY_MESSAGE = 'No favorites yet — tap the star on any site.';

/** Launches the app on the Favorites tab, with `places` already stored. */
export async function renderFavorites(places = [], sites = [buildSite()]) {
  const dependencies = await createTestDependencies({ sites, isOnline: false });
  await migrateDatabase(dependencies.database);
  await writeSavedPlaces(dependencies.database, places);
  await launchApp(dependencies);
  await openTab('Favorites');
  return dependencies;
}

export const readStoredPlaces = ({ database }) => readSavedPlaces(database);

/** Fails every write until the returned spy is restored. */
export const failWrites = ({ database }) =>
  jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));

export async function typeNote(note) {
  fireEvent.changeText(await screen.findByPlaceholderText(/Which pullout/), note);
  await flushUpdates();
}

/** Ends a swipe beyond the threshold. The gesture itself needs layout, so the end-to-end tests cover it. */
export async function swipeRow(name) {
  fireEvent(screen.getByText(name), 'swipeableWillOpen');
  await flushUpdates();
}
