import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { useColors } from '@/hooks/use-colors';
import { useRuntimeState } from '@/hooks/use-runtime';

export { RecoveryScreen as ErrorBoundary } from '@/components/shell/recovery-screen';

export default function RootLayout(): ReactNode {
  const isSignedIn = useRuntimeState((state) => state.memberSession !== null);
  const { background } = useColors();
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'fade', freezeOnBlur: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
