import {
  buildDirectionsUrl,
  buildPinUrl,
  buildTripPlannerUrl,
  formatPlace,
  formatShareMessage,
} from './placeLinks';

const place = { name: 'Juniper Flat', lat: 38.5733, lon: -109.5498 };

it.each([
  ['directions', 'android', buildDirectionsUrl, 'geo:0,0?q=38.5733,-109.5498(Juniper%20Flat)'],
  ['directions', 'ios', buildDirectionsUrl, 'https://maps.apple.com/?daddr=38.5733,-109.5498&dirflg=d'],
  ['pin', 'android', buildPinUrl, 'geo:0,0?q=38.5733,-109.5498(Juniper%20Flat)'],
  ['pin', 'ios', buildPinUrl, 'https://maps.apple.com/?ll=38.5733,-109.5498&q=Juniper%20Flat'],
  ['planner', 'android', buildTripPlannerUrl, 'om://map?v=1&ll=38.5733,-109.5498&n=Juniper%20Flat'],
  ['planner', 'ios', buildTripPlannerUrl, 'inroute://coordinates?loc=Juniper%20Flat/38.5733/-109.5498'],
])('builds the %s link for %s', (_target, operatingSystem, buildUrl, expectedUrl) => {
  expect(buildUrl(place, operatingSystem)).toBe(expectedUrl);
});

describe.each([
  ['geo:', buildDirectionsUrl, 'android', /^geo:0,0\?q=[\d.,-]+\(([\w%.-]+)\)$/],
  ['Apple Maps', buildPinUrl, 'ios', /&q=([\w%.-]+)$/],
  ['Organic Maps', buildTripPlannerUrl, 'android', /&n=([\w%.-]+)$/],
  ['inRoute', buildTripPlannerUrl, 'ios', /\?loc=([\w%.-]+)\/38.5733\/-109.5498$/],
])('a %s link', (_target, buildUrl, operatingSystem, namePattern) => {
  it.each(['Rock & Roll', 'North/South', 'Site #4', 'Mesa (upper)', 'Cañon Río', "Devil's 100%?+"])(
    'preserves the name %s',
    (name) => {
      const [, encodedName] = namePattern.exec(buildUrl({ ...place, name }, operatingSystem));
      expect(decodeURIComponent(encodedName)).toBe(name);
    },
  );
});

it('formats a place as "name — lat, lon"', () => {
  expect(formatPlace(place)).toBe('Juniper Flat — 38.5733, -109.5498');
});

it('adds a map link to a shared place', () => {
  expect(formatShareMessage(place)).toBe(
    'Juniper Flat — 38.5733, -109.5498\nhttps://www.google.com/maps/search/?api=1&query=38.5733%2C-109.5498',
  );
});
