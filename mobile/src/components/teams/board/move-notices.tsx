import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useRoster } from '@/hooks/use-division-data';
import { useMemberName } from '@/hooks/use-member-name';
import { useMemberSession, useSyncState } from '@/hooks/use-member-session';
import { findById } from '@/lib/collections';
import { getFirstName } from '@/lib/names';
import { updateBoardNotices } from '@/sync/board-notices';

const MAX_LINE_COUNT = 4;

/** Lists the moves that other members made since this phone last read the teams. */
export function MoveNotices({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const { players } = useRoster();
  const getName = useMemberName();
  const allMoves = useSyncState((state) => state.boardNotices.moves);

  const lines = allMoves.flatMap((move) => {
    const player = findById(players, move.playerId);
    if (move.sessionId !== sessionId || player === undefined) return [];
    const names = { author: getFirstName(getName(move.memberId)), name: player.name };
    return move.teamName === null
      ? t('teams.notices.removed', names)
      : t('teams.notices.moved', { ...names, bib: t(`teams.bibs.${move.teamName}`) });
  });
  if (lines.length === 0) return null;

  const hiddenCount = lines.length - MAX_LINE_COUNT;
  const visibleLines =
    hiddenCount > 0
      ? [...lines.slice(-MAX_LINE_COUNT), t('teams.notices.more', { count: hiddenCount })]
      : lines;
  return (
    <Notice
      tone="neutral"
      icon="swap-horizontal"
      title={t('teams.notices.title')}
      message={visibleLines.join('\n')}
    >
      <Button
        label={t('teams.notices.dismiss')}
        tone="surface"
        isSmall
        onPress={() =>
          updateBoardNotices(memberSession, ({ moves }) => ({
            moves: moves.filter((move) => move.sessionId !== sessionId),
          }))
        }
      />
    </Notice>
  );
}
