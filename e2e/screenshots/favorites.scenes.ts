import type { Page } from '@playwright/test';

import { serializeGpx } from '../../src/domain/gpx/serializeGpx';
import {
  closeImportSummary,
  dragRow,
  importFile,
  openSaveSpotSheet,
  swipeRowAway,
} from '../support/favorites';
import type { Preview } from '../support/Preview';
import { countKnownFields, findSite } from '../support/sites';
import { defineScene, defineTransientScene } from './defineScene';

type Fixtures = { page: Page; preview: Preview };

const UTAH_SITE = findSite((site) => site.state === 'UT' && countKnownFields(site));

const WAYPOINTS = [
  {
    name: 'Hansen Mill Dispersed Camping',
    lat: 37.81269,
    lon: -106.73714,
    note: 'Shady pullout past the second cattle guard',
    addedAt: '2026-06-12T18:00:00Z',
  },
  {
    name: UTAH_SITE.name,
    lat: UTAH_SITE.lat,
    lon: UTAH_SITE.lon,
    note: '',
    addedAt: '2026-05-30T18:00:00Z',
  },
  {
    name: 'Sunset ledge',
    lat: 38.6412,
    lon: -109.7731,
    note: 'Room for two vans. Walk the last 100 yards first.',
    addedAt: '2026-05-02T18:00:00Z',
  },
  {
    name: 'Mill Creek Flat',
    lat: 38.48,
    lon: -109.41,
    note: 'Windy after noon',
    addedAt: '2026-04-02T18:00:00Z',
    id: 'removed',
    state: 'UT',
  },
];

const LONG_NOTE = 'The road washes out after rain, so scout it on foot. '.repeat(12);

async function importContent({ page, preview }: Fixtures, content: string) {
  await preview.openTab('Favorites');
  await importFile(page, content);
}

async function showFavorites(fixtures: Fixtures) {
  await importContent(fixtures, serializeGpx(WAYPOINTS));
  await closeImportSummary(fixtures.page);
}

const getRow = (page: Page, index: number) =>
  page.getByTestId('favorite-row').filter({ hasText: WAYPOINTS[index]?.name });

defineScene('favorites-empty', {}, ({ preview }) => preview.openTab('Favorites'));

defineScene('favorites-list', { location: 'granted' }, showFavorites);

defineScene('favorites-swiping', { location: 'granted' }, async (fixtures) => {
  await showFavorites(fixtures);
  await dragRow(getRow(fixtures.page, 1), 125);
});

defineTransientScene('favorites-undo', {}, async (fixtures) => {
  await showFavorites(fixtures);
  await swipeRowAway(getRow(fixtures.page, 0));
  await fixtures.page.getByRole('button', { name: 'Undo' }).waitFor();
});

defineScene('favorites-menu', {}, async (fixtures) => {
  await showFavorites(fixtures);
  await fixtures.page.getByRole('button', { name: 'Export or import' }).click();
});

defineScene('favorites-import-summary', {}, async (fixtures) => {
  await importContent(
    fixtures,
    serializeGpx(WAYPOINTS.map((waypoint) => ({ ...waypoint, note: waypoint.note && LONG_NOTE }))),
  );
  await fixtures.page.getByRole('dialog', { name: 'Import complete' }).waitFor();
});

defineScene('favorites-import-refused', {}, (fixtures) => importContent(fixtures, '<kml></kml>'));

defineScene('favorites-note', { connectivity: 'offline' }, async (fixtures) => {
  await showFavorites(fixtures);
  await getRow(fixtures.page, 2).click();
  await fixtures.page.getByRole('textbox', { name: 'Your note' }).focus();
});

defineScene('favorites-save-spot', {}, ({ page }) => openSaveSpotSheet(page));

defineScene('favorites-discard-spot', {}, async ({ page }) => {
  await openSaveSpotSheet(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunset ledge');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).waitFor();
});
