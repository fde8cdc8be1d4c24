import { createContext, use } from 'react';

import { COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the palette of the active color scheme. */
export function useColors(): ThemeColors {
  return COLORS[use(ColorSchemeContext)];
}
