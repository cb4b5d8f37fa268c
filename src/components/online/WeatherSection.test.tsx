import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildForecastPeriod, buildWeatherAlert, buildWeatherSnapshot } from '../../../test/onlineBuilders';
import {
  advanceClock,
  NOW_MS,
  pressAndSettle,
  renderOnline,
  reopenOnline,
  setOnline,
  setUpFakeClock,
  SITE,
} from '../../../test/renderOnline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/lifetime';
import { preferencesChanged } from '../../store/settingsSlice';
import { TrailsSection } from './TrailsSection';
import { WeatherSection } from './WeatherSection';

const SECTION = <WeatherSection site={SITE} />;
let services;
let weather;

const getTimeAfter = (durationMs) => new Date(NOW_MS + durationMs).toISOString();

setUpFakeClock();

beforeEach(() => {
  services = createTestServices();
  weather = services.weather;
});

describe('observation', () => {
  it.each(['68 °F', '12 mph', '24%', 'Scattered', /^Observed 2:15.PM at Canyonlands Field, 11 mi away$/])(
    'shows %s',
    async (text) => {
      await renderOnline(SECTION, { services });
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('follows the units setting', async () => {
    const { store } = await renderOnline(SECTION, { services });
    act(() => void store.dispatch(preferencesChanged({ units: 'km' })));
    expect(screen.getAllByText(/^20 °C$|^19 km\/h$|18 km away/)).toHaveLength(3);
  });

  it('never shows a missing reading as zero', async () => {
    weather.fetchObservation.mockResolvedValue(
      buildWeatherSnapshot({ tempC: null, windKt: null, humidityPct: null, clouds: null }),
    );
    await renderOnline(SECTION, { services });
    expect(screen.getAllByText(/not reported/i)).toHaveLength(4);
  });

  it.each([
    [179, 0],
    [181, 1],
  ])('labels an observation %i minutes old as stale %i times', async (ageMinutes, labelCount) => {
    weather.fetchObservation.mockResolvedValue(
      buildWeatherSnapshot({ observedAt: getTimeAfter(-ageMinutes * MINUTE_MS) }),
    );
    await renderOnline(SECTION, { services });
    expect(screen.queryAllByText('stale')).toHaveLength(labelCount);
  });

  it('is refreshed when it expires on screen', async () => {
    await renderOnline(SECTION, { services });
    weather.fetchObservation.mockResolvedValue(buildWeatherSnapshot({ tempC: 0 }));
    await advanceClock(HOUR_MS + MINUTE_MS);
    expect(screen.getByText('32 °F')).toBeOnTheScreen();
  });

  it('says "No weather station nearby" beside the forecast', async () => {
    weather.fetchObservation.mockResolvedValue(null);
    await renderOnline(SECTION, { services });
    expect(screen.getByText('No weather station nearby')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Today/ })).toBeOnTheScreen();
  });

  it('makes no claim about alerts outside coverage', async () => {
    weather.fetchObservation.mockResolvedValue(null);
    weather.fetchForecast.mockResolvedValue([]);
    await renderOnline(SECTION, { services });
    expect(screen.getByText('No weather station nearby')).toBeOnTheScreen();
    expect(screen.queryByText(/alerts/)).toBeNull();
  });
});

describe('forecast', () => {
  it("shows a day's text and wind when it is tapped", async () => {
    weather.fetchForecast.mockResolvedValue([
      buildForecastPeriod({ precipitationPct: 30, detailedForecast: 'Storms after noon.' }),
      buildForecastPeriod({
        endTime: getTimeAfter(DAY_MS),
        isDaytime: false,
        tempC: 5,
        wind: null,
        shortForecast: 'Clear',
      }),
    ]);
    await renderOnline(SECTION, { services });
    await pressAndSettle('Today, Sunny, high 77°, low 41°, 30% chance of precipitation');
    expect(screen.getAllByText(/^Storms after noon|^Wind SW 5 to 10 mph|^Tonight$|^Clear$/)).toHaveLength(4);
  });

  it('stays readable offline, without the past days', async () => {
    const dependencies = await renderOnline(SECTION, { services });
    await setOnline(dependencies, false);
    jest.setSystemTime(NOW_MS + 2 * DAY_MS + MINUTE_MS);
    await reopenOnline(SECTION, dependencies);
    expect(screen.getAllByRole('button', { name: /high 77°/ })).toHaveLength(5);
    expect(screen.getByText('Saved 2 days ago')).toBeOnTheScreen();
    expect(screen.queryByText('No active alerts')).toBeNull();
  });
});

describe('alerts', () => {
  it('expands an alert to its instruction', async () => {
    weather.fetchAlerts.mockResolvedValue([buildWeatherAlert()]);
    await renderOnline(SECTION, { services });
    await pressAndSettle(/Red Flag Warning until 7:15.PM/);
    expect(screen.getByText('Do not light a campfire.')).toBeOnTheScreen();
  });

  it('puts the most severe first', async () => {
    weather.fetchAlerts.mockResolvedValue([
      buildWeatherAlert({ id: 'wind', event: 'Wind Advisory', severity: 'Minor' }),
      buildWeatherAlert(),
    ]);
    await renderOnline(SECTION, { services });
    expect(screen.getAllByText(/until/)[0]).toHaveTextContent(/Red Flag Warning/);
  });

  it('removes an alert when it ends', async () => {
    weather.fetchAlerts.mockResolvedValue([buildWeatherAlert({ endsAt: getTimeAfter(10 * MINUTE_MS) })]);
    await renderOnline(SECTION, { services });
    await advanceClock(10 * MINUTE_MS);
    expect(screen.queryByText(/Red Flag Warning/)).toBeNull();
  });
});

describe('failures', () => {
  it.each([
    ['fetchObservation', 'Couldn’t load current conditions', 'No active alerts'],
    ['fetchForecast', 'Couldn’t load the forecast', '68 °F'],
    ['fetchAlerts', 'Couldn’t check for new alerts', '68 °F'],
  ])('keeps the other parts when %s fails', async (method, failureText, otherText) => {
    weather[method].mockRejectedValue(new Error('failure'));
    await renderOnline(SECTION, { services });
    expect(screen.getByText(failureText)).toBeOnTheScreen();
    expect(screen.getByText(otherText)).toBeOnTheScreen();
  });

  it('retries only the part that failed', async () => {
    weather.fetchAlerts.mockRejectedValueOnce(new Error('failure'));
    await renderOnline(SECTION, { services });
    await pressAndSettle('Retry weather');
    expect(screen.getByText('No active alerts')).toBeOnTheScreen();
    expect(weather.fetchObservation).toHaveBeenCalledTimes(1);
  });

  it('shows one "Needs connection" offline', async () => {
    await renderOnline(SECTION, { services, isOnline: false });
    expect(screen.getAllByText('Needs connection')).toHaveLength(1);
  });

  it('keeps a render error inside its own section', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderOnline(
      <>
        <WeatherSection site={{ ...SITE, timeZone: 'Invalid/Zone' }} />
        <TrailsSection site={SITE} />
      </>,
      { services },
    );
    consoleError.mockRestore();
    expect(screen.getByText('This section couldn’t be shown')).toBeOnTheScreen();
    expect(screen.getByText('Rim Trail')).toBeOnTheScreen();
  });
});
