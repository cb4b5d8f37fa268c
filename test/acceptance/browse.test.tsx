import { screen, within } from '@testing-library/react-native';

import { formatInteger } from '../../src/domain/units';
import { readRealSites } from '../createTestDependencies';
import {
  applyFilters,
  getListedNames,
  getListedSites,
  openFilters,
  openSite,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  toggleFilter,
} from '../renderApp';

const realSites = readRealSites();

async function filterByWaterAndBigRig() {
  await openFilters();
  await toggleFilter('Water');
  await toggleFilter('Big-rig friendly');
  await applyFilters();
}

it('check 1: first launch import', async () => {
  const { bundledData } = await renderApp({ isOnline: false });
  expect(screen.getAllByRole('button', { name: /^Cluster of/ }).length).toBeGreaterThan(0);

  await openTab('List');
  expect(realSites.length).toBeGreaterThanOrEqual(2100);
  expect(screen.getByText(`${formatInteger(realSites.length)} free sites`)).toBeOnTheScreen();

  await openTab('Settings');
  expect(screen.getByText(bundledData.meta.version, { exact: false })).toBeOnTheScreen();
});

it('check 3: amenity filters', async () => {
  const expectedIds = realSites.filter((site) => site.water && site.bigRig).map((site) => site.id);
  const dependencies = await renderApp();
  await openTab('List');
  await filterByWaterAndBigRig();

  expect(
    getListedSites()
      .map((site) => site.id)
      .sort(),
  ).toEqual(expectedIds);
  for (const row of screen.getAllByTestId('site-row')) {
    expect(within(row).getByRole('img', { name: 'Water' })).toBeOnTheScreen();
    expect(within(row).getByRole('img', { name: 'Big rig' })).toBeOnTheScreen();
  }

  await restartApp(dependencies);
  await openTab('List');
  expect(screen.getByRole('button', { name: 'Filters, 2 active' })).toBeOnTheScreen();
  expect(getListedSites()).toHaveLength(expectedIds.length);
});

it('check 4: reset filters', async () => {
  await renderApp();
  await openTab('List');
  await filterByWaterAndBigRig();

  await openFilters();
  await pressButton('Reset');
  await pressButton('Close');

  expect(getListedSites()).toHaveLength(realSites.length);
  expect(await screen.findByRole('button', { name: 'Filters' })).toBeOnTheScreen();
});

it('check 7: location denied', async () => {
  await renderApp({ permission: 'denied' });
  await openTab('List');
  expect(screen.getByRole('radio', { name: 'Name' })).toBeChecked();
  const initials = getListedNames()
    .map((name) => name[0].toUpperCase())
    .filter((initial) => /[A-Z]/.test(initial));
  expect(initials).toEqual([...initials].sort());

  await openFilters();
  expect(await screen.findByLabelText('Maximum distance')).toBeDisabled();
  await pressButton('Close');

  await openSite(realSites[0].name);
  expect(await screen.findByText('Enable location to see drive time')).toBeOnTheScreen();
});
