import type { ColorName } from './palettes';

interface Tone {
  foreground: ColorName;
  background: ColorName;
}

/** Pairs of a tinted fill and the color of what is drawn on it. The last three are keyed by land type. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  muted: { foreground: 'textSecondary', background: 'surfaceVariant' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  BLM: { foreground: 'blm', background: 'blmContainer' },
  USFS: { foreground: 'usfs', background: 'usfsContainer' },
  other: { foreground: 'otherLand', background: 'otherLandContainer' },
} as const satisfies Record<string, Tone>;

export type ToneName = keyof typeof TONES;
