import { act, fireEvent, screen } from '@testing-library/react-native';
import Supercluster from 'supercluster';

import { SiteOverview } from '../src/components/sites/SiteOverview';
import { buildSite } from './builders';
import { MOAB } from './createTestDependencies';
import { flushUpdates, openTab, pressButton, renderApp } from './renderApp';
import { markerHost } from './TestMap';

jest.mock('../src/components/sites/SiteOverview', () => ({
  SiteOverview: jest.fn(jest.requireActual('../src/components/sites/SiteOverview').SiteOverview),
}));

const sites = [
  buildSite({ id: 'a', name: 'Aspen Bench', lat: 45, lon: -118 }),
  buildSite({ id: 'b', name: 'Mesquite Flat', lat: 33.5, lon: -112 }),
  buildSite({ id: 'c', name: 'Willow Wash', lat: 40, lon: -107 }),
  buildSite({ id: 'd', name: 'Willow Spring', lat: 40.01, lon: -107.01 }),
];

const loadClusterIndex = jest.spyOn(Supercluster.prototype, 'load');

/** Returns the rows and markers that rendered, and the cluster indexes that were built, during `performAction`. */
async function recordWork(performAction) {
  jest.clearAllMocks();
  await performAction();
  await flushUpdates();
  const markerCalls = [...markerHost.ImageMarker.mock.calls, ...markerHost.ViewMarker.mock.calls];
  return {
    rows: [...new Set(SiteOverview.mock.calls.map(([props]) => props.site.name))],
    markers: [...new Set(markerCalls.map(([props]) => props.label))],
    clusterBuildCount: loadClusterIndex.mock.calls.length,
  };
}

async function renderMapAndList() {
  const dependencies = await renderApp({ sites, permission: 'granted' });
  await openTab('List');
  return dependencies;
}

it('starring a site renders only its own row and marker', async () => {
  await renderMapAndList();
  await pressButton(/Aspen Bench/);
  expect(await recordWork(() => pressButton('Add to favorites'))).toEqual({
    rows: ['Aspen Bench'],
    markers: ['Aspen Bench, favorite'],
    clusterBuildCount: 0,
  });
});

it('typing a note renders no row or marker', async () => {
  await renderMapAndList();
  await pressButton(/Aspen Bench/);
  await pressButton('Add to favorites');
  const noteField = screen.getByPlaceholderText(/pullout/);
  expect(await recordWork(() => fireEvent.changeText(noteField, 'shady'))).toEqual({
    rows: [],
    markers: [],
    clusterBuildCount: 0,
  });
});

it('a small position change renders only the position marker', async () => {
  const { location } = await renderMapAndList();
  const position = { ...MOAB, lat: MOAB.lat + 0.0005 };
  expect(await recordWork(() => act(() => location.emitResult({ status: 'fixed', position })))).toEqual({
    rows: [],
    markers: ['Your location'],
    clusterBuildCount: 0,
  });
});

it('a zoom builds one cluster index', async () => {
  await renderApp({ sites });
  const work = await recordWork(() =>
    fireEvent(screen.getByTestId('map'), 'pan', { lat: 40, lon: -107, zoom: 9 }),
  );
  expect(work.clusterBuildCount).toBe(1);
});
