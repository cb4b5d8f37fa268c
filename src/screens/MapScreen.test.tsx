import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildSite } from '../../test/builders';
import { MOAB } from '../../test/createTestDependencies';
import {
  flushUpdates,
  getListedNames,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  submitSearch,
} from '../../test/renderApp';

const OFFLINE_BANNER = 'Offline — map tiles unavailable';

const sites = [
  buildSite({ id: 'a', name: 'Aspen Bench', lat: 44, lon: -116, state: 'ID', toilets: true }),
  buildSite({ id: 'b', name: 'Willow Wash', lat: 38.6, lon: -109.6 }),
  buildSite({ id: 'c', name: 'Willow Spring', lat: 38.65, lon: -109.65 }),
  buildSite({ id: 'd', name: 'Spruce Cove', lat: 61, lon: -149, state: 'AK', accessMode: null }),
];

const getMap = () => screen.getByTestId('map');
const getCamera = () => getMap().props.camera;
const findCard = () => screen.findByLabelText('Selected pin');
const typeSearch = (text) => fireEvent.changeText(screen.getByLabelText('Search'), text);

afterEach(() => jest.restoreAllMocks());

describe('pins', () => {
  it('opens a card with the name, state and amenities', async () => {
    await renderApp({ sites });
    await pressButton('Aspen Bench');
    const card = within(await findCard());
    expect(card.getByText('Aspen Bench')).toBeOnTheScreen();
    expect(card.getByText(/^Idaho/)).toBeOnTheScreen();
    expect(card.getByRole('img', { name: 'Toilets' })).toBeOnTheScreen();
  });

  it('opens Site Detail from the card', async () => {
    await renderApp({ sites });
    await pressButton('Aspen Bench');
    await pressButton('Details');
    expect(await screen.findByText('About this spot')).toBeOnTheScreen();
  });

  it('closes the card when the map is pressed', async () => {
    await renderApp({ sites });
    await pressButton('Aspen Bench');
    fireEvent(getMap(), 'press');
    expect(screen.queryByLabelText('Selected pin')).toBeNull();
  });

  it('closes the card on Android Back', async () => {
    await renderApp({ sites });
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Aspen Bench');
    act(() => void addListener.mock.lastCall[1]());
    expect(screen.queryByLabelText('Selected pin')).toBeNull();
  });

  it('zooms into a pressed cluster until its pins separate', async () => {
    await renderApp({ sites });
    await pressButton('Cluster of 2 sites');
    expect(screen.getByRole('button', { name: 'Willow Wash' })).toBeOnTheScreen();
  });

  it('offers a chooser for sites at one point', async () => {
    await renderApp({
      sites: [buildSite({ id: 'a', name: 'North Loop' }), buildSite({ id: 'b', name: 'South Loop' })],
    });
    await pressButton('Cluster of 2 sites');
    await pressButton(/South Loop/);
    expect(await findCard()).toHaveTextContent(/South Loop/);
  });

  it('lists the sites in view when their count is pressed', async () => {
    await renderApp({ sites });
    await pressButton('3 sites in view');
    expect(getListedNames()).toEqual(['Aspen Bench', 'Willow Spring', 'Willow Wash']);
  });
});

describe('search', () => {
  it('selects a suggested site', async () => {
    await renderApp({ sites });
    typeSearch('spruce cove');
    await pressButton(/^Spruce Cove/);
    expect(await findCard()).toHaveTextContent(/Spruce Cove.*Access not reported/);
  });

  it('moves the camera to the sites of a submitted state', async () => {
    await renderApp({ sites });
    await submitSearch('AK');
    expect(getCamera().lon).toBeCloseTo(-149);
  });

  it('makes a suggested town the chosen area', async () => {
    await renderApp({ sites });
    typeSearch('moab');
    await pressButton(/^Moab, UT/);
    expect(screen.getByText('Near Moab, UT')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
    expect(getCamera().lat).toBeCloseTo(MOAB.lat, 1);
  });

  it('removes the chosen area when its chip is pressed', async () => {
    await renderApp({ sites });
    await submitSearch('moab');
    await pressButton('Near Moab, UT, remove');
    expect(getMap().props.areaCenter).toBeNull();
  });

  it('says when nothing matches', async () => {
    await renderApp({ sites });
    await submitSearch('zzzz');
    expect(screen.getByText('Nothing by that name')).toBeOnTheScreen();
  });
});

describe('a long press', () => {
  it('makes the point the chosen area', async () => {
    await renderApp({ sites });
    fireEvent(getMap(), 'longPress', { lat: 40, lon: -110 });
    expect(await screen.findByText('Near 40.000, -110.000')).toBeOnTheScreen();
  });

  it('leads to the list sorted from that point', async () => {
    await renderApp({ sites, permission: 'denied' });
    fireEvent(getMap(), 'longPress', { lat: 60, lon: -150 });
    await pressButton('Nearby sites');
    expect(getListedNames()[0]).toBe('Spruce Cove');
  });
});

describe('filters', () => {
  it('applies a quick chip at once', async () => {
    await renderApp({ sites });
    await pressControl('checkbox', 'Toilets');
    expect(screen.getByText('1 site in view')).toBeOnTheScreen();
  });

  it('offers Reset when no site matches', async () => {
    await renderApp({ sites });
    await pressControl('checkbox', 'Water');
    await pressButton('Reset filters');
    expect(screen.getByText('3 sites in view')).toBeOnTheScreen();
  });
});

describe('locate me', () => {
  it('centers the map on the position', async () => {
    await renderApp({ sites });
    await pressButton('Locate me');
    expect(getCamera().lon).toBeCloseTo(MOAB.lon);
  });

  it.each([
    ['the permission is denied', { permission: 'denied' }, /Location is off/],
    ['there is no fix', { position: null }, /Couldn’t find your location/],
  ])('explains when %s', async (_condition, options, expectedText) => {
    await renderApp({ sites, ...options });
    await pressButton('Locate me');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('shows the offline banner only while offline', async () => {
  const { connectivity } = await renderApp({ sites, isOnline: false });
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  act(() => connectivity.setOnline(true));
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

it('reopens where it was left', async () => {
  const dependencies = await renderApp({ sites });
  const camera = { lat: 45, lon: -120, zoom: 9 };
  fireEvent(getMap(), 'pan', camera);
  await flushUpdates();
  await restartApp(dependencies);
  expect(getCamera()).toEqual(camera);
});
