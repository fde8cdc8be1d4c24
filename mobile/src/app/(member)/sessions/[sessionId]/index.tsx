import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { SESSION_TABS, SessionDetail } from '@/components/sessions/session-detail';
import { SessionGate } from '@/components/sessions/session-gate';

export default function SessionRoute(): ReactNode {
  const router = useRouter();
  const { sessionId, tab } = useLocalSearchParams<{ sessionId: string; tab?: string }>();
  return (
    <SessionGate sessionId={sessionId}>
      <SessionDetail
        key={sessionId}
        sessionId={sessionId}
        tab={SESSION_TABS.find((name) => name === tab) ?? 'responses'}
        onTabChange={(nextTab) => router.setParams({ tab: nextTab })}
      />
    </SessionGate>
  );
}
