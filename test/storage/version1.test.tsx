import { screen } from '@testing-library/react-native';

import { migrateDatabase } from '../../src/database/migrations';
import { loadSettings } from '../../src/store/settingsPersistence';
import { createStore } from '../../src/store/store';
import { createTestDatabase } from '../createTestDatabase';
import { createTestDependencies } from '../createTestDependencies';
import { launchApp, openSite, openTab } from '../renderApp';
import { VERSION_1_ROWS, VERSION_1_SCHEMA, VERSION_1_SETTINGS } from './version1';

async function createVersion1Dependencies() {
  const dependencies = await createTestDependencies();
  await dependencies.database.executeBatch([...VERSION_1_SCHEMA, ...VERSION_1_ROWS].map((sql) => ({ sql })));
  for (const [key, json] of Object.entries(VERSION_1_SETTINGS))
    await dependencies.keyValueStorage.setItem(key, json);
  return dependencies;
}

async function readMigratedSchema(database) {
  await migrateDatabase(database);
  const rows = await database.query('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name');
  return rows.map(({ sql }) => sql.replace(/\s/g, ''));
}

it('migrates to the same schema as a fresh install', async () => {
  const { database } = await createVersion1Dependencies();
  expect(await readMigratedSchema(database)).toEqual(await readMigratedSchema(await createTestDatabase()));
});

it.each([
  [0, /Sunset ledge.*Room for one van.*Jan 1[45], 2027/],
  [1, /Mill Creek Flat.*Windy after noon.*Jan 1[34], 2027/],
  [2, /Juniper Flat.*Shady pullout.*Jan 1[23], 2027/],
])('lists saved place %d with its note and date', async (rowIndex, expectedText) => {
  await launchApp(await createVersion1Dependencies());
  await openTab('Favorites');
  expect(screen.getAllByTestId('favorite-row')[rowIndex]).toHaveTextContent(expectedText);
});

it('opens a stored site', async () => {
  await launchApp(await createVersion1Dependencies());
  await openSite('Juniper Flat');
  expect(await screen.findByText('A small camping area.')).toBeOnTheScreen();
});

it('restores every setting', async () => {
  const store = createStore(await createVersion1Dependencies());
  await store.dispatch(loadSettings());
  const { settings, browse } = store.getState();
  expect(settings.filters).toMatchObject(JSON.parse(VERSION_1_SETTINGS.filters));
  expect(settings.preferences).toMatchObject(JSON.parse(VERSION_1_SETTINGS.preferences));
  expect(settings.restoredCamera).toEqual(JSON.parse(VERSION_1_SETTINGS.camera));
  expect(browse.chosenArea).toEqual(JSON.parse(VERSION_1_SETTINGS.chosenArea));
});
