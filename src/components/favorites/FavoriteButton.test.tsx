import { screen } from '@testing-library/react-native';

import { buildFavorite, buildSite } from '../../../test/builders';
import { failWrites, readStoredPlaces, renderFavorites } from '../../../test/favoritesSupport';
import { openSite, pressButton } from '../../../test/renderApp';

const GONE_FAVORITE = buildFavorite({ siteId: 'gone', name: 'Mill Creek Flat' });
const OWN_SPOT = {
  id: 'spot:a',
  name: 'Sunset ledge',
  lat: 38.6,
  lon: -109.7,
  note: 'Windy',
  addedAt: '2026-04-02T18:00:00.000Z',
};

async function unstarPlace(place) {
  const dependencies = await renderFavorites([place]);
  await pressButton(new RegExp(place.name));
  await pressButton('Remove from favorites');
  expect(await readStoredPlaces(dependencies)).toEqual([]);
  return dependencies;
}

describe.each([
  ['a site with a note', buildFavorite({ note: 'Shady' })],
  ['a favorite whose site is gone', GONE_FAVORITE],
  ['a custom waypoint', OWN_SPOT],
])('after un-starring %s', (_kind, place) => {
  it.each(['Undo', 'Add to favorites'])('"%s" restores it with its note and date', async (label) => {
    const dependencies = await unstarPlace(place);
    await pressButton(label);
    expect(await readStoredPlaces(dependencies)).toEqual([place]);
  });
});

it('un-stars a site without a note silently', async () => {
  await unstarPlace(buildFavorite());
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('stays un-starred and says why when the write fails', async () => {
  failWrites(await renderFavorites());
  await openSite(buildSite().name);
  await pressButton('Add to favorites');

  expect(screen.getByText(/Couldn’t change your favorites/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
});
