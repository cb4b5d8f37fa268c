import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { formatTime } from '../../domain/dates';
import { formatAlertDescription, formatAlertTitle } from '../../domain/onlineText';
import type { WeatherAlert } from '../../domain/weatherAlert';
import type { ResourceState } from '../../hooks/useOnlineResource';
import { radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Skeleton, SkeletonShape } from './Skeleton';

const ICON_SIZE = 18;

interface WeatherAlertsProps {
  alerts: WeatherAlert[];
  state: ResourceState<unknown>;
  timeZone: string | null;
  nowMs: number;
}

/** Takes the height of one banner in every state. Only a current, successful check reads as "no alerts". */
export function WeatherAlerts({ alerts, state, timeZone, nowMs }: WeatherAlertsProps) {
  const styles = useStyles();

  if (alerts.length === 0 && state.isPending) {
    return (
      <Skeleton label="Loading alerts">
        <SkeletonShape height={sizes.touchTarget} style={styles.skeleton} />
      </Skeleton>
    );
  }

  const hasFailed = state.failure !== null;
  return (
    <View style={styles.alerts}>
      {alerts.map((alert) => (
        <AlertBanner key={alert.id} alert={alert} title={formatAlertTitle(alert, timeZone, nowMs)} />
      ))}
      {(alerts.length === 0 || hasFailed) && (
        <View style={[styles.row, styles.status]}>
          <Icon
            icon={hasFailed ? CircleQuestionMark : ShieldCheck}
            color={hasFailed ? 'warning' : 'primary'}
            size={ICON_SIZE}
          />
          <View style={styles.statusText}>
            <Text
              variant="label"
              color={hasFailed ? 'warning' : 'textSecondary'}
              style={styles.statusMessage}
            >
              {hasFailed ? 'Couldn’t check for new alerts' : 'No active alerts'}
            </Text>
            {!hasFailed && state.fetchedAtMs !== undefined && (
              <Text variant="caption" color="textSecondary">
                as of {formatTime(new Date(state.fetchedAtMs), timeZone)}
              </Text>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

function AlertBanner({
  alert: { headline, description, instruction },
  title,
}: {
  alert: WeatherAlert;
  title: string;
}) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = [headline, description && formatAlertDescription(description)].filter(Boolean).join('\n\n');

  return (
    <View style={styles.banner}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.row}>
        <Icon icon={TriangleAlert} color="warning" size={ICON_SIZE} />
        <Text variant="label" color="warning" style={styles.title}>
          {title}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="warning" size={ICON_SIZE} />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {instruction !== null && <Text variant="label">{instruction}</Text>}
          <Text variant="secondary">
            {summary || 'The National Weather Service gave no further details.'}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  alerts: { gap: spacing.sm },
  skeleton: { borderRadius: radii.tile },
  banner: { borderRadius: radii.tile, backgroundColor: colors.warningContainer },
  status: { borderRadius: radii.tile, backgroundColor: colors.surfaceVariant },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  statusText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  statusMessage: { flexShrink: 1 },
  title: { flex: 1 },
  details: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
