import { expect, type Locator, type Page } from '@playwright/test';

export const SITE_NAME = 'Hansen Mill Dispersed Camping';

type SectionTitle = 'Weather' | 'Photos nearby' | 'Drive' | 'Hiking and biking';

/** Clears the status bar and the collapsed title bar. */
const SCROLL_MARGIN_PX = 118;

export function getSection(page: Page, title: SectionTitle): Locator {
  return page.getByRole('region', { name: title, exact: true });
}

export async function waitForSections(page: Page): Promise<void> {
  await expect(getSection(page, 'Weather')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export async function scrollToSection(page: Page, title: SectionTitle): Promise<void> {
  await getSection(page, title).evaluate((element, marginPx) => {
    element.style.scrollMarginTop = `${marginPx}px`;
    element.scrollIntoView();
  }, SCROLL_MARGIN_PX);
}

export async function openPhotoViewer(page: Page): Promise<Locator> {
  await page
    .getByRole('button', { name: /photo by/ })
    .first()
    .click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  await expect(viewer).toBeVisible();
  return viewer;
}
