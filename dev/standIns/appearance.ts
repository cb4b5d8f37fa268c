import type { SystemAppearance } from '../../src/platform/appearance';

/** The preview's system bars and dialogs follow the document's `color-scheme`. */
export const appearance: SystemAppearance = {
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
