import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';

import { useApi } from './api-context';
import type { ReminderResult, TrainingSession } from './schema';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const LIVE_POLL_INTERVAL_MS = 5000;
const FIRST_PAGE: { cursor?: string } = {};

export function usePastSessionsQuery(): UseInfiniteQueryResult<TrainingSession[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['pastSessions'],
    queryFn: ({ pageParam }) =>
      api.sendRequest((client) => client.GET('/sessions', { params: { query: pageParam } })),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    select: ({ pages }) => pages.flatMap((page) => page.trainingSessions),
  });
}

/** Polls the live route, and passes the session's revision to `onRevision` each time. */
export function useLivePolling(sessionId: string, onRevision: (revision: number) => void): void {
  const api = useApi();
  useQuery({
    queryKey: ['liveState', sessionId],
    queryFn: async () => {
      const { revision } = await api.sendRequest((client) =>
        client.GET('/sessions/{session_id}/live', { params: { path: { session_id: sessionId } } }),
      );
      onRevision(revision);
      return revision;
    },
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  });
}

export function useRemindFamilies(): ApiMutation<string, ReminderResult> {
  return useApiMutation((client, sessionId: string) =>
    client.POST('/sessions/{session_id}/reminders', {
      params: { path: { session_id: sessionId } },
    }),
  );
}
