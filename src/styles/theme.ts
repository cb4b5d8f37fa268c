import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palettes';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** The surface, hairline and shadow of anything that floats over other content. */
  floating: ViewStyle;
}

function createTheme(scheme: ColorScheme, colors: Palette): Theme {
  const floating = {
    backgroundColor: colors.surface,
    borderColor: colors.floatingBorder,
    borderWidth: 1,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  };
  return { scheme, colors, floating };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightPalette),
  dark: createTheme('dark', darkPalette),
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the current theme's stylesheet. Each stylesheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (theme: Theme) =>
    (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
