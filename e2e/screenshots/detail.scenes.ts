import type { Page } from '@playwright/test';

import { serializeGpx } from '../../src/domain/gpx/serializeGpx';
import { LANDSCAPES } from '../../src/domain/site';
import { closeImportSummary, importFile } from '../support/favorites';
import { expect } from '../support/fixtures';
import { countKnownFields, findSite } from '../support/sites';
import { defineScene } from './defineScene';

const richSite = findSite((site) => countKnownFields(site) + (site.state === 'CO' ? 3 : 0));

async function scrollToSection(page: Page, name: string): Promise<void> {
  await page.getByRole('region', { name }).waitFor();
  await expect(page.getByLabel(/^Loading/)).toHaveCount(0);
  await page.getByRole('region', { name }).evaluate((section) => {
    section.style.scrollMarginTop = '120px';
    section.scrollIntoView();
  });
}

const SITES_BY_SCENE = {
  rich: richSite,
  'few-facts': findSite((site) => -countKnownFields(site)),
  'longest-name': findSite((site) => site.name.length),
  'hike-in': findSite((site) => site.accessMode === 'hike'),
  ...Object.fromEntries(
    LANDSCAPES.map((landscape) => [
      `landscape-${landscape}`,
      findSite((site) => site.landscape === landscape),
    ]),
  ),
};

for (const [scene, site] of Object.entries(SITES_BY_SCENE)) {
  defineScene(`detail-${scene}`, { location: 'granted' }, ({ preview }) => preview.openSite(site.name));
}

const SECTIONS_BY_SCENE = {
  about: 'About this spot',
  climate: 'Typical temperatures',
  supplies: 'Nearest supplies',
};

for (const [scene, section] of Object.entries(SECTIONS_BY_SCENE)) {
  defineScene(`detail-${scene}`, { location: 'granted' }, async ({ page, preview }) => {
    await preview.openSite(richSite.name);
    await scrollToSection(page, section);
  });
}

defineScene('detail-offline', { connectivity: 'offline' }, async ({ page, preview }) => {
  await preview.openSite(richSite.name);
  await scrollToSection(page, 'Your note');
});

const WAYPOINTS_BY_SCENE = {
  'own-spot': { name: 'Sunset ledge', lat: 38.6412, lon: -109.7731, note: 'Room for two vans' },
  '60-character-name': {
    name: 'Second pullout past the cattle guard on Gemini Bridges Trail',
    lat: 38.5861,
    lon: -109.7084,
    note: '',
  },
  'removed-site': {
    name: 'Mill Creek Flat',
    lat: 38.48,
    lon: -109.41,
    note: 'Windy after noon',
    id: 'removed',
    state: 'UT',
  },
};

for (const [scene, waypoint] of Object.entries(WAYPOINTS_BY_SCENE)) {
  defineScene(`detail-${scene}`, { location: 'granted' }, async ({ page, preview }) => {
    await preview.openTab('Favorites');
    await importFile(page, serializeGpx([waypoint]));
    await closeImportSummary(page);
    await page.getByTestId('favorite-row').click();
    await page.getByRole('region', { name: 'Your note' }).waitFor();
  });
}
