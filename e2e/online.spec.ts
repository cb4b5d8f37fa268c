import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  getSection,
  openPhotoViewer,
  scrollToSection,
  SITE_NAME,
  waitForSections,
} from './support/onlineSections';

const CENTER = { x: 195, y: 400 };
const DRAG_STEP_COUNT = 80;
const DRAG_STEP_S = 0.005;

/** Sets each event's timestamp, so that the gesture's velocity does not depend on the machine's load. */
async function dragAcrossCenter(page: Page, deltaX: number, deltaY: number) {
  const session = await page.context().newCDPSession(page);
  const startS = Date.now() / 1000;
  const sendEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', stepIndex: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: CENTER.x + deltaX * (stepIndex / DRAG_STEP_COUNT - 0.5),
      y: CENTER.y + deltaY * (stepIndex / DRAG_STEP_COUNT - 0.5),
      timestamp: startS + stepIndex * DRAG_STEP_S,
    });

  await sendEvent('mousePressed', 0);
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex++) await sendEvent('mouseMoved', stepIndex);
  await sendEvent('mouseReleased', DRAG_STEP_COUNT);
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

test('keeps the visible section still when the sections above it load', async ({ page, preview }) => {
  await preview.open({ connectivity: 'offline' });
  await preview.openSite(SITE_NAME);
  await waitForSections(page);
  await scrollToSection(page, 'Drive');
  const readTop = async () => (await getSection(page, 'Drive').boundingBox())?.y ?? NaN;
  const expectedTop = await readTop();

  await preview.update({ connectivity: 'online' });
  await expect(getSection(page, 'Weather')).toContainText('Observed');
  await expect(getSection(page, 'Photos nearby')).toContainText('+15');
  expect(await readTop()).toBeCloseTo(expectedTop, -0.5);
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
    await dragAcrossCenter(page, -300, 0);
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
    await dragAcrossCenter(page, 0, 300);
    await expect(viewer).toBeHidden();
    await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  });
});
