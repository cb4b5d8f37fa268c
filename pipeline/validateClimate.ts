import { readStations } from './enrich/climate';
import {
  createStationFinder,
  interpolateClimate,
  type NearbyStation,
  type Station,
} from './enrich/climateModel';

const MOUNTAIN_ELEVATION_FT = 6000;
/** Campsites are farther from a station than stations are from each other. */
const REMOTE_EXCLUSION_RADIUS_MI = 20;

function getPercentile(values: number[], fraction: number): number {
  return (
    values.toSorted((first, second) => first - second)[Math.floor((values.length - 1) * fraction)] ?? NaN
  );
}

/** Estimates each of `stations` without itself and without the stations within `exclusionRadiusMi`. */
function measureErrors(
  stations: Station[],
  findStations: (station: Station) => NearbyStation[],
  exclusionRadiusMi: number,
) {
  const errorsByStation = stations.flatMap((station) => {
    const neighbors = findStations(station).filter(({ distanceMi }) => distanceMi > exclusionRadiusMi);
    const estimate = interpolateClimate(neighbors, station.elevationFt);
    if (estimate === null) return [];
    const getErrors = (series: 'highsF' | 'lowsF') =>
      estimate[series].map((temperatureF, month) => Math.abs(temperatureF - (station[series][month] ?? NaN)));
    return [{ highs: getErrors('highsF'), lows: getErrors('lowsF') }];
  });
  const highErrors = errorsByStation.flatMap(({ highs }) => highs);
  const lowErrors = errorsByStation.flatMap(({ lows }) => lows);
  const errors = [...highErrors, ...lowErrors];
  const getMean = (values: number[]) =>
    Number((values.reduce((sum, value) => sum + value, 0) / values.length).toFixed(2));
  return {
    stations: stations.length,
    estimated: errorsByStation.length,
    median: getPercentile(errors, 0.5),
    '95th percentile': getPercentile(errors, 0.95),
    'mean, highs': getMean(highErrors),
    'mean, lows': getMean(lowErrors),
  };
}

const [sourceDirectory] = process.argv.slice(2);
if (sourceDirectory === undefined)
  throw new Error('Usage: tsx pipeline/validateClimate.ts <source directory>');

const stations = readStations(sourceDirectory);
const findStations = createStationFinder(stations);
const mountainStations = stations.filter(({ elevationFt }) => elevationFt >= MOUNTAIN_ELEVATION_FT);

console.log('Absolute leave-one-out error of the monthly highs and lows, in °F');
console.table({
  'All stations': measureErrors(stations, findStations, 0),
  [`At ${MOUNTAIN_ELEVATION_FT} ft or more`]: measureErrors(mountainStations, findStations, 0),
  [`No station within ${REMOTE_EXCLUSION_RADIUS_MI} mi`]: measureErrors(
    stations,
    findStations,
    REMOTE_EXCLUSION_RADIUS_MI,
  ),
});
