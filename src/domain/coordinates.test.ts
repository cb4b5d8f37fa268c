import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { parseCoordinates } from './coordinates';
import { getDistanceMi } from './geo';
import { formatShareMessage } from './placeLinks';
import { MAX_QUERY_LENGTH } from './searchQuery';

const MOAB = { lat: 38.5733, lon: -109.5498 };
const TEN_METERS_MI = 10 / 1609.344;

it.each([
  '38.5733, -109.5498',
  '38.5733 -109.5498',
  '(38.5733,-109.5498)',
  '38.5733, −109.5498',
  '38.5733, –109.5498',
  '[+38.5733 / -109.5498]',
  '\u200e38.5733,\u00a0-109.5498.\n',
  '38.5733\t-109.5498',
  '38,5733; -109,5498',
  '38,5733 -109,5498',
  '38,5733, -109,5498',
  '38,5733,-109,5498',
  'geo:38.5733,-109.5498',
  'geo:38.5733,-109.5498,1227;u=35',
  'geo:0,0?q=38.5733,-109.5498(Moab)',
  'https://www.google.com/maps/@38.5733,-109.5498,15z',
  'https://maps.apple.com/?ll=38.5733%2C-109.5498&q=Camp',
  'Latitude: 38.5733 Longitude: -109.5498',
  '109.5498W 38.5733N',
  '38.5733 north, 109.5498 west',
  '38.5733 N, -109.5498 W',
  'Long: -109.5498, Lat: 38.5733',
  'lng=-109.5498&lat=38.5733',
  '38.5733-109.5498',
  '38.5733, - 109.5498',
  '38.5733 | -109.5498,',
  '"38.5733, -109.5498"',
  'Coordinates: 38.5733, -109.5498 (WGS84)',
  'Sam’s Creek 2 — 38.5733, -109.5498',
  formatShareMessage({ name: 'Juniper Flat', ...MOAB }),
  'https://www.google.com/maps/place/Camp/@38.61,-109.61,12z/data=!3m1!4b1!8m2!3d38.5733!4d-109.5498!16s',
  'https://www.google.com/maps/search/38.5733,+-109.5498?entry=tts',
  'https://www.google.com/maps/dir/?api=1&origin=40.1234,-111.1234&destination=38.5733,-109.5498',
  'maps.google.com/?ll=38.61,-109.61&q=38.5733,%20-109.5498',
  'https://www.openstreetmap.org/?mlat=38.5733&mlon=-109.5498#map=12/38.61/-109.61',
  'https://www.openstreetmap.org/#map=12/38.5733/-109.5498',
  'https://caltopo.com/map.html#ll=38.5733,-109.5498&z=14',
  'https://osmand.net/map/?pin=38.5733,-109.5498#12/38.61/-109.61',
])('reads %j exactly', (text) => {
  expect(parseCoordinates(text)).toEqual(MOAB);
});

it.each([
  '38.5733° N, 109.5498° W',
  'N 38º 34.398 W 109º 32.988',
  'N38 34.398, W109 32.988',
  `38°34'23.9"N 109°32'59.3"W`,
  '38°34’23.9”N 109°32’59.3”W',
  '38° 34′ 23.9″ N, 109° 32′ 59.3″ W',
  "38°34'23.9''N 109°32'59.3''W",
  `38 deg 34' 23,9" N 109 deg 32' 59,3" W`,
  '38 34 23.9 -109 32 59.3',
  '38 34.398 -109 32.988',
  '38-34-23.9N 109-32-59.3W',
  '38:34:23.9 N, 109:32:59.3 W',
  '38d 34m 23.9s N 109d 32m 59.3s W',
  'N38*34.398 W109*32.988',
])('reads %j within 10 m', (text) => {
  expect(getDistanceMi(parseCoordinates(text), MOAB)).toBeLessThan(TEN_METERS_MI);
});

it.each([
  ['38.5, -109.55', { lat: 38.5, lon: -109.55 }],
  ['lon -85.3 lat 35.1', { lat: 35.1, lon: -85.3 }],
  ['38, -109', { lat: 38, lon: -109 }],
  [`-0°30' 0°15'`, { lat: -0.5, lon: 0.25 }],
])('keeps the value of %j', (text, expected) => {
  expect(parseCoordinates(text)).toEqual(expected);
});

it.each([
  '',
  '14',
  '14.5',
  '38,5',
  '38 109',
  '12-14',
  '95, -109',
  '38.5, -181',
  'Forest Road 38 109',
  '38.5 N 109.5 N',
  '-38.5 N 109.5 W',
  `38°61' N 109°32' W`,
  `38.5°30' N 109°32' W`,
  `38°34'23.9"N`,
  '38.5.1, -109.5',
  '38.5, -109.5, 12.5',
  'geo:0,0?q=Moab',
  'Camp at 38.5733, 109.5498 W',
  'From 38.5733, -109.5498 to 39.1234, -110.1234',
])('rejects %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

it('reads a Google Maps place link that the search field has limited', () => {
  const link = `https://www.google.com/maps/place/${'Long+Name+'.repeat(8)}/@38.61,-109.61,12z/data=${'!4m6'.repeat(30)}!3d38.5733!4d-109.5498`;
  expect(parseCoordinates(link.slice(0, MAX_QUERY_LENGTH))).toEqual(MOAB);
});

it('rejects 10,000 pasted characters', () => {
  expect(parseCoordinates('1.5 '.repeat(2500))).toBeNull();
});

describe('properties', () => {
  const coordinateArbitrary = fc.record({
    lat: fc.integer({ min: -90e5, max: 90e5 }).map((value) => value / 1e5),
    lon: fc.integer({ min: -180e5, max: 180e5 }).map((value) => value / 1e5),
  });

  const formatSexagesimal = (degrees, hemispheres) => {
    const tenths = Math.round(Math.abs(degrees) * 36000);
    const minutes = Math.floor(tenths / 600) % 60;
    return `${Math.floor(tenths / 36000)}°${minutes}'${(tenths % 600) / 10}"${hemispheres[degrees < 0 ? 1 : 0]}`;
  };

  it.each([
    ['decimal points', ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`],
    ['decimal commas', ({ lat, lon }) => `${lat.toFixed(5)} ${lon.toFixed(5)}`.replaceAll('.', ',')],
    ['a geo URI', ({ lat, lon }) => `geo:${lat.toFixed(5)},${lon.toFixed(5)}`],
    ['seconds', ({ lat, lon }) => `${formatSexagesimal(lat, 'NS')} ${formatSexagesimal(lon, 'EW')}`],
  ])('reads back any coordinate written with %s', (_notation, formatCoordinate) => {
    fc.assert(
      fc.property(coordinateArbitrary, (coordinate) => {
        const parsed = parseCoordinates(formatCoordinate(coordinate));
        expect(getDistanceMi(parsed, coordinate)).toBeLessThan(TEN_METERS_MI);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null or a coordinate in range for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...`0123456789..,, -°'"NSEW;(`) });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { lat, lon } = parseCoordinates(text) ?? MOAB;
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lon)).toBeLessThanOrEqual(180);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 3000 },
    );
  });
});
