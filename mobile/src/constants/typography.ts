import type { TextStyle } from 'react-native';

import { FONT_FAMILIES } from './fonts';

const { regular, medium, semibold, display } = FONT_FAMILIES;
const DISPLAY = {
  fontFamily: display,
  textTransform: 'uppercase',
  // Android clips an italic glyph that overhangs its box.
  paddingRight: 2,
} as const;

export const TEXT_VARIANTS = {
  small: { fontFamily: regular, fontSize: 12, lineHeight: 15 },
  chip: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 17 },
  dense: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  denseMedium: { fontFamily: medium, fontSize: 14, lineHeight: 18 },
  denseStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 20 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 20 },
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
