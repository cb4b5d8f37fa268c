import { version as appVersion } from '../../package.json';
import { createOnlineServices } from '../../src/api/createOnlineServices';
import type { OnlineServices } from '../../src/api/onlineServices';
import { ServiceError } from '../../src/api/serviceError';
import { HOUR_MS } from '../../src/domain/lifetime';
import { corruptAlternateImages, createSamplePhotos } from './samplePhotos';
import { createSamplePlaces, createSampleRoute } from './sampleTravel';
import {
  createSampleAlerts,
  createSampleForecast,
  createSampleObservation,
  hasSampleAlert,
} from './sampleWeather';

const COMMON_MODES = ['normal', 'slow', 'empty', 'error', 'live'] as const;

export const SERVICE_MODES = {
  weather: [...COMMON_MODES, 'alerts', 'stale', 'partial', 'malformed'],
  photos: [...COMMON_MODES, 'few', 'broken', 'noKey'],
  routes: [...COMMON_MODES, 'roadGap'],
  trails: [...COMMON_MODES, 'busy'],
} as const;

export type ServiceMode = (typeof SERVICE_MODES)[keyof OnlineServices][number];

const NORMAL_LATENCY_MS = 300;
const SLOW_LATENCY_MS = 8000;

type Responder<Result> = () => Result | Promise<Result>;

/** A mode without a responder of its own uses `normal`. */
type Responders<Result> = Record<'normal' | 'empty' | 'live', Responder<Result>> &
  Partial<Record<ServiceMode, Responder<Result>>>;

const createFailure = (failure: ServiceError['failure']) => () => {
  throw new ServiceError(`The stand-in simulates the failure "${failure}"`, failure);
};

export function createStandInServices(
  getMode: (service: keyof OnlineServices) => ServiceMode,
): OnlineServices {
  const live = createOnlineServices({ appVersion, flickrApiKey: process.env.EXPO_PUBLIC_FLICKR_API_KEY });
  const fail = createFailure('failed');

  async function sendResponse<Result>(
    service: keyof OnlineServices,
    responders: Responders<Result>,
  ): Promise<Result> {
    const mode = getMode(service);
    await new Promise((resolve) =>
      setTimeout(resolve, mode === 'slow' ? SLOW_LATENCY_MS : NORMAL_LATENCY_MS),
    );
    return (mode === 'error' ? fail : (responders[mode] ?? responders.normal))();
  }

  return {
    weather: {
      fetchObservation: (coordinate, signal) =>
        sendResponse('weather', {
          normal: () => createSampleObservation(coordinate),
          empty: () => null,
          live: () => live.weather.fetchObservation(coordinate, signal),
          stale: async () => ({
            ...(await createSampleObservation(coordinate)),
            observedAt: new Date(Date.now() - 5 * HOUR_MS).toISOString(),
          }),
          // React cannot render an object as text.
          malformed: async () => ({
            ...(await createSampleObservation(coordinate)),
            clouds: JSON.parse('{}'),
          }),
          partial: async () => ({
            ...(await createSampleObservation(coordinate)),
            windKt: null,
            clouds: null,
          }),
        }),
      fetchForecast: (coordinate, signal) =>
        sendResponse('weather', {
          normal: () => createSampleForecast(coordinate),
          empty: () => [],
          live: () => live.weather.fetchForecast(coordinate, signal),
          partial: fail,
        }),
      fetchAlerts: (coordinate, signal) =>
        sendResponse('weather', {
          normal: () => createSampleAlerts().slice(0, hasSampleAlert(coordinate) ? 1 : 0),
          empty: () => [],
          live: () => live.weather.fetchAlerts(coordinate, signal),
          alerts: createSampleAlerts,
          partial: fail,
        }),
    },
    photos: {
      fetchPhotos: (coordinate, signal) =>
        sendResponse('photos', {
          normal: () => createSamplePhotos(coordinate, 20),
          empty: () => [],
          live: () => live.photos.fetchPhotos(coordinate, signal),
          few: () => createSamplePhotos(coordinate, 2),
          broken: () => corruptAlternateImages(createSamplePhotos(coordinate, 10)),
          noKey: createFailure('notConfigured'),
        }),
    },
    routes: {
      fetchRouteEstimate: (origin, destination, signal) =>
        sendResponse('routes', {
          normal: () => createSampleRoute(origin, destination),
          empty: () => null,
          live: () => live.routes.fetchRouteEstimate(origin, destination, signal),
          roadGap: () => ({ ...createSampleRoute(origin, destination), roadGapM: 970 }),
        }),
    },
    trails: {
      fetchNearbyPlaces: (coordinate, signal) =>
        sendResponse('trails', {
          normal: () => createSamplePlaces(coordinate),
          empty: () => [],
          live: () => live.trails.fetchNearbyPlaces(coordinate, signal),
          busy: createFailure('rateLimited'),
        }),
    },
  };
}
