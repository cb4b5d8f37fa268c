import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

interface FilterCardProps {
  title: string;
  /** The current setting, shown beside the title. */
  value?: string;
  hint?: string;
  children: ReactNode;
}

export function FilterCard({ title, value, hint, children }: FilterCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {value !== undefined && (
          <Text variant="bodyStrong" color="primary">
            {value}
          </Text>
        )}
      </View>
      {hint !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
