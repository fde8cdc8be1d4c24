import { useTranslation } from 'react-i18next';

import type { AttendanceState } from '@/api/schema';
import { playLightHaptic } from '@/device/haptics';
import { findById } from '@/lib/collections';
import { findPlayerTeam } from '@/lib/teams/assignments';
import { buildBoard, buildMove, findBestTeam } from '@/lib/teams/board';
import { buildSetAttendance } from '@/sync/mutation-builders';

import { selectDivisionData, selectTrainingSession } from './use-division-data';
import { useMemberSession } from './use-member-session';
import { useSubmitMutations } from './use-submit-mutations';
import { useShowToast } from './use-toast';

/** Returns a function that marks a player. An arrival without a team is offered the smallest one. */
export function useMarkAttendance(
  sessionId: string,
): (playerId: string, state: AttendanceState) => void {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const submitMutations = useSubmitMutations();
  const showToast = useShowToast();

  function offerTeam(playerId: string): void {
    const data = selectDivisionData(memberSession.store.getState());
    const session = selectTrainingSession(data, sessionId);
    if (session.teams.length === 0 || findPlayerTeam(session.teams, playerId)) return;
    const board = buildBoard(session, data.roster);
    const player = findById(board.unassignedPlayers, playerId);
    const team = player && findBestTeam(board.teams, player);
    if (!player || !team) return;
    showToast({
      message: t('attendance.hasNoTeam', { name: player.name }),
      action: {
        label: t('teams.addTo', { bib: t(`teams.bibs.${team.name}`) }),
        onPress: () =>
          void submitMutations({
            kind: 'move_players',
            sessionId,
            moves: [buildMove(player, team.id)],
          }),
      },
    });
  }

  return (playerId, state) => {
    void submitMutations(buildSetAttendance(memberSession, sessionId, playerId, state));
    playLightHaptic();
    if (state === 'arrived') offerTeam(playerId);
  };
}
