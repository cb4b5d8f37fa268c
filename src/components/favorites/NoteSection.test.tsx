import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildFavorite, buildSite } from '../../../test/builders';
import { failWrites, readStoredPlaces, renderFavorites, typeNote } from '../../../test/favoritesSupport';
import { flushUpdates, openSite, pressButton } from '../../../test/renderApp';
import { SwipeToRemove } from './SwipeToRemove';

jest.mock('./SwipeToRemove', () => ({
  SwipeToRemove: jest.fn(jest.requireActual('./SwipeToRemove').SwipeToRemove),
}));

const SITE = buildSite();

async function openNote() {
  const dependencies = await renderFavorites();
  await openSite(SITE.name);
  return dependencies;
}

async function sendToBackground() {
  const changeListeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => changeListeners.forEach(([, listener]) => listener('background')));
  await flushUpdates();
}

beforeEach(() => jest.clearAllMocks());

it('stars the site and counts the characters as the note is typed', async () => {
  const dependencies = await openNote();
  await typeNote('shady');

  expect(screen.getByText('5 / 500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
  expect(await readStoredPlaces(dependencies)).toMatchObject([{ siteId: SITE.id, note: 'shady' }]);
});

it('stops before an emoji that would cross 500 characters', async () => {
  await openNote();
  await typeNote(`${'a'.repeat(499)}🌲 and more`);
  expect(screen.getByDisplayValue('a'.repeat(499))).toBeOnTheScreen();
});

it('re-renders no other Favorites row', async () => {
  const otherFavorite = buildFavorite({ siteId: 'gone', name: 'Mill Creek Flat' });
  await renderFavorites([buildFavorite(), otherFavorite]);
  await pressButton(new RegExp(SITE.name));
  SwipeToRemove.mockClear();

  await typeNote('shady');

  expect(SwipeToRemove).toHaveBeenCalledTimes(1);
});

describe('on a full disk', () => {
  it('keeps the typed text, says that it is not saved, and shows no star', async () => {
    failWrites(await openNote());
    await typeNote('shady');

    expect(screen.getByDisplayValue('shady')).toBeOnTheScreen();
    expect(screen.getByText(/Not saved yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
  });

  it.each([
    ['the next keystroke', () => typeNote('shady!'), 'shady!'],
    ['Retry', () => pressButton('Retry saving your note'), 'shady'],
    ['leaving', () => pressButton('Back'), 'shady'],
    ['backgrounding', sendToBackground, 'shady'],
  ])('saves the note on %s once there is space', async (_trigger, retryWrite, expectedNote) => {
    const dependencies = await openNote();
    const failingWrite = failWrites(dependencies);
    await typeNote('shady');
    failingWrite.mockRestore();

    await retryWrite();

    expect(await readStoredPlaces(dependencies)).toMatchObject([{ note: expectedNote }]);
    expect(screen.queryByText(/saved yet/)).toBeNull();
  });

  it('warns on leaving, and still has the text on return', async () => {
    failWrites(await openNote());
    await typeNote('shady');

    await pressButton('Back');
    expect(await screen.findByText(/Your note isn’t saved yet/)).toBeOnTheScreen();

    await openSite(SITE.name);
    expect(await screen.findByDisplayValue('shady')).toBeOnTheScreen();
  });
});
