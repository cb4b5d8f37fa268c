import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../styles/metrics';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The title row of a screen. It clears the status bar. */
export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top + spacing.xs }]}>
      {leading}
      <Text role="heading" variant={leading ? 'sheetTitle' : 'screenTitle'} isCapped style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.mapControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  title: { flex: 1 },
});
