import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { iconSizes, spacing } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface FootnoteProps {
  icon: LucideIcon;
  text: string;
  color?: 'textSecondary' | 'warning';
}

export function Footnote({ icon, text, color = 'textSecondary' }: FootnoteProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} color={color} size={iconSizes.sm} />
      </View>
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
