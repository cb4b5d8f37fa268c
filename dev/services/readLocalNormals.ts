import { getDistanceMi, type Coordinate } from '../../src/domain/geo';
import type { Site } from '../../src/domain/site';
import { convertFahrenheitToCelsius, METERS_PER_FOOT } from '../../src/domain/units';

const DEFAULT_HIGH_F = 65;
const DEFAULT_LOW_F = 40;

let bundledSites: Promise<Site[]> | undefined;

/** Reads this month's climate at the nearest bundled site, so that sample weather agrees with Site Detail. */
export async function readLocalNormals(coordinate: Coordinate) {
  bundledSites ??= fetch('/bundled/sites.json').then((response) => response.json());
  const { climate, elevationFt } = (await bundledSites).reduce((nearest, site) =>
    getDistanceMi(coordinate, site) < getDistanceMi(coordinate, nearest) ? site : nearest,
  );
  const month = new Date().getMonth();
  return {
    highC: convertFahrenheitToCelsius(climate?.highsF[month] ?? DEFAULT_HIGH_F),
    lowC: convertFahrenheitToCelsius(climate?.lowsF[month] ?? DEFAULT_LOW_F),
    elevationM: elevationFt === null ? null : elevationFt * METERS_PER_FOOT,
  };
}
