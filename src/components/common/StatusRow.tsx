import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/metrics';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface StatusRowProps {
  icon: LucideIcon;
  message: string;
  button?: { label: string; onPress(): void; 'aria-label'?: string };
}

/** Says why a card has no content, and offers the next step. */
export function StatusRow({ icon, message, button }: StatusRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <IconBadge icon={icon} tone="muted" />
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
      </View>
      {button && <Button {...button} variant="tonal" isCompact style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  status: { flexGrow: 100, flexBasis: 170, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Grows only when it wraps onto a line of its own.
  button: { flexGrow: 1 },
  message: { flex: 1 },
});
