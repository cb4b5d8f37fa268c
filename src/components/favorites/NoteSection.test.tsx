import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildFavorite, buildSite } from '../../../test/builders';
import { failWrites, readStoredPlaces, renderFavorites, typeNote } from '../../../test/favoritesSupport';
import { flushUpdates, openSite, pressButton } from '../../../test/renderApp';
import { SiteOverview } from '../sites/SiteOverview';

jest.mock('../sites/SiteOverview', () => ({
  SiteOverview: jest.fn(jest.requireActual('../sites/SiteOverview').SiteOverview),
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

it('re-renders no other row and no marker', async () => {
  const otherSite = buildSite({ id: 'site-2', name: 'Juniper Flat South', lat: 30 });
  await renderFavorites([buildFavorite(), buildFavorite({ siteId: otherSite.id })], [SITE, otherSite]);
  await openSite(SITE.name);
  const getMarkers = () => screen.getByTestId('map', { includeHiddenElements: true }).props.markers;
  const markers = getMarkers();
  SiteOverview.mockClear();

  await typeNote('shady');

  expect(new Set(SiteOverview.mock.calls.map(([{ site }]) => site.id))).toEqual(new Set([SITE.id]));
  expect(getMarkers()).toBe(markers);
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
