import { Platform } from 'react-native';

/** app.config.ts embeds these fonts. iOS finds one by its PostScript name, Android by its file name. */
export const FONT_FAMILIES = Platform.select({
  ios: {
    regular: 'WorkSans-Regular',
    medium: 'WorkSans-Medium',
    semibold: 'WorkSans-SemiBold',
    display: 'BarlowCondensed-BoldItalic',
  },
  default: {
    regular: 'WorkSans_400Regular',
    medium: 'WorkSans_500Medium',
    semibold: 'WorkSans_600SemiBold',
    display: 'BarlowCondensed_700Bold_Italic',
  },
});
