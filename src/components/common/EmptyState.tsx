import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  /** The next steps, usually buttons. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {illustration}
      <Text role="heading" variant="sectionTitle" style={[styles.text, styles.title]}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
  title: { marginTop: spacing.xs },
});
