import { buildForecast, buildNearbyPlace, buildPhoto, buildWeatherSnapshot } from './onlineBuilders';

export function createTestServices() {
  return {
    weather: {
      fetchObservation: jest.fn(async () => buildWeatherSnapshot()),
      fetchForecast: jest.fn(async () => buildForecast()),
      fetchAlerts: jest.fn(async () => []),
    },
    photos: { fetchPhotos: jest.fn(async () => [buildPhoto()]) },
    routes: {
      fetchRouteEstimate: jest.fn(async () => ({ distanceM: 80467, durationS: 3600, roadGapM: null })),
    },
    trails: { fetchNearbyPlaces: jest.fn(async () => [buildNearbyPlace()]) },
  };
}
