/**
 * What a phone holds after using storage version 1. Every later release must open it whole, so this file
 * never changes: add a migration, and a new file for the new version.
 */
const SITE = {
  id: 'v1-site',
  name: 'Juniper Flat',
  lat: 38.5,
  lon: -109.5,
  state: 'UT',
  country: 'US',
  elevationFt: 5000,
  landType: 'BLM',
  accessMode: 'drive',
  landscape: 'desert',
  water: null,
  toilets: true,
  bigRig: null,
  tent: true,
  pets: true,
  fire: null,
  cellSignal: false,
};

const SUMMARY = { ...SITE, nearestTownName: 'Moab', comfortableMonthMask: 8 };

const RECORD = {
  ...SITE,
  stayLimitDays: 14,
  description: 'A small camping area.',
  dataVersion: '9999.1.1',
  maxVehicleLengthFt: null,
  campsiteCount: 3,
  season: null,
  permitRequired: null,
  nearestTown: { name: 'Moab', distanceMi: 6, bearing: 'SE' },
  lteCarriers: [],
  timeZone: 'America/Denver',
  climate: null,
  dumpStation: null,
  waterFill: null,
  feeEvidence: 'agency',
  sources: [{ publisher: 'Bureau of Land Management', url: null, capturedOn: '2026-12-31' }],
};

export const VERSION_1_SCHEMA = [
  'CREATE TABLE site_summaries (id TEXT PRIMARY KEY NOT NULL, summary TEXT NOT NULL)',
  'CREATE TABLE sites (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL)',
  'CREATE TABLE data_meta (version TEXT NOT NULL, site_count INTEGER NOT NULL, built_at TEXT NOT NULL)',
  'CREATE TABLE favorites (site_id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, state TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL, note TEXT NOT NULL, added_at TEXT NOT NULL)',
  'CREATE TABLE custom_waypoints (id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL, note TEXT NOT NULL, added_at TEXT NOT NULL)',
  'CREATE TABLE online_cache (kind TEXT NOT NULL, cache_key TEXT NOT NULL, payload TEXT NOT NULL, fetched_at_ms INTEGER NOT NULL, PRIMARY KEY (kind, cache_key))',
  'PRAGMA user_version = 1',
];

/** The data version is far ahead, so that no bundled file replaces these sites. */
export const VERSION_1_ROWS = [
  `INSERT INTO site_summaries VALUES ('v1-site', '${JSON.stringify(SUMMARY)}')`,
  `INSERT INTO sites VALUES ('v1-site', '${JSON.stringify(RECORD)}')`,
  "INSERT INTO data_meta VALUES ('9999.1.1', 1, '2027-01-10')",
  "INSERT INTO favorites VALUES ('v1-site', 'Juniper Flat', 'UT', 38.5, -109.5, 'Shady pullout', '2027-01-12T12:00:00.000Z')",
  "INSERT INTO favorites VALUES ('v1-gone', 'Mill Creek Flat', 'UT', 38.4, -109.4, 'Windy after noon', '2027-01-13T12:00:00.000Z')",
  "INSERT INTO custom_waypoints VALUES ('spot:v1', 'Sunset ledge', 38.3, -109.3, 'Room for one van', '2027-01-14T12:00:00.000Z')",
];

export const VERSION_1_SETTINGS = {
  filters:
    '{"water":false,"toilets":true,"bigRig":false,"tent":false,"pets":false,"fire":false,"cellSignal":false,"maxDistanceMi":100,"landTypes":["BLM"],"hideHikeAndBoatIn":true,"comfortableMonth":3,"minElevationFt":1000,"maxElevationFt":8000}',
  preferences: '{"mapType":"terrain","units":"km","listSort":"name","theme":"dark"}',
  chosenArea: '{"label":"Moab, UT","lat":38.573,"lon":-109.55}',
  camera: '{"lat":38.5,"lon":-109.5,"zoom":9}',
};
