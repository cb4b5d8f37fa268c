import { act, screen } from '@testing-library/react-native';

import { MOAB } from '../../../test/createTestDependencies';
import { createTestServices } from '../../../test/createTestServices';
import { advanceClock, pressAndSettle, renderOnline, setUpFakeClock, SITE } from '../../../test/renderOnline';
import { positionExpired } from '../../store/locationSlice';
import { DriveSection } from './DriveSection';

const SECTION = <DriveSection site={SITE} />;
const ESTIMATE_TEXT = '50.0 mi · 1:00';

setUpFakeClock();

async function emitLocation({ location }, result) {
  act(() => location.emitResult(result));
  await advanceClock();
}

it.each([
  [null, 'No driving route found'],
  [{ distanceM: 80467, durationS: 3600, roadGapM: 970 }, 'The mapped road ends 0.6 mi from the site'],
])('describes the estimate %j', async (estimate, expectedText) => {
  const services = createTestServices();
  services.routes.fetchRouteEstimate.mockResolvedValue(estimate);
  await renderOnline(SECTION, { services, permission: 'granted' });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('asks for the permission only when the button is pressed', async () => {
  const { location } = await renderOnline(SECTION);
  expect(location.requestPermission).not.toHaveBeenCalled();
  await pressAndSettle('Enable location');
  expect(screen.getByText(ESTIMATE_TEXT)).toBeOnTheScreen();
});

it('links to the system settings after a denial', async () => {
  const { links } = await renderOnline(SECTION, { permission: 'denied' });
  await pressAndSettle('Open settings');
  expect(links.openSystemSettings).toHaveBeenCalled();
});

it.each([
  ['notRequested', 'Needs connection'],
  ['granted', 'Needs connection'],
  ['denied', 'Enable location to see drive time'],
])('offline with the permission %s, says "%s"', async (permission, expectedText) => {
  await renderOnline(SECTION, { permission, isOnline: false });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['unavailable', null, 'Couldn’t find your location'],
  ['denied', MOAB, 'Enable location to see drive time'],
])('explains a location result of "%s"', async (status, position, expectedText) => {
  await emitLocation(await renderOnline(SECTION, { permission: 'granted', position }), { status });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [0.005, 1],
  [0.02, 2],
])('after a move of %f degrees, has sent %i requests', async (latDelta, requestCount) => {
  const dependencies = await renderOnline(SECTION, { permission: 'granted' });
  await emitLocation(dependencies, { status: 'fixed', position: { ...MOAB, lat: MOAB.lat + latDelta } });
  expect(dependencies.services.routes.fetchRouteEstimate).toHaveBeenCalledTimes(requestCount);
});

it('hides the route from a distant origin while the new one loads', async () => {
  const dependencies = await renderOnline(SECTION, { permission: 'granted' });
  dependencies.services.routes.fetchRouteEstimate.mockReturnValue(new Promise(() => {}));
  await emitLocation(dependencies, { status: 'fixed', position: { ...MOAB, lat: MOAB.lat + 2 } });
  expect(screen.queryByText(ESTIMATE_TEXT)).toBeNull();
});

it('hides the route when the position has expired', async () => {
  const { store } = await renderOnline(SECTION, { permission: 'granted' });
  act(() => void store.dispatch(positionExpired()));
  await advanceClock();
  expect(screen.queryByText(ESTIMATE_TEXT)).toBeNull();
});
