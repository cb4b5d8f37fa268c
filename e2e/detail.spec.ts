import { expect, test } from './support/fixtures';
import { countKnownFields, findSite } from './support/sites';

const site = findSite(countKnownFields);

test('shows a site offline', async ({ page, preview }) => {
  await preview.open({ connectivity: 'offline' });
  await preview.openSite(site.name);

  await expect(page.getByRole('region', { name: 'About this spot' })).toContainText(site.description);
  await expect(page.getByRole('img', { name: /^January: high/ })).toBeVisible();
  await expect(page.getByText('Needs connection')).toHaveCount(4);
});

test('offers the share sheet when the planner is missing', async ({ page, preview }) => {
  await preview.open({ planner: 'missing' });
  await preview.openSite(site.name);

  await page.getByRole('button', { name: 'Send to trip planner' }).click();

  expect(await preview.readHandOff('Share sheet')).toBe(`${site.name} — ${site.lat}, ${site.lon}`);
});

test('opens directions in the maps app', async ({ page, preview }) => {
  await preview.open({ os: 'android' });
  await preview.openSite(site.name);

  await page.getByRole('button', { name: 'Directions' }).click();

  expect(await preview.readHandOff('Open link')).toContain(`geo:0,0?q=${site.lat},${site.lon}(`);
});

test('scrolls the focused note to just under the top bar', async ({ page, preview }) => {
  await preview.open();
  await preview.openSite(site.name);

  await page.getByRole('textbox', { name: 'Your note' }).click();

  const backButtonBox = await page.getByRole('button', { name: 'Back' }).boundingBox();
  const noteSection = page.getByRole('region', { name: 'Your note' });
  await expect
    .poll(async () => (await noteSection.boundingBox()).y - (backButtonBox.y + backButtonBox.height))
    .toBeCloseTo(16, -1);
  await expect(page.getByRole('textbox', { name: 'Your note' })).toBeFocused();
});

test('keeps the units after a restart', async ({ page, preview }) => {
  await preview.open();
  await preview.openTab('Settings');
  await page.getByRole('radio', { name: 'Kilometers' }).click();

  await preview.restart();
  await preview.openSite(site.name);

  await expect(page.getByRole('region', { name: 'Typical temperatures' })).toContainText('°C, estimated');
});

test('shows a site on the map', async ({ page, preview }) => {
  await preview.open();
  await preview.openSite(site.name);
  await page.getByRole('button', { name: 'Show on map' }).click();

  await expect(page.getByRole('region', { name: 'Selected pin' })).toContainText(site.name);
  await expect(
    page.getByRole('region', { name: 'Map' }).getByRole('button', { name: site.name }),
  ).toBeInViewport();
});
