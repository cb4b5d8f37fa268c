import { getNativeMap, prepareNativeMap } from '../setup/mockNativeMap';

import { screen } from '@testing-library/react-native';

import { PhoneMap } from '../../src/platform/phone/PhoneMap';
import { pressButton, pressControl, renderApp, restartApp } from '../renderApp';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/cache' }));

const OSM_URL_TEMPLATE = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';

async function chooseMapType(label) {
  await pressButton('Map type');
  await pressControl('radio', label);
  await pressButton('Close');
}

it('check 10: map types', async () => {
  const dependencies = await renderApp({ MapView: PhoneMap });
  prepareNativeMap();

  await chooseMapType('Satellite');
  expect(getNativeMap().props.mapType).toMatch(/satellite|hybrid/);

  await chooseMapType('OpenStreetMap');
  expect(getNativeMap()).toHaveProp('mapType', 'none');
  expect(screen.getByTestId('osm-tiles')).toHaveProp('urlTemplate', OSM_URL_TEMPLATE);

  await restartApp(dependencies);
  prepareNativeMap();
  expect(screen.getByTestId('osm-tiles')).toHaveProp('urlTemplate', OSM_URL_TEMPLATE);
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});
