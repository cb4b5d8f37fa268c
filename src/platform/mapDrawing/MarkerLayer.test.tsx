import { render, screen, userEvent } from '@testing-library/react-native';

import { markerHost } from '../../../test/TestMap';
import { MarkerLayer } from './MarkerLayer';

const buildMarkers = (count = 12) => [
  { kind: 'cluster', key: 'cluster:1', count, lat: 39, lon: -109 },
  { kind: 'site', key: 'site:a', id: 'a', name: 'Willow Springs', lat: 38.7, lon: -109.7 },
  { kind: 'favorite', key: 'favorite:b', id: 'b', name: 'Hartman Rocks', lat: 38.5, lon: -106.9 },
  { kind: 'waypoint', key: 'waypoint:c', id: 'c', name: 'Creek pullout', lat: 38, lon: -107 },
];

const createLayer = (overrides = {}) => (
  <MarkerLayer
    host={markerHost}
    mapType="roadmap"
    markers={buildMarkers()}
    selectedId={null}
    position={{ lat: 38, lon: -109, accuracyM: 10 }}
    areaCenter={{ lat: 38.6, lon: -109.5 }}
    onMarkerPress={jest.fn()}
    {...overrides}
  />
);

const getRenderedProps = () =>
  [...markerHost.ImageMarker.mock.calls, ...markerHost.ViewMarker.mock.calls].map(([props]) => props);

beforeEach(() => jest.clearAllMocks());

it.each([
  ['Cluster of 12 sites', 0],
  ['Willow Springs', 1],
  ['Hartman Rocks, favorite', 2],
  ['Creek pullout, your spot', 3],
])('reports a press on "%s" to the latest handler', async (name, markerIndex) => {
  const onMarkerPress = jest.fn();
  render(createLayer());
  screen.rerender(createLayer({ onMarkerPress }));
  await userEvent.press(screen.getByRole('button', { name }));
  expect(onMarkerPress.mock.calls).toEqual([[buildMarkers()[markerIndex]]]);
});

it.each([
  ['equal markers in another order', { markers: buildMarkers().reverse() }, []],
  ['a new count', { markers: buildMarkers(7) }, ['Cluster of 7 sites']],
  ['a selection', { selectedId: 'a' }, ['Willow Springs']],
  ['a new position', { position: { lat: 38.1, lon: -109, accuracyM: 10 } }, ['Your location']],
])('renders only the changed markers after %s', (_, changes, expectedLabels) => {
  render(createLayer());
  jest.clearAllMocks();
  screen.rerender(createLayer(changes));
  expect(getRenderedProps().map(({ label }) => label)).toEqual(expectedLabels);
});

it('draws the selected pin larger than and above the others', () => {
  render(createLayer({ selectedId: 'a' }));
  const [topmost, next] = getRenderedProps().sort((first, second) => second.zIndex - first.zIndex);
  expect(topmost.label).toBe('Willow Springs');
  expect(topmost.size).toBeGreaterThan(next.size);
});
