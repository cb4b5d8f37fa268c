import type * as z from 'zod/mini';

import type { Coordinate } from '../domain/geo';
import { DAY_MS, isWithinLifetime } from '../domain/lifetime';
import { getDistanceM, roundCoordinate } from '../domain/metricGeometry';
import { isObservationStale, type WeatherSnapshot } from '../domain/weather';
import { createHttpClient, type ClientOptions } from './httpClient';
import {
  alertsSchema,
  forecastSchema,
  invalidParameterSchema,
  observationSchema,
  pointSchema,
  stationsSchema,
} from './nwsResponses';
import type { WeatherService } from './onlineServices';

export const NWS_BASE_URL = 'https://api.weather.gov';

const MAX_STATION_DISTANCE_M = 80_000;
const MAX_STATION_COUNT = 3;

type PointLinks = z.infer<typeof pointSchema>['properties'];

/** The provider redirects a point with more than 4 decimals. */
function formatPoint(coordinate: Coordinate): string {
  const { lat, lon } = roundCoordinate(coordinate, 4);
  return `${lat},${lon}`;
}

export function createNwsService(options: ClientOptions): WeatherService {
  const sendRequest = createHttpClient('NWS', options);
  const pointLookups = new Map<string, { startMs: number; links: Promise<PointLinks | null> }>();

  /** Resolves the provider's absolute links against the configured `baseUrl`. */
  const sendGet = (url: string, signal?: AbortSignal) =>
    sendRequest({ url: url.replace(NWS_BASE_URL, ''), headers: { Accept: 'application/geo+json' }, signal });

  async function fetchUnlessMissing<Body>(url: string, schema: z.ZodMiniType<Body>, signal?: AbortSignal) {
    const response = await sendGet(url, signal);
    return response.status === 404 ? null : response.parseBody(schema);
  }

  /** Resolves to `null` outside coverage. The three methods share a lookup, so none of them cancels it. */
  function fetchPointLinks(coordinate: Coordinate): Promise<PointLinks | null> {
    const point = formatPoint(coordinate);
    const lookup = pointLookups.get(point);
    if (lookup && isWithinLifetime(lookup.startMs, DAY_MS, Date.now())) return lookup.links;

    const links = fetchUnlessMissing(`/points/${point}`, pointSchema).then(
      (body) => body?.properties ?? null,
    );
    pointLookups.set(point, { startMs: Date.now(), links });
    links.catch(() => pointLookups.delete(point));
    return links;
  }

  async function fetchNearestStations(coordinate: Coordinate, signal?: AbortSignal) {
    const links = await fetchPointLinks(coordinate);
    if (!links?.observationStations) return [];
    const stations = await fetchUnlessMissing(links.observationStations, stationsSchema, signal);
    return (stations?.features ?? [])
      .map((station) => ({ ...station, distanceM: getDistanceM(coordinate, station) }))
      .filter(({ distanceM }) => distanceM <= MAX_STATION_DISTANCE_M)
      .sort((first, second) => first.distanceM - second.distanceM)
      .slice(0, MAX_STATION_COUNT);
  }

  async function fetchPointAlerts(coordinate: Coordinate, signal?: AbortSignal) {
    const response = await sendGet(`/alerts/active?status=actual&point=${formatPoint(coordinate)}`, signal);
    const isOutsideCoverage = response.status === 400 && response.matchesBody(invalidParameterSchema);
    return isOutsideCoverage ? [] : response.parseBody(alertsSchema);
  }

  /** A point query can omit the alerts of a fire zone, such as a red flag warning. */
  async function fetchFireZoneAlerts(coordinate: Coordinate, signal?: AbortSignal) {
    const zoneId = (await fetchPointLinks(coordinate))?.fireWeatherZone?.split('/').pop();
    if (!zoneId) return [];
    const response = await sendGet(`/alerts/active/zone/${encodeURIComponent(zoneId)}`, signal);
    return response.parseBody(alertsSchema);
  }

  return {
    async fetchObservation(coordinate, signal) {
      const staleSnapshots: WeatherSnapshot[] = [];
      const errors: unknown[] = [];
      for (const station of await fetchNearestStations(coordinate, signal)) {
        try {
          const url = `/stations/${encodeURIComponent(station.id)}/observations/latest`;
          const readings = await fetchUnlessMissing(url, observationSchema, signal);
          if (readings === null || readings.tempC === null) continue;
          const snapshot = {
            ...readings,
            stationName: station.name,
            stationDistanceM: station.distanceM,
            stationElevationM: station.elevationM,
          };
          if (!isObservationStale(snapshot, Date.now())) return snapshot;
          staleSnapshots.push(snapshot);
        } catch (error) {
          if (signal?.aborted) throw error;
          errors.push(error);
        }
      }
      const [newest] = staleSnapshots.sort(
        (first, second) => Date.parse(second.observedAt) - Date.parse(first.observedAt),
      );
      if (newest === undefined && errors.length > 0) throw errors[0];
      return newest ?? null;
    },

    async fetchForecast(coordinate, signal) {
      const links = await fetchPointLinks(coordinate);
      if (!links?.forecast) return [];
      return (await sendGet(links.forecast, signal)).parseBody(forecastSchema).properties.periods;
    },

    /** One failed query neither hides the other's alerts nor lets its empty result mean "no alerts". */
    async fetchAlerts(coordinate, signal) {
      const results = await Promise.allSettled([
        fetchPointAlerts(coordinate, signal),
        fetchFireZoneAlerts(coordinate, signal),
      ]);
      const alerts = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
      const rejection = results.find((result) => result.status === 'rejected');
      if (rejection && (alerts.length === 0 || signal?.aborted)) throw rejection.reason;
      return [...new Map(alerts.map((alert) => [alert.id, alert])).values()];
    },
  };
}
