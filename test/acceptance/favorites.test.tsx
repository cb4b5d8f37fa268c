import { fireEvent, screen } from '@testing-library/react-native';

import { formatCount } from '../../src/domain/units';
import { createBundledData, findUniquelyNamedSite, readRealSites } from '../createTestDependencies';
import { EMPTY_MESSAGE, swipeRow, typeNote } from '../favoritesSupport';
import { openSite, openTab, pressButton, renderApp, restartApp } from '../renderApp';

const SITES = readRealSites();
const SITE = findUniquelyNamedSite((site) => /^[\w ]+$/.test(site.name));

async function saveFavorite(note) {
  await openSite(SITE.name);
  await pressButton('Add to favorites');
  await typeNote(note);
  await pressButton('Back');
}

it('check 5: favorite with note', async () => {
  await renderApp({ isOnline: false });
  await openTab('Favorites');
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();

  await saveFavorite('shady pullout');

  await openTab('Map');
  fireEvent(screen.getByTestId('map'), 'pan', { lat: SITE.lat, lon: SITE.lon, zoom: 5 });
  expect(await screen.findByRole('button', { name: `${SITE.name}, favorite` })).toBeOnTheScreen();

  await openTab('Favorites');
  expect(screen.getByRole('button', { name: new RegExp(SITE.name) })).toHaveTextContent(/shady pullout/);

  await swipeRow(SITE.name);
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

it('check 12: data update keeps favorites', async () => {
  const dependencies = await renderApp({ isOnline: false });
  await saveFavorite('shady pullout');

  const sites = [...SITES, { ...SITE, id: 'added-site', name: 'Added Site' }];
  await restartApp({ ...dependencies, bundledData: createBundledData({ sites, version: '9999.1.1' }) });

  await openTab('List');
  expect(screen.getByText(formatCount(sites.length, 'free site'), { exact: false })).toBeOnTheScreen();
  await openTab('Favorites');
  expect(screen.getByRole('button', { name: new RegExp(SITE.name) })).toHaveTextContent(/shady pullout/);
  expect(screen.queryByText(/no longer in database/)).toBeNull();
});
