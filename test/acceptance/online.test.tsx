import { screen } from '@testing-library/react-native';

import { readRealSites } from '../createTestDependencies';
import { createTestServices } from '../createTestServices';
import { buildWeatherSnapshot } from '../onlineBuilders';
import { openSite, renderApp } from '../renderApp';

async function openSiteOnline(services) {
  await renderApp({ services, permission: 'granted' });
  await openSite(readRealSites()[0].name);
}

it('check 6: drive estimate', async () => {
  const services = createTestServices();
  services.routes.fetchRouteEstimate.mockResolvedValue({ distanceM: 80467, durationS: 3600, roadGapM: null });
  await openSiteOnline(services);

  expect(await screen.findByText('50.0 mi · 1:00')).toBeOnTheScreen();
});

it('check 8: weather conversion', async () => {
  const services = createTestServices();
  services.weather.fetchObservation.mockResolvedValue(buildWeatherSnapshot({ tempC: 20, windKt: 10 }));
  await openSiteOnline(services);

  expect(await screen.findByText('68 °F')).toBeOnTheScreen();
  expect(screen.getByText('12 mph')).toBeOnTheScreen();
});

it('check 9: photo search error', async () => {
  const services = createTestServices();
  services.photos.fetchPhotos.mockRejectedValue(new Error('Photo search failed'));
  await openSiteOnline(services);

  expect(await screen.findByText('No photos for this spot')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry photos' })).toBeOnTheScreen();
  for (const text of ['68 °F', '50.0 mi · 1:00', 'Rim Trail'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});
