import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { ApiContext } from '@/api/api-context';
import { createQueryClient } from '@/api/query-client';
import { MemberSessionContext } from '@/hooks/use-member-session';
import { useShowToast } from '@/hooks/use-toast';
import type { MemberSession } from '@/sync/member-session';

/** Provides one sign-in's store, client and query cache. */
export function MemberProviders({
  memberSession,
  children,
}: {
  memberSession: MemberSession;
  children: ReactNode;
}): ReactNode {
  const showToast = useShowToast();
  const [queryClient] = useState(() => createQueryClient(() => memberSession.syncNow()));

  useEffect(() => {
    const unsubscribe = memberSession.store.subscribe((state, previous) => {
      const hasNewRoster = state.snapshot?.roster !== previous.snapshot?.roster;
      const hasReconnected = state.syncFailure === null && previous.syncFailure !== null;
      if (hasNewRoster || hasReconnected) void queryClient.invalidateQueries();
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [memberSession, queryClient]);

  // A toast can name a player, so it does not outlive the sign-in.
  useEffect(
    () => memberSession.signal.addEventListener('abort', () => showToast(null)),
    [memberSession, showToast],
  );

  return (
    <MemberSessionContext value={memberSession}>
      <ApiContext value={memberSession.api}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    </MemberSessionContext>
  );
}
