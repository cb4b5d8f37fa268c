import fc from 'fast-check';

import { buildSitesArbitrary, filtersArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildBrowseState } from '../../test/buildBrowseState';
import { buildSiteSummary } from '../../test/builders';
import { buildViewport } from '../../test/buildViewport';
import { DEFAULT_FILTERS } from '../domain/filterSettings';
import {
  selectFilterCounts,
  selectListedSites,
  selectMatchingSites,
  selectSiteCountInView,
  selectSuggestions,
} from './browseSelectors';

const SITES = [
  { name: 'Orchard', state: 'UT', lat: 39, water: true },
  { name: 'Zephyr', state: 'OR', lat: 38 },
  { name: 'Écho', state: 'UT', lat: 41 },
  { name: 'aspen', state: 'OR', lat: 40, water: true },
].map((fields, index) => buildSiteSummary({ ...fields, id: `site-${index}` }));

const SOUTH = { lat: 37, lon: -109.5 };
const NORTH = { lat: 42, lon: -109.5, label: 'North' };

it.each([
  ['by name, ignoring case and accents, without an origin', {}, 'aspen Écho Orchard Zephyr'],
  ['by name when preferred', { anchor: SOUTH, listSort: 'name' }, 'aspen Écho Orchard Zephyr'],
  ['by distance from the position', { anchor: SOUTH }, 'Zephyr Orchard aspen Écho'],
  ['by distance from the chosen area', { anchor: SOUTH, chosenArea: NORTH }, 'Écho aspen Orchard Zephyr'],
  ['of the named state before name matches', { searchText: 'or' }, 'aspen Zephyr Orchard'],
  ['that pass the filters', { filters: { ...DEFAULT_FILTERS, water: true } }, 'aspen Orchard'],
  [
    'within listBounds',
    { listBounds: { west: -110, south: 38.5, east: -109, north: 40.5 } },
    'aspen Orchard',
  ],
])('lists the sites %s', (_description, fields, expectedNames) => {
  const sites = selectListedSites(buildBrowseState({ sites: SITES, ...fields }));
  expect(sites.map(({ name }) => name).join(' ')).toBe(expectedNames);
});

it('keeps the list of matching sites when the anchor moves and no site crosses the distance limit', () => {
  const fields = { sites: SITES, filters: { ...DEFAULT_FILTERS, maxDistanceMi: 100 } };
  const before = selectMatchingSites(buildBrowseState({ ...fields, anchor: SOUTH }));
  expect(selectMatchingSites(buildBrowseState({ ...fields, anchor: { ...SOUTH, lat: 37.01 } }))).toBe(before);
});

it('suggests a site that fails the filters', () => {
  const state = buildBrowseState({ sites: SITES, filters: { ...DEFAULT_FILTERS, water: true } });
  expect(selectSuggestions(state, 'zeph')).toEqual([{ kind: 'site', site: SITES[1] }]);
});

describe('properties', () => {
  const center = { lat: 52, lon: 179.5 };
  const sitesArbitrary = buildSitesArbitrary(center, 4);

  it('counts in view the sites that the list shows for the same bounds, across 180°', () => {
    fc.assert(
      fc.property(sitesArbitrary, fc.integer({ min: 2, max: 9 }), (sites, zoom) => {
        const viewport = buildViewport({ ...center, zoom });
        const state = buildBrowseState({ sites, viewport, listBounds: viewport.bounds });
        expect(selectListedSites(state)).toHaveLength(selectSiteCountInView(state));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives draft filters the total that the list shows once they apply', () => {
    const searchTextArbitrary = fc.constantFrom('', 'juniper', 'pine');
    fc.assert(
      fc.property(sitesArbitrary, filtersArbitrary, searchTextArbitrary, (sites, filters, searchText) => {
        const fields = { sites, searchText, anchor: center };
        const { total } = selectFilterCounts(buildBrowseState(fields), filters);
        expect(selectListedSites(buildBrowseState({ ...fields, filters }))).toHaveLength(total);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
