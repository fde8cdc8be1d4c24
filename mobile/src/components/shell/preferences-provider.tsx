import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/hooks/use-colors';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useLanguage } from '@/hooks/use-language';
import { useRuntimeState } from '@/hooks/use-runtime';
import { i18n } from '@/i18n/i18n';

/** Applies the chosen language and appearance. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { setNativeColorScheme } = useDeviceServices();
  const language = useLanguage();
  const appearance = useRuntimeState((state) => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  useLayoutEffect(() => {
    setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setNativeColorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
