import type { TextStyle } from 'react-native';

/** The file name on Android and the PostScript name on iOS. */
const HEADING_FONT = 'Comfortaa-Bold';

export const typography = {
  display: { fontFamily: HEADING_FONT, fontSize: 40, lineHeight: 50 },
  screenTitle: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 36 },
  siteTitle: { fontFamily: HEADING_FONT, fontSize: 25, lineHeight: 31 },
  sheetTitle: { fontFamily: HEADING_FONT, fontSize: 21, lineHeight: 27 },
  cardTitle: { fontFamily: HEADING_FONT, fontSize: 19, lineHeight: 24 },
  sectionTitle: { fontFamily: HEADING_FONT, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: HEADING_FONT, fontSize: 15, lineHeight: 20 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  secondary: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
