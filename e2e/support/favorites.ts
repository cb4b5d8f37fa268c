import { expect, type Locator, type Page } from '@playwright/test';

/** Imports `content` from the empty Favorites tab or its open menu. */
export async function importFile(page: Page, content: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Import a GPX file' }).last().click(),
  ]);
  await fileChooser.setFiles({
    name: 'spots.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(content),
  });
}

export async function closeImportSummary(page: Page): Promise<void> {
  const dialog = page.getByRole('dialog', { name: 'Import complete' });
  await dialog.getByRole('button', { name: 'Done' }).click();
  await expect(dialog).toBeHidden();
}

/** Drags `row` to the left and keeps the mouse button down. */
export async function dragRow(row: Locator, distance: number): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) throw new Error('row is not visible.');
  const { mouse } = row.page();
  const [x, y] = [box.x + box.width - 20, box.y + 30];
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x - distance, y, { steps: 10 });
}

export async function swipeRowAway(row: Locator): Promise<void> {
  await dragRow(row, 220);
  await row.page().mouse.up();
}

export async function openSaveSpotSheet(page: Page): Promise<void> {
  await page.mouse.click(60, 300, { delay: 1000 });
  await page.getByRole('button', { name: 'Save spot' }).click();
}
