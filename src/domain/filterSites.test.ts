import fc from 'fast-check';

import { buildSitesArbitrary, filtersArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildSiteSummary } from '../../test/builders';
import { DEFAULT_FILTERS } from './filterSettings';
import { filterSites, getFilterCounts } from './filterSites';
import { AMENITIES } from './site';

const ORIGIN = { lat: 38.5, lon: -109.5 };

it.each([
  [{ water: true }, { water: true }, true],
  [{ water: true }, { water: false }, false],
  [{ water: true }, { water: null }, false],
  [{ water: true, bigRig: true }, { water: true }, false],
  [{ landTypes: ['USFS', 'other'] }, { landType: 'USFS' }, true],
  [{ landTypes: ['USFS', 'other'] }, { landType: 'BLM' }, false],
  [{}, { accessMode: 'hike' }, true],
  [{ hideHikeAndBoatIn: true }, { accessMode: 'hike' }, false],
  [{ hideHikeAndBoatIn: true }, { accessMode: 'boat' }, false],
  [{ hideHikeAndBoatIn: true }, { accessMode: null }, true],
  [{ comfortableMonth: 0 }, { comfortableMonthMask: 0b01 }, true],
  [{ comfortableMonth: 0 }, { comfortableMonthMask: 0b10 }, false],
  [{ minElevationFt: 5000, maxElevationFt: 5000 }, { elevationFt: 5000 }, true],
  [{ minElevationFt: 5000 }, { elevationFt: 4999 }, false],
  [{ maxElevationFt: 5000 }, { elevationFt: 5001 }, false],
  [{ maxElevationFt: 5000 }, { elevationFt: null }, false],
  [{ maxDistanceMi: 70 }, { lat: 39.5 }, true],
  [{ maxDistanceMi: 69 }, { lat: 39.5 }, false],
  [{ maxDistanceMi: 0 }, { lat: 60 }, true],
])('with filters %j, a site with %j passes: %s', (filters, fields, expected) => {
  const site = buildSiteSummary(fields);
  expect(filterSites([site], { ...DEFAULT_FILTERS, ...filters }, ORIGIN).includes(site)).toBe(expected);
});

it('ignores the distance limit without an origin', () => {
  const sites = [buildSiteSummary({ lat: 60 })];
  expect(filterSites(sites, { ...DEFAULT_FILTERS, maxDistanceMi: 10 }, null)).toEqual(sites);
});

describe('properties', () => {
  const sitesArbitrary = buildSitesArbitrary(ORIGIN, 4);

  it('keeps, in order, exactly the sites that pass each filter on its own', () => {
    fc.assert(
      fc.property(sitesArbitrary, filtersArbitrary, (sites, filters) => {
        const singleResults = Object.entries(filters).map(([name, value]) =>
          filterSites(sites, { ...DEFAULT_FILTERS, [name]: value }, ORIGIN),
        );
        const expected = sites.filter((site) => singleResults.every((result) => result.includes(site)));
        expect(filterSites(sites, filters, ORIGIN)).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('counts for each amenity the total that its toggle gives', () => {
    fc.assert(
      fc.property(sitesArbitrary, filtersArbitrary, (sites, filters) => {
        const { byAmenity } = getFilterCounts(filterSites(sites, filters, ORIGIN));
        for (const amenity of AMENITIES) {
          expect(filterSites(sites, { ...filters, [amenity]: true }, ORIGIN)).toHaveLength(
            byAmenity[amenity],
          );
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
