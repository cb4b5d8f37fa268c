import fc from 'fast-check';
import Supercluster from 'supercluster';

import { buildSitesArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildBrowseState } from '../../test/buildBrowseState';
import { buildFavorite, buildSiteSummary } from '../../test/builders';
import { buildViewport } from '../../test/buildViewport';
import { DEFAULT_FILTERS } from '../domain/filterSettings';
import { isInBounds } from '../domain/geo';
import { MAX_ZOOM } from '../domain/mapModel';
import { getWorldSize, projectLatitude, projectLongitude } from '../domain/mercator';
import { selectClusterAction, selectMapMarkers } from './markerSelectors';

const CENTER = { lat: 38.5, lon: -109.5 };
const VIEWPORT = buildViewport({ ...CENTER, zoom: 8 });
const WIDEST_BUBBLE_POINTS = 52;
const MAX_MARKER_COUNT = 200;
const WATER_FILTERS = { ...DEFAULT_FILTERS, water: true };

const SITES = [
  buildSiteSummary({ id: 'a', name: 'Cedar', lat: 38.5 }),
  buildSiteSummary({ id: 'b', name: 'Aspen', lat: 38.51 }),
  buildSiteSummary({ id: 'c', name: 'Birch', lat: 38.52 }),
  buildSiteSummary({ id: 'd', name: 'Dune', lat: 39.4 }),
];

const buildState = (fields) => buildBrowseState({ sites: SITES, viewport: VIEWPORT, ...fields });
const buildFavoriteOf = ({ id, name, lat, lon }) => buildFavorite({ siteId: id, name, lat, lon });
const buildFavorites = (...siteIds) => siteIds.map((siteId) => buildFavorite({ siteId }));
const countSites = (markers) => markers.reduce((total, marker) => total + (marker.count ?? 1), 0);
const findCluster = (state) => selectMapMarkers(state).find(({ kind }) => kind === 'cluster');

/** Returns 10,000 places on a square lattice around `CENTER`. */
function buildLattice(stepDegrees) {
  return Array.from({ length: 10_000 }, (_, index) =>
    buildSiteSummary({
      id: `lattice-${index}`,
      lat: CENTER.lat + (Math.floor(index / 100) - 50) * stepDegrees,
      lon: CENTER.lon + ((index % 100) - 50) * stepDegrees,
    }),
  );
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['nearby sites as a cluster', {}, ['cluster 3', 'site d']],
  [
    'a favorite outside its cluster',
    { favorites: buildFavorites('a') },
    ['cluster 2', 'favorite a', 'site d'],
  ],
  [
    'the last site of a cluster as a pin',
    { favorites: buildFavorites('a', 'b') },
    ['favorite a', 'favorite b', 'site c', 'site d'],
  ],
  ['the selected site outside its cluster', { selectedId: 'b' }, ['cluster 2', 'site b', 'site d']],
  [
    'a selected favorite once',
    { selectedId: 'd', favorites: buildFavorites('d') },
    ['cluster 3', 'favorite d'],
  ],
  [
    'the selected site although it fails the filters',
    { selectedId: 'b', filters: WATER_FILTERS },
    ['site b'],
  ],
  ['no favorite that fails the filters', { favorites: buildFavorites('a'), filters: WATER_FILTERS }, []],
  [
    'a favorite whose site is gone',
    { favorites: buildFavorites('gone'), filters: WATER_FILTERS },
    ['favorite gone'],
  ],
  [
    'a waypoint that no cluster counts',
    { waypoints: [{ id: 'w', name: 'Mine', ...CENTER }] },
    ['cluster 3', 'site d', 'waypoint w'],
  ],
  ['nothing before the map is laid out', { viewport: null }, []],
])('shows %s', (_description, fields, expectedLabels) => {
  const labels = selectMapMarkers(buildState(fields)).map(({ kind, id, count }) => `${kind} ${id ?? count}`);
  expect(labels.sort()).toEqual(expectedLabels);
});

it.each([
  ['starring', { favorites: buildFavorites('d') }],
  ['selecting', { selectedId: 'd' }],
  ['moving', { anchor: CENTER }],
])('rebuilds no clusters and keeps their markers on %s', (_action, fields) => {
  const clusterBefore = findCluster(buildState({}));
  const loadSpy = jest.spyOn(Supercluster.prototype, 'load');

  expect(findCluster(buildState(fields))).toEqual(clusterBefore);
  expect(loadSpy).not.toHaveBeenCalled();
});

it('returns the same list when a note changes', () => {
  const selectWithNote = (note) =>
    selectMapMarkers(buildState({ favorites: [buildFavorite({ siteId: 'a', note })] }));
  expect(selectWithNote('shady')).toBe(selectWithNote('shad'));
});

