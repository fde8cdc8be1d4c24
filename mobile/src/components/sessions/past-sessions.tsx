import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { usePagedSessions } from '@/hooks/use-paged-sessions';
import { groupBy } from '@/lib/collections';
import { isUpcoming, sortByStart } from '@/lib/training-sessions';

import { OlderSessionsLoader } from './older-sessions-loader';
import { SessionRow } from './session-row';

export function PastSessions(): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const nowMs = useNow();
  const { loadedSessions, query } = usePagedSessions();
  const sessions = sortByStart(loadedSessions)
    .filter((session) => !isUpcoming(session, nowMs))
    .reverse();
  const months = [...groupBy(sessions, (session) => formatMonth(session.startsAt))];

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError)
      void query.fetchNextPage();
  }

  return (
    <GroupedList
      sections={months.map(([month, items]) => ({
        key: month,
        header: <SectionHeader title={month} />,
        items,
      }))}
      renderItem={(session) => <SessionRow session={session} />}
      emptyState={
        <EmptyState
          icon="time-outline"
          title={t('sessions.noPast.title')}
          message={t('sessions.noPast.message')}
        />
      }
      footer={sessions.length > 0 && <OlderSessionsLoader query={query} />}
      onEndReached={loadNextPage}
    />
  );
}
