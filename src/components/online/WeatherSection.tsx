import CloudOff from 'lucide-react-native/icons/cloud-off';

import { getForecastDays } from '../../domain/forecast';
import type { OnlineSite } from '../../domain/onlineSite';
import { getActiveAlerts } from '../../domain/weatherAlert';
import { useNow } from '../../hooks/useNow';
import { combineLoadStates, useOnlineResource } from '../../hooks/useOnlineResource';
import { onlineApi } from '../../store/onlineApi';
import { Divider } from '../common/Divider';
import { SectionCard } from '../common/SectionCard';
import { StatusRow } from '../common/StatusRow';
import { ForecastSkeleton, ForecastStrip } from './ForecastStrip';
import { Observation, ObservationSkeleton } from './Observation';
import { SectionState } from './SectionState';
import { WeatherAlerts } from './WeatherAlerts';

const NO_STATION_NOTICE = { icon: CloudOff, message: 'No weather station nearby' };

export function WeatherSection({ site }: { site: OnlineSite }) {
  return (
    <SectionCard title="Weather" caption="National Weather Service">
      <WeatherContent key={site.id} site={site} />
    </SectionCard>
  );
}

/** The three parts load and fail independently, and share one Retry. */
function WeatherContent({ site }: { site: OnlineSite }) {
  const nowMs = useNow();
  const request = { site: { lat: site.lat, lon: site.lon } };
  const observation = useOnlineResource(onlineApi.endpoints.observation, request);
  const forecast = useOnlineResource(onlineApi.endpoints.forecast, request);
  const alerts = useOnlineResource(onlineApi.endpoints.alerts, request);

  const days = getForecastDays(forecast.value ?? [], nowMs);
  const activeAlerts = getActiveAlerts(alerts.value ?? [], nowMs);

  function renderObservation() {
    if (observation.value) return <Observation snapshot={observation.value} site={site} nowMs={nowMs} />;
    if (observation.isPending) return <ObservationSkeleton />;
    if (observation.failure) return <StatusRow icon={CloudOff} message="Couldn’t load current conditions" />;
    return <StatusRow {...NO_STATION_NOTICE} />;
  }

  function renderForecast() {
    if (days.length > 0) return <ForecastStrip days={days} />;
    if (forecast.isPending) return <ForecastSkeleton />;
    return (
      <StatusRow
        icon={CloudOff}
        message={forecast.failure ? 'Couldn’t load the forecast' : 'No forecast for this spot'}
      />
    );
  }

  const parts = (
    <>
      <WeatherAlerts alerts={activeAlerts} state={alerts} timeZone={site.timeZone} nowMs={nowMs} />
      {renderObservation()}
      <Divider />
      {renderForecast()}
    </>
  );

  return (
    <SectionState
      subject="weather"
      state={combineLoadStates([observation, forecast, alerts])}
      skeleton={parts}
      emptyNotice={NO_STATION_NOTICE}
      content={observation.value || days.length > 0 || activeAlerts.length > 0 ? parts : null}
    />
  );
}
