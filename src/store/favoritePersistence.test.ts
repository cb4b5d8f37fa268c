import { buildFavorite, buildSite, buildSiteSummary } from '../../test/builders';
import { createTestDependencies } from '../../test/createTestDependencies';
import { readSavedPlaces } from '../database/savedPlaceRepository';
import { parseGpx } from '../domain/gpx/parseGpx';
import { serializeGpx } from '../domain/gpx/serializeGpx';
import { sitesLoaded } from './catalogSlice';
import { editNote, removePlace, saveNoteDrafts, toggleFavorite } from './favoritePersistence';
import { selectNote, getSavedPlaces } from './favoriteSelectors';
import { exportGpxFile, importGpxFile } from './favoriteTransfer';
import { startApp } from './startup';
import { createStore } from './store';
import { toastDismissed } from './toastSlice';

const { id: ID } = buildSite();

async function startStore() {
  const dependencies = await createTestDependencies({ sites: [buildSite()] });
  const { dispatch, getState } = createStore(dependencies);
  await dispatch(startApp());
  const executeBatch = jest.spyOn(dependencies.database, 'executeBatch');
  return {
    ...dependencies,
    dispatch,
    getState,
    executeBatch,
    failNextWrite: () => executeBatch.mockRejectedValueOnce(new Error('database or disk is full')),
    readNotes: async () => (await readSavedPlaces(dependencies.database)).map(({ note }) => note),
    async pressToastButton() {
      dispatch(getState().toast.current.button.action);
      await dispatch(saveNoteDrafts());
    },
    importWaypoints(waypoints) {
      const content = serializeGpx(waypoints);
      dependencies.documentPicker.pickDocument.mockResolvedValue({
        sizeBytes: content.length,
        readText: async () => content,
      });
      return dispatch(importGpxFile(() => {}));
    },
  };
}

describe('notes', () => {
  it('starts the write with the keystroke, so killing the app right after it keeps the note', async () => {
    const { dispatch, readNotes } = await startStore();
    void dispatch(editNote(ID, 'shady'));
    expect(await readNotes()).toEqual(['shady']);
  });

  it('stores the last of a burst of keystrokes, in two writes', async () => {
    const { dispatch, executeBatch, readNotes } = await startStore();
    await Promise.all(['s', 'sh', 'sha', 'sh', 'shy'].map((note) => dispatch(editNote(ID, note))));

    expect(await readNotes()).toEqual(['shy']);
    expect(executeBatch).toHaveBeenCalledTimes(2);
  });

  it('stores a keystroke that is deleted while it is being written', async () => {
    const { dispatch, readNotes } = await startStore();
    await dispatch(editNote(ID, 'a'));
    await Promise.all([dispatch(editNote(ID, 'ab')), dispatch(editNote(ID, 'a'))]);
    expect(await readNotes()).toEqual(['a']);
  });

  it('restores an unsaved note when its removal is undone', async () => {
    const { dispatch, failNextWrite, pressToastButton, readNotes } = await startStore();
    await dispatch(toggleFavorite(ID));
    failNextWrite();
    await dispatch(editNote(ID, 'shady'));
    await dispatch(removePlace(ID));

    await pressToastButton();
    expect(await readNotes()).toEqual(['shady']);
  });
});

describe('the star', () => {
  it('applies a double tap in order', async () => {
    const { dispatch, getState, readNotes } = await startStore();
    await Promise.all([dispatch(toggleFavorite(ID)), dispatch(toggleFavorite(ID))]);

    expect(getSavedPlaces(getState())).toEqual([]);
    expect(await readNotes()).toEqual([]);
  });

  it('brings the note back while Undo is offered, and withdraws the offer', async () => {
    const { dispatch, getState } = await startStore();
    await dispatch(editNote(ID, 'shady'));
    await dispatch(toggleFavorite(ID));
    await dispatch(toggleFavorite(ID));

    expect(selectNote(getState(), ID)).toBe('shady');
    expect(getState().toast.current).toBeNull();
  });

  it('starts without the old note once Undo has expired', async () => {
    const { dispatch, readNotes } = await startStore();
    await dispatch(editNote(ID, 'shady'));
    await dispatch(toggleFavorite(ID));
    dispatch(toastDismissed());
    await dispatch(toggleFavorite(ID));

    expect(await readNotes()).toEqual(['']);
  });

  it('offers to retry an Undo that failed', async () => {
    const { dispatch, failNextWrite, pressToastButton, readNotes } = await startStore();
    await dispatch(editNote(ID, 'shady'));
    await dispatch(removePlace(ID));
    failNextWrite();
    await pressToastButton();
    expect(await readNotes()).toEqual([]);

    await pressToastButton();
    expect(await readNotes()).toEqual(['shady']);
  });
});

describe('import and export', () => {
  it('imports 10,000 waypoints in one transaction', async () => {
    const { executeBatch, importWaypoints, readNotes } = await startStore();
    await importWaypoints(
      Array.from({ length: 10_000 }, (_, index) => ({ name: 'Camp', lat: index / 1000, lon: 0, note: '' })),
    );

    expect(executeBatch).toHaveBeenCalledTimes(1);
    expect(await readNotes()).toHaveLength(10_000);
  });

  it('joins an imported note to one that is not stored yet', async () => {
    const { dispatch, failNextWrite, importWaypoints, readNotes } = await startStore();
    failNextWrite();
    await dispatch(editNote(ID, 'shady'));
    await importWaypoints([buildFavorite({ note: 'windy' })]);
    await dispatch(saveNoteDrafts());

    expect(await readNotes()).toEqual(['shady\nwindy']);
  });

  it('exports the name and position that a data update gave the site', async () => {
    const { dispatch, getState, sharing } = await startStore();
    await dispatch(toggleFavorite(ID));
    const site = { name: 'Juniper Bench', lat: 38.6, lon: -109.6 };
    dispatch(sitesLoaded({ sites: [buildSiteSummary(site)], meta: getState().catalog.meta }));
    await dispatch(exportGpxFile(0));

    expect(parseGpx(sharing.shareFile.mock.calls[0][0].content)).toMatchObject([site]);
  });

  it('exports a note that is not stored yet', async () => {
    const { dispatch, failNextWrite, sharing } = await startStore();
    failNextWrite();
    await dispatch(editNote(ID, 'shady'));
    await dispatch(exportGpxFile(0));

    expect(sharing.shareFile.mock.calls[0][0].content).toContain('<desc>shady</desc>');
  });
});
