import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/ui/toast';
import type { DeviceServices } from '@/device/device-services';
import { DeviceServicesContext } from '@/hooks/use-device-services';
import { RuntimeContext } from '@/hooks/use-runtime';
import { useRuntimeLaunch } from '@/hooks/use-runtime-launch';
import { i18n } from '@/i18n/i18n';

import { LaunchFailure } from './launch-failure';
import { PreferencesProvider } from './preferences-provider';

/** Keeps the splash screen up until the phone's database is ready. */
export function AppProviders({
  services,
  children,
}: {
  services: DeviceServices;
  children: ReactNode;
}): ReactNode {
  const { result, retryLaunch } = useRuntimeLaunch(services);
  const isReady = result !== 'pending';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <DeviceServicesContext value={services}>
          {result === 'failed' ? (
            <LaunchFailure onRetry={retryLaunch} />
          ) : (
            <RuntimeContext value={result}>
              <PreferencesProvider>
                <ToastProvider>{children}</ToastProvider>
              </PreferencesProvider>
            </RuntimeContext>
          )}
        </DeviceServicesContext>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
