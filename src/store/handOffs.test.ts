import { createTestDependencies } from '../../test/createTestDependencies';
import {
  openDirections,
  openInMaps,
  openSystemSettings,
  openWebLink,
  sendToTripPlanner,
  sharePlace,
} from './handOffs';
import { createStore } from './store';

const place = { name: 'Juniper Flat', lat: 38.5, lon: -109.5 };

async function setUpStore(options = {}) {
  const dependencies = await createTestDependencies({ sites: [], ...options });
  return { ...dependencies, store: createStore(dependencies) };
}

it.each([
  ['android', /^geo:/],
  ['ios', /^https:\/\/maps\.apple\.com/],
])('opens directions in the maps app of %s', async (operatingSystem, expectedUrl) => {
  const { store, links } = await setUpStore({ operatingSystem });
  await store.dispatch(openDirections(place));
  expect(links.openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedUrl));
});

it('opens no share sheet when the planner is installed', async () => {
  const { store, links, sharing } = await setUpStore();
  await store.dispatch(sendToTripPlanner(place));
  expect(links.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^inroute:/));
  expect(sharing.shareText).not.toHaveBeenCalled();
});

it('shows no toast when the share sheet replaces a missing planner', async () => {
  const { store, links } = await setUpStore();
  links.openUrl.mockRejectedValue(new Error('No handler'));
  await store.dispatch(sendToTripPlanner(place));
  expect(store.getState().toast.current).toBeNull();
});

it.each([
  ['openDirections', openDirections(place), 'maps app'],
  ['openInMaps', openInMaps(place), 'maps app'],
  ['sendToTripPlanner', sendToTripPlanner(place), 'share sheet'],
  ['sharePlace', sharePlace(place), 'share sheet'],
  ['openWebLink', openWebLink('https://example.com'), 'link'],
  ['openSystemSettings', openSystemSettings(), 'settings'],
])('%s shows a toast when the system refuses', async (_name, thunk, expectedText) => {
  const rejectCall = () => Promise.reject(new Error('Refused'));
  const { store } = await setUpStore({
    links: { openUrl: rejectCall, openSystemSettings: rejectCall },
    sharing: { shareText: rejectCall },
  });
  await store.dispatch(thunk);
  expect(store.getState().toast.current.message).toContain(expectedText);
});
