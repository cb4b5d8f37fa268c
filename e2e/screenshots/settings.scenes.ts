import { defineScene, defineTransientScene } from './defineScene';

defineScene('settings', {}, ({ preview }) => preview.openTab('Settings'));

defineScene('settings-clear-cache', {}, async ({ page, preview }) => {
  await preview.openTab('Settings');
  await page.getByRole('button', { name: 'Clear cached online data' }).click();
});

defineTransientScene('settings-cache-cleared', {}, async ({ page, preview }) => {
  await preview.openTab('Settings');
  await page.getByRole('button', { name: 'Clear cached online data' }).click();
  await page.getByRole('button', { name: 'Clear cache', exact: true }).click();
  await page.getByText('Cached online data cleared').waitFor();
  await page.getByText('Pinyon has no account').scrollIntoViewIfNeeded();
});

defineScene('settings-sources', {}, async ({ page, preview }) => {
  await preview.openTab('Settings');
  await page.getByRole('button', { name: 'Sources and licenses' }).click();
});
