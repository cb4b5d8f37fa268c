import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Button, type ButtonProps } from '../common/Button';
import { Text } from '../common/Text';

interface MapCardHeaderProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  trailing: ReactNode;
}

export function MapCardHeader({ leading, title, subtitle, trailing }: MapCardHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <Text role="heading" variant="cardTitle" numberOfLines={3} isCapped>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" isCapped>
          {subtitle}
        </Text>
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

export function MapCardButtons({ secondary, primary }: { secondary: ButtonProps; primary: ButtonProps }) {
  return (
    <View style={styles.buttons}>
      <Button {...secondary} variant="tonal" style={styles.button} />
      <Button {...primary} style={[styles.button, styles.primaryButton]} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  trailing: { margin: -spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  // Evens out the width that the secondary button's icon takes.
  primaryButton: { flexGrow: 2 },
});
