import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoster } from '@/hooks/use-division-data';
import { useMemberSession, useSyncState } from '@/hooks/use-member-session';
import { findById } from '@/lib/collections';
import { listEqualizingMoves } from '@/lib/teams/equalize-sizes';
import { updateBoardNotices } from '@/sync/board-notices';

import { ProposalPanel } from './proposal-panel';
import type { BoardPanelProps } from './suggestion-panel';

/** Offers the fewest moves that even out repeated teams, whose groupings win over the size rule. */
export function EqualizePanel({ sessionId, board: { teams }, editor }: BoardPanelProps): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const { players } = useRoster();
  const isRepeated = useSyncState((state) => state.boardNotices.repeatedSessionId === sessionId);
  const moves = isRepeated ? listEqualizingMoves(teams) : [];
  if (moves.length === 0) return null;

  const dismissPanel = (): void =>
    updateBoardNotices(memberSession, () => ({ repeatedSessionId: null }));
  const lines = teams.flatMap((team) =>
    moves
      .filter((move) => move.toTeamId === team.id)
      .map((move) =>
        t('teams.equalize.move', {
          name: findById(players, move.playerId)?.name,
          bib: t(`teams.bibs.${team.name}`),
        }),
      ),
  );
  return (
    <ProposalPanel
      title={t('teams.equalize.title')}
      message={lines.join('\n')}
      onApply={() => {
        editor.movePlayers(moves);
        dismissPanel();
      }}
      onDismiss={dismissPanel}
    />
  );
}
