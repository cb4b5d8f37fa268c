import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { migrateDatabase } from '../src/database/migrations';
import { useDeviceState } from '../src/hooks/useDeviceState';
import { DependenciesContext } from '../src/hooks/useDependencies';
import { refreshPermission } from '../src/store/locationSlice';
import { createStore } from '../src/store/store';
import { buildSite } from './builders';
import { createTestDependencies } from './createTestDependencies';

export const SITE = buildSite();

/** Monday, 2:15 PM in the site's time zone. */
export const NOW_MS = Date.parse('2026-06-15T14:15:00-06:00');

export function setUpFakeClock() {
  beforeEach(() =>
    jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }),
  );
  afterEach(() => jest.useRealTimers());
}

/** Runs the timers of the next `durationMs`, then lets the queries that they start finish. */
export async function advanceClock(durationMs = 0) {
  for (const stepMs of [durationMs, 20, 20, 20]) await act(() => jest.advanceTimersByTimeAsync(stepMs));
}

function DeviceState({ children }) {
  useDeviceState();
  return children;
}

/** Renders `element` on a new store, replacing what was rendered before. Requires `setUpFakeClock`. */
export async function reopenOnline(element, dependencies) {
  screen.unmount();
  return mountOnline(element, dependencies);
}

async function mountOnline(element, dependencies) {
  const store = createStore(dependencies);
  await migrateDatabase(dependencies.database);
  await store.dispatch(refreshPermission());
  const wrapper = ({ children }) => (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, width: 390, height: 844 }}>
          <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
            <GestureHandlerRootView>
              <DeviceState>{children}</DeviceState>
            </GestureHandlerRootView>
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </Provider>
    </DependenciesContext>
  );
  render(null, { wrapper });
  screen.rerender(element);
  await advanceClock();
  return { ...dependencies, store };
}

/** Renders `element` on the real store and SQLite. `options` are those of `createTestDependencies`. */
export async function renderOnline(element, options = {}) {
  return mountOnline(element, await createTestDependencies(options));
}

export async function setOnline({ connectivity }, isOnline) {
  act(() => connectivity.setOnline(isOnline));
  await advanceClock();
}

export async function pressAndSettle(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceClock();
}
