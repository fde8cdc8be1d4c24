import type { TextStyle } from 'react-native';

const REGULAR = 'WorkSans_400Regular';
const MEDIUM = 'WorkSans_500Medium';
const SEMIBOLD = 'WorkSans_600SemiBold';
const DISPLAY = {
  fontFamily: 'BarlowCondensed_700Bold_Italic',
  textTransform: 'uppercase',
  // Android clips an italic glyph that overhangs its box.
  paddingRight: 2,
} as const;

export const TEXT_VARIANTS = {
  small: { fontFamily: REGULAR, fontSize: 12, lineHeight: 15 },
  chip: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 17 },
  dense: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  denseMedium: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 18 },
  denseStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 20 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 20 },
  section: { ...DISPLAY, fontSize: 16, lineHeight: 20, letterSpacing: 0.8 },
  number: { ...DISPLAY, fontSize: 18, lineHeight: 22 },
  title: { ...DISPLAY, fontSize: 22, lineHeight: 27 },
  heading: { ...DISPLAY, fontSize: 28, lineHeight: 34 },
  hero: { ...DISPLAY, fontSize: 40, lineHeight: 48 },
  wordmark: { ...DISPLAY, fontSize: 56, lineHeight: 64 },
  timer: { ...DISPLAY, fontSize: 124, lineHeight: 140 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
