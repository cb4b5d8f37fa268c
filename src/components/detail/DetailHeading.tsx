import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Text } from '../common/Text';

interface DetailHeadingProps {
  tags: ReactNode;
  name: string;
  subtitle: string;
  /** A button beside the name. */
  trailing?: ReactNode;
}

export function DetailHeading({ tags, name, subtitle, trailing }: DetailHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.tags}>{tags}</View>
      <View style={styles.nameRow}>
        <Text role="heading" variant="siteTitle" isCapped style={styles.name}>
          {name}
        </Text>
        {trailing}
      </View>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 6 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
