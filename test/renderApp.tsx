import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { SiteList } from '../src/components/list/SiteList';
import { createTestDependencies } from './createTestDependencies';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app without waiting for it to start. */
export function mountApp(dependencies) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>,
  );
}

/** Lets pending promises settle, then a 16 ms mock animation and the tab navigator's 32 ms timer that follows it. */
export function flushUpdates() {
  return act(async () => {
    for (const durationMs of [20, 40]) await new Promise((resolve) => setTimeout(resolve, durationMs));
  });
}

export async function launchApp(dependencies) {
  mountApp(dependencies);
  await screen.findByRole('tab', { name: 'Map' });
  await flushUpdates();
  return dependencies;
}

/** Launches the whole app as a fresh install, and returns its dependencies. See `createTestDependencies`. */
export async function renderApp(options = {}) {
  return launchApp(await createTestDependencies(options));
}

/** Launches the app again on the same storage. */
export async function restartApp(dependencies) {
  await flushUpdates();
  screen.unmount();
  return launchApp(dependencies);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);
export const openTab = (name) => pressControl('tab', name);

/** Types into the visible search field and submits it. */
export async function submitSearch(text) {
  const field = screen.getByLabelText('Search');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
  await flushUpdates();
}

/** Opens Site Detail through the List tab. */
export async function openSite(name) {
  await openTab('List');
  await submitSearch(name);
  fireEvent.press((await screen.findAllByText(name))[0]);
  await flushUpdates();
}

/** Returns every site in the List tab, in order, including those whose rows are not mounted. */
export function getListedSites() {
  return screen.UNSAFE_queryByType(SiteList)?.props.sites ?? [];
}

export const getListedNames = () => getListedSites().map((site) => site.name);

export const openFilters = () => pressButton(/^Filters/);

/** Turns one switch of the open filter sheet on or off. */
export const toggleFilter = (label) => pressControl('switch', new RegExp(`^${label}`));

export const applyFilters = () => pressButton(/^Apply/);
