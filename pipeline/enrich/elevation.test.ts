import { withSourceDirectory } from '../../test/withSourceDirectory';
import { buildRecord, getPositionAt } from '../testing/buildRecord';
import { createElevationLookup } from './elevation';

const { lat, lon } = getPositionAt(0);
const getElevationFt = withSourceDirectory(
  {
    'federal/usgs_elevations.jsonl': [JSON.stringify({ latitude: lat, longitude: lon, elevation_m: 1000 })],
    'open/point-samples.csv': [
      'lat,lon,elevation_ft,lte_carrier_mask',
      `${getPositionAt(2000).lat},${lon},,`,
    ],
  },
  createElevationLookup,
);

it.each([
  ['the sample, in feet', 50, 5000, 3281],
  ['the stated elevation beyond the sample radius', 150, 5000, 5000],
  ['null for a blank sample', 2000, undefined, null],
])('returns %s', (_, distanceM, statedFt, expected) => {
  const position = getPositionAt(distanceM);
  expect(getElevationFt(position, [buildRecord('osm', { position, facts: { elevationFt: statedFt } })])).toBe(
    expected,
  );
});
