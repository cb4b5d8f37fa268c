import type { LucideIcon } from 'lucide-react-native';

import { iconSizes } from '../../styles/metrics';
import type { ColorName } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'text', size = iconSizes.md, isFilled = false }: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />;
}
