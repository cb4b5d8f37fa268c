import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { SITE_NAME } from './support/onlineSections';
import { LAUNCH_TIMEOUT_MS } from './support/Preview';

const OFFLINE_BANNER = 'Offline — map tiles unavailable';

const getPhone = (page: Page) => page.getByTitle('Pinyon', { exact: true }).contentFrame();
const getFontSize = (text: Locator) => text.evaluate((node) => parseFloat(getComputedStyle(node).fontSize));

async function openDesktopPage(page: Page): Promise<void> {
  await page.goto('/');
  await getPhone(page).getByRole('tab', { name: 'Map' }).waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('applies a panel change to the framed app and the URL without a reload', async ({ page }) => {
    await openDesktopPage(page);
    const navigatedUrls: string[] = [];
    page.on('request', (request) => request.isNavigationRequest() && navigatedUrls.push(request.url()));

    await page.getByRole('radio', { name: 'Offline' }).check();
    await page.getByLabel('Coordinates').fill('44.5 N, 110.25 W');

    await expect(getPhone(page).getByText(OFFLINE_BANNER)).toBeVisible();
    await expect(page).toHaveURL('/?connectivity=offline&position=44.5,-110.25');
    expect(navigatedUrls).toEqual([]);
  });

  test('shows the answer to the location prompt in the panel', async ({ page }) => {
    await openDesktopPage(page);

    await getPhone(page).getByRole('button', { name: 'Locate me' }).click();
    await getPhone(page).getByRole('button', { name: 'Allow approximate' }).click();

    await expect(page.getByRole('combobox', { name: 'Permission' })).toHaveValue('approximate');
  });

  test("draws the system bars in the app's theme", async ({ page }) => {
    await openDesktopPage(page);
    const phone = getPhone(page);

    await phone.getByRole('tab', { name: 'Settings' }).click();
    await phone.getByText('Dark', { exact: true }).click();

    await expect(phone.getByTestId('system-bars')).toHaveCSS('color', 'rgb(232, 238, 239)');
  });

  test('imports the sites again after "Reset storage"', async ({ page }) => {
    await openDesktopPage(page);
    await page.getByRole('combobox', { name: 'Site import' }).selectOption('Failing');

    await page.getByRole('button', { name: 'Reset storage' }).click();

    await expect(getPhone(page).getByRole('button', { name: 'Retry' })).toBeVisible({
      timeout: LAUNCH_TIMEOUT_MS,
    });
  });
});

test.describe('in a narrow window', () => {
  test('fills the window, without the panel or system bars', async ({ page, preview }) => {
    await preview.open();

    expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 0, width: 390 });
    await expect(page.getByRole('complementary').or(page.getByTestId('system-bars'))).toHaveCount(0);
  });

  test('keeps the database across a reload', async ({ page, preview }) => {
    await preview.open();
    await preview.update({ siteImport: 'failing' });

    await preview.restart();

    await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  });

  test('recovers from a failed import into empty storage', async ({ page, preview }) => {
    await preview.open();
    await preview.update({ siteImport: 'failing' });
    await preview.resetStorage();
    await page.getByRole('button', { name: 'Retry' }).waitFor();

    await preview.update({ siteImport: 'normal' });
    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  });

  test('doubles text, and scales capped text by 1.3', async ({ page, preview }) => {
    await preview.open();
    await preview.openTab('Settings');
    const text = page.getByText('Clear cached online data');
    const cappedText = page.getByRole('tab').getByText('Map');
    const textSize = await getFontSize(text);
    const cappedTextSize = await getFontSize(cappedText);

    await preview.update({ textSize: '200' });

    await expect.poll(() => getFontSize(text)).toBe(textSize * 2);
    expect(await getFontSize(cappedText)).toBeCloseTo(cappedTextSize * 1.3);
  });

  test('scrolls a row of chips by a mouse drag without pressing a chip', async ({ page, preview }) => {
    await preview.open();
    const siteCount = page.getByText(/sites in view/);
    const initialCountText = await siteCount.innerText();
    const chip = page.getByText('Tents', { exact: true });
    const { x, y } = await chip.evaluate((node) => node.getBoundingClientRect().toJSON());

    await page.mouse.move(x + 5, y + 5);
    await page.mouse.down();
    await page.mouse.move(x - 95, y + 5, { steps: 5 });
    await page.mouse.up();

    expect((await chip.boundingBox())?.x).toBeCloseTo(x - 100, 0);
    await expect(siteCount).toHaveText(initialCountText);
  });

  test('shows the link or text that a hand-off sends, by the current settings', async ({ page, preview }) => {
    await preview.open({ os: 'android' });
    await preview.openSite(SITE_NAME);
    const plannerButton = page.getByRole('button', { name: 'Send to trip planner' });

    await plannerButton.click();
    expect(await preview.readHandOff('Open link')).toMatch(/^om:\/\/map/);

    await preview.update({ planner: 'missing' });
    await plannerButton.click();
    expect(await preview.readHandOff('Share sheet')).toContain(`${SITE_NAME} — `);
  });
});
