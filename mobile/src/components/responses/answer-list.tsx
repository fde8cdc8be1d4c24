import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer, Player } from '@/api/schema';
import { NoPlayers } from '@/components/players/no-players';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { GroupedList } from '@/components/ui/grouped-list';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useRoster } from '@/hooks/use-division-data';
import { useIsCompact } from '@/hooks/use-is-compact';
import { indexByPlayerId } from '@/lib/collections';
import { countResponses, type PlayerAnswer, type ResponseGroup } from '@/lib/responses';
import { listActivePlayers } from '@/lib/roster';

import { AnswerButtons } from './answer-buttons';
import { type AnswerSubject, ResponseTiles } from './response-tiles';

const GROUP_ORDER: readonly ResponseGroup[] = ['pending', 'yes', 'no'];

interface AnswerListProps {
  subject: AnswerSubject;
  responses: readonly (PlayerAnswer & { note?: string | null })[];
  /** Shown beside the heading of the players with no answer. */
  pendingAccessory?: ReactNode;
  /** Shown under the counts. */
  summaryFooter?: ReactNode;
  /** Without it, the list is read-only. */
  onAnswer?: (playerId: string, answer: Answer) => void;
}

/** The three counts and name lists that staff see, with answering on a family's behalf. */
export function AnswerList({
  subject,
  responses,
  pendingAccessory,
  summaryFooter,
  onAnswer,
}: AnswerListProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const players = listActivePlayers(useRoster().players);
  // A player answered here stays in the same section, so that rows do not move under the finger.
  const [pinnedGroups, setPinnedGroups] = useState<Record<string, ResponseGroup>>({});
  const responseByPlayerId = indexByPlayerId(responses);
  const counts = countResponses(players, responses);
  const getGroup = ({ id }: Player): ResponseGroup =>
    pinnedGroups[id] ?? responseByPlayerId.get(id)?.answer ?? 'pending';

  function renderPlayer(player: Player): ReactNode {
    const response = responseByPlayerId.get(player.id);
    function answerForPlayer(answer: Answer): void {
      setPinnedGroups({ ...pinnedGroups, [player.id]: getGroup(player) });
      onAnswer?.(player.id, answer);
    }
    return (
      <ListRow
        title={player.name}
        subtitle={response?.note && `“${response.note}”`}
        leading={!isCompact && <Avatar name={player.name} />}
        trailing={
          onAnswer && (
            <AnswerButtons
              isIconOnly
              subject={subject}
              playerName={player.name}
              answer={response?.answer}
              onAnswer={answerForPlayer}
            />
          )
        }
      />
    );
  }

  return (
    <GroupedList
      header={
        players.length > 0 && (
          <Card>
            <ResponseTiles subject={subject} counts={counts} />
            {summaryFooter}
          </Card>
        )
      }
      sections={GROUP_ORDER.map((group) => ({
        key: group,
        header: (
          <SectionHeader
            title={t(`responses.groups.${subject}.${group}`)}
            count={counts[group]}
            accessory={group === 'pending' && pendingAccessory}
          />
        ),
        items: players.filter((player) => getGroup(player) === group),
      }))}
      renderItem={renderPlayer}
      emptyState={<NoPlayers />}
    />
  );
}
