import { screen } from '@testing-library/react-native';

import appManifest from '../../app.json';
import { buildSite } from '../../test/builders';
import { openSite, openTab, pressButton, pressControl, renderApp, restartApp } from '../../test/renderApp';

async function openSettings() {
  const dependencies = await renderApp({ sites: [buildSite()] });
  await openTab('Settings');
  return dependencies;
}

async function clearCache() {
  await pressButton(/Clear cached online data/);
  await pressButton('Clear cache');
}

it.each([
  ['the data version and date', '2027.1.1 · Jan 10, 2027 · 1 site'],
  ['the privacy statement', 'No data is collected.'],
  ['the app version', `Pinyon ${appManifest.version}`],
])('shows %s', async (_subject, expectedText) => {
  await openSettings();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each(['Terrain', 'Kilometers', 'Dark'])('keeps the choice %s after a restart', async (name) => {
  const dependencies = await openSettings();
  await pressControl('radio', name);
  await restartApp(dependencies);
  await openTab('Settings');
  expect(screen.getByRole('radio', { name })).toBeChecked();
});

describe('clearing the cache', () => {
  it('clears nothing on Cancel', async () => {
    const { imageCache } = await openSettings();
    await pressButton(/Clear cached online data/);
    await pressButton('Cancel');
    expect(imageCache.clear).not.toHaveBeenCalled();
  });

  it('reports success', async () => {
    await openSettings();
    await clearCache();
    expect(await screen.findByText('Cached online data cleared')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    const { imageCache } = await openSettings();
    imageCache.clear.mockRejectedValue(new Error('Permission denied'));
    await clearCache();
    expect(await screen.findByText(/Couldn’t clear/)).toBeOnTheScreen();
  });

  it('fetches online data again and keeps the favorites', async () => {
    const dependencies = await renderApp({ sites: [buildSite()] });
    await openSite('Juniper Flat');
    await screen.findByText('Rim Trail');
    await pressButton('Add to favorites');
    await pressButton('Back');
    await openTab('Settings');
    await clearCache();

    await restartApp(dependencies);
    await openSite('Juniper Flat');
    await screen.findByText('Rim Trail');

    expect(dependencies.services.trails.fetchNearbyPlaces).toHaveBeenCalledTimes(2);
    expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
  });
});
