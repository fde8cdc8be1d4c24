import { useState } from 'react';

import type { PlayerMove, TrainingSession } from '@/api/schema';
import { meetsPreconditions, type TeamMutation } from '@/lib/teams/assignments';
import { buildUndoMutations } from '@/lib/teams/undo';

import { selectDivisionData, selectTrainingSession } from './use-division-data';
import { useMemberSession } from './use-member-session';
import { useSubmitMutations } from './use-submit-mutations';

export interface TeamEditor {
  /** Resolves to whether the phone stored `mutation`. */
  applyChange: (mutation: TeamMutation) => Promise<boolean>;
  movePlayers: (moves: PlayerMove[]) => void;
  /** False when there is no change, or another member has since changed the same players. */
  canUndo: boolean;
  undoChange: () => void;
}

/** Submits team changes and remembers how to revert the last one. */
export function useTeamEditor(session: TrainingSession): TeamEditor {
  const { store } = useMemberSession();
  const submitMutations = useSubmitMutations();
  const [undoMutations, setUndoMutations] = useState<TeamMutation[]>([]);
  const [firstUndoMutation] = undoMutations;

  function applyChange(mutation: TeamMutation): Promise<boolean> {
    const submission = submitMutations(mutation);
    const { teams } = selectTrainingSession(selectDivisionData(store.getState()), session.id);
    setUndoMutations(buildUndoMutations(mutation, session, teams));
    return submission;
  }

  function undoChange(): void {
    void submitMutations(...undoMutations);
    setUndoMutations([]);
  }

  return {
    applyChange,
    movePlayers: (moves) =>
      void applyChange({ kind: 'move_players', sessionId: session.id, moves }),
    canUndo:
      firstUndoMutation !== undefined && meetsPreconditions(firstUndoMutation, session.teams),
    undoChange,
  };
}
