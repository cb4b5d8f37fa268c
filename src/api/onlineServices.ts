import type { ForecastPeriod } from '../domain/forecast';
import type { Coordinate } from '../domain/geo';
import type { NearbyPlace } from '../domain/nearbyPlace';
import type { Photo } from '../domain/photo';
import type { RouteEstimate } from '../domain/routeEstimate';
import type { WeatherSnapshot } from '../domain/weather';
import type { WeatherAlert } from '../domain/weatherAlert';

export interface WeatherService {
  fetchObservation(coordinate: Coordinate, signal?: AbortSignal): Promise<WeatherSnapshot | null>;
  fetchForecast(coordinate: Coordinate, signal?: AbortSignal): Promise<ForecastPeriod[]>;
  fetchAlerts(coordinate: Coordinate, signal?: AbortSignal): Promise<WeatherAlert[]>;
}

export interface PhotoService {
  fetchPhotos(coordinate: Coordinate, signal?: AbortSignal): Promise<Photo[]>;
}

export interface RouteService {
  fetchRouteEstimate(
    origin: Coordinate,
    destination: Coordinate,
    signal?: AbortSignal,
  ): Promise<RouteEstimate | null>;
}

export interface TrailService {
  fetchNearbyPlaces(coordinate: Coordinate, signal?: AbortSignal): Promise<NearbyPlace[]>;
}

/** A method resolves to `null` or `[]` when the provider says that there is none, and rejects on any failure. */
export interface OnlineServices {
  weather: WeatherService;
  photos: PhotoService;
  routes: RouteService;
  trails: TrailService;
}
