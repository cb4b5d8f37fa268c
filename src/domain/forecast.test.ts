import { buildForecast, buildForecastPeriod } from '../../test/onlineBuilders';
import { getForecastDays, getTemperatureRange } from './forecast';

const buildPeriod = (start, end, isDaytime, precipitationPct = null) =>
  buildForecastPeriod({
    startTime: `2026-06-${start}:00:00-06:00`,
    endTime: `2026-06-${end}:00:00-06:00`,
    isDaytime,
    precipitationPct,
  });

const PERIODS = [
  buildPeriod('15T02', '15T06', false),
  buildPeriod('15T06', '15T18', true, 10),
  buildPeriod('15T18', '16T06', false, 40),
  buildPeriod('16T06', '16T18', true),
];

const getDaysAt = (localTime) => getForecastDays(PERIODS, Date.parse(`2026-06-${localTime}:00:00-06:00`));

it.each([
  ['15T03', ['Overnight', 'Today', 'Tuesday']],
  ['15T12', ['Today', 'Tuesday']],
  ['15T23', ['Tonight', 'Tuesday']],
  ['16T07', ['Today']],
  ['16T18', []],
])("at %s in the site's time, lists %j", (localTime, expectedNames) => {
  expect(getDaysAt(localTime).map(({ name }) => name)).toEqual(expectedNames);
});

it('gives the rest of a night the previous date', () => {
  expect(getDaysAt('15T03').map(({ date }) => date)).toEqual(['2026-06-14', '2026-06-15', '2026-06-16']);
});

it('pairs a day with the following night and takes the higher chance of precipitation', () => {
  expect(getDaysAt('15T12')).toMatchObject([
    { day: PERIODS[1], night: PERIODS[2], precipitationPct: 40 },
    { day: PERIODS[3], night: null, precipitationPct: null },
  ]);
});

it('lists at most seven days', () => {
  expect(getForecastDays([...buildForecast(0), ...buildForecast(7 * 86_400_000)], 0)).toHaveLength(7);
});

it('spans the temperature range from the coldest night to the warmest day', () => {
  expect(getTemperatureRange(getForecastDays(buildForecast(0), 0))).toEqual({ minC: 5, maxC: 25 });
});
