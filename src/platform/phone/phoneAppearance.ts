import { Appearance } from 'react-native';

import type { SystemAppearance } from '../appearance';

export const phoneAppearance: SystemAppearance = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
