import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface NoticeProps {
  icon: LucideIcon;
  message: string;
  button?: { label: string; onPress(): void };
  onDismiss?(): void;
  isFloating?: boolean;
}

/** A short message above the map or a list, with an optional next step. */
export function Notice({ icon, message, button, onDismiss, isFloating = false }: NoticeProps) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.notice, isFloating && styles.floating]}>
      <Icon icon={icon} color="primary" />
      <Text variant="secondary" isCapped style={styles.message}>
        {message}
      </Text>
      {button && (
        <Touchable onPress={button.onPress} style={styles.button}>
          <Text variant="label" color="primary" isCapped>
            {button.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && <IconButton icon={X} label="Dismiss" color="textSecondary" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floating }) => ({
  notice: {
    minHeight: sizes.mapControl,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  floating,
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
