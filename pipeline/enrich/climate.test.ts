import { withSourceDirectory } from '../../test/withSourceDirectory';
import { createClimateEstimator } from './climate';

const MONTHS = Array.from({ length: 12 }, (_, month) => month);
const getColumns = (prefix) => MONTHS.map((month) => `${prefix}_${String(month + 1).padStart(2, '0')}`);
const HEADER = ['lat', 'lon', 'elevation_ft', ...getColumns('high_f'), ...getColumns('low_f')].join();

/** The highs rise one degree a month from `januaryHighF`, and the lows are 30 degrees below them. */
function buildStation({ lat = 38, elevationFt = 4000, januaryHighF = 50 } = {}) {
  return [
    lat,
    -109,
    elevationFt,
    ...MONTHS.map((month) => januaryHighF + month),
    ...MONTHS.map((month) => januaryHighF - 30 + month),
  ].join();
}

function estimate(stations, site = {}, sampleElevationsFt = []) {
  const files = {
    'open/climate-normals.csv': [HEADER, ...stations.map(buildStation)],
    'open/point-samples.csv': [
      'lat,lon,elevation_ft',
      ...sampleElevationsFt.map((elevationFt) => `38.1,-109,${elevationFt}`),
    ],
  };
  return withSourceDirectory(
    files,
    createClimateEstimator,
  )({ lat: 38, lon: -109, elevationFt: 4000, country: 'US', ...site });
}

it("returns a station's normals at its own position", () => {
  expect(estimate([{}])).toEqual({
    highsF: MONTHS.map((month) => 50 + month),
    lowsF: MONTHS.map((month) => 20 + month),
  });
});

it('is colder above the only station, by the default lapse rates', () => {
  const { highsF, lowsF } = estimate([{}], { elevationFt: 6000 });
  expect([highsF[0], lowsF[0]]).toEqual([43, 15]);
});

it('follows the local lapse rate, such as a winter inversion', () => {
  const stations = MONTHS.map((index) => ({
    elevationFt: 1000 * (index % 6),
    januaryHighF: 20 + 2 * (index % 6),
  }));
  expect(estimate(stations, { elevationFt: 6500 }).highsF[0]).toBeGreaterThan(30);
});

it('weights the nearer station more', () => {
  expect(estimate([{ lat: 38.05 }, { lat: 38.7, januaryHighF: 70 }]).highsF[0]).toBe(51);
});

it.each([
  ['outside the US', {}, { country: 'CA' }],
  ['over 60 miles from every station', { lat: 39 }, {}],
  ['far above every station', {}, { elevationFt: 9000 }],
  ['when the only station has no elevation', { elevationFt: '' }, {}],
])('returns null %s', (_, station, site) => {
  expect(estimate([station], site)).toBeNull();
});

it.each([
  ['flat terrain', [3900, 4000, 4000, 4100], 50],
  ['mountains', [3900, 4000, 4000, 7000], undefined],
  ['terrain with too few samples', [4000], undefined],
])(
  'for a site of unknown elevation in %s, estimates only if that is reliable',
  (_, sampleElevationsFt, expectedHighF) => {
    expect(estimate([{}], { elevationFt: null }, sampleElevationsFt)?.highsF[0]).toBe(expectedHighF);
  },
);

it('names the file and column of a malformed value', () => {
  expect(() => estimate([{ lat: 'north' }])).toThrow('climate-normals.csv: lat is not a number');
});
