import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttendanceHistoryQuery } from '@/api/history';
import type { AttendanceHistory, Player } from '@/api/schema';
import { PlayerCardSheet } from '@/components/players/player-card-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { HeadlineFigure } from '@/components/ui/headline-figure';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { QueryContent } from '@/components/ui/query-content';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton } from '@/components/ui/skeleton';
import { useRoster } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { sumBy } from '@/lib/collections';
import { listActivePlayers } from '@/lib/roster';

import { AttendanceChart } from './attendance-chart';
import { ExportFooter } from './export-footer';

const MISSED_SESSION_COUNT = 3;

function AbsentPlayers({ playerIds }: { playerIds: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const players = listActivePlayers(
    useRoster().players.filter((player) => playerIds.includes(player.id)),
  );
  const [openPlayer, setOpenPlayer] = useState<Player | null>(null);
  return (
    <>
      <SectionHeader title={t('history.missedLastThree')} count={players.length} />
      <ListCard>
        {players.map((player) => (
          <ListRow
            key={player.id}
            title={player.name}
            subtitle={player.position}
            leading={<Avatar name={player.name} />}
            onPress={() => setOpenPlayer(player)}
          />
        ))}
        {players.length === 0 && (
          <ListRow title={t('history.nobodyMissed')} titleColor="secondaryText" />
        )}
      </ListCard>
      {openPlayer && <PlayerCardSheet player={openPlayer} onClose={() => setOpenPlayer(null)} />}
    </>
  );
}

function LoadedHistory({
  history: { sessions, missedLastThreePlayerIds },
}: {
  history: AttendanceHistory;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  if (sessions.length === 0) {
    return (
      <RefreshableContent>
        <EmptyState
          icon="stats-chart-outline"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      </RefreshableContent>
    );
  }
  const rate =
    sumBy(sessions, (session) => session.arrivedCount) /
    sumBy(sessions, (session) => session.playerCount);
  return (
    <>
      <RefreshableContent>
        <Card>
          <HeadlineFigure
            title={t('history.average')}
            figure={formatPercent(rate)}
            caption={t('history.overSessions', { count: sessions.length })}
          />
          <AttendanceChart sessions={sessions} />
        </Card>
        {sessions.length >= MISSED_SESSION_COUNT && (
          <AbsentPlayers playerIds={missedLastThreePlayerIds} />
        )}
      </RefreshableContent>
      <ExportFooter />
    </>
  );
}

export function SeasonHistory(): ReactNode {
  return (
    <QueryContent
      query={useAttendanceHistoryQuery()}
      skeleton={<Skeleton cardHeight={300} rowCount={2} />}
    >
      {(history) => <LoadedHistory history={history} />}
    </QueryContent>
  );
}
