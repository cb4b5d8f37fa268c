import { buildSite } from '../../test/builders';
import {
  formatFeeEvidence,
  formatOffset,
  formatSignalNote,
  formatTownBearing,
  listSiteFacts,
} from './siteFacts';

const moab = { name: 'Moab', distanceMi: 11.2, bearing: 'E' };

it.each([
  [moab, 'mi', '11 mi E of Moab, Utah'],
  [moab, 'km', '18 km E of Moab, Utah'],
  [{ ...moab, distanceMi: 0.3 }, 'mi', 'Near Moab, Utah'],
  [{ name: 'Fruita', state: 'CO', distanceMi: 20, bearing: 'W' }, 'mi', 'Utah · 20 mi W of Fruita, CO'],
  [null, 'mi', 'Utah'],
])('formats the town %j in %s as "%s"', (nearestTown, units, expectedText) => {
  expect(formatTownBearing(buildSite({ nearestTown }), units)).toBe(expectedText);
});

it.each([
  [38.6, 'mi', '6.9 mi N'],
  [38.4, 'km', '11 km S'],
  [38.5, 'mi', 'Close by'],
])('formats the offset to latitude %d in %s as "%s"', (lat, units, expectedText) => {
  expect(formatOffset({ lat: 38.5, lon: -109.5 }, { lat, lon: -109.5 }, units)).toBe(expectedText);
});

it.each([
  ['agency', 'Forest Service', 'No fee, according to the Forest Service'],
  ['agency', 'Recreation.gov', 'No fee, according to Recreation.gov'],
  ['community', 'OpenStreetMap', 'Reported free by OpenStreetMap contributors'],
])('attributes %s fee evidence from %s', (feeEvidence, publisher, expectedText) => {
  expect(formatFeeEvidence({ feeEvidence, sources: [{ publisher }] })).toBe(expectedText);
});

it.each([
  [['AT&T', 'Verizon'], 'Signal is carrier-reported: AT&T, Verizon'],
  [[], 'Signal is carrier-reported'],
  [null, 'Signal is carrier-reported'],
])('formats the carriers %j', (carriers, expectedText) => {
  expect(formatSignalNote(carriers)).toBe(expectedText);
});

describe('listSiteFacts', () => {
  it('omits unknown facts', () => {
    expect(listSiteFacts(buildSite({ accessMode: null }), 'mi')).toEqual([]);
  });

  it.each([
    [{ accessMode: 'boat' }, 'mi', 'Access', 'Boat-in'],
    [{ campsiteCount: 12 }, 'mi', 'Campsites', '12'],
    [{ maxVehicleLengthFt: 35 }, 'mi', 'Longest vehicle', '35 ft'],
    [{ maxVehicleLengthFt: 35 }, 'km', 'Longest vehicle', '10.6 m'],
    [{ season: 'May to October' }, 'mi', 'Season', 'May to October'],
    [{ permitRequired: true }, 'mi', 'Permit', 'Required'],
    [{ permitRequired: false }, 'mi', 'Permit', 'Not required'],
  ])('lists %j in %s', (fields, units, label, value) => {
    expect(listSiteFacts(buildSite(fields), units)).toContainEqual({ label, value });
  });
});
