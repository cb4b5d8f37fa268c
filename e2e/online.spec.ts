import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getSection, openPhotoViewer, SITE_NAME, waitForSections } from './support/onlineSections';

const CENTER = { x: 195, y: 400 };

async function dragFromCenter(page: Page, deltaX: number, deltaY: number) {
  await page.mouse.move(CENTER.x - deltaX / 2, CENTER.y - deltaY / 2);
  await page.mouse.down();
  await page.mouse.move(CENTER.x + deltaX / 2, CENTER.y + deltaY / 2, { steps: 12 });
  await page.mouse.up();
}

test('shows cached weather after an offline restart', async ({ page, preview }) => {
  await preview.open();
  await preview.openSite(SITE_NAME);
  await waitForSections(page);
  await preview.update({ connectivity: 'offline' });
  await preview.restart();
  await preview.openSite(SITE_NAME);
  await expect(getSection(page, 'Weather')).toContainText('Observed');
});

test('gives each skeleton the height of its content', async ({ page, preview }) => {
  await preview.open({
    location: 'granted',
    weather: 'slow',
    photos: 'slow',
    routes: 'slow',
    trails: 'slow',
  });
  await preview.openSite(SITE_NAME);
  const titles = ['Weather', 'Photos nearby', 'Drive', 'Hiking and biking'] as const;
  const readHeights = () =>
    Promise.all(titles.map(async (title) => (await getSection(page, title).boundingBox())?.height));
  await expect(page.getByRole('progressbar')).toHaveCount(6);
  const skeletonHeights = await readHeights();
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 30_000 });
  expect(await readHeights()).toEqual(skeletonHeights.map((height = 0) => expect.closeTo(height, -0.5)));
});

test.describe('photo viewer', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.open();
    await preview.openSite(SITE_NAME);
  });

  test('swipes to the next photo', async ({ page }) => {
    const viewer = await openPhotoViewer(page);
    await dragFromCenter(page, -300, 0);
    await expect(viewer).toContainText('2 of 20');
  });

  test('zooms on a double tap', async ({ page }) => {
    const image = (await openPhotoViewer(page)).getByRole('img', { name: /photo by/ }).first();
    await expect(image).toBeVisible();
    await page.mouse.dblclick(CENTER.x, CENTER.y, { delay: 30 });
    await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(800);
  });

  test('returns to Site Detail on a swipe down', async ({ page }) => {
    const viewer = await openPhotoViewer(page);
    await dragFromCenter(page, 0, 300);
    await expect(viewer).toBeHidden();
    await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  });
});
