import type { CloudCover } from './weather';

export type SkyCondition =
  'clear' | 'partlyCloudy' | 'cloudy' | 'fog' | 'wind' | 'rain' | 'snow' | 'thunderstorm';

/** The first match wins, so a hazard comes before the state of the sky. */
const FORECAST_PATTERNS: [RegExp, SkyCondition][] = [
  [/thunder|t-storm|hurricane|tropical storm/i, 'thunderstorm'],
  [/snow|sleet|blizzard|flurries|wintry|freezing (rain|drizzle)|\bice\b/i, 'snow'],
  [/rain|shower|drizzle/i, 'rain'],
  [/fog|haze|smoke|dust/i, 'fog'],
  [/wind|breezy|blustery/i, 'wind'],
  [/partly|mostly sunny/i, 'partlyCloudy'],
  [/cloud|overcast/i, 'cloudy'],
  [/sunny|clear|fair/i, 'clear'],
];

export const SKY_CONDITIONS_BY_COVER: Record<CloudCover, SkyCondition> = {
  Clear: 'clear',
  Few: 'clear',
  Scattered: 'partlyCloudy',
  Broken: 'cloudy',
  Overcast: 'cloudy',
  Obscured: 'fog',
};

/** Returns `null` for a text that names no known condition. */
export function parseSkyCondition(shortForecast: string): SkyCondition | null {
  return FORECAST_PATTERNS.find(([pattern]) => pattern.test(shortForecast))?.[1] ?? null;
}
