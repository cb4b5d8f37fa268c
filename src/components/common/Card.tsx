import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
}));
