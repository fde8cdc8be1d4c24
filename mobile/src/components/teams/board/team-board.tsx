import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { TrainingSession } from '@/api/schema';
import { DutyChips } from '@/components/teams/duty-chips';
import { StaffPickerSheet } from '@/components/teams/staff-picker-sheet';
import { Shirt } from '@/components/ui/shirt';
import { useRole, useRoster } from '@/hooks/use-division-data';
import type { TeamEditor } from '@/hooks/use-team-editor';
import { findById } from '@/lib/collections';
import { buildBoard } from '@/lib/teams/board';
import { canEditSession, canManageSession, isOpen } from '@/lib/training-sessions';

import { BoardColumns } from './board-columns';
import { BoardFooter } from './board-footer';
import { EqualizePanel } from './equalize-panel';
import { MoveNotices } from './move-notices';
import { PlayerMoveSheet } from './player-move-sheet';
import { SuggestionPanel } from './suggestion-panel';
import { UnassignedPlayers } from './unassigned-players';

export interface TeamBoardProps {
  session: TrainingSession;
  editor: TeamEditor;
  onOpenBuilder: () => void;
}

export function TeamBoard({ session, editor, onOpenBuilder }: TeamBoardProps): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const board = buildBoard(session, useRoster());
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
  const [selectedTeamId, setSelectedTeamId] = useState<string | null>(null);
  const { teams, unassignedPlayers } = board;
  const isEditable = canEditSession(session, role);
  const selectedPlayer = findById(
    [...unassignedPlayers, ...teams.flatMap((team) => team.players)],
    selectedPlayerId,
  );
  const selectedTeam = findById(teams, selectedTeamId);

  return (
    <GestureHandlerRootView>
      <BoardColumns
        teams={teams}
        isEditable={isEditable}
        onMovePlayers={editor.movePlayers}
        onSelectPlayer={setSelectedPlayerId}
        onChooseCoach={canManageSession(session, role) ? setSelectedTeamId : undefined}
      >
        {isOpen(session) && (
          <>
            <MoveNotices session={session} />
            <SuggestionPanel sessionId={session.id} board={board} editor={editor} />
            <EqualizePanel sessionId={session.id} board={board} editor={editor} />
          </>
        )}
        {isEditable && (
          <UnassignedPlayers board={board} editor={editor} onSelectPlayer={setSelectedPlayerId} />
        )}
        <DutyChips session={session} />
      </BoardColumns>
      {isEditable && (
        <BoardFooter
          session={session}
          teams={teams}
          editor={editor}
          onOpenBuilder={onOpenBuilder}
        />
      )}
      {selectedPlayer && (
        <PlayerMoveSheet
          player={selectedPlayer}
          teams={teams}
          isEditable={isEditable}
          onMovePlayers={editor.movePlayers}
          onClose={() => setSelectedPlayerId(null)}
        />
      )}
      {selectedTeam && (
        <StaffPickerSheet
          title={t('teams.coachOf', { bib: t(`teams.bibs.${selectedTeam.name}`) })}
          leading={<Shirt color={selectedTeam.name} size={40} />}
          session={session}
          memberId={selectedTeam.coachId}
          onSelect={(coachId) =>
            void editor.applyChange({
              kind: 'assign_coach',
              sessionId: session.id,
              teamId: selectedTeam.id,
              coachId,
            })
          }
          onClose={() => setSelectedTeamId(null)}
        />
      )}
    </GestureHandlerRootView>
  );
}
