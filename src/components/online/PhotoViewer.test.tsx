import { fireEvent, screen } from '@testing-library/react-native';

import { buildPhoto } from '../../../test/onlineBuilders';
import { pressAndSettle, renderOnline, setUpFakeClock } from '../../../test/renderOnline';
import { PhotoViewer } from './PhotoViewer';

const PHOTOS = [buildPhoto(), buildPhoto({ photoId: '2', title: '', owner: 'Sam Ortiz', license: null })];

const renderViewer = (props = {}) =>
  renderOnline(<PhotoViewer photos={PHOTOS} initialIndex={0} onClose={jest.fn()} {...props} />);

setUpFakeClock();

it.each(['2 of 2', 'Untitled', 'Photo by Sam Ortiz'])('shows "%s" for the initial photo', async (text) => {
  await renderViewer({ initialIndex: 1 });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('updates the credit for the next photo', async () => {
  await renderViewer();
  await pressAndSettle('Next photo');
  expect(screen.getByText('Photo by Sam Ortiz')).toBeOnTheScreen();
});

it.each([
  ['License: CC BY 2.0', 'https://licenses.test/by'],
  ['View on Flickr', 'https://photos.test/1'],
])('opens the link "%s"', async (name, url) => {
  const { links } = await renderViewer();
  await pressAndSettle(name, 'link');
  expect(links.openUrl).toHaveBeenCalledWith(url);
});

it('closes with its button', async () => {
  const onClose = jest.fn();
  await renderViewer({ onClose });
  await pressAndSettle('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('says so when all three sizes fail to load', async () => {
  await renderViewer();
  for (let attempt = 0; attempt < 3; attempt++) {
    fireEvent(screen.getByLabelText('Mesa at dusk, photo by Ana Reyes'), 'error', {
      nativeEvent: { error: 'HTTP 404' },
    });
  }
  expect(screen.getByText('Couldn’t load this photo')).toBeOnTheScreen();
});
