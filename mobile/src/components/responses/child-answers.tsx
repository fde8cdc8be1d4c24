import { useRouter } from 'expo-router';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Player, SessionResponse, Team, TrainingSession } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { Fill, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Shirt } from '@/components/ui/shirt';
import { Caption, Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useMemberId, useRole, useRoster } from '@/hooks/use-division-data';
import { useMemberName } from '@/hooks/use-member-name';
import { useMemberSession } from '@/hooks/use-member-session';
import { useNow } from '@/hooks/use-now';
import { useRelativeDay } from '@/hooks/use-relative-day';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { findByPlayerId } from '@/lib/collections';
import { getFirstName } from '@/lib/names';
import { listLinkedPlayers } from '@/lib/roster';
import { findPlayerTeam } from '@/lib/teams/assignments';
import { canAnswer } from '@/lib/training-sessions';
import { buildSetResponse } from '@/sync/mutation-builders';

import { AnswerButtons } from './answer-buttons';
import { NoLinkedPlayers } from './no-linked-players';
import { NoteSheet } from './note-sheet';

function ChildTeamRow({ sessionId, team }: { sessionId: string; team: Team }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColors();
  const getName = useMemberName();
  return (
    <ListRow
      title={t('teams.teamName', { bib: t(`teams.bibs.${team.name}`) })}
      subtitle={team.coachId && t('teams.coachName', { name: getName(team.coachId) })}
      leading={<Shirt color={team.name} />}
      onPress={() => router.navigate(`/sessions/${sessionId}?tab=teams`)}
      style={[styles.team, { backgroundColor: colors.background }]}
    />
  );
}

function AnswerAuthor({ response }: { response: SessionResponse }): ReactNode {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const getName = useMemberName();
  const formatRelativeDay = useRelativeDay();
  const values = {
    name: getFirstName(getName(response.byMemberId)),
    day: formatRelativeDay(response.at),
  };
  return (
    <Caption>
      {t(
        response.byMemberId === memberId ? 'responses.answeredByYou' : 'responses.answeredBy',
        values,
      )}
    </Caption>
  );
}

function ChildAnswer({ session, player }: { session: TrainingSession; player: Player }): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const submitMutations = useSubmitMutations();
  const isAnswerable = canAnswer(session, useRole(), useNow());
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const response = findByPlayerId(session.responses, player.id);
  const team = session.teamsPublished ? findPlayerTeam(session.teams, player.id) : undefined;
  return (
    <>
      <Row>
        <Avatar name={player.name} />
        <Fill>
          <Text variant="bodyMedium">{player.name}</Text>
          {response ? (
            <AnswerAuthor response={response} />
          ) : (
            <Caption>
              {t(isAnswerable ? 'responses.notAnswered' : 'responses.answers.session.pending')}
            </Caption>
          )}
        </Fill>
        {response && isAnswerable && (
          <IconButton
            label={t('responses.note.open', { name: player.name })}
            icon="chatbubble-ellipses-outline"
            color="primary"
            onPress={() => setIsNoteOpen(true)}
          />
        )}
        {response && !isAnswerable && (
          <Chip
            label={t(`responses.answers.session.${response.answer}`)}
            tone={response.answer === 'yes' ? 'success' : 'neutral'}
          />
        )}
      </Row>
      {response?.note ? <Caption variant="dense">“{response.note}”</Caption> : null}
      {isAnswerable && (
        <AnswerButtons
          subject="session"
          playerName={player.name}
          answer={response?.answer}
          onAnswer={(answer) =>
            void submitMutations(
              buildSetResponse(memberSession, session, { playerId: player.id, answer }),
            )
          }
        />
      )}
      {team && <ChildTeamRow sessionId={session.id} team={team} />}
      {isNoteOpen && response && (
        <NoteSheet
          session={session}
          player={player}
          response={response}
          onClose={() => setIsNoteOpen(false)}
        />
      )}
    </>
  );
}

/** The answer controls of each player linked to the member. */
export function ChildAnswers({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const children = listLinkedPlayers(useRoster(), useMemberId());
  const isAnswerable = canAnswer(session, useRole(), useNow());
  if (children.length === 0) return <NoLinkedPlayers />;
  return (
    <>
      {children.map((player, index) => (
        <Fragment key={player.id}>
          {index > 0 && <Divider />}
          <ChildAnswer session={session} player={player} />
        </Fragment>
      ))}
      {!isAnswerable && <Caption>{t('responses.closed')}</Caption>}
    </>
  );
}

const styles = StyleSheet.create({
  team: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
});
