import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { iconSizes, spacing } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** An error beside its field. Screen readers announce it when it appears. */
export function ErrorMessage({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color="errorText" size={iconSizes.sm} />
      <Text variant="secondary" color="errorText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
