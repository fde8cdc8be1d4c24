import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCard } from '@/components/ui/option-card';
import { useRole, useRoster } from '@/hooks/use-division-data';
import { useMemberSession, useSyncState } from '@/hooks/use-member-session';
import type { TeamEditor } from '@/hooks/use-team-editor';
import { isManager } from '@/lib/roles';
import type { Board } from '@/lib/teams/board';
import {
  buildDismissal,
  buildFixMutation,
  findSuggestion,
  type Fix,
  refreshDismissals,
} from '@/lib/teams/suggestions';
import { updateBoardNotices } from '@/sync/board-notices';

import { ProposalPanel } from './proposal-panel';

export interface BoardPanelProps {
  sessionId: string;
  board: Board;
  editor: TeamEditor;
}

export function SuggestionPanel({ sessionId, board, editor }: BoardPanelProps): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const role = useRole();
  const { division } = useRoster();
  const dismissalByTeamId = useSyncState((state) => state.boardNotices.dismissalByTeamId);
  const [chosenKind, setChosenKind] = useState<Fix['kind']>('move');
  const suggestion = findSuggestion(board, division, dismissalByTeamId);
  const chosenFix =
    suggestion?.fixes.find((fix) => fix.kind === chosenKind) ?? suggestion?.fixes[0];

  useEffect(() => {
    const refreshedDismissals = refreshDismissals(board.teams, dismissalByTeamId);
    if (JSON.stringify(refreshedDismissals) === JSON.stringify(dismissalByTeamId)) return;
    updateBoardNotices(memberSession, () => ({ dismissalByTeamId: refreshedDismissals }));
  }, [board.teams, dismissalByTeamId, memberSession]);

  if (!suggestion || !chosenFix) return null;

  const { team, fixes } = suggestion;
  const bib = t(`teams.bibs.${team.name}`);
  const hasChoice = fixes.length > 1 && isManager(role);
  const canApply = chosenFix.kind !== 'merge' || isManager(role);

  function describeFix(fix: Fix): string {
    if (fix.kind === 'add') return t('teams.suggestion.add', { name: fix.player.name });
    const bibs = {
      source: t(`teams.bibs.${fix.source.name}`),
      target: t(`teams.bibs.${fix.target.name}`),
    };
    if (fix.kind === 'merge') return t('teams.suggestion.merge', bibs);
    const values = { ...bibs, name: fix.player.name, position: fix.filledPosition?.toLowerCase() };
    return t(
      fix.filledPosition === null ? 'teams.suggestion.move' : 'teams.suggestion.moveToPosition',
      values,
    );
  }

  function dismissSuggestion(): void {
    updateBoardNotices(memberSession, () => ({
      dismissalByTeamId: { ...dismissalByTeamId, [team.id]: buildDismissal(team) },
    }));
  }

  const sentences = [
    !hasChoice && describeFix(chosenFix),
    !canApply && t('teams.suggestion.askHeadCoach'),
    team.unmarkedCount > 0 && t('teams.suggestion.unmarked', { count: team.unmarkedCount, bib }),
  ];
  return (
    <ProposalPanel
      title={t('teams.suggestion.title', {
        bib,
        count: team.arrivedCount,
        minimum: division.minPlayersPerTeam,
      })}
      message={sentences.filter(Boolean).join(' ')}
      onApply={
        canApply ? () => void editor.applyChange(buildFixMutation(sessionId, chosenFix)) : undefined
      }
      onDismiss={dismissSuggestion}
    >
      {hasChoice &&
        fixes.map((fix) => (
          <OptionCard
            key={fix.kind}
            title={t(`teams.suggestion.options.${fix.kind === 'merge' ? 'merge' : 'move'}`)}
            subtitle={describeFix(fix)}
            isSelected={fix === chosenFix}
            onPress={() => setChosenKind(fix.kind)}
          />
        ))}
    </ProposalPanel>
  );
}
