import { fireEvent, screen } from '@testing-library/react-native';

import { buildSite } from '../../../test/builders';
import {
  applyFilters,
  getListedNames,
  openFilters,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  submitSearch,
  toggleFilter,
} from '../../../test/renderApp';

const mildClimate = { highsF: Array(12).fill(70), lowsF: Array(12).fill(40) };

const sites = [
  buildSite({ id: 'a', name: 'Near', water: true, toilets: true, elevationFt: 4000, climate: mildClimate }),
  buildSite({
    id: 'b',
    name: 'Far',
    lat: 44,
    water: true,
    landType: 'USFS',
    accessMode: 'hike',
    elevationFt: 9000,
  }),
];

async function renderFilters(options = {}) {
  await renderApp({ sites, ...options });
  await openTab('List');
  await openFilters();
}

async function moveSlider(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

it('shows the count that each toggle would give', async () => {
  await renderFilters();
  expect(await screen.findByRole('switch', { name: 'Toilets, 1 site' })).toBeOnTheScreen();
});

it.each([
  ['Toilets', 'Apply · 1 site'],
  ['Pets OK', 'Apply · no sites match'],
])('updates the total when %s is turned on', async (label, expectedLabel) => {
  await renderFilters();
  await toggleFilter(label);
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('discards changes that were not applied', async () => {
  await renderFilters();
  await toggleFilter('Toilets');
  await pressButton('Close');
  expect(getListedNames()).toHaveLength(2);
});

it.each([
  ['land type', () => pressControl('checkbox', 'BLM')],
  ['access', () => toggleFilter('Hide hike-in and boat-in sites')],
  ['comfortable month', () => pressControl('checkbox', 'Comfortable in April')],
  ['distance', () => moveSlider('Maximum distance', 100)],
  ['elevation', () => moveSlider('Highest elevation', 5000)],
])('filters by %s on Apply', async (_name, changeFilter) => {
  await renderFilters({ permission: 'granted' });
  await changeFilter();
  await applyFilters();
  expect(getListedNames()).toEqual(['Near']);
});

it('ignores the distance, with a hint, while the position is unknown', async () => {
  await renderFilters();
  await moveSlider('Maximum distance', 100);
  expect(screen.getByText(/Ignored until your location is known/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply · 2 sites' })).toBeOnTheScreen();
});

it('keeps the highest elevation above the lowest', async () => {
  await renderFilters();
  await moveSlider('Highest elevation', 3000);
  await moveSlider('Lowest elevation', 6000);
  expect(screen.getByText('6,000 ft to 6,500 ft')).toBeOnTheScreen();
});

it('says when the search limits the counts', async () => {
  await renderApp({ sites });
  await openTab('List');
  await submitSearch('Far');
  await openFilters();
  expect(screen.getByText('Counting only the sites that match “Far”.')).toBeOnTheScreen();
});
