import type { Page } from '@playwright/test';

import type { Site } from '../../src/domain/site';
import type { Preview } from '../support/Preview';
import { countKnownFields, findSite } from '../support/sites';
import { defineScene } from './defineScene';

const SITE = findSite((site) => site.state === 'CO' && countKnownFields(site));

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();
const typeSearch = (page: Page, text: string) => page.getByRole('searchbox').fill(text);

async function selectSite(page: Page, name: string) {
  await typeSearch(page, name);
  await page.getByRole('list', { name: 'Suggestions' }).getByRole('button', { name }).first().click();
  await page.getByRole('button', { name: 'Details' }).waitFor();
}

async function chooseMoab(page: Page) {
  await typeSearch(page, 'moab');
  await pressButton(page, 'Moab, UT');
}

/** Imports site data in which three sites named after `SITE` share its coordinate. */
async function importOverlappingSites(page: Page, preview: Preview) {
  await page.route('**/sites.json', async (route) => {
    const sites: Site[] = await (await route.fetch()).json();
    const json = sites.map((site, index) =>
      index < 2 ? { ...SITE, id: site.id, name: `${SITE.name} ${index + 2}` } : site,
    );
    await route.fulfill({ json });
  });
  await preview.resetStorage();
}

defineScene('startup-launch', { launch: 'slow' });
defineScene('startup-import', { siteImport: 'slow' }, ({ page }) =>
  page.getByText('Welcome to Pinyon').waitFor(),
);
defineScene('startup-failure', { siteImport: 'failing' }, ({ page }) =>
  page.getByRole('button', { name: 'Retry' }).waitFor(),
);

defineScene('map-clusters', { location: 'granted' });
defineScene('map-offline', { connectivity: 'offline' }, ({ page }) => chooseMoab(page));
defineScene('map-selected-pin', { location: 'granted' }, ({ page }) => selectSite(page, SITE.name));
defineScene('map-favorite', { location: 'granted' }, async ({ page }) => {
  await selectSite(page, SITE.name);
  await pressButton(page, 'Add to favorites');
});
defineScene('map-site-chooser', { location: 'granted' }, async ({ page, preview }) => {
  await importOverlappingSites(page, preview);
  await typeSearch(page, SITE.name);
  await page.keyboard.press('Enter');
  await pressButton(page, 'Cluster of 3 sites');
  await page.getByRole('dialog', { name: '3 sites at this spot' }).waitFor();
});
defineScene('map-suggestions', {}, ({ page }) => typeSearch(page, 'cotton'));
defineScene('map-no-search-match', {}, ({ page }) => typeSearch(page, 'zzyzzy'));
defineScene('map-no-filter-match', {}, async ({ page }) => {
  await typeSearch(page, 'Alaska');
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: 'Cell signal' }).click();
});
defineScene('map-dropped-pin', {}, async ({ page }) => {
  await typeSearch(page, '38.5733, -109.5498');
  await page.keyboard.press('Enter');
});
defineScene('map-type-sheet', {}, ({ page }) => pressButton(page, 'Map type'));
for (const mapType of ['Satellite', 'Terrain', 'OpenStreetMap']) {
  defineScene(`map-type-${mapType.toLowerCase()}`, {}, async ({ page }) => {
    await pressButton(page, 'Map type');
    await page.getByRole('radio', { name: mapType }).click();
    await pressButton(page, 'Close');
    await selectSite(page, SITE.name);
  });
}
for (const location of ['slow', 'denied', 'noFix', 'approximate'] as const) {
  defineScene(`map-location-${location}`, { location }, ({ page }) => pressButton(page, 'Locate me'));
}

defineScene('list-by-distance', { location: 'granted' }, ({ preview }) => preview.openTab('List'));
defineScene('list-by-name', {}, ({ preview }) => preview.openTab('List'));
defineScene('list-location-denied', { location: 'denied' }, ({ preview }) => preview.openTab('List'));
defineScene('list-chosen-area', {}, async ({ page, preview }) => {
  await chooseMoab(page);
  await preview.openTab('List');
});
defineScene('list-no-match', {}, async ({ page, preview }) => {
  await preview.openTab('List');
  await typeSearch(page, 'Tulsa');
});

defineScene('filters-none', { location: 'granted' }, ({ page }) => pressButton(page, 'Filters'));
defineScene('filters-active', { location: 'granted' }, async ({ page }) => {
  await pressButton(page, 'Filters');
  await page.getByRole('switch', { name: 'Toilets' }).click();
  await page.getByRole('checkbox', { name: 'BLM' }).click();
  await page.getByRole('checkbox', { name: 'April' }).click();
  await page.getByRole('slider', { name: 'Highest elevation' }).click();
});
defineScene('filters-no-match', {}, async ({ page }) => {
  await typeSearch(page, 'Alaska');
  await pressButton(page, 'Filters');
  await page.getByRole('switch', { name: 'Cell signal' }).click();
});
defineScene('filters-distance-disabled', { location: 'denied' }, async ({ page }) => {
  await pressButton(page, 'Filters');
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
});
