import { useTranslation } from 'react-i18next';

import { findById } from '@/lib/collections';
import type { OutboxEntry, UploadEntry } from '@/sync/state';

import { useDivisionData } from './use-division-data';
import { useFormatter } from './use-formatter';
import { useSyncState } from './use-member-session';

type Change = Pick<OutboxEntry | UploadEntry, 'payload' | 'teamNameById'>;

/** Returns a function that describes a queued change in the user's words. */
export function useChangeDescription(): (change: Change) => string {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { roster, trainingSessions } = useDivisionData((data) => data);
  // A player whose deletion is pending is only in the snapshot.
  const syncedPlayers = useSyncState((state) => state.snapshot?.roster.players) ?? [];

  function getPlayerName(playerId: string): string {
    return (
      (findById(roster.players, playerId) ?? findById(syncedPlayers, playerId))?.name ??
      t('changes.unknownPlayer')
    );
  }

  function getSessionDay(sessionId: string | undefined): string {
    const session = findById(trainingSessions, sessionId);
    return session ? formatDay(session.startsAt) : t('changes.unknownDay');
  }

  return ({ payload, teamNameById }) => {
    function getBib(teamId: string | null): string {
      const teamName = teamNameById[teamId ?? ''];
      return teamName ? t(`teams.bibs.${teamName}`) : t('teams.unassigned');
    }

    switch (payload.kind) {
      case 'set_response':
        return t(`changes.answers.${payload.answer}`, {
          name: getPlayerName(payload.playerId),
          day: getSessionDay(payload.sessionId),
        });
      case 'set_tour_response':
        return t(`changes.tourAnswers.${payload.answer}`, {
          name: getPlayerName(payload.playerId),
        });
      case 'set_attendance':
        return t(`changes.marks.${payload.state}`, { name: getPlayerName(payload.playerId) });
      case 'move_players':
        return payload.moves
          .map((move) =>
            t('changes.kinds.move_players', {
              name: getPlayerName(move.playerId),
              bib: getBib(move.toTeamId),
            }),
          )
          .join(', ');
      case 'merge_teams':
        return t('changes.kinds.merge_teams', {
          source: getBib(payload.sourceTeamId),
          target: getBib(payload.targetTeamId),
        });
      case 'assign_coach':
        return t('changes.kinds.assign_coach', { bib: getBib(payload.teamId) });
      case 'assign_duty':
        return t('changes.kinds.assign_duty', { duty: t(`teams.duties.${payload.duty}`) });
      case 'create_training_sessions':
        return t('changes.kinds.create_training_sessions', { count: payload.sessions.length });
      case 'update_training_sessions':
        return t('changes.kinds.update_training_sessions', {
          day: getSessionDay(payload.updates[0]?.sessionId),
        });
      case 'cancel_training_sessions':
        return t('changes.kinds.cancel_training_sessions', {
          day: getSessionDay(payload.sessionIds[0]),
        });
      case 'replace_teams':
      case 'publish_teams':
      case 'advance_block':
      case 'end_training_session':
        return t(`changes.kinds.${payload.kind}`, { day: getSessionDay(payload.sessionId) });
      case 'create_player':
        return t('changes.kinds.create_player', { name: payload.player.name });
      case 'create_trial_player':
        return t('changes.kinds.create_player', { name: payload.name });
      case 'update_player':
      case 'delete_player':
      case 'update_health_record':
      case 'create_receipt':
      case 'record_cash_payment':
        return t(`changes.kinds.${payload.kind}`, { name: getPlayerName(payload.playerId) });
      case 'set_travel_document':
        return t('changes.kinds.set_travel_document', {
          name: getPlayerName(payload.playerId),
          document: payload.documentKind,
        });
      case 'create_medical_contact':
      case 'update_medical_contact':
      case 'delete_medical_contact':
      case 'withdraw_receipt':
        return t(`changes.kinds.${payload.kind}`);
    }
  };
}
