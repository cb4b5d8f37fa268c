import { fireEvent, screen } from '@testing-library/react-native';

import { failWrites, readStoredPlaces, renderFavorites } from '../../../test/favoritesSupport';
import { openTab, pressButton } from '../../../test/renderApp';

const COORDINATE = { lat: 38.6, lon: -109.7 };

async function typeSpotName(name) {
  const dependencies = await renderFavorites();
  await openTab('Map');
  fireEvent(screen.getByTestId('map'), 'longPress', COORDINATE);
  await pressButton('Save spot');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  return dependencies;
}

it('saves a long-pressed point under its trimmed name', async () => {
  const dependencies = await typeSpotName('  Sunset   ledge ');
  await pressButton('Save');
  expect(await readStoredPlaces(dependencies)).toMatchObject([{ ...COORDINATE, name: 'Sunset ledge' }]);
});

it('asks for a name when the field is blank', async () => {
  const dependencies = await typeSpotName('  ');
  await pressButton('Save');

  expect(screen.getByText('Give this spot a name.')).toBeOnTheScreen();
  expect(await readStoredPlaces(dependencies)).toEqual([]);
});

it('keeps the name and says why when the write fails', async () => {
  failWrites(await typeSpotName('Sunset ledge'));
  await pressButton('Save');

  expect(screen.getByText(/Couldn’t save this spot/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sunset ledge')).toBeOnTheScreen();
});

it('asks before discarding a typed name', async () => {
  await typeSpotName('Sunset ledge');
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  expect(await screen.findByText('Discard this name?')).toBeOnTheScreen();
});

it('renames a spot and keeps its note and date', async () => {
  const spot = {
    ...COORDINATE,
    id: 'spot:a',
    name: 'WP 001',
    note: 'Windy',
    addedAt: '2026-04-02T18:00:00.000Z',
  };
  const dependencies = await renderFavorites([spot]);
  await pressButton(/WP 001/);
  await pressButton('Rename spot');
  fireEvent.changeText(await screen.findByDisplayValue('WP 001'), 'Sunset ledge');
  await pressButton('Save');

  expect(await readStoredPlaces(dependencies)).toEqual([{ ...spot, name: 'Sunset ledge' }]);
});
