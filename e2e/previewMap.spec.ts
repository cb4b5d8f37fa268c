import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** In the Pacific at the default camera, where no marker is. */
const EMPTY_POINT = { x: 30, y: 600 };

const getMap = (page: Page) => page.getByRole('region', { name: 'Map' });
const getCard = (page: Page) => page.getByLabel('Selected pin');

test.beforeEach(({ preview }) => preview.open());

test('a right click drops a pin, and a click removes it', async ({ page }) => {
  await page.mouse.click(EMPTY_POINT.x, EMPTY_POINT.y, { button: 'right' });
  await expect(getCard(page)).toBeVisible();
  await getMap(page).click({ position: { x: 10, y: 250 } });
  await expect(getCard(page)).toBeHidden();
});

test('a held mouse button drops a pin that stays after the release', async ({ page }) => {
  await page.mouse.move(EMPTY_POINT.x, EMPTY_POINT.y - 200);
  await page.mouse.down();
  await expect(getCard(page)).toBeVisible();
  await page.mouse.up();
  await expect(getCard(page)).toBeVisible();
});

test('the keyboard activates a cluster', async ({ page }) => {
  const siteCount = page.getByText(/sites? in view/);
  const initialText = await siteCount.innerText();
  await page
    .getByRole('button', { name: /^Cluster of \d{3} sites$/ })
    .first()
    .press('Enter');
  await expect(siteCount).not.toHaveText(initialText);
});

test('the map keeps its view while another tab covers it and the window resizes', async ({
  page,
  preview,
}) => {
  const name = await page
    .getByRole('button', { name: /^Cluster of \d{3} sites$/ })
    .first()
    .getAttribute('aria-label');
  const cluster = page.getByLabel(name ?? '', { exact: true }).first();
  const initialBox = await cluster.boundingBox();
  await preview.openTab('List');
  await page.setViewportSize({ width: 400, height: 700 });
  await page.setViewportSize({ width: 390, height: 844 });
  await preview.openTab('Map');
  await expect.poll(() => cluster.boundingBox()).toEqual(initialBox);
});
