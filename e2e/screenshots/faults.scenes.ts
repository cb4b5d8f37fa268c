import { test } from '../support/fixtures';
import { scrollToSection, SITE_NAME, waitForSections } from '../support/onlineSections';
import { defineScene } from './defineScene';

// React logs each error that a boundary catches.
test.use({ expectedFault: /error boundary/ });

defineScene('error-boundary', { launch: 'crash' }, ({ page }) =>
  page.getByText('Something went wrong').waitFor(),
);

defineScene('section-render-error', { weather: 'malformed' }, async ({ page, preview }) => {
  await preview.openSite(SITE_NAME);
  await waitForSections(page);
  await page.getByText('This section couldn’t be shown').waitFor();
  await scrollToSection(page, 'Weather');
});
