import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import { StyleSheet, View } from 'react-native';

import type { Coordinate } from '../../domain/geo';
import type { OnlineSite } from '../../domain/onlineSite';
import { formatMeters, formatRouteEstimate } from '../../domain/onlineText';
import type { RouteEstimate } from '../../domain/routeEstimate';
import { useOnlineResource } from '../../hooks/useOnlineResource';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useUnits } from '../../hooks/useUnits';
import { openSystemSettings } from '../../store/handOffs';
import { requestLocation } from '../../store/locationSlice';
import { onlineApi } from '../../store/onlineApi';
import { routeResource } from '../../store/onlineResources';
import { sizes, spacing } from '../../styles/metrics';
import { IconBadge } from '../common/IconBadge';
import { SectionCard } from '../common/SectionCard';
import { StatusRow } from '../common/StatusRow';
import { Text } from '../common/Text';
import { OFFLINE_NOTICE, SectionNotice } from './SectionNotice';
import { SectionState } from './SectionState';
import { Skeleton } from './Skeleton';
import { SkeletonRow } from './SkeletonRow';

const SUBJECT = 'drive time';
const PERMISSION_MESSAGE = 'Enable location to see drive time';

export function DriveSection({ site }: { site: OnlineSite }) {
  return (
    <SectionCard title="Drive" caption="OSRM, © OpenStreetMap">
      <DriveContent key={site.id} site={site} />
    </SectionCard>
  );
}

function DriveContent({ site }: { site: OnlineSite }) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector((state) => state.connectivity.isOnline);
  const permission = useAppSelector((state) => state.location.permission);
  const isUnavailable = useAppSelector((state) => state.location.status === 'unavailable');
  const origin = useAppSelector(({ location }) => location.position && location.anchor);
  const handleLocate = () => void dispatch(requestLocation());

  if (origin !== null) return <RouteState site={site} origin={origin} />;
  if (permission === 'denied') {
    const button = { label: 'Open settings', onPress: () => void dispatch(openSystemSettings()) };
    return <StatusRow icon={LocateOff} message={PERMISSION_MESSAGE} button={button} />;
  }
  if (permission === 'notRequested' && isOnline) {
    return (
      <StatusRow
        icon={LocateFixed}
        message={PERMISSION_MESSAGE}
        button={{ label: 'Enable', 'aria-label': 'Enable location', onPress: handleLocate }}
      />
    );
  }
  if (!isOnline)
    return (
      <SectionNotice
        notice={OFFLINE_NOTICE}
        subject={SUBJECT}
        state={{ isFetching: false, retry: handleLocate }}
      />
    );
  if (isUnavailable) {
    const button = { label: 'Retry', 'aria-label': `Retry ${SUBJECT}`, onPress: handleLocate };
    return <StatusRow icon={LocateOff} message="Couldn’t find your location" button={button} />;
  }
  return <DriveSkeleton />;
}

function RouteState({ site: { lat, lon }, origin }: { site: OnlineSite; origin: Coordinate }) {
  const request = { site: { lat, lon }, origin };
  const route = useOnlineResource(onlineApi.endpoints.route, request);
  // While a new origin's route loads, `route` still holds that of the previous origin.
  if (route.value && !routeResource.matchesRequest?.(route.value, request)) return <DriveSkeleton />;

  const estimate = route.value?.estimate;
  return (
    <SectionState
      subject={SUBJECT}
      state={route}
      skeleton={<DriveSkeleton />}
      emptyNotice={{ icon: RouteOff, message: 'No driving route found' }}
      content={estimate ? <RouteSummary estimate={estimate} /> : null}
    />
  );
}

function RouteSummary({ estimate }: { estimate: RouteEstimate }) {
  const units = useUnits();
  const { roadGapM } = estimate;
  return (
    <View style={styles.summary}>
      <IconBadge icon={Route} />
      <View style={styles.text}>
        <Text variant="sheetTitle" isCapped>
          {formatRouteEstimate(estimate, units)}
        </Text>
        <Text variant="caption" color={roadGapM ? 'warning' : 'textSecondary'}>
          {roadGapM
            ? `The mapped road ends ${formatMeters(roadGapM, units)} from the site`
            : 'From your location, by car'}
        </Text>
      </View>
    </View>
  );
}

function DriveSkeleton() {
  return (
    <Skeleton label={`Loading ${SUBJECT}`}>
      <SkeletonRow height={sizes.touchTarget} titleWidth="55%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
