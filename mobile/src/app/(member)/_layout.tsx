import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { WelcomeScreen } from '@/components/auth/welcome-screen';
import { FirstSyncGate } from '@/components/shell/first-sync-gate';
import { MemberProviders } from '@/components/shell/member-providers';
import { NotificationProvider } from '@/components/shell/notification-provider';
import { RecoveryScreen } from '@/components/shell/recovery-screen';
import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { useRuntimeState } from '@/hooks/use-runtime';

export const unstable_settings = { screenErrorBoundary: RecoveryScreen };

export default function MemberLayout(): ReactNode {
  const memberSession = useRuntimeState((state) => state.memberSession);
  const needsWelcome = useRuntimeState((state) => state.credentials?.needsWelcome);
  if (memberSession === null) return null;
  return (
    <MemberProviders key={memberSession.id} memberSession={memberSession}>
      <FirstSyncGate>
        {needsWelcome ? (
          <WelcomeScreen />
        ) : (
          <NotificationProvider>
            <Stack screenOptions={STACK_OPTIONS}>
              <Stack.Screen name="(tabs)" />
            </Stack>
          </NotificationProvider>
        )}
      </FirstSyncGate>
    </MemberProviders>
  );
}
