import { formatTime } from './dates';
import { getLocalMonth, getMoonPhase, getSunTimes } from './sunAndMoon';

const PHOENIX = { lat: 33.4484, lon: -112.074, timeZone: 'America/Phoenix' };
const DENVER = { lat: 39.7392, lon: -104.9903, timeZone: 'America/Denver' };
const FAIRBANKS = { lat: 64.8378, lon: -147.7164, timeZone: 'America/Anchorage' };
const DEADHORSE = { lat: 70.2, lon: -148.46, timeZone: 'America/Anchorage' };
const ATTU = { lat: 52.84, lon: 173.18, timeZone: 'America/Adak' };

const formatDay = (instant, { timeZone }) => instant.toLocaleDateString('en-CA', { timeZone });

describe('getSunTimes', () => {
  it.each([
    ['Phoenix, without daylight saving time', PHOENIX, /^5:1[89]\sAM$/, /^7:4[12]\sPM$/],
    ['Denver, with daylight saving time', DENVER, /^5:3[12]\sAM$/, /^8:3[12]\sPM$/],
    ['Fairbanks, where the sun sets after midnight', FAIRBANKS, /^2:5[78]\sAM$/, /^12:4[78]\sAM$/],
  ])('gives the solstice times of %s', (_name, site, expectedSunrise, expectedSunset) => {
    const { sunrise, sunset } = getSunTimes(site, new Date('2026-06-21T20:00:00Z'));
    expect(formatTime(sunrise, site.timeZone)).toMatch(expectedSunrise);
    expect(formatTime(sunset, site.timeZone)).toMatch(expectedSunset);
  });

  it.each([
    ['2026-09-15T00:01:00-06:00', DENVER],
    ['2026-09-15T23:59:00-06:00', DENVER],
    ['2026-09-15T00:01:00-08:00', FAIRBANKS],
    ['2026-09-15T00:01:00-09:00', ATTU],
    ['2026-11-01T23:59:00-07:00', DENVER],
  ])('uses the local date of the site at %s', (isoTime, site) => {
    expect(formatDay(getSunTimes(site, new Date(isoTime)).sunrise, site)).toBe(isoTime.slice(0, 10));
  });

  it.each([
    ['day', '2026-06-21T20:00:00Z'],
    ['night', '2026-12-21T20:00:00Z'],
  ])('reports polar %s', (polarState, isoTime) => {
    expect(getSunTimes(DEADHORSE, new Date(isoTime))).toEqual({ sunrise: null, sunset: null, polarState });
  });
});

it('takes the month from the time zone of the site', () => {
  expect(getLocalMonth(new Date('2027-01-01T03:00:00Z'), 'America/Denver')).toBe(11);
});

describe('getMoonPhase', () => {
  it.each([
    ['2024-04-08T12:00:00Z', 'New moon'],
    ['2024-04-10T12:00:00Z', 'Waxing crescent'],
    ['2024-04-15T19:00:00Z', 'First quarter'],
    ['2024-04-20T12:00:00Z', 'Waxing gibbous'],
    ['2024-04-23T23:00:00Z', 'Full moon'],
    ['2024-04-28T12:00:00Z', 'Waning gibbous'],
    ['2024-05-01T11:00:00Z', 'Last quarter'],
    ['2024-05-05T12:00:00Z', 'Waning crescent'],
  ])('names the phase at %s "%s"', (isoTime, expectedName) => {
    expect(getMoonPhase(new Date(isoTime)).name).toBe(expectedName);
  });

  it('gives the illumination in percent', () => {
    expect(getMoonPhase(new Date('2024-04-23T23:00:00Z')).illuminationPct).toBe(100);
  });
});
