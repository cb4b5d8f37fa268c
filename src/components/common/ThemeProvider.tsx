import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useDependencies } from '../../hooks/useDependencies';
import { useAppSelector } from '../../hooks/useStore';
import { ThemeContext, themes } from '../../styles/theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appearance } = useDependencies();
  const preference = useAppSelector((state) => state.settings.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => appearance.setTheme(preference), [appearance, preference]);

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
