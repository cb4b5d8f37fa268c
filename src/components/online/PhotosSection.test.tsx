import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildPhoto } from '../../../test/onlineBuilders';
import { pressAndSettle, renderOnline, setOnline, setUpFakeClock, SITE } from '../../../test/renderOnline';
import { createFlickrService } from '../../api/flickrService';
import { FLICKR_NOTICE } from '../../domain/photo';
import { PhotosSection } from './PhotosSection';

const onOpenPhoto = jest.fn();
const SECTION = <PhotosSection site={SITE} onOpenPhoto={onOpenPhoto} />;
let services;

const buildPhotos = (length) =>
  Array.from({ length }, (_, index) => buildPhoto({ photoId: `${index}`, title: `View ${index}` }));
const failImage = (photoId) =>
  fireEvent(screen.getByTestId(`photo-${photoId}`), 'error', { nativeEvent: { error: 'HTTP 404' } });

setUpFakeClock();

beforeEach(() => {
  services = createTestServices();
});

it("shows Flickr's notice with the photos", async () => {
  await renderOnline(SECTION, { services });
  expect(screen.getByText(FLICKR_NOTICE)).toBeOnTheScreen();
});

it('reaches the last of 20 photos', async () => {
  const photos = buildPhotos(20);
  services.photos.fetchPhotos.mockResolvedValue(photos);
  await renderOnline(SECTION, { services });
  await pressAndSettle('Show all 20 photos');
  await pressAndSettle('View 19, photo by Ana Reyes');
  expect(onOpenPhoto).toHaveBeenLastCalledWith(photos, 19);
});

it('drops a broken image from the grid and from the viewer', async () => {
  const photos = buildPhotos(3);
  services.photos.fetchPhotos.mockResolvedValue(photos);
  await renderOnline(SECTION, { services });
  failImage('0');
  await pressAndSettle(/View 2/);
  expect(onOpenPhoto).toHaveBeenLastCalledWith(photos.slice(1), 1);
});

it('waits for the connection when no image is cached', async () => {
  const dependencies = await renderOnline(SECTION, { services });
  await setOnline(dependencies, false);
  failImage('1');
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  await setOnline(dependencies, true);
  expect(screen.getByRole('button', { name: /Mesa at dusk/ })).toBeOnTheScreen();
});

it.each([
  ['an empty list', async () => []],
  ['a failure', () => Promise.reject(new Error('failure'))],
])('searches again on Retry after %s', async (_description, fetchPhotos) => {
  services.photos.fetchPhotos.mockImplementationOnce(fetchPhotos);
  await renderOnline(SECTION, { services });
  expect(screen.getByText('No photos for this spot')).toBeOnTheScreen();
  await pressAndSettle('Retry photos');
  expect(screen.getByRole('button', { name: /Mesa at dusk/ })).toBeOnTheScreen();
});

it.each([
  [true, /Photos are unavailable/],
  [false, 'Needs connection'],
])('without an API key, when isOnline is %s, says %s', async (isOnline, expectedText) => {
  services.photos = createFlickrService({ baseUrl: '' });
  await renderOnline(SECTION, { services, isOnline });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
