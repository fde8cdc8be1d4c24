import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { SESSION_TABS, SessionDetail } from '@/components/sessions/session-detail';
import { SessionGate } from '@/components/sessions/session-gate';

export default function SessionRoute(): ReactNode {
  const router = useRouter();
  const { sessionId, tab, sheet } = useLocalSearchParams<{
    sessionId: string;
    tab?: string;
    sheet?: string;
  }>();
  return (
    <SessionGate sessionId={sessionId}>
      <SessionDetail
        key={sessionId}
        sessionId={sessionId}
        tab={SESSION_TABS.find((name) => name === tab) ?? 'responses'}
        opensBuilder={sheet === 'builder'}
        onTabChange={(nextTab) => router.setParams({ tab: nextTab, sheet: undefined })}
      />
    </SessionGate>
  );
}
