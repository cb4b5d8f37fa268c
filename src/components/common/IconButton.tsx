import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { radii, sizes } from '../../styles/metrics';
import type { ColorName } from '../../styles/palettes';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** `surface` sits on the screen background; `floating` sits over the map or a picture. */
  variant?: 'plain' | 'surface' | 'floating';
  color?: ColorName;
  isFilled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  isFilled,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, styles[variant], style]}>
      <Icon icon={icon} color={color} isFilled={isFilled} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floating }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  surface: { width: sizes.mapControl, height: sizes.mapControl, backgroundColor: colors.surface },
  floating: { width: sizes.mapControl, height: sizes.mapControl, ...floating },
}));
