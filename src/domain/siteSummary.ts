import { getComfortableMonthMask } from './climate';
import type { Site, SiteSummary } from './site';

export function summarizeSite(site: Site): SiteSummary {
  return {
    id: site.id,
    name: site.name,
    lat: site.lat,
    lon: site.lon,
    state: site.state,
    country: site.country,
    elevationFt: site.elevationFt,
    landType: site.landType,
    accessMode: site.accessMode,
    landscape: site.landscape,
    water: site.water,
    toilets: site.toilets,
    bigRig: site.bigRig,
    tent: site.tent,
    pets: site.pets,
    fire: site.fire,
    cellSignal: site.cellSignal,
    nearestTownName: site.nearestTown?.name ?? null,
    comfortableMonthMask: getComfortableMonthMask(site.climate),
  };
}
