import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildSite } from '../../test/builders';
import { createBundledData } from '../../test/createTestDependencies';
import {
  flushUpdates,
  openSite,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  submitSearch,
} from '../../test/renderApp';
import { writeSavedPlaces } from '../database/savedPlaceRepository';

const CLIMATE = {
  highsF: [41, 50, 59, 68, 80, 92, 98, 95, 86, 72, 55, 43],
  lowsF: [14, 26, 32, 41, 50, 58, 65, 63, 53, 41, 30, 21],
};
const neighbor = buildSite({
  id: 'site-2',
  name: 'Sage Bench',
  lat: 38.6,
  description: 'A bench above the river.',
});

const getSection = (title) => within(screen.getByLabelText(title));

async function openDetail(fields = {}, options = {}) {
  const dependencies = await renderApp({ sites: [buildSite(fields)], ...options });
  await openSite('Juniper Flat');
  return dependencies;
}

describe('a site', () => {
  it('shows the bearing, elevation, stay limit and distance', async () => {
    await openDetail({}, { permission: 'granted' });
    for (const text of ['6 mi SE of Moab, Utah', '5,000 ft', '14 days', '5.7 mi'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens its pin card on the map', async () => {
    await openDetail();
    await pressButton('Show on map');
    expect(screen.getByLabelText('Selected pin')).toHaveTextContent(/Juniper Flat/);
  });

  it.each(['elevationFt', 'stayLimitDays'])('shows an unknown %s as "Not listed"', async (field) => {
    await openDetail({ [field]: null });
    expect(screen.getByText('Not listed')).toBeOnTheScreen();
  });

  it.each([
    ['highClearance', 'High clearance'],
    [null, 'Access not reported'],
  ])('shows the access mode %s', async (accessMode, expectedText) => {
    await openDetail({ accessMode });
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  it('separates present, absent and unreported amenities', async () => {
    await openDetail({ toilets: true, water: false, tent: true, pets: true, fire: false });
    expect(screen.getByLabelText('Amenities')).toHaveTextContent(
      'AmenitiesToiletsTentsPetsNo waterNo firesNot reported: big-rig access, cell signal',
    );
  });

  it.each([
    [{ fire: true }, 'Check current fire restrictions'],
    [{ cellSignal: true, lteCarriers: ['Verizon'] }, 'Signal is carrier-reported: Verizon'],
  ])('qualifies the amenity in %j', async (fields, expectedText) => {
    await openDetail(fields);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the fee evidence and the note that descriptions are subjective', async () => {
    await openDetail();
    expect(screen.getByText('No fee, according to the Bureau of Land Management')).toBeOnTheScreen();
    expect(screen.getByText(/subjective/)).toBeOnTheScreen();
  });

  it('labels each month of the estimated temperatures for screen readers', async () => {
    await openDetail({ climate: CLIMATE });
    expect(screen.getByText('°F, estimated')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'April: high 68 °F, low 41 °F, comfortable' })).toBeOnTheScreen();
  });

  it('shows the sun and moon without a climate estimate', async () => {
    await openDetail({ climate: null });
    expect(screen.getByLabelText('Sun and moon')).toHaveTextContent(
      /Sunrise\d:\d\d\sAMSunset\d:\d\d\sPM.*% lit/,
    );
  });

  it('follows the units setting', async () => {
    await renderApp({
      sites: [buildSite({ climate: CLIMATE, waterFill: { name: null, lat: 38.6, lon: -109.5 } })],
    });
    await openTab('Settings');
    await pressControl('radio', 'Kilometers');
    await openSite('Juniper Flat');
    for (const text of ['10 km SE of Moab, Utah', '1,524 m', '11 km N'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'January: high 5 °C, low -10 °C' })).toBeOnTheScreen();
  });

  it('names the chosen area on the distance tile', async () => {
    await renderApp({ sites: [buildSite()] });
    await openTab('List');
    await submitSearch('38.6, -109.5');
    await openSite('Juniper Flat');
    expect(screen.getByText('From 38.600, -109.500')).toBeOnTheScreen();
  });

  it('opens the nearest other site and returns with Back', async () => {
    await openDetail({}, { sites: [buildSite(), neighbor] });
    fireEvent.press(getSection('Nearest free sites').getByText('6.9 mi N'));
    expect(await screen.findByText(neighbor.description)).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Juniper Flat' })).toBeOnTheScreen();
  });

  it('cancels the online requests on leaving', async () => {
    const { services } = await renderApp({ sites: [buildSite()] });
    services.trails.fetchNearbyPlaces.mockReturnValue(new Promise(() => {}));
    await openSite('Juniper Flat');
    await flushUpdates();
    await pressButton('Back');
    await flushUpdates();
    expect(services.trails.fetchNearbyPlaces.mock.calls[0][1].aborted).toBe(true);
  });
});

describe('hand-offs', () => {
  it.each([
    ['button', 'Directions', 'geo:0,0?q=38.5,-109.5(Juniper%20Flat)'],
    ['link', 'Directions to dump station, 6.9 mi N', 'geo:0,0?q=38.6,-109.5(Dump%20station)'],
    ['link', 'Captured Dec 31, 2026', 'https://example.com/juniper'],
  ])('opens the link of the %s %s', async (role, name, expectedUrl) => {
    const { links } = await openDetail(
      {
        dumpStation: { name: null, lat: 38.6, lon: -109.5 },
        sources: [
          { publisher: 'Forest Service', url: 'https://example.com/juniper', capturedOn: '2026-12-31' },
        ],
      },
      { operatingSystem: 'android' },
    );
    await pressControl(role, name);
    expect(links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('shares the name and coordinates', async () => {
    const { sharing } = await openDetail();
    await pressButton('Share');
    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Juniper Flat — 38.5, -109.5'));
  });
});

describe('reading the record', () => {
  async function openWithQuery(query) {
    const { database } = await renderApp({ sites: [buildSite({ toilets: true })] });
    await openTab('List');
    jest.spyOn(database, 'query').mockImplementationOnce(query);
    await openSite('Juniper Flat');
  }

  it('shows the summary while the read is pending', async () => {
    await openWithQuery(() => new Promise(() => {}));
    expect(screen.getByRole('heading', { name: 'Juniper Flat' })).toBeOnTheScreen();
    expect(getSection('Amenities').getByText('Toilets')).toBeOnTheScreen();
    expect(screen.queryByText('Not listed')).toBeNull();
  });

  it('keeps the online sections after a failed read', async () => {
    await openWithQuery(() => Promise.reject(new Error('Disk I/O error')));
    expect(await screen.findByText('68 °F')).toBeOnTheScreen();
  });

  it('shows the description after Retry', async () => {
    await openWithQuery(() => Promise.reject(new Error('Disk I/O error')));
    await pressButton('Retry reading the details');
    expect(await screen.findByText(buildSite().description)).toBeOnTheScreen();
  });
});

describe.each([
  [
    'a favorite whose site is gone',
    'Utah · no longer in database',
    async () => {
      const dependencies = await openDetail();
      await pressButton('Add to favorites');
      await restartApp({
        ...dependencies,
        bundledData: createBundledData({ sites: [neighbor], version: '2027.2.1' }),
      });
    },
  ],
  [
    'a custom waypoint',
    /not a verified free site/,
    async () => {
      const dependencies = await renderApp({ sites: [neighbor] });
      await writeSavedPlaces(dependencies.database, [
        {
          id: 'spot:1',
          name: 'Juniper Flat',
          lat: 38.5,
          lon: -109.5,
          note: '',
          addedAt: '2026-06-12T18:00:00.000Z',
        },
      ]);
      await restartApp(dependencies);
    },
  ],
])('%s', (_name, expectedMarking, savePlace) => {
  beforeEach(async () => {
    await savePlace();
    await openTab('Favorites');
    fireEvent.press(await screen.findByText('Juniper Flat'));
    await flushUpdates();
  });

  it('is marked, and not tagged as free', () => {
    expect(screen.getByText(expectedMarking)).toBeOnTheScreen();
    expect(screen.queryByText('Free')).toBeNull();
  });

  it('shows its coordinates, weather and nearest sites', async () => {
    expect(getSection('Coordinates').getByText('38.5, -109.5')).toBeOnTheScreen();
    expect(getSection('Nearest free sites').getByText('Sage Bench')).toBeOnTheScreen();
    expect(await screen.findByText('68 °F')).toBeOnTheScreen();
  });

  it('stays on screen after it is un-starred', async () => {
    await pressButton('Remove from favorites');
    expect(await screen.findByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Juniper Flat' })).toBeOnTheScreen();
  });
});
