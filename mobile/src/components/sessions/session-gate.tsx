import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/errors';
import { DetailScreen } from '@/components/shell/screens';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { QueryContent } from '@/components/ui/query-content';
import { Skeleton } from '@/components/ui/skeleton';
import { useDivisionData } from '@/hooks/use-division-data';
import { useMemberSession } from '@/hooks/use-member-session';
import { findById } from '@/lib/collections';

function OlderSessionLoader({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const query = useQuery({
    queryKey: ['olderSession', sessionId],
    queryFn: () => memberSession.loadOlderSession(sessionId),
    gcTime: 0,
  });
  if (isRefusal(query.error)) return <UnavailableScreen reason="notFound" />;
  return (
    <DetailScreen title={t('sessions.title')}>
      <QueryContent query={query} skeleton={<Skeleton cardHeight={108} />}>
        {() => null}
      </QueryContent>
    </DetailScreen>
  );
}

/** Renders `children` once the session is in the store, fetching one that is beyond the cache. */
export function SessionGate({
  sessionId,
  children,
}: {
  sessionId: string;
  children: ReactNode;
}): ReactNode {
  const isLoaded = useDivisionData(
    (data) => findById(data.trainingSessions, sessionId) !== undefined,
  );
  return isLoaded ? children : <OlderSessionLoader sessionId={sessionId} />;
}
