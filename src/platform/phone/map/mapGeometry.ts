import type { Camera, EdgePadding, LatLng, Region } from 'react-native-maps';

import { offsetCamera } from '../../../domain/camera';
import { wrapLongitude, type Coordinate } from '../../../domain/geo';
import type { MapCamera, MapViewport } from '../../../domain/mapModel';
import { getWorldSize, getZoomForSpan, projectLatitude, unprojectLatitude } from '../../../domain/mercator';

export interface MapSize {
  width: number;
  height: number;
}

const MIN_PADDED_HEIGHT = 48;
const CAMERA_TOLERANCE_POINTS = 2;
const ZOOM_TOLERANCE = 0.02;

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

/**
 * Google's logo stays above the bottom padding, and its camera targets the center of the padded area. An equal top
 * padding keeps that center fixed when `bottomInset` changes. The top is smaller only if the two do not fit.
 */
export function getMapPadding(bottomInset: number, height: number): EdgePadding {
  const maxTotal = Math.max(0, height - MIN_PADDED_HEIGHT);
  const bottom = Math.min(bottomInset, maxTotal);
  return { top: Math.min(bottom, maxTotal - bottom), bottom, left: 0, right: 0 };
}

/** Returns the distance in points from the center of the padded area down to the center of the view. */
export function getCenterOffset({ top, bottom }: EdgePadding): number {
  return (bottom - top) / 2;
}

export function toNativeCamera(camera: MapCamera, centerOffset: number): Camera {
  return {
    center: toLatLng(offsetCamera(camera, camera.zoom, -centerOffset)),
    zoom: camera.zoom,
    heading: 0,
    pitch: 0,
  };
}

/** Returns the camera of the whole view. `region` covers only the padded area. */
export function toMapCamera(region: Region, width: number, centerOffset: number): MapCamera {
  // Android reports a negative longitudeDelta when the region crosses 180°.
  const lonSpan = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  // Rounding keeps a requested zoom of 8 from returning as 7.999, which is another cluster level.
  const zoom = Number(getZoomForSpan(lonSpan / 360, width).toFixed(2));
  // region.latitude is the mean of the edges in degrees, which is not the center in Mercator.
  const northY = projectLatitude(region.latitude + region.latitudeDelta / 2);
  const southY = projectLatitude(region.latitude - region.latitudeDelta / 2);
  return offsetCamera(
    { lat: unprojectLatitude((northY + southY) / 2), lon: region.longitude },
    zoom,
    centerOffset,
  );
}

export function getViewport(camera: MapCamera, { width, height }: MapSize): MapViewport {
  const lonSpan = Math.min(360, (width / getWorldSize(camera.zoom)) * 360);
  const west = wrapLongitude(camera.lon - lonSpan / 2);
  const getEdgeLat = (offsetY: number) => offsetCamera(camera, camera.zoom, offsetY).lat;
  return {
    camera,
    bounds: { west, south: getEdgeLat(height / 2), east: west + lonSpan, north: getEdgeLat(-height / 2) },
  };
}

export function areCamerasClose(first: MapCamera, second: MapCamera): boolean {
  const worldDistance = Math.hypot(
    wrapLongitude(first.lon - second.lon) / 360,
    projectLatitude(first.lat) - projectLatitude(second.lat),
  );
  return (
    Math.abs(first.zoom - second.zoom) <= ZOOM_TOLERANCE &&
    worldDistance * getWorldSize(first.zoom) <= CAMERA_TOLERANCE_POINTS
  );
}
