import { isSameDay } from 'date-fns/isSameDay';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player } from '@/api/schema';
import { HealthUnavailableNotice } from '@/components/players/health-card';
import { PlayerCardSheet } from '@/components/players/player-card-sheet';
import { Avatar } from '@/components/ui/avatar';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Shirt } from '@/components/ui/shirt';
import {
  useAreHealthRecordsExpired,
  useRoster,
  useTrainingSessions,
} from '@/hooks/use-division-data';
import { useNow } from '@/hooks/use-now';
import { listExpectedPlayers } from '@/lib/attendance';
import { indexByPlayerId } from '@/lib/collections';
import { hasHealthNotes, listActivePlayers } from '@/lib/roster';
import { findPlayerTeam } from '@/lib/teams/assignments';
import { joinDetails } from '@/lib/text';
import { findNextSession } from '@/lib/training-sessions';

/** Allergies and medications, with today's players first. A player with no answer may still come. */
export function HealthNotes(): ReactNode {
  const { t } = useTranslation();
  const roster = useRoster();
  const isExpired = useAreHealthRecordsExpired();
  const nowMs = useNow();
  const session = findNextSession(
    useTrainingSessions().filter(({ startsAt }) => isSameDay(startsAt, nowMs)),
    nowMs,
  );
  const [openPlayer, setOpenPlayer] = useState<Player | null>(null);
  if (isExpired) return <HealthUnavailableNotice />;

  const recordByPlayerId = indexByPlayerId(roster.healthRecords);
  const players = listActivePlayers(
    roster.players.filter((player) => hasHealthNotes(recordByPlayerId.get(player.id))),
  );
  const expectedPlayers = session
    ? listExpectedPlayers(players, session, ['yes', 'pending'])
    : players;
  const otherPlayers = players.filter((player) => !expectedPlayers.includes(player));

  function renderPlayer(player: Player): ReactNode {
    const record = recordByPlayerId.get(player.id);
    const team = findPlayerTeam(session?.teams ?? [], player.id);
    return (
      <ListRow
        key={player.id}
        title={player.name}
        subtitle={joinDetails(
          record?.allergies && t('medical.allergicTo', { allergies: record.allergies }),
          record?.medications,
        )}
        leading={
          team ? (
            <Shirt color={team.name} size={32} />
          ) : (
            <Avatar icon="medkit" tone="danger" size={32} />
          )
        }
        onPress={() => setOpenPlayer(player)}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={session ? t('medical.notesToday') : t('medical.notes')}
        count={expectedPlayers.length}
      />
      <ListCard>
        {expectedPlayers.map(renderPlayer)}
        {expectedPlayers.length === 0 && (
          <ListRow title={t('medical.noNotes')} titleColor="secondaryText" />
        )}
      </ListCard>
      {otherPlayers.length > 0 && (
        <>
          <SectionHeader title={t('medical.notExpected')} count={otherPlayers.length} />
          <ListCard>{otherPlayers.map(renderPlayer)}</ListCard>
        </>
      )}
      {openPlayer && <PlayerCardSheet player={openPlayer} onClose={() => setOpenPlayer(null)} />}
    </>
  );
}
