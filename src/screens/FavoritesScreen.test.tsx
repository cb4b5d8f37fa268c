import { fireEvent, screen } from '@testing-library/react-native';

import { buildFavorite } from '../../test/builders';
import {
  EMPTY_MESSAGE,
  failWrites,
  readStoredPlaces,
  renderFavorites,
  swipeRow,
} from '../../test/favoritesSupport';
import { flushUpdates, pressButton } from '../../test/renderApp';
import { parseGpx } from '../domain/gpx/parseGpx';
import { serializeGpx } from '../domain/gpx/serializeGpx';

const FAVORITE = buildFavorite({ note: 'Shady pullout' });
const GONE_FAVORITE = buildFavorite({
  siteId: 'gone',
  name: 'Mill Creek Flat',
  note: 'Windy',
  addedAt: '2026-04-02T12:00:00.000Z',
});
const OWN_SPOT = {
  id: 'spot:a',
  name: 'Sunset ledge',
  lat: 38.6,
  lon: -109.7,
  note: '',
  addedAt: '2026-08-01T12:00:00.000Z',
};

async function importFile({ documentPicker }, content, overrides = {}) {
  documentPicker.pickDocument.mockResolvedValue({
    name: 'spots.gpx',
    sizeBytes: content.length,
    readText: async () => content,
    ...overrides,
  });
  await pressButton(/Import a GPX file/);
}

describe('the list', () => {
  it('shows each place with its note and date, newest first', async () => {
    await renderFavorites([GONE_FAVORITE, FAVORITE, OWN_SPOT]);
    const [spotRow, siteRow, goneRow] = screen.getAllByTestId('favorite-row');

    expect(spotRow).toHaveTextContent(/Sunset ledge.*Your spot · not a verified free site/);
    expect(siteRow).toHaveTextContent(/Juniper Flat.*Shady pullout.*Saved Jun 1[23], 2026/);
    expect(goneRow).toHaveTextContent(/Mill Creek Flat.*no longer in database.*38.5, -109.5.*Windy/);
  });

  it('removes a row by its screen-reader action, and Undo restores the note and date', async () => {
    const dependencies = await renderFavorites([FAVORITE]);
    fireEvent(screen.getByTestId('favorite-row'), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();

    await pressButton('Undo');
    expect(screen.getByText('Shady pullout')).toBeOnTheScreen();
    expect(await readStoredPlaces(dependencies)).toEqual([FAVORITE]);
  });

  it('keeps a row and says why when its removal fails', async () => {
    failWrites(await renderFavorites([FAVORITE]));
    await swipeRow(FAVORITE.name);

    expect(screen.getByText(/Couldn’t remove that favorite/)).toBeOnTheScreen();
    expect(screen.getByText('Shady pullout')).toBeOnTheScreen();
  });

  it('leads from the empty state to the map', async () => {
    await renderFavorites();
    await pressButton('Explore the map');
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });
});

describe('export', () => {
  async function exportFavorites() {
    await pressButton('Export or import');
    await pressButton(/Export as GPX/);
  }

  it('shares favorites and own spots as one GPX file', async () => {
    const { sharing } = await renderFavorites([FAVORITE, OWN_SPOT]);
    await exportFavorites();

    const [[file]] = sharing.shareFile.mock.calls;
    expect(file).toMatchObject({ name: 'pinyon-favorites.gpx', mimeType: 'application/gpx+xml' });
    expect(parseGpx(file.content)).toMatchObject([OWN_SPOT, { id: FAVORITE.siteId, note: FAVORITE.note }]);
  });

  it('says so when sharing fails', async () => {
    const { sharing } = await renderFavorites([FAVORITE]);
    sharing.shareFile.mockRejectedValue(new Error('ENOSPC'));
    await exportFavorites();
    expect(screen.getByText(/Couldn’t export your favorites/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('ends with a summary that names each cut note', async () => {
    const dependencies = await renderFavorites();
    const note = 'x'.repeat(501);
    await importFile(
      dependencies,
      serializeGpx([
        { ...FAVORITE, note },
        { ...OWN_SPOT, note },
      ]),
    );

    expect(await screen.findByLabelText('Import complete')).toHaveTextContent(
      /1 favorite added.*1 spot saved as your own.*2 notes cut at 500 characters.*Juniper Flat; Sunset ledge/,
    );
  });

  it('is reachable from the menu, and adds nothing that is already saved', async () => {
    const dependencies = await renderFavorites([FAVORITE]);
    await pressButton('Export or import');
    await importFile(dependencies, serializeGpx([FAVORITE]));

    expect(await screen.findByText('1 place already saved')).toBeOnTheScreen();
    expect(await readStoredPlaces(dependencies)).toEqual([FAVORITE]);
  });

  it.each([
    ['a KML file', '<kml></kml>', {}, /KML file/],
    ['a file without waypoints', serializeGpx([]), {}, /no waypoints/],
    ['a file over 10 MB, without reading it', '', { sizeBytes: 11e6, readText: null }, /10 MB limit/],
    ['an unreadable file', '', { readText: () => Promise.reject(new Error('ENOENT')) }, /couldn’t be read/],
  ])('refuses %s', async (_kind, content, overrides, expectedMessage) => {
    const dependencies = await renderFavorites();
    await importFile(dependencies, content, overrides);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredPlaces(dependencies)).toEqual([]);
  });

  it('lists nothing from the file when the write fails', async () => {
    const dependencies = await renderFavorites();
    failWrites(dependencies);
    await importFile(dependencies, serializeGpx([FAVORITE]));

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.queryByTestId('favorite-row', { includeHiddenElements: true })).toBeNull();
  });

  it('shows nothing when the picker is canceled', async () => {
    await renderFavorites();
    await pressButton('Import a GPX file');
    await flushUpdates();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});
