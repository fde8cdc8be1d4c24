import { type Href, useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReplaceTeams, TrainingSession } from '@/api/schema';
import { ResponseTiles } from '@/components/responses/response-tiles';
import { TeamBuilderSheet } from '@/components/teams/builder/team-builder-sheet';
import { DUTIES } from '@/components/teams/duties';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { PitchPanel } from '@/components/ui/pitch-panel';
import { Touchable } from '@/components/ui/touchable';
import { useMemberId, useRole, useRoster } from '@/hooks/use-division-data';
import { useNow } from '@/hooks/use-now';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { getNextStep, type NextStep } from '@/lib/next-step';
import { countResponses } from '@/lib/responses';
import { buildBoard } from '@/lib/teams/board';

import { MyTeamCard } from './my-team-card';
import { SessionHeadline } from './session-headline';

export function StaffSessionCards({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const roster = useRoster();
  const role = useRole();
  const memberId = useMemberId();
  const nowMs = useNow();
  const submitMutations = useSubmitMutations();
  const [isBuilderOpen, setIsBuilderOpen] = useState(false);
  const board = buildBoard(session, roster);
  const nextStep = getNextStep({ session, board, role, memberId, nowMs });
  const ownDuties = DUTIES.filter(({ field }) => session[field] === memberId);

  const actionByStep: Record<NextStep, { icon: IconName; href: Href }> = {
    buildTeams: { icon: 'shuffle', href: `/sessions/${session.id}?tab=teams` },
    publishTeams: { icon: 'megaphone-outline', href: `/sessions/${session.id}?tab=teams` },
    takeAttendance: { icon: 'checkmark-done', href: `/sessions/${session.id}/attendance` },
    followLive: { icon: 'play', href: `/sessions/${session.id}?tab=live` },
    seeResponses: { icon: 'people-outline', href: `/sessions/${session.id}` },
  };

  function saveTeams(mutation: ReplaceTeams): void {
    void submitMutations(mutation);
    setIsBuilderOpen(false);
    router.push(actionByStep.buildTeams.href);
  }

  return (
    <>
      <PitchPanel>
        <SessionHeadline session={session} />
        <Touchable onPress={() => router.push(actionByStep.seeResponses.href)}>
          <ResponseTiles
            counts={countResponses(roster.players, session.responses)}
            variant="pitch"
          />
        </Touchable>
        <Button
          label={t(`home.nextStep.${nextStep}`)}
          icon={actionByStep[nextStep].icon}
          tone="pitchSolid"
          onPress={() =>
            nextStep === 'buildTeams'
              ? setIsBuilderOpen(true)
              : router.push(actionByStep[nextStep].href)
          }
        />
      </PitchPanel>
      {ownDuties.length > 0 && (
        <ListCard>
          {ownDuties.map(({ duty, icon, tab }) => (
            <ListRow
              key={duty}
              title={t(`home.duty.${duty}.title`)}
              subtitle={t(`home.duty.${duty}.subtitle`)}
              leading={<Avatar icon={icon} tone="success" />}
              onPress={() => router.push(`/sessions/${session.id}?tab=${tab}`)}
            />
          ))}
        </ListCard>
      )}
      {board.teams
        .filter((team) => team.coachId === memberId)
        .map((team) => (
          <MyTeamCard key={team.id} session={session} team={team} />
        ))}
      {isBuilderOpen && (
        <TeamBuilderSheet
          session={session}
          onGenerate={saveTeams}
          onClose={() => setIsBuilderOpen(false)}
        />
      )}
    </>
  );
}
