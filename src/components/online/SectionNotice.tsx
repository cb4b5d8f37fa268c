import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import type { LoadState } from '../../hooks/useOnlineResource';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { LoadFailure } from '../../store/loadResource';
import { toastShown } from '../../store/toastSlice';
import { spacing } from '../../styles/metrics';
import { StatusRow } from '../common/StatusRow';
import { Text } from '../common/Text';

export interface Notice {
  icon: LucideIcon;
  message: string;
  hint?: string;
  canRetry?: boolean;
}

export const OFFLINE_NOTICE: Notice = { icon: WifiOff, message: 'Needs connection', canRetry: true };

const UNAVAILABLE_NOTICE = {
  ...OFFLINE_NOTICE,
  hint: 'The service turned the request down. Updating Pinyon may help.',
};

export const FAILURE_NOTICES: Record<LoadFailure, Notice> = {
  offline: OFFLINE_NOTICE,
  failed: { ...OFFLINE_NOTICE, hint: 'The signal is weak or the service isn’t answering.' },
  rateLimited: { ...OFFLINE_NOTICE, hint: 'The service is busy. Try again in 30 seconds.' },
  refused: UNAVAILABLE_NOTICE,
  notConfigured: UNAVAILABLE_NOTICE,
};

interface SectionNoticeProps {
  notice: Notice;
  /** Completes the button's accessible name, as in "Retry weather". */
  subject: string;
  state: Pick<LoadState, 'isFetching' | 'retry'>;
}

/** Says why a section has no current content. A retry shows its progress in the same space. */
export function SectionNotice({
  notice: { icon, message, hint, canRetry = false },
  subject,
  state,
}: SectionNoticeProps) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector((rootState) => rootState.connectivity.isOnline);

  function handleRetry() {
    if (isOnline) state.retry();
    else dispatch(toastShown({ message: 'Still offline. This will load when you have signal.' }));
  }

  const button = canRetry
    ? { label: 'Retry', 'aria-label': `Retry ${subject}`, onPress: handleRetry }
    : undefined;
  return (
    <View aria-live="polite" style={styles.notice}>
      {canRetry && isOnline && state.isFetching ? (
        <StatusRow icon={RefreshCw} message="Trying again…" />
      ) : (
        <StatusRow icon={icon} message={message} button={button} />
      )}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.sm } });
