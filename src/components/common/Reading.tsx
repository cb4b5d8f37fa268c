import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

/** A labelled value in a wrapping row of such values. */
export function Reading({ icon, label, value }: { icon: LucideIcon; label: string; value: string | null }) {
  return (
    <View accessible style={styles.reading}>
      <View style={styles.label}>
        <Icon icon={icon} color="textSecondary" size={14} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
      <Text
        variant={value === null ? 'body' : 'bodyStrong'}
        color={value === null ? 'textSecondary' : 'text'}
      >
        {value ?? 'Not reported'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexGrow: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
