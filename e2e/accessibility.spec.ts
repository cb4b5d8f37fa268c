import type { Page } from '@playwright/test';

import { findControlViolations } from './support/controls';
import { openSaveSpotSheet } from './support/favorites';
import { expect, test } from './support/fixtures';
import { openPhotoViewer, SITE_NAME, waitForSections } from './support/onlineSections';

// The narrowest supported phone has the smallest targets.
test.use({ viewport: { width: 320, height: 640 } });

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

async function expectAccessibleControls(page: Page, stateName: string) {
  await expect
    .configure({ soft: true })
    .poll(() => findControlViolations(page), { message: stateName, timeout: 5000 })
    .toEqual([]);
}

/** Checks the open sheet named `title`, then closes it. */
async function expectAccessibleSheet(page: Page, title: string) {
  const sheet = page.getByRole('dialog', { name: title });
  await expect(sheet.getByRole('heading', { name: title })).toBeInViewport();
  await expectAccessibleControls(page, title);
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(sheet).toBeHidden();
}

test('gives each control of the map a role, a name and a 44 pt target', async ({ page, preview }) => {
  await preview.open({ location: 'denied' });
  await pressButton(page, 'Locate me');
  await expectAccessibleControls(page, 'Map');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'Filters');
  await expectAccessibleSheet(page, 'Filters');
  await pressButton(page, 'Map type');
  await page.getByRole('radio', { name: 'OpenStreetMap' }).click();
  await expectAccessibleSheet(page, 'Map type');

  await page.getByRole('searchbox').fill(SITE_NAME);
  await expectAccessibleControls(page, 'Suggestions');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Details' }).waitFor();
  await expectAccessibleControls(page, 'Pin card');

  await openSaveSpotSheet(page);
  await expectAccessibleSheet(page, 'Save this spot');
});

test('gives each control of a site a role, a name and a 44 pt target', async ({ page, preview }) => {
  await preview.open({ location: 'granted', weather: 'alerts', trails: 'error' });
  await preview.openTab('List');
  await page.getByRole('searchbox').fill('Moab');
  await expectAccessibleControls(page, 'List');

  await preview.openSite(SITE_NAME);
  await waitForSections(page);
  await expectAccessibleControls(page, 'Site Detail');
  await openPhotoViewer(page);
  await expectAccessibleControls(page, 'Photo viewer');
});

test('gives each control of Favorites and Settings a role, a name and a 44 pt target', async ({
  page,
  preview,
}) => {
  await preview.open();
  await preview.openTab('Favorites');
  await expectAccessibleControls(page, 'Empty Favorites');
  await preview.openSite(SITE_NAME);
  await pressButton(page, 'Add to favorites');
  await pressButton(page, 'Back');
  await preview.openTab('Favorites');
  await pressButton(page, 'Export or import');
  await expectAccessibleSheet(page, 'Export or import');

  await preview.openTab('Settings');
  await pressButton(page, 'Clear cached online data');
  await expectAccessibleSheet(page, 'Clear');
  await pressButton(page, 'Sources and licenses');
  await expectAccessibleControls(page, 'Sources');
});

test('announces headings, selected states and amenity icons', async ({ page, preview }) => {
  await preview.open({ location: 'granted' });
  await page.getByRole('checkbox', { name: 'Toilets' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Toilets');

  await preview.openTab('List');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('List');
  await expect(page.getByRole('heading')).toHaveText('Campsites');
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Distance');
  await expect(page.getByTestId('site-row').first()).toHaveAccessibleName(/Toilets/);
});
