import fc from 'fast-check';

import { wrapLongitude } from '../src/domain/geo';
import { ACCESS_MODES, AMENITIES, LAND_TYPES } from '../src/domain/site';
import { buildSiteSummary } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 150 };

const buildAmenityArbitraries = (arbitrary) =>
  Object.fromEntries(AMENITIES.map((amenity) => [amenity, arbitrary]));

const elevationArbitrary = fc.option(fc.integer({ min: 0, max: 12000 }), { freq: 2 });

export const filtersArbitrary = fc.record({
  ...buildAmenityArbitraries(fc.nat(5).map((value) => value === 0)),
  maxDistanceMi: fc.constantFrom(0, 50, 200, 500),
  landTypes: fc.subarray([...LAND_TYPES]),
  hideHikeAndBoatIn: fc.boolean(),
  comfortableMonth: fc.option(fc.nat(11), { freq: 2 }),
  minElevationFt: elevationArbitrary,
  maxElevationFt: elevationArbitrary,
});

/** Generates up to 200 sites within `spanDegrees` of `center`, some of them at one coordinate. */
export function buildSitesArbitrary(center, spanDegrees) {
  const offsetArbitrary = fc.integer({ min: -1000, max: 1000 }).map((value) => (value / 1000) * spanDegrees);
  const fieldsArbitrary = fc.record({
    lat: offsetArbitrary.map((offset) => center.lat + offset),
    lon: offsetArbitrary.map((offset) => wrapLongitude(center.lon + offset)),
    ...buildAmenityArbitraries(fc.constantFrom(true, true, false, null)),
    landType: fc.constantFrom(...LAND_TYPES),
    accessMode: fc.option(fc.constantFrom(...ACCESS_MODES)),
    elevationFt: elevationArbitrary,
    comfortableMonthMask: fc.nat(4095),
  });
  return fc
    .array(fieldsArbitrary, { maxLength: 200, size: 'max' })
    .map((records) => records.map((fields, index) => buildSiteSummary({ ...fields, id: `site-${index}` })));
}
