import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { NoPlayers } from '@/components/players/no-players';
import { PlayerCardSheet } from '@/components/players/player-card-sheet';
import { SessionStatusNotice } from '@/components/sessions/session-status-notice';
import { DetailScreen } from '@/components/shell/screens';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Footer } from '@/components/ui/footer';
import { GroupedList } from '@/components/ui/grouped-list';
import { HeroBand } from '@/components/ui/hero-band';
import { IconButton } from '@/components/ui/icon-button';
import { PillTabs } from '@/components/ui/pill-tabs';
import { NoMatches, SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import {
  selectDivisionData,
  selectTrainingSession,
  useDivisionData,
  useMemberId,
  useRole,
  useRoster,
} from '@/hooks/use-division-data';
import { useMemberSession } from '@/hooks/use-member-session';
import { findById, findByPlayerId } from '@/lib/collections';
import { groupByResponse } from '@/lib/responses';
import { listActivePlayers } from '@/lib/roster';
import { matchesQuery } from '@/lib/search';
import { canEditSession } from '@/lib/training-sessions';

import { AttendanceRow } from './attendance-row';
import { AttendanceSummary } from './attendance-summary';
import { MarkRestAbsentButton } from './mark-rest-absent-button';
import { WalkUpSheet } from './walk-up-sheet';

const ALL_PLAYERS_TAB = 'all';
const GROUP_ORDER = ['yes', 'pending', 'no'] as const;

/** It subscribes to no marks, so that a tap renders only its own row and the counters. */
export function AttendanceScreen({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMemberSession();
  const memberId = useMemberId();
  const roster = useRoster();
  const { teams, status } = useDivisionData(
    useShallow((data) => {
      const session = selectTrainingSession(data, sessionId);
      return { teams: session.teams, status: session.status };
    }),
  );
  const isEditable = canEditSession({ status }, useRole());
  // The order is fixed when the screen opens, so that a late answer moves no row.
  const [responses] = useState(
    () => selectTrainingSession(selectDivisionData(store.getState()), sessionId).responses,
  );
  const [tab, setTab] = useState<string>(
    teams.find((team) => team.coachId === memberId)?.name ?? ALL_PLAYERS_TAB,
  );
  const [query, setQuery] = useState<string | null>(null);
  const [isWalkUpOpen, setIsWalkUpOpen] = useState(false);
  const [cardPlayerId, setCardPlayerId] = useState<string | null>(null);

  if (status === 'cancelled') {
    return (
      <DetailScreen title={t('attendance.title')}>
        <EmptyState
          icon="rainy-outline"
          title={t('sessions.cancelled')}
          message={t('attendance.cancelled')}
        />
      </DetailScreen>
    );
  }

  const team = query === null ? teams.find(({ name }) => name === tab) : undefined;
  const players = listActivePlayers(roster.players).filter((player) =>
    team
      ? findByPlayerId(team.players, player.id) !== undefined
      : matchesQuery(player.name, query ?? ''),
  );
  const groups = groupByResponse(players, responses);
  const groupSections = GROUP_ORDER.map((group) => ({
    key: group,
    header: (
      <SectionHeader title={t(`responses.groups.session.${group}`)} count={groups[group].length} />
    ),
    items: groups[group],
  }));
  const tabs = [
    { value: ALL_PLAYERS_TAB, label: t('attendance.all') },
    ...teams.map(({ name }) => ({ value: name, label: t(`teams.bibs.${name}`) })),
  ];
  const hasTotals = query === null && players.length > 0;
  const cardPlayer = findById(roster.players, cardPlayerId);
  const emptyList = team ? (
    <EmptyState
      icon="shirt-outline"
      title={t('attendance.emptyTeam.title')}
      message={t('attendance.emptyTeam.message')}
    />
  ) : (
    <NoPlayers />
  );

  return (
    <DetailScreen
      title={t('attendance.title')}
      action={
        <IconButton
          label={query === null ? t('players.search') : t('attendance.closeSearch')}
          icon={query === null ? 'search' : 'close'}
          iconSize={26}
          onPress={() => setQuery(query === null ? '' : null)}
        />
      }
    >
      {(query !== null || teams.length > 0) && (
        <HeroBand>
          {query === null ? (
            <PillTabs options={tabs} value={team?.name ?? ALL_PLAYERS_TAB} onChange={setTab} />
          ) : (
            <SearchField label={t('players.search')} value={query} onChange={setQuery} autoFocus />
          )}
        </HeroBand>
      )}
      <GroupedList
        key={team?.id}
        header={
          hasTotals && (
            <>
              <SessionStatusNotice status={status} cancellationReason={null} />
              <AttendanceSummary sessionId={sessionId} players={players} teamName={team?.name} />
            </>
          )
        }
        sections={team ? [{ key: team.id, items: players }] : groupSections}
        renderItem={(player) => (
          <AttendanceRow
            sessionId={sessionId}
            player={player}
            isEditable={isEditable}
            onOpenCard={setCardPlayerId}
          />
        )}
        emptyState={query ? <NoMatches query={query} /> : emptyList}
        footer={
          hasTotals &&
          isEditable && <MarkRestAbsentButton sessionId={sessionId} players={players} />
        }
      />
      {isEditable && (
        <Footer>
          <Button
            label={t('attendance.walkUp.open')}
            doubleTapKey={String(isWalkUpOpen)}
            icon="person-add-outline"
            tone="secondary"
            onPress={() => setIsWalkUpOpen(true)}
          />
        </Footer>
      )}
      {isWalkUpOpen && (
        <WalkUpSheet
          sessionId={sessionId}
          initialQuery={query ?? ''}
          onClose={() => setIsWalkUpOpen(false)}
        />
      )}
      {cardPlayer && <PlayerCardSheet player={cardPlayer} onClose={() => setCardPlayerId(null)} />}
    </DetailScreen>
  );
}
