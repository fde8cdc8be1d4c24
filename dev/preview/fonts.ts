import displayUrl from '@expo-google-fonts/barlow-condensed/700Bold_Italic/BarlowCondensed_700Bold_Italic.ttf';
import regularUrl from '@expo-google-fonts/work-sans/400Regular/WorkSans_400Regular.ttf';
import mediumUrl from '@expo-google-fonts/work-sans/500Medium/WorkSans_500Medium.ttf';
import semiboldUrl from '@expo-google-fonts/work-sans/600SemiBold/WorkSans_600SemiBold.ttf';
import iconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

import { FONT_FAMILIES } from '@/constants/fonts';

const URL_BY_FAMILY = {
  [FONT_FAMILIES.regular]: regularUrl,
  [FONT_FAMILIES.medium]: mediumUrl,
  [FONT_FAMILIES.semibold]: semiboldUrl,
  [FONT_FAMILIES.display]: displayUrl,
  Ionicons: iconsUrl,
};

/** Gives the browser the fonts that a native build embeds. */
export function loadFonts(): void {
  for (const [family, url] of Object.entries(URL_BY_FAMILY)) {
    const fontFace = new FontFace(family, `url("${url}")`);
    document.fonts.add(fontFace);
    void fontFace.load();
  }
}
