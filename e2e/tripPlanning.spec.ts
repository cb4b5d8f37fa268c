import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import { closeImportSummary, importFile } from './support/favorites';
import { expect, test } from './support/fixtures';

const NOTE = 'First night, arrive before dark';
const THUMB_SIZE = 20;

/** Presses the slider's track at `fraction` of its length. */
async function setSlider(slider: Locator, fraction: number) {
  await slider.hover();
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: THUMB_SIZE / 2 + (width - THUMB_SIZE) * fraction, y: height / 2 } });
}

test('plans a trip offline with the location denied, and restores it from a GPX backup', async ({
  page,
  preview,
}) => {
  await preview.open({ connectivity: 'offline', location: 'denied' });

  await test.step('choose Moab', async () => {
    await page.getByRole('searchbox').fill('Moab');
    await page.getByRole('button', { name: 'Moab, UT' }).click();
    await expect(page.getByText('Near Moab, UT')).toBeVisible();
  });

  await test.step('keep sites with toilets, comfortable in April, within 100 miles', async () => {
    await page.getByRole('button', { name: 'Filters' }).click();
    const sheet = page.getByRole('dialog', { name: 'Filters' });
    await sheet.getByRole('switch', { name: 'Toilets' }).click();
    await setSlider(sheet.getByRole('slider', { name: 'Maximum distance' }), 100 / 500);
    await expect(sheet.getByText('100 mi', { exact: true })).toBeVisible();
    await sheet.getByRole('checkbox', { name: 'Comfortable in April' }).click();
    await sheet.getByRole('button', { name: 'Apply' }).click();
  });

  await test.step('read the temperatures and the nearest dump station', async () => {
    await preview.openTab('List');
    await page.getByTestId('site-row').first().click();
    await expect(
      page.getByRole('img', { name: /^April: high \d+ °F, low \d+ °F, comfortable$/ }),
    ).toBeVisible();
    await expect(page.getByRole('link', { name: /^Directions to dump station, [\d.]+ mi/ })).toBeVisible();
  });

  await test.step('star the site with a note', async () => {
    await page.getByRole('button', { name: 'Add to favorites' }).click();
    await page.getByRole('textbox', { name: 'Your note' }).fill(NOTE);
    await page.getByRole('button', { name: 'Back' }).click();
  });

  const gpx = await test.step('export', async () => {
    await preview.openTab('Favorites');
    await expect(page.getByText('Distances from Moab, UT')).toBeVisible();
    await page.getByRole('button', { name: 'Export or import' }).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: 'Export as GPX' }).click(),
    ]);
    return readFile(await download.path(), 'utf8');
  });

  await test.step('reset storage and import', async () => {
    await preview.resetStorage();
    await preview.openTab('Favorites');
    await importFile(page, gpx);
    await closeImportSummary(page);
  });

  await expect(page.getByTestId('favorite-row')).toContainText(NOTE);
});