describe('the marker limit', () => {
  it.each([
    ['phone', 430, 930],
    ['tablet', 1366, 1024],
  ])('holds on a %s full of sites, favorites and 10,000 waypoints', (_device, width, height) => {
    const sites = buildLattice(0.1);
    const waypoints = sites.map((site) => ({ ...site, id: `waypoint-${site.id}` }));
    const favorites = sites.filter((_, index) => index % 7 === 0).map(buildFavoriteOf);
    const viewport = buildViewport({ ...CENTER, zoom: 8 }, width, height);
    const markers = selectMapMarkers(buildState({ sites, waypoints, favorites, viewport }));

    expect(markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    expect(markers.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['cluster', 'favorite', 'waypoint']),
    );
  });

  it('counts in clusters the favorites that get no pin', () => {
    const sites = buildLattice(0.01);
    expect(countSites(selectMapMarkers(buildState({ sites, favorites: sites.map(buildFavoriteOf) })))).toBe(
      10_000,
    );
  });

  it('shows every waypoint in view after zooming in', () => {
    const waypoints = buildLattice(0.01);
    const viewport = buildViewport({ ...CENTER, zoom: 14 });
    const expectedIds = waypoints.filter((point) => isInBounds(point, viewport.bounds)).map(({ id }) => id);
    const markers = selectMapMarkers(buildState({ sites: [], waypoints, viewport }));
    expect(markers.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
  });
});

describe('a press on a cluster', () => {
  it('opens a chooser, in name order, for sites at one coordinate', () => {
    const sites = SITES.slice(0, 2).map((site) => ({ ...site, ...CENTER }));
    const state = buildState({ sites });
    expect(selectClusterAction(state, findCluster(state).key)).toEqual({
      kind: 'choose',
      sites: [sites[1], sites[0]],
    });
  });

  it('zooms to the sites that the cluster counts', () => {
    const state = buildState({ favorites: buildFavorites('a') });
    expect(selectClusterAction(state, findCluster(state).key)).toMatchObject({
      kind: 'zoom',
      coordinates: [{ lat: 38.51 }, { lat: 38.52 }],
    });
  });
});

describe.each([
  ['in Utah', CENTER],
  ['across 180°', { lat: 52, lon: 179.99 }],
])('properties %s', (_region, center) => {
  const fieldsArbitrary = fc.integer({ min: 4, max: MAX_ZOOM }).chain((zoom) =>
    fc.record({
      sites: fc
        .constantFrom(100, 400, 700)
        .chain((span) => buildSitesArbitrary(center, Math.min(30, span / 2 ** zoom))),
      viewport: fc
        .nat(zoom < MAX_ZOOM ? 9 : 0)
        .map((tenths) => buildViewport({ ...center, zoom: zoom + tenths / 10 })),
    }),
  );

  const getMembers = (state, marker) => {
    if (marker.kind !== 'cluster') return state.catalog.sites.filter(({ id }) => id === marker.id);
    const action = selectClusterAction(state, marker.key);
    return action.coordinates ?? action.sites;
  };

  it('counts every matching site in view exactly once', () => {
    fc.assert(
      fc.property(fieldsArbitrary, ({ sites, viewport }) => {
        const favorites = sites.filter(({ pets, fire }) => pets && !fire).map(buildFavoriteOf);
        const selectedId = sites.find(({ water }) => water)?.id ?? null;
        const state = buildBrowseState({ sites, viewport, favorites, selectedId, filters: WATER_FILTERS });
        const markers = selectMapMarkers(state);
        const members = markers.flatMap((marker) => getMembers(state, marker));
        const expected = sites.filter((site) => site.water && isInBounds(site, viewport.bounds));

        expect(countSites(markers)).toBe(new Set(members).size);
        expect(expected.filter((site) => !members.includes(site))).toEqual([]);
        expect(members.filter((site) => !site.water)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the markers in view unchanged when the map pans', () => {
    fc.assert(
      fc.property(fieldsArbitrary, ({ sites, viewport }) => {
        const { camera, bounds } = viewport;
        const pannedViewport = buildViewport({ ...camera, lon: bounds.west });
        const favorites = sites.filter(({ pets, fire }) => pets && !fire).map(buildFavoriteOf);
        const selectInBothViews = (currentViewport) =>
          selectMapMarkers(buildBrowseState({ sites, favorites, viewport: currentViewport })).filter(
            (marker) => isInBounds(marker, bounds) && isInBounds(marker, pannedViewport.bounds),
          );
        expect(new Set(selectInBothViews(pannedViewport))).toEqual(new Set(selectInBothViews(viewport)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('splits a cluster at the zoom that its action names', () => {
    fc.assert(
      fc.property(fieldsArbitrary, (fields) => {
        const state = buildBrowseState(fields);
        const cluster = findCluster(state);
        const action = cluster && selectClusterAction(state, cluster.key);
        fc.pre(action?.kind === 'zoom');
        const viewport = buildViewport({ ...action.coordinates[0], zoom: action.minZoom });
        const zoomedState = buildBrowseState({ ...fields, viewport });
        const groups = selectMapMarkers(zoomedState).map((marker) => getMembers(zoomedState, marker));

        expect(action.minZoom).toBeGreaterThan(fields.viewport.camera.zoom);
        expect(action.minZoom).toBeLessThanOrEqual(MAX_ZOOM);
        expect(groups.some((group) => action.coordinates.every((site) => group.includes(site)))).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps markers at least a bubble apart', () => {
    fc.assert(
      fc.property(fieldsArbitrary, (fields) => {
        const worldSize = getWorldSize(fields.viewport.camera.zoom);
        const points = selectMapMarkers(buildBrowseState(fields)).map(({ lat, lon }) => ({
          x: projectLongitude(lon) * worldSize,
          y: projectLatitude(lat) * worldSize,
        }));
        const distances = points.flatMap((point, index) =>
          points.slice(0, index).map(({ x, y }) => Math.hypot(point.x - x, point.y - y)),
        );
        expect(Math.min(...distances)).toBeGreaterThan(WIDEST_BUBBLE_POINTS);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
