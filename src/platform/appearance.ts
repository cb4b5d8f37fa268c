import type { ThemePreference } from '../domain/preferences';

export interface SystemAppearance {
  /** Makes the system's bars, keyboard and dialogs follow the app's theme. */
  setTheme(theme: ThemePreference): void;
}
