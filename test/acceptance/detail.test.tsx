import { screen, within } from '@testing-library/react-native';

import { findUniquelyNamedSite } from '../createTestDependencies';
import { openSite, pressButton, renderApp } from '../renderApp';

const site = findUniquelyNamedSite(({ toilets, stayLimitDays }) => toilets && stayLimitDays > 1);

it('check 2: offline detail', async () => {
  await renderApp({ isOnline: false });
  await openSite(site.name);

  expect(await screen.findByText(site.description)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: site.name })).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Amenities')).getByText('Toilets')).toBeOnTheScreen();
  expect(screen.getByText(`${site.stayLimitDays} days`)).toBeOnTheScreen();
  for (const title of ['Drive', 'Weather', 'Photos nearby', 'Hiking and biking']) {
    expect(await within(screen.getByLabelText(title)).findByText('Needs connection')).toBeOnTheScreen();
  }
});

it('check 11: planner missing', async () => {
  const { links, sharing } = await renderApp();
  links.openUrl.mockRejectedValue(new Error('No app handles the URL'));
  await openSite(site.name);

  await pressButton('Send to trip planner');

  expect(sharing.shareText.mock.calls).toEqual([[`${site.name} — ${site.lat}, ${site.lon}`]]);
});
