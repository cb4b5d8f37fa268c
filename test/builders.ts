import { summarizeSite } from '../src/domain/siteSummary';

export function buildSite(overrides = {}) {
  return {
    id: 'site-1',
    name: 'Juniper Flat',
    lat: 38.5,
    lon: -109.5,
    state: 'UT',
    country: 'US',
    elevationFt: 5000,
    landType: 'BLM',
    accessMode: 'drive',
    water: null,
    toilets: null,
    bigRig: null,
    tent: null,
    pets: null,
    fire: null,
    cellSignal: null,
    stayLimitDays: 14,
    description: 'A small camping area on BLM land.',
    dataVersion: '2027.1.1',
    maxVehicleLengthFt: null,
    campsiteCount: null,
    season: null,
    permitRequired: null,
    nearestTown: { name: 'Moab', distanceMi: 6, bearing: 'SE' },
    lteCarriers: null,
    landscape: 'desert',
    timeZone: 'America/Denver',
    climate: null,
    dumpStation: null,
    waterFill: null,
    feeEvidence: 'agency',
    sources: [{ publisher: 'Bureau of Land Management', url: null, capturedOn: '2026-12-31' }],
    ...overrides,
  };
}

export function buildSiteSummary(overrides = {}) {
  return { ...summarizeSite(buildSite(overrides)), ...overrides };
}

export function buildFavorite(overrides = {}) {
  const { id, name, state, lat, lon } = buildSite();
  return { siteId: id, name, state, lat, lon, note: '', addedAt: '2026-06-12T18:00:00.000Z', ...overrides };
}
