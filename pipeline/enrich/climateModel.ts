import type { Coordinate } from '../../src/domain/geo';
import type { Climate } from '../../src/domain/site';
import { createPointIndex, METERS_PER_MILE } from '../pointIndex';

export interface Station extends Coordinate, Climate {
  elevationFt: number;
}

export interface NearbyStation {
  station: Station;
  distanceMi: number;
}

const STATION_RADIUS_MI = 120;

/** In the ranking of stations, this many feet of elevation difference count as one mile. */
const FEET_PER_EFFECTIVE_MILE = 60;
const MAX_EFFECTIVE_DISTANCE_MI = 60;
const INTERPOLATED_STATION_COUNT = 8;
const WEIGHT_SMOOTHING_MI = 8;
const LAPSE_BANDWIDTH_MI = 40;

/** The lapse rates in °F per foot that apply where the stations' elevations are too similar to fit one. */
const DEFAULT_LAPSE_RATES = { highsF: -0.0036, lowsF: -0.0026 };
/** The weight of the default lapse rate in the fit, in square feet. */
const DEFAULT_LAPSE_WEIGHT = 1500 ** 2;

type Series = keyof Climate;

interface WeightedStation {
  station: Station;
  weight: number;
}

function getWeightedSum(stations: WeightedStation[], getValue: (station: Station) => number): number {
  return stations.reduce((sum, { station, weight }) => sum + weight * getValue(station), 0);
}

function getWeightedMean(stations: WeightedStation[], getValue: (station: Station) => number): number {
  return getWeightedSum(stations, getValue) / getWeightedSum(stations, () => 1);
}

/** Returns the slope of temperature on elevation by weighted least squares, shrunk toward `defaultRate`. */
function fitLapseRate(
  stations: WeightedStation[],
  getTemperatureF: (station: Station) => number,
  defaultRate: number,
): number {
  const meanElevationFt = getWeightedMean(stations, (station) => station.elevationFt);
  const covariance = getWeightedSum(
    stations,
    (station) => (station.elevationFt - meanElevationFt) * getTemperatureF(station),
  );
  const variance = getWeightedSum(stations, (station) => (station.elevationFt - meanElevationFt) ** 2);
  return (covariance + defaultRate * DEFAULT_LAPSE_WEIGHT) / (variance + DEFAULT_LAPSE_WEIGHT);
}

/** Returns a function that lists the stations that can contribute to an estimate at a coordinate. */
export function createStationFinder(stations: Station[]): (coordinate: Coordinate) => NearbyStation[] {
  const findNearby = createPointIndex(stations, (station) => station);
  return (coordinate) =>
    findNearby(coordinate, STATION_RADIUS_MI * METERS_PER_MILE).map(({ item, distanceM }) => ({
      station: item,
      distanceMi: distanceM / METERS_PER_MILE,
    }));
}

/**
 * Returns the inverse-distance mean of the nearest `neighbors`, each corrected to `elevationFt`, or `null` if
 * none is within `MAX_EFFECTIVE_DISTANCE_MI`.
 */
export function interpolateClimate(neighbors: NearbyStation[], elevationFt: number): Climate | null {
  const rankedStations = neighbors
    .map(({ station, distanceMi }) => ({
      station,
      effectiveDistanceMi: Math.hypot(
        distanceMi,
        (station.elevationFt - elevationFt) / FEET_PER_EFFECTIVE_MILE,
      ),
    }))
    .sort((first, second) => first.effectiveDistanceMi - second.effectiveDistanceMi);
  if ((rankedStations[0]?.effectiveDistanceMi ?? Infinity) > MAX_EFFECTIVE_DISTANCE_MI) return null;

  const nearestStations = rankedStations
    .slice(0, INTERPOLATED_STATION_COUNT)
    .map(({ station, effectiveDistanceMi }) => ({
      station,
      weight: 1 / (effectiveDistanceMi ** 2 + WEIGHT_SMOOTHING_MI ** 2),
    }));
  const regionalStations = neighbors.map(({ station, distanceMi }) => ({
    station,
    weight: Math.exp(-((distanceMi / LAPSE_BANDWIDTH_MI) ** 2) / 2),
  }));

  const estimateSeries = (series: Series) =>
    Array.from({ length: 12 }, (_, month) => {
      const getTemperatureF = (station: Station) => station[series][month] ?? NaN;
      const lapseRate = fitLapseRate(regionalStations, getTemperatureF, DEFAULT_LAPSE_RATES[series]);
      const temperatureF = getWeightedMean(
        nearestStations,
        (station) => getTemperatureF(station) + lapseRate * (elevationFt - station.elevationFt),
      );
      // Adding 0 turns -0 into 0.
      return Math.round(temperatureF) + 0;
    });
  return { highsF: estimateSeries('highsF'), lowsF: estimateSeries('lowsF') };
}
