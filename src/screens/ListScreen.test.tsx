import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildSite } from '../../test/builders';
import { MOAB } from '../../test/createTestDependencies';
import {
  getListedNames,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  submitSearch,
} from '../../test/renderApp';

const sites = [
  buildSite({ id: 'a', name: 'Aspen Bench', lat: 40.5, lon: -111.5, accessMode: 'hike' }),
  buildSite({ id: 'b', name: 'Willow Wash', lat: 38.6, lon: -109.6, toilets: true }),
  buildSite({ id: 'c', name: 'Mesquite Flat', lat: 33.5, lon: -112, state: 'AZ' }),
];

async function renderList(options = {}) {
  const dependencies = await renderApp({ sites, ...options });
  await openTab('List');
  return dependencies;
}

it('does not ask for the location at launch', async () => {
  const { location } = await renderList();
  expect(location.requestPermission).not.toHaveBeenCalled();
});

it('sorts by name while the position is unknown', async () => {
  await renderList();
  expect(getListedNames()).toEqual(['Aspen Bench', 'Mesquite Flat', 'Willow Wash']);
});

it('sorts by distance after the Distance sort obtains the position', async () => {
  await renderList();
  await pressControl('radio', 'Distance');
  expect(getListedNames()).toEqual(['Willow Wash', 'Aspen Bench', 'Mesquite Flat']);
});

it('shows the state, distance and amenities in a row', async () => {
  await renderList({ permission: 'granted' });
  const row = within(screen.getByRole('button', { name: /Willow Wash/ }));
  expect(row.getByText('Utah · near Moab')).toBeOnTheScreen();
  expect(row.getByText('3.3 mi')).toBeOnTheScreen();
  expect(row.getByRole('img', { name: 'Toilets' })).toBeOnTheScreen();
});

it('tags a hike-in site', async () => {
  await renderList();
  expect(screen.getByRole('button', { name: /Aspen Bench/ })).toHaveTextContent(/Hike-in/);
});

it('narrows the list as the user types', async () => {
  await renderList();
  fireEvent.changeText(screen.getByLabelText('Search'), 'arizona');
  await screen.findByText('1 free site');
  expect(getListedNames()).toEqual(['Mesquite Flat']);
});

it('says when no site matches the search', async () => {
  await renderList();
  await submitSearch("'; DROP TABLE");
  expect(screen.getByText('No sites match your search')).toBeOnTheScreen();
});

it('measures from a chosen town when the location is denied', async () => {
  await renderList({ permission: 'denied' });
  await submitSearch('phoenix');
  await pressButton('Sites near Phoenix, AZ');
  expect(getListedNames()).toEqual(['Mesquite Flat', 'Willow Wash', 'Aspen Bench']);
});

it('offers to search near a town whose name matches no site', async () => {
  await renderList({ sites: sites.map((site) => ({ ...site, nearestTown: null })) });
  await submitSearch('phoenix');
  await pressButton('Search near Phoenix, AZ');
  expect(getListedNames()).toEqual(['Mesquite Flat', 'Willow Wash', 'Aspen Bench']);
});

it('measures from submitted coordinates', async () => {
  await renderList();
  await submitSearch('38.5733° N, 109.5498° W');
  expect(getListedNames()[0]).toBe('Willow Wash');
});

it('opens the system settings from the location notice', async () => {
  const { links } = await renderList({ permission: 'denied' });
  await pressButton('Settings');
  expect(links.openSystemSettings).toHaveBeenCalled();
});

it('says when the position is approximate', async () => {
  await renderList({ permission: 'granted', position: { ...MOAB, accuracyM: 3000 } });
  expect(screen.getByText(/Location is approximate/)).toBeOnTheScreen();
});

it('falls back to the name sort when the permission is revoked while running', async () => {
  const { location } = await renderList({ permission: 'granted' });
  act(() => location.emitResult({ status: 'denied' }));
  expect(getListedNames()).toEqual(['Aspen Bench', 'Mesquite Flat', 'Willow Wash']);
});
