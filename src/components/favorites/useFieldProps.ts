import type { TextInputProps, TextStyle } from 'react-native';

import { radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { typography } from '../../styles/typography';

/** Returns the look that the note field and the name field share. */
export function useFieldProps(style: TextStyle): TextInputProps {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return {
    keyboardAppearance: scheme,
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.primary,
    style: [styles.field, style],
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: sizes.button,
    padding: spacing.md,
    borderRadius: radii.tile,
    fontSize: typography.body.fontSize,
    color: colors.text,
    backgroundColor: colors.surfaceVariant,
  },
}));
