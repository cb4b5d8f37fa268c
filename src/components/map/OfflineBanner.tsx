import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { iconSizes, radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** `onRetry` makes the banner a button, for tiles that failed while the phone is online. */
export function OfflineBanner({ onRetry }: { onRetry?(): void }) {
  const styles = useStyles();
  const Container = onRetry ? Touchable : View;
  return (
    <Container
      {...(onRetry && { onPress: onRetry, accessibilityHint: 'Tries the map again' })}
      style={styles.target}
    >
      <View aria-live="polite" style={styles.banner}>
        <Icon icon={WifiOff} color="warning" size={iconSizes.sm} />
        <Text variant="label" color="warning" isCapped style={styles.text}>
          Offline — map tiles unavailable
        </Text>
        {onRetry && <Icon icon={RotateCw} color="warning" size={iconSizes.sm} />}
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, floating }) => ({
  target: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
  },
  banner: {
    ...floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.warningContainer,
  },
  text: { flexShrink: 1 },
}));
