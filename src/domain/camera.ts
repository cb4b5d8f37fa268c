import { wrapLongitude, type Coordinate } from './geo';
import { MIN_ZOOM, type MapCamera } from './mapModel';
import { getWorldSize, getZoomForSpan, projectLatitude, unprojectLatitude } from './mercator';

interface Range {
  center: number;
  span: number;
}

function getRange(values: readonly number[]): Range {
  const min = values.reduce((least, value) => Math.min(least, value));
  const max = values.reduce((greatest, value) => Math.max(greatest, value));
  return { center: (min + max) / 2, span: max - min };
}

/** Returns the narrower of the range that stays within ±180° and the range that crosses 180°. */
function getLongitudeRange(coordinates: readonly Coordinate[]): Range {
  const range = getRange(coordinates.map(({ lon }) => lon));
  const crossingRange = getRange(coordinates.map(({ lon }) => (lon < 0 ? lon + 360 : lon)));
  return range.span > 180 && crossingRange.span < range.span ? crossingRange : range;
}

/** Returns the camera that shows `coordinate` `offsetYPoints` above the centre of the view. */
export function offsetCamera(coordinate: Coordinate, zoom: number, offsetYPoints: number): MapCamera {
  const lat = unprojectLatitude(projectLatitude(coordinate.lat) + offsetYPoints / getWorldSize(zoom));
  return { lat, lon: wrapLongitude(coordinate.lon), zoom };
}

/** Returns the rectangle around `coordinates`, which must not be empty, as fractions of the world's width. */
export function getProjectedExtent(coordinates: readonly Coordinate[]) {
  const lonRange = getLongitudeRange(coordinates);
  const yRange = getRange(coordinates.map(({ lat }) => projectLatitude(lat)));
  return {
    center: { lat: unprojectLatitude(yRange.center), lon: lonRange.center },
    width: lonRange.span / 360,
    height: yRange.span,
  };
}

/**
 * Returns the camera that centres `coordinates`, which must not be empty, in the part of the view that
 * `padding` leaves. `size` and `padding` are in points.
 */
export function fitCamera(
  coordinates: readonly Coordinate[],
  size: { width: number; height: number },
  padding: { top: number; bottom: number; horizontal: number },
  maxZoom: number,
): MapCamera {
  const { center, width, height } = getProjectedExtent(coordinates);
  const fittingZoom = Math.min(
    getZoomForSpan(width, Math.max(1, size.width - 2 * padding.horizontal)),
    getZoomForSpan(height, Math.max(1, size.height - padding.top - padding.bottom)),
  );
  return offsetCamera(
    center,
    Math.min(maxZoom, Math.max(MIN_ZOOM, fittingZoom)),
    (padding.bottom - padding.top) / 2,
  );
}
