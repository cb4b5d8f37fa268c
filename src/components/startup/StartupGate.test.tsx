import { screen } from '@testing-library/react-native';

import { buildSite } from '../../../test/builders';
import { createBundledData, createTestDependencies } from '../../../test/createTestDependencies';
import {
  getListedNames,
  launchApp,
  mountApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { TestMap } from '../../../test/TestMap';

const sites = [buildSite({ name: 'Juniper Flat' })];

afterEach(() => jest.restoreAllMocks());

it('shows the progress of the first import', async () => {
  const dependencies = await createTestDependencies({ sites });
  dependencies.bundledData.readText.mockReturnValue(new Promise(() => {}));
  mountApp(dependencies);
  expect(await screen.findByText('Welcome to Pinyon')).toBeOnTheScreen();
});

it('does not read the bundled sites on a later launch', async () => {
  const dependencies = await renderApp({ sites });
  dependencies.bundledData.readText.mockClear();
  await restartApp(dependencies);
  expect(dependencies.bundledData.readText).not.toHaveBeenCalledWith('sites.json');
});

it('opens after Retry when the first import failed', async () => {
  const dependencies = await createTestDependencies({ sites });
  jest
    .spyOn(dependencies.database, 'executeBatch')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  mountApp(dependencies);
  await pressButton('Retry');
  await openTab('List');
  expect(getListedNames()).toEqual(['Juniper Flat']);
});

it('offers the previous sites when an update is damaged', async () => {
  const dependencies = await renderApp({ sites });
  const bundledData = createBundledData({ sites, version: '2027.2.1' });
  bundledData.readText.mockResolvedValueOnce('[{"id":');
  screen.unmount();
  mountApp({ ...dependencies, bundledData });
  await pressButton('Use the sites I already have');
  await openTab('List');
  expect(getListedNames()).toEqual(['Juniper Flat']);
});

it('keeps newer stored sites when the bundle is older', async () => {
  const dependencies = await renderApp({ sites });
  await restartApp({
    ...dependencies,
    bundledData: createBundledData({ sites: [buildSite({ name: 'Older' })], version: '2026.1.1' }),
  });
  await openTab('List');
  expect(getListedNames()).toEqual(['Juniper Flat']);
});

it('asks for an update, and writes nothing, when the database is from a newer app', async () => {
  const dependencies = await createTestDependencies({ sites });
  await dependencies.database.executeBatch([{ sql: 'PRAGMA user_version = 99' }]);
  const executeBatch = jest.spyOn(dependencies.database, 'executeBatch');
  mountApp(dependencies);
  expect(await screen.findByText('Update Pinyon to continue')).toBeOnTheScreen();
  expect(executeBatch).not.toHaveBeenCalled();
});

it('opens with default settings when the stored ones are not JSON', async () => {
  const dependencies = await createTestDependencies({ sites });
  dependencies.keyValueStorage.getItem.mockResolvedValue('{"water":tr');
  await launchApp(dependencies);
  expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen();
});

it('says when a setting could not be saved', async () => {
  const { keyValueStorage } = await renderApp({ sites });
  keyValueStorage.setItem.mockRejectedValue(new Error('disk full'));
  await pressControl('checkbox', 'Water');
  expect(screen.getByText(/Couldn’t save that for next time/)).toBeOnTheScreen();
});

it('recovers from a render error in a screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapView = jest.fn(() => {
    throw new Error('render failure');
  });
  mountApp(await createTestDependencies({ sites, MapView }));
  await screen.findByText('Something went wrong');
  MapView.mockImplementation(TestMap);
  await pressButton('Back to the map');
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});
