import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Card } from './Card';
import { StatusRow } from './StatusRow';
import { Text } from './Text';

interface SectionCardProps {
  title: string;
  /** Short text at the end of the title row, such as the data's provider. */
  caption?: string;
  children: ReactNode;
}

function SectionFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <StatusRow
      icon={TriangleAlert}
      message="This section couldn’t be shown"
      button={{ label: 'Retry', onPress: () => resetErrorBoundary() }}
    />
  );
}

/** A titled card. A render error in `children` stays inside the card. */
export function SectionCard({ title, caption, children }: SectionCardProps) {
  return (
    <Card role="region" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="sectionTitle" style={styles.title}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary" isCapped style={styles.title}>
            {caption}
          </Text>
        )}
      </View>
      <ErrorBoundary FallbackComponent={SectionFallback}>{children}</ErrorBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
