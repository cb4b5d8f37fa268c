import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildNearbyPlace } from '../../../test/onlineBuilders';
import {
  advanceClock,
  NOW_MS,
  pressAndSettle,
  renderOnline,
  reopenOnline,
  setOnline,
  setUpFakeClock,
  SITE,
} from '../../../test/renderOnline';
import { ServiceError } from '../../api/serviceError';
import { DAY_MS, MINUTE_MS } from '../../domain/lifetime';
import { clearOnlineCache } from '../../store/onlineApi';
import { TrailsSection } from './TrailsSection';

const SECTION = <TrailsSection site={SITE} />;
let services;
let fetchPlaces;

setUpFakeClock();

beforeEach(() => {
  services = createTestServices();
  fetchPlaces = services.trails.fetchNearbyPlaces;
});

/** Returns the function that settles the next request. */
function deferNextResponse() {
  let settle;
  fetchPlaces.mockImplementationOnce(() => new Promise((resolve) => (settle = resolve)));
  return async (result) => {
    settle(result);
    await advanceClock();
  };
}

describe('content', () => {
  it('lists each place with its kind and distance', async () => {
    await renderOnline(SECTION, { services });
    expect(screen.getByRole('link', { name: /Rim Trail, Hiking, 0.7 mi away/ })).toBeOnTheScreen();
  });

  it('shows all 10 places on request', async () => {
    fetchPlaces.mockResolvedValue(
      Array.from({ length: 10 }, (_, index) => buildNearbyPlace({ placeId: `way/${index}` })),
    );
    await renderOnline(SECTION, { services });
    await pressAndSettle('Show all 10 trails');
    expect(screen.getAllByRole('link')).toHaveLength(10);
  });

  it('opens a place in the maps app', async () => {
    const { links } = await renderOnline(SECTION, { services });
    await pressAndSettle(/Rim Trail/, 'link');
    expect(links.openUrl).toHaveBeenCalledWith(expect.stringContaining('38.51'));
  });

  it('says when there are none', async () => {
    fetchPlaces.mockResolvedValue([]);
    await renderOnline(SECTION, { services });
    expect(screen.getByText('No named trails within 16 mi')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a skeleton until the response arrives', async () => {
    deferNextResponse();
    await renderOnline(SECTION, { services });
    expect(screen.getByRole('progressbar', { name: 'Loading trails' })).toBeOnTheScreen();
  });

  it('aborts the request when the section leaves the screen', async () => {
    deferNextResponse();
    await renderOnline(SECTION, { services });
    screen.rerender(null);
    await advanceClock();
    expect(fetchPlaces.mock.calls[0][1].aborted).toBe(true);
  });

  it('loads on Retry after a failure', async () => {
    fetchPlaces.mockRejectedValueOnce(new Error('failure'));
    await renderOnline(SECTION, { services });
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    await pressAndSettle('Retry trails');
    expect(screen.getByText('Rim Trail')).toBeOnTheScreen();
  });

  it('says how long to wait when the provider is busy', async () => {
    fetchPlaces.mockRejectedValue(new ServiceError('HTTP 429', 'rateLimited'));
    await renderOnline(SECTION, { services });
    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  });
});

describe('connectivity', () => {
  it('sends nothing offline, and explains why on Retry', async () => {
    const { store } = await renderOnline(SECTION, { services, isOnline: false });
    await pressAndSettle('Retry trails');
    expect(fetchPlaces).not.toHaveBeenCalled();
    expect(store.getState().toast.current.message).toMatch('Still offline');
  });

  it('loads when the connection returns', async () => {
    const dependencies = await renderOnline(SECTION, { services, isOnline: false });
    await setOnline(dependencies, true);
    expect(screen.getByText('Rim Trail')).toBeOnTheScreen();
  });

  it('does not repeat a refused request when the connection returns', async () => {
    fetchPlaces.mockRejectedValue(new ServiceError('HTTP 406', 'refused'));
    const dependencies = await renderOnline(SECTION, { services });
    await setOnline(dependencies, false);
    await setOnline(dependencies, true);
    expect(fetchPlaces).toHaveBeenCalledTimes(1);
  });

  it('ignores the late result of a request that a lost connection interrupted', async () => {
    const settleFirstRequest = deferNextResponse();
    const dependencies = await renderOnline(SECTION, { services });
    await setOnline(dependencies, false);
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    await setOnline(dependencies, true);
    await settleFirstRequest(Promise.reject(new Error('failure')));
    expect(screen.getByText('Rim Trail')).toBeOnTheScreen();
    expect(screen.queryByText('Needs connection')).toBeNull();
  });

  it('keeps loaded content without new requests while the connection flaps', async () => {
    const dependencies = await renderOnline(SECTION, { services });
    for (const isOnline of [false, true, false, true, false]) await setOnline(dependencies, isOnline);
    expect(screen.getByText('Rim Trail')).toBeOnTheScreen();
    expect(fetchPlaces).toHaveBeenCalledTimes(1);
  });
});

describe('saved content', () => {
  async function reopenAfter(elapsedMs, isOnline, arrange = () => {}) {
    const dependencies = await renderOnline(SECTION, { services });
    await setOnline(dependencies, isOnline);
    jest.setSystemTime(NOW_MS + elapsedMs + MINUTE_MS);
    arrange();
    await reopenOnline(SECTION, dependencies);
    expect(screen.getByText('Rim Trail')).toBeOnTheScreen();
  }

  it('shows as usual offline while it is fresh', async () => {
    await reopenAfter(6 * DAY_MS, false);
    expect(screen.queryByText(/Saved|Needs connection/)).toBeNull();
  });

  it.each([
    ['it has expired', 8 * DAY_MS, 'Saved 8 days ago'],
    ['the clock was set back', -DAY_MS, 'Saved earlier'],
  ])('shows offline with its age and Retry when %s', async (_description, elapsedMs, expectedAge) => {
    await reopenAfter(elapsedMs, false);
    expect(screen.getByText(expectedAge)).toBeOnTheScreen();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry trails' })).toBeOnTheScreen();
  });

  it('shows while a slow request replaces it', async () => {
    await reopenAfter(8 * DAY_MS, true, deferNextResponse);
    expect(screen.getByText('Saved 8 days ago')).toBeOnTheScreen();
    expect(screen.queryByText('Needs connection')).toBeNull();
  });

  it('is deleted with the images by clearOnlineCache', async () => {
    const dependencies = await renderOnline(SECTION, { services });
    screen.rerender(null);
    await dependencies.store.dispatch(clearOnlineCache());
    await setOnline(dependencies, false);
    await reopenOnline(SECTION, dependencies);
    expect(screen.queryByText('Rim Trail')).toBeNull();
    expect(dependencies.imageCache.clear).toHaveBeenCalled();
  });
});
