import type { Page } from '@playwright/test';

import { DAY_MS } from '../../src/domain/lifetime';
import { openPhotoViewer, scrollToSection, SITE_NAME, waitForSections } from '../support/onlineSections';
import type { Preview, Settings } from '../support/Preview';
import { defineScene, defineTransientScene } from './defineScene';

type SectionTitle = Parameters<typeof scrollToSection>[1];
type Steps = (page: Page, preview: Preview) => Promise<unknown>;

const createModeSettings = (mode: 'slow' | 'empty' | 'error'): Settings => ({
  weather: mode,
  photos: mode,
  routes: mode,
  trails: mode,
});

const createClickSteps =
  (name: RegExp): Steps =>
  (page) =>
    page.getByRole('button', { name }).first().click();

/** Reopens the site offline once its cached data is `dayCount` days old. */
const createReopenSteps =
  (dayCount: number): Steps =>
  async (page, preview) => {
    await preview.update({ connectivity: 'offline' });
    await page.clock.setSystemTime(Date.now() + (dayCount + 0.1) * DAY_MS);
    await preview.restart();
    await preview.openSite(SITE_NAME);
    await waitForSections(page);
  };

function defineSectionScene(name: string, title: SectionTitle, settings: Settings, runSteps?: Steps) {
  defineScene(name, { location: 'granted', ...settings }, async ({ page, preview }) => {
    await preview.openSite(SITE_NAME);
    await waitForSections(page);
    await runSteps?.(page, preview);
    await scrollToSection(page, title);
  });
}

defineSectionScene('weather', 'Weather', {});
defineSectionScene('weather-forecast-day', 'Weather', {}, createClickSteps(/, high /));
defineSectionScene('weather-alerts', 'Weather', { weather: 'alerts' }, createClickSteps(/Red Flag/));
defineSectionScene('weather-stale', 'Weather', { weather: 'stale', photos: 'few' });
defineSectionScene('weather-partial', 'Weather', { weather: 'partial' });
defineSectionScene('weather-saved', 'Weather', {}, createReopenSteps(2));

defineSectionScene('photos', 'Photos nearby', {});
defineSectionScene('photos-all', 'Photos nearby', {}, createClickSteps(/Show all 20 photos/));
defineSectionScene('photos-broken', 'Photos nearby', { photos: 'broken' });
defineSectionScene('photos-no-key', 'Photos nearby', { photos: 'noKey' });
defineSectionScene('photos-saved', 'Photos nearby', {}, createReopenSteps(8));

defineSectionScene('drive-and-trails', 'Drive', {});
defineSectionScene('drive-road-gap', 'Drive', { routes: 'roadGap' }, createClickSteps(/Show all 10 trails/));
defineSectionScene('drive-not-asked', 'Drive', { location: 'notAsked', trails: 'busy' });
defineSectionScene('drive-denied', 'Drive', { location: 'denied' });
defineSectionScene('drive-no-fix', 'Drive', { location: 'noFix' });
defineSectionScene('drive-and-trails-saved', 'Drive', {}, createReopenSteps(8));

for (const [name, title] of [
  ['weather-and-photos', 'Weather'],
  ['drive-and-trails', 'Drive'],
] as const) {
  defineSectionScene(`${name}-none`, title, createModeSettings('empty'));
  defineSectionScene(`${name}-error`, title, createModeSettings('error'));
  defineSectionScene(`${name}-offline`, title, { connectivity: 'offline' });
  defineTransientScene(
    `${name}-loading`,
    { location: 'granted', ...createModeSettings('slow') },
    async ({ page, preview }) => {
      await preview.openSite(SITE_NAME);
      await scrollToSection(page, title);
    },
  );
}

defineScene('photo-viewer', {}, async ({ page, preview }) => {
  await preview.openSite(SITE_NAME);
  await openPhotoViewer(page);
});
