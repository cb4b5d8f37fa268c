import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { typography, type TextVariant } from '../../styles/typography';

export const CAPPED_TEXT_PROPS = { maxFontSizeMultiplier: 1.3, testID: 'capped-text' };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Limits the system's text scaling, for text in a slot that cannot grow, such as a tab or a chart. */
  isCapped?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCapped = false, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(isCapped && CAPPED_TEXT_PROPS)}
      {...props}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
