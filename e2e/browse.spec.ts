import type { Page } from '@playwright/test';

import meta from '../src/assets/data/meta.json';
import { formatCount } from '../src/domain/units';
import { expect, test } from './support/fixtures';

const ALL_SITES_TEXT = formatCount(meta.siteCount, 'free site');

const getFilterSheet = (page: Page) => page.getByRole('dialog', { name: 'Filters' });

async function filterByWaterAndBigRig(page: Page) {
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('switch', { name: 'Water' }).click();
  await page.getByRole('switch', { name: 'Big-rig friendly' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(getFilterSheet(page)).toBeHidden();
}

test('imports the sites on an offline first launch', async ({ page, preview }) => {
  await preview.open({ connectivity: 'offline' });
  await expect(page.getByText('Offline — map tiles unavailable')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Cluster of/ }).first()).toBeAttached();

  await preview.openTab('List');
  await expect(page.getByText(ALL_SITES_TEXT)).toBeVisible();
});

test('imports the sites after Retry', async ({ page, preview }) => {
  await preview.open({ siteImport: 'failing' });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await preview.update({ siteImport: 'normal' });
  await page.getByRole('button', { name: 'Retry' }).click();

  await preview.openTab('List');
  await expect(page.getByText(ALL_SITES_TEXT)).toBeVisible();
});

test('keeps the filters after a restart', async ({ page, preview }) => {
  await preview.open();
  await filterByWaterAndBigRig(page);
  await preview.restart();
  await preview.openTab('List');

  await expect(page.getByRole('button', { name: 'Filters, 2 active' })).toBeVisible();
  await expect(page.getByTestId('site-row').first().getByRole('img', { name: 'Big rig' })).toBeVisible();
});

test('restores every site on Reset', async ({ page, preview }) => {
  await preview.open();
  await preview.openTab('List');
  await filterByWaterAndBigRig(page);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: 'Reset' }).click();
  await getFilterSheet(page).getByRole('button', { name: 'Close' }).click();

  await expect(page.getByText(ALL_SITES_TEXT)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Filters', exact: true })).toBeVisible();
});

test('asks for the location on the first distance sort', async ({ page, preview }) => {
  await preview.open();
  await preview.openTab('List');
  await page.getByRole('radio', { name: 'Distance' }).click();
  await preview
    .getSystemDialog('Location permission')
    .getByRole('button', { name: 'Allow', exact: true })
    .click();

  await expect(page.getByTestId('site-row').first()).toContainText(/Utah.* mi$/);
});

test('keeps the map type after a restart', async ({ page, preview }) => {
  await preview.open();
  await page.getByRole('button', { name: 'Map type' }).click();
  await page.getByRole('radio', { name: 'OpenStreetMap' }).click();
  await preview.restart();

  await expect(page.getByRole('region', { name: 'Map' })).toHaveAttribute('data-map-type', 'osm');
  await expect(page.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();
});

test('opens Site Detail from a pin', async ({ page, preview }) => {
  await preview.open();
  await page.getByRole('searchbox').fill('hansen mill');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Details' }).click();

  await expect(page.getByRole('region', { name: 'About this spot' })).toBeVisible();
});
