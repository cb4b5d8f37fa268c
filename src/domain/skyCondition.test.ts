import { parseSkyCondition } from './skyCondition';

it.each([
  ['Sunny', 'clear'],
  ['Mostly Clear', 'clear'],
  ['Partly Cloudy', 'partlyCloudy'],
  ['Mostly Cloudy', 'cloudy'],
  ['Areas Of Smoke', 'fog'],
  ['Chance Rain Showers', 'rain'],
  ['Snow Showers Likely', 'snow'],
  ['Sunny then Chance Showers And Thunderstorms', 'thunderstorm'],
  ['Hot', null],
])('reads "%s" as %s', (shortForecast, expected) => {
  expect(parseSkyCondition(shortForecast)).toBe(expected);
});
