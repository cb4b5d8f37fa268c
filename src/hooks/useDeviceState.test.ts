import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MOAB } from '../../test/createTestDependencies';
import { advanceClock, renderOnline, setUpFakeClock } from '../../test/renderOnline';
import { HOUR_MS, MINUTE_MS } from '../domain/lifetime';

setUpFakeClock();

async function setAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(([type]) => type === 'change');
  act(() => listener(appState));
  await advanceClock();
}

/** Returns to the foreground after `durationMs`, and receives `result` unless it is omitted. */
async function resumeAfter(durationMs, result) {
  const { location, store } = await renderOnline(null, { permission: 'granted', position: null });
  act(() => location.emitResult({ status: 'fixed', position: MOAB }));
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
  if (result) act(() => location.emitResult(result));
  return store.getState().location;
}

it.each([
  [MINUTE_MS, MOAB],
  [HOUR_MS, null],
])('after %d ms in the background, the position is %j', async (durationMs, expectedPosition) => {
  expect((await resumeAfter(durationMs)).position).toEqual(expectedPosition);
});

it('keeps the origin of distances while it waits for a new fix', async () => {
  expect((await resumeAfter(HOUR_MS)).anchor).not.toBeNull();
});

it('drops the origin of distances when no fix replaces an expired position', async () => {
  expect((await resumeAfter(HOUR_MS, { status: 'unavailable' })).anchor).toBeNull();
});
