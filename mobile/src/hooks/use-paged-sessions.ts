import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { TrainingSession } from '@/api/schema';
import { usePastSessionsQuery } from '@/api/training-sessions';
import { indexById } from '@/lib/collections';

import { useTrainingSessions } from './use-division-data';

export interface PagedSessions {
  /** The cached sessions, and the pages of older ones loaded so far. */
  loadedSessions: TrainingSession[];
  query: UseInfiniteQueryResult<TrainingSession[]>;
}

export function usePagedSessions(): PagedSessions {
  const query = usePastSessionsQuery();
  const cachedSessions = useTrainingSessions();
  const sessionById = indexById([...(query.data ?? []), ...cachedSessions]);
  return { loadedSessions: [...sessionById.values()], query };
}
