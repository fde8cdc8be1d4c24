import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useRoster } from '@/hooks/use-division-data';
import { useMemberName } from '@/hooks/use-member-name';
import { useMemberSession, useSyncState } from '@/hooks/use-member-session';
import { findById } from '@/lib/collections';
import { getFirstName } from '@/lib/names';
import { findPlayerTeam } from '@/lib/teams/assignments';
import { updateBoardNotices } from '@/sync/board-notices';

const MAX_LINE_COUNT = 4;

/** Lists the moves by other members, since this phone last read the teams, that still stand. */
export function MoveNotices({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const { players } = useRoster();
  const getName = useMemberName();
  const allMoves = useSyncState((state) => state.boardNotices.moves);

  const lines = allMoves.flatMap(({ sessionId, playerId, memberId, teamName }) => {
    const player = findById(players, playerId);
    const currentTeamName = findPlayerTeam(session.teams, playerId)?.name ?? null;
    if (sessionId !== session.id || teamName !== currentTeamName || player === undefined) return [];
    const names = { author: getFirstName(getName(memberId)), name: player.name };
    return teamName === null
      ? t('teams.notices.removed', names)
      : t('teams.notices.moved', { ...names, bib: t(`teams.bibs.${teamName}`) });
  });
  if (lines.length === 0) return null;

  function dismissNotices(): void {
    updateBoardNotices(memberSession, ({ moves }) => ({
      moves: moves.filter((move) => move.sessionId !== session.id),
    }));
  }

  const hiddenCount = lines.length - MAX_LINE_COUNT;
  const visibleLines =
    hiddenCount > 0
      ? [...lines.slice(-MAX_LINE_COUNT), t('teams.notices.more', { count: hiddenCount })]
      : lines;
  return (
    <Notice
      tone="neutral"
      icon="swap-horizontal"
      title={visibleLines.join('\n')}
      accessory={
        <IconButton label={t('teams.notices.dismiss')} icon="close" onPress={dismissNotices} />
      }
    />
  );
}
