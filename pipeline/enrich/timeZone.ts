import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Coordinate } from '../../src/domain/geo';
import type { Jurisdiction } from './jurisdiction';

const SINGLE_ZONE_STATES: Record<string, string> = {
  'America/New_York': 'CT DE GA MA MD ME NC NH NJ NY OH PA RI SC VA VT WV',
  'America/Chicago': 'AL AR IA IL LA MN MO MS OK WI',
  'America/Denver': 'CO MT NM UT WY',
  'America/Los_Angeles': 'CA NV WA',
};

/** For each country, the domestic zone that adjoins a zone across the border. */
const CROSS_BORDER_ZONES: Record<string, Record<string, string>> = {
  US: {
    'America/Vancouver': 'America/Los_Angeles',
    'America/Creston': 'America/Los_Angeles',
    'America/Winnipeg': 'America/Chicago',
    'America/Toronto': 'America/New_York',
  },
  CA: {
    'America/Los_Angeles': 'America/Vancouver',
    'America/Denver': 'America/Edmonton',
    'America/Chicago': 'America/Winnipeg',
    'America/New_York': 'America/Toronto',
  },
};

/** The Navajo Nation, which alone in Arizona observes daylight saving time, lies north and east of this point. */
const NAVAJO_NATION_CORNER = { lat: 35.1, lon: -111.9 };

/** Returns the IANA zone. The lookup grid is coarse near borders, so the state corrects it. */
export function getTimeZone({ lat, lon }: Coordinate, { state, country }: Jurisdiction): string {
  if (state === 'AZ' && (lat < NAVAJO_NATION_CORNER.lat || lon < NAVAJO_NATION_CORNER.lon))
    return 'America/Phoenix';
  const stateZone = Object.entries(SINGLE_ZONE_STATES).find(([, states]) =>
    states.split(' ').includes(state),
  )?.[0];
  const gridZone = lookUpTimeZone(lat, lon);
  return stateZone ?? CROSS_BORDER_ZONES[country]?.[gridZone] ?? gridZone;
}
