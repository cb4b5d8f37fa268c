import { screen } from '@testing-library/react-native';

import { buildSite } from '../../../test/builders';
import { openFilters, pressButton, renderApp } from '../../../test/renderApp';

it('hides the screen from TalkBack while a sheet is shown', async () => {
  await renderApp({ sites: [buildSite()] });
  await openFilters();
  expect(screen.getByTestId('sheet-provider-content', { includeHiddenElements: true })).toHaveProp(
    'importantForAccessibility',
    'no-hide-descendants',
  );
});

it('exposes the screen to TalkBack again after the sheet closes', async () => {
  await renderApp({ sites: [buildSite()] });
  await openFilters();
  await pressButton('Close');
  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});
