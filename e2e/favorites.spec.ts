import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { serializeGpx } from '../src/domain/gpx/serializeGpx';
import {
  closeImportSummary,
  dragRow,
  importFile,
  openSaveSpotSheet,
  swipeRowAway,
} from './support/favorites';
import { expect, test } from './support/fixtures';
import type { Preview } from './support/Preview';

const SITE_NAME = 'Hansen Mill Dispersed Camping';
const EMPTY_MESSAGE = 'No favorites yet — tap the star on any site.';

const getRows = (page: Page) => page.getByTestId('favorite-row').filter({ visible: true });

async function saveNote(page: Page, preview: Preview, note: string) {
  await preview.open({ connectivity: 'offline' });
  await preview.openSite(SITE_NAME);
  await page.getByRole('textbox', { name: 'Your note' }).pressSequentially(note);
  await page.getByRole('button', { name: 'Back' }).click();
  await preview.openTab('Favorites');
  await expect(getRows(page)).toContainText(note);
}

async function importSpots(page: Page, preview: Preview, count: number) {
  const spots = Array.from({ length: count }, (_, index) => ({
    name: `Spot ${index}`,
    lat: 35 + index / 1000,
    lon: -110,
    note: '',
  }));
  await preview.open();
  await preview.openTab('Favorites');
  await importFile(page, serializeGpx(spots));
  await closeImportSummary(page);
}

test('keeps a typed note across a restart', async ({ page, preview }) => {
  await saveNote(page, preview, 'shady pullout');
  await preview.restart();
  await preview.openTab('Favorites');

  await expect(getRows(page)).toContainText([SITE_NAME]);
  await expect(getRows(page)).toContainText('shady pullout');
});

test('removes a favorite with a swipe, and Undo restores its note', async ({ page, preview }) => {
  await saveNote(page, preview, 'shady pullout');

  await swipeRowAway(getRows(page));
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getRows(page)).toContainText('shady pullout');
});

test('removes only the swiped rows, and leaves the others usable', async ({ page, preview }) => {
  await importSpots(page, preview, 3);
  for (const name of ['Spot 0', 'Spot 1']) {
    await swipeRowAway(getRows(page).filter({ hasText: name }));
    await expect(page.getByText(`Removed ${name}`)).toBeVisible();
  }

  await getRows(page).filter({ hasText: 'Spot 2' }).click();
  await expect(page.getByRole('heading', { name: 'Spot 2' })).toBeVisible();
});

test('neither removes nor opens a row after a short drag', async ({ page, preview }) => {
  await importSpots(page, preview, 1);
  const restingBox = await getRows(page).boundingBox();

  await dragRow(getRows(page), 30);
  await page.mouse.up();

  await expect.poll(() => getRows(page).boundingBox()).toEqual(restingBox);
  await expect(page.getByRole('heading', { name: 'Favorites' })).toBeVisible();
});

test('restores a note from an export after storage is reset', async ({ page, preview }) => {
  await saveNote(page, preview, 'Rock & Pine <2> 🌲');
  await page.getByRole('button', { name: 'Export or import' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as GPX' }).click(),
  ]);
  const content = await readFile(await download.path(), 'utf8');

  await preview.resetStorage();
  await preview.openTab('Favorites');
  await importFile(page, content);

  await expect(page.getByText('1 favorite added')).toBeVisible();
  await expect(getRows(page)).toContainText('Rock & Pine <2> 🌲');
});

test('mounts only the visible rows of 10,000 imported waypoints', async ({ page, preview }) => {
  await importSpots(page, preview, 10_000);

  await expect(getRows(page).first()).toBeVisible();
  expect(await getRows(page).count()).toBeLessThan(30);
});

test('asks before discarding a spot’s name, and saves it after all', async ({ page, preview }) => {
  await preview.open();
  await openSaveSpotSheet(page);
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.click();
  await nameField.fill('Sunset ledge');

  await page.mouse.click(200, 100);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(nameField).toHaveValue('Sunset ledge');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await preview.openTab('Favorites');
  await expect(getRows(page)).toContainText('Sunset ledge');
});
