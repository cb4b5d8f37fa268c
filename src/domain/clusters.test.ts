import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildSiteSummary } from '../../test/builders';
import { buildViewport } from '../../test/buildViewport';
import { createClusterIndex, getClusters, getClusterZoom } from './clusters';
import { getWorldSize } from './mercator';

const WORLD_BOUNDS = { west: -180, south: -90, east: 180, north: 90 };

it.each([
  [7.5, 7],
  [7.999, 8],
  [21, 18],
])('shows at camera zoom %d the clusters of zoom %d', (cameraZoom, expectedZoom) => {
  expect(getClusterZoom(cameraZoom)).toBe(expectedZoom);
});

it('gives a small view the same clusters as the whole world', () => {
  const coordinateArbitrary = fc.record({
    lat: fc.noBias(fc.integer({ min: 36_000, max: 40_000 })).map((value) => value / 1000),
    lon: fc.noBias(fc.integer({ min: -112_000, max: -107_000 })).map((value) => value / 1000),
  });
  const sitesArbitrary = fc
    .array(coordinateArbitrary, { minLength: 100, maxLength: 600, size: 'max' })
    .map((coordinates) =>
      coordinates.map((coordinate, index) => buildSiteSummary({ id: `${index}`, ...coordinate })),
    );
  const describeCluster = ({ key, lat, lon, sites }) =>
    `${key} ${lat} ${lon} ${sites.map(({ id }) => id).sort()}`;

  fc.assert(
    fc.property(sitesArbitrary, (sites) => {
      const index = createClusterIndex(sites, 8);
      const { bounds } = buildViewport({ ...sites[0], zoom: 8 }, 100, 100);
      const clusters = getClusters(index, bounds).map(describeCluster);

      expect(clusters).not.toEqual([]);
      expect(getClusters(index, WORLD_BOUNDS).map(describeCluster)).toEqual(expect.arrayContaining(clusters));
    }),
    PROPERTY_OPTIONS,
  );
});

it('pairs the sites of a long chain the same way from any view', () => {
  const degreesPerPoint = 360 / getWorldSize(8);
  const sites = Array.from({ length: 20 }, (_, index) =>
    buildSiteSummary({ id: `${index}`, lon: (60 + index * 63) * degreesPerPoint }),
  );
  const index = createClusterIndex(sites, 8);
  const clustersInViews = sites.flatMap((site) =>
    getClusters(index, buildViewport({ ...site, zoom: 8 }, 1, 1).bounds),
  );

  expect(getClusters(index, WORLD_BOUNDS)).toEqual(expect.arrayContaining(clustersInViews));
});
