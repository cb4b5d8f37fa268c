import { fitCamera, offsetCamera } from './camera';
import { wrapLongitude } from './geo';
import { MIN_ZOOM } from './mapModel';

const SIZE = { width: 390, height: 760 };
const PADDING = { top: 160, bottom: 60, horizontal: 40 };

function getScreenPoint({ lat, lon }, camera) {
  const pointsPerRadian = (256 * 2 ** camera.zoom) / (2 * Math.PI);
  const getNorthing = (degrees) => Math.log(Math.tan(Math.PI / 4 + (degrees * Math.PI) / 360));
  return {
    x: SIZE.width / 2 + ((wrapLongitude(lon - camera.lon) * Math.PI) / 180) * pointsPerRadian,
    y: SIZE.height / 2 - (getNorthing(lat) - getNorthing(camera.lat)) * pointsPerRadian,
  };
}

it.each([
  ['Idaho', { lat: 49, lon: -117 }, { lat: 42, lon: -116 }],
  ['Alaska', { lat: 71, lon: -168 }, { lat: 54, lon: -130 }],
  ['the Aleutians across 180°', { lat: 55, lon: 172 }, { lat: 51, lon: -165 }],
])('centres %s in the padded area and fills it in one direction', (_region, northwest, southeast) => {
  const camera = fitCamera([northwest, southeast], SIZE, PADDING, 18);
  const topLeft = getScreenPoint(northwest, camera);
  const bottomRight = getScreenPoint(southeast, camera);
  const margins = { left: topLeft.x - PADDING.horizontal, top: topLeft.y - PADDING.top };

  expect(SIZE.width - PADDING.horizontal - bottomRight.x).toBeCloseTo(margins.left);
  expect(SIZE.height - PADDING.bottom - bottomRight.y).toBeCloseTo(margins.top);
  expect(Math.min(margins.left, margins.top)).toBeCloseTo(0);
});

it('uses maxZoom for a single coordinate', () => {
  expect(fitCamera([{ lat: 38, lon: -109 }], SIZE, PADDING, 12).zoom).toBe(12);
});

it('stays at MIN_ZOOM for a view that has no size yet', () => {
  const coordinates = [38, 45].map((lat) => ({ lat, lon: -109 }));
  expect(fitCamera(coordinates, { width: 0, height: 0 }, PADDING, 12).zoom).toBe(MIN_ZOOM);
});

it('shows the coordinate offsetYPoints above the centre', () => {
  const coordinate = { lat: 64, lon: -150 };
  const { x, y } = getScreenPoint(coordinate, offsetCamera(coordinate, 5, 120));
  expect(x).toBeCloseTo(SIZE.width / 2);
  expect(y).toBeCloseTo(SIZE.height / 2 - 120);
});
