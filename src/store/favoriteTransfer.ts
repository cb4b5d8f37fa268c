import { checkFileSize, GpxError, type GpxWaypoint } from '../domain/gpx/gpxFormat';
import { parseGpx } from '../domain/gpx/parseGpx';
import { planExport } from '../domain/gpx/planExport';
import { planImport, type ImportSummary } from '../domain/gpx/planImport';
import { serializeGpx } from '../domain/gpx/serializeGpx';
import { createFavorite, getPlaceId, type SavedPlace } from '../domain/savedPlace';
import { selectSitesById } from './browseSelectors';
import { getDraftPlaces, STORAGE_HINT, writeNoteDrafts } from './favoritePersistence';
import { getSavedPlaces } from './favoriteSelectors';
import { enqueueWrite, storePlaces } from './favoriteWriteQueue';
import type { AppThunk, RootState } from './store';
import { toastShown } from './toastSlice';

export type ImportResult =
  { status: 'imported'; summary: ImportSummary } | { status: 'failed'; message: string };

const mergeWaypoints = (waypoints: GpxWaypoint[]) =>
  enqueueWrite(async (dispatch, getState): Promise<ImportResult> => {
    try {
      // A draft that was written later would overwrite its joined note.
      await dispatch(writeNoteDrafts());
      const { changedPlaces, summary } = planImport({
        waypoints,
        sites: getState().catalog.sites,
        savedPlaces: getSavedPlaces(getState()),
        importedAt: new Date().toISOString(),
      });
      await dispatch(storePlaces(changedPlaces));
      return { status: 'imported', summary };
    } catch {
      return { status: 'failed', message: `The waypoints couldn’t be saved. ${STORAGE_HINT}` };
    }
  });

/** Imports the file that the user picks, and resolves to `null` on cancel. `onPicked` runs before it is read. */
export const importGpxFile =
  (onPicked: () => void): AppThunk<Promise<ImportResult | null>> =>
  async (dispatch, _getState, { documentPicker }) => {
    try {
      const document = await documentPicker.pickDocument();
      if (document === null) return null;
      checkFileSize(document.sizeBytes);
      onPicked();
      const waypoints = parseGpx(await document.readText());
      if (waypoints.length === 0) throw new GpxError('This file has no waypoints.');
      return await dispatch(mergeWaypoints(waypoints));
    } catch (error) {
      const message =
        error instanceof GpxError
          ? error.message
          : 'This file couldn’t be read. If it’s in cloud storage, download it first.';
      return { status: 'failed', message };
    }
  };

/** A favorite stores its site as it was when saved, and a data update can rename or move the site. */
function applyCurrentSite(state: RootState, place: SavedPlace): SavedPlace {
  const site = selectSitesById(state).get(getPlaceId(place));
  return site ? { ...createFavorite(site, place.addedAt), note: place.note } : place;
}

/** Includes notes that could not be stored, since an export may be their only copy. */
export function getExportParts(state: RootState): GpxWaypoint[][] {
  const places = [...getSavedPlaces(state), ...getDraftPlaces(state)].map((place) =>
    applyCurrentSite(state, place),
  );
  return planExport([...new Map(places.map((place) => [getPlaceId(place), place])).values()]);
}

export const exportGpxFile =
  (partIndex: number): AppThunk<Promise<void>> =>
  async (dispatch, getState, { sharing }) => {
    const parts = getExportParts(getState());
    try {
      await sharing.shareFile({
        name: parts.length > 1 ? `pinyon-favorites-${partIndex + 1}.gpx` : 'pinyon-favorites.gpx',
        mimeType: 'application/gpx+xml',
        content: serializeGpx(parts[partIndex] ?? []),
      });
    } catch {
      dispatch(toastShown({ message: `Couldn’t export your favorites. ${STORAGE_HINT}` }));
    }
  };
