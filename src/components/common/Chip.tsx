import type { LucideIcon } from 'lucide-react-native';
import { View, type PressableProps } from 'react-native';

import { iconSizes, radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  isFloating?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  isFloating = false,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={iconSizes.sm} />}
        <Text variant="label" color={color} numberOfLines={1} isCapped style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSizes.sm} />}
      </View>
    </Touchable>
  );
}

/** A chip that is on or off. */
export function ToggleChip(props: ChipProps & { isSelected: boolean }) {
  return <Chip role="checkbox" aria-checked={props.isSelected} {...props} />;
}

const useStyles = createThemedStyles(({ colors, floating }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  floating,
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
