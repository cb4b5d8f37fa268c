import type { Coordinate } from './geo';
import { formatCoordinate } from './labels';

export interface Place extends Coordinate {
  name: string;
}

export type OperatingSystem = 'android' | 'ios';

/** Also encodes the characters that `encodeURIComponent` keeps: a parenthesis would end a `geo:` label. */
function encodeName(name: string): string {
  return encodeURIComponent(name).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function joinCoordinate(coordinate: Coordinate, separator = ','): string {
  return formatCoordinate(coordinate).replace(', ', separator);
}

function buildGeoUrl(place: Place): string {
  return `geo:0,0?q=${joinCoordinate(place)}(${encodeName(place.name)})`;
}

export function buildDirectionsUrl(place: Place, operatingSystem: OperatingSystem): string {
  return operatingSystem === 'android'
    ? buildGeoUrl(place)
    : `https://maps.apple.com/?daddr=${joinCoordinate(place)}&dirflg=d`;
}

/** Returns a link that shows a labelled pin without starting a route. */
export function buildPinUrl(place: Place, operatingSystem: OperatingSystem): string {
  return operatingSystem === 'android'
    ? buildGeoUrl(place)
    : `https://maps.apple.com/?ll=${joinCoordinate(place)}&q=${encodeName(place.name)}`;
}

/** Targets Organic Maps on Android and inRoute on iOS. Only a custom scheme fails when the app is missing. */
export function buildTripPlannerUrl(place: Place, operatingSystem: OperatingSystem): string {
  return operatingSystem === 'android'
    ? `om://map?v=1&ll=${joinCoordinate(place)}&n=${encodeName(place.name)}`
    : `inroute://coordinates?loc=${encodeName(place.name)}/${joinCoordinate(place, '/')}`;
}

/** Formats as "name — lat, lon". */
export function formatPlace(place: Place): string {
  return `${place.name} — ${formatCoordinate(place)}`;
}

/** Appends a map link that opens on any device. */
export function formatShareMessage(place: Place): string {
  return `${formatPlace(place)}\nhttps://www.google.com/maps/search/?api=1&query=${joinCoordinate(place, '%2C')}`;
}
