import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReplaceTeams, TrainingSession } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { NumberSelector } from '@/components/ui/number-selector';
import { OptionCard } from '@/components/ui/option-card';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Caption } from '@/components/ui/text';
import { useConfirm } from '@/hooks/use-confirm';
import { useRoster, useTrainingSessions } from '@/hooks/use-division-data';
import { useMemberSession } from '@/hooks/use-member-session';
import { listAssignments } from '@/lib/teams/assignments';
import { buildBoard } from '@/lib/teams/board';
import {
  getDefaultTeamCount,
  listRepeatSources,
  listTeamNames,
  planTeams,
  type TeamMode,
  type TeamSettings,
} from '@/lib/teams/plan-teams';
import { updateBoardNotices } from '@/sync/board-notices';

import { RepeatSourcePicker } from './repeat-source-picker';
import { SizePreview } from './size-preview';

const TEAM_COUNTS = [2, 3, 4, 5, 6, 7, 8];
const MODES = [
  { value: 'balanced', icon: 'git-compare-outline' },
  { value: 'byLevel', icon: 'podium-outline' },
  { value: 'repeat', icon: 'repeat' },
] as const;

interface TeamBuilderSheetProps {
  session: TrainingSession;
  onGenerate: (mutation: ReplaceTeams) => void;
  onClose: () => void;
}

export function TeamBuilderSheet({
  session,
  onGenerate,
  onClose,
}: TeamBuilderSheetProps): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const confirmAction = useConfirm();
  const roster = useRoster();
  const cachedSessions = useTrainingSessions();
  const { pool } = buildBoard(session, roster);
  const [mode, setMode] = useState<TeamMode>('balanced');
  const [teamCount, setTeamCount] = useState(
    getDefaultTeamCount(pool.length, roster.division.minPlayersPerTeam),
  );
  const [usesPositions, setUsesPositions] = useState(roster.division.usesPositions);
  const [source, setSource] = useState(listRepeatSources(cachedSessions, session)[0]);

  const settings: TeamSettings =
    mode === 'repeat'
      ? { mode, usesPositions, pastTeams: source?.teams ?? [] }
      : { mode, usesPositions, teamCount };
  const plannedTeamCount = listTeamNames(settings).length;
  const hasTooFewPlayers = pool.length < plannedTeamCount;
  const canGenerate = plannedTeamCount > 0 && !hasTooFewPlayers;

  function confirmReplacement(): Promise<boolean> {
    return confirmAction({
      title: t('teams.builder.replace.title'),
      message: t(
        session.teamsPublished
          ? 'teams.builder.replace.publishedMessage'
          : 'teams.builder.replace.message',
      ),
      confirmLabel: t('teams.builder.replace.action'),
    });
  }

  async function generateTeams(): Promise<void> {
    if (session.teams.length > 0 && !(await confirmReplacement())) return;
    const generateId = memberSession.services.generateUuid;
    const teams = planTeams({
      pool,
      settings,
      currentTeams: session.teams,
      generateId,
      getRandom: Math.random,
    });
    onGenerate({
      kind: 'replace_teams',
      sessionId: session.id,
      teams,
      expectedAssignments: listAssignments(session.teams),
    });
    updateBoardNotices(memberSession, () => ({
      dismissalByTeamId: {},
      repeatedSessionId: mode === 'repeat' ? session.id : null,
    }));
  }

  return (
    <Sheet
      title={t('teams.builder.title')}
      subtitle={t('teams.builder.poolSize', { count: pool.length })}
      onClose={onClose}
      footer={
        <>
          {hasTooFewPlayers && (
            <Caption isCentered>{t('teams.builder.tooFew', { count: plannedTeamCount })}</Caption>
          )}
          <Button
            label={t('teams.builder.generate')}
            icon="shuffle"
            disabled={!canGenerate}
            onPress={() => void generateTeams()}
          />
        </>
      }
    >
      <SectionHeader title={t('teams.builder.teamCount')} />
      {mode !== 'repeat' && (
        <NumberSelector
          label={t('teams.builder.teamCount')}
          options={TEAM_COUNTS}
          value={teamCount}
          maxValue={pool.length}
          getOptionLabel={(count) => t('teams.teamCount', { count })}
          onChange={setTeamCount}
        />
      )}
      {canGenerate && <SizePreview pool={pool} settings={settings} />}
      <SectionHeader title={t('teams.builder.mode')} />
      <Column gap="sm" role="radiogroup" aria-label={t('teams.builder.mode')}>
        {MODES.map(({ value, icon }) => (
          <OptionCard
            key={value}
            title={t(`teams.modes.${value}.title`)}
            subtitle={t(`teams.modes.${value}.subtitle`)}
            leading={
              <Icon name={icon} size={24} color={value === mode ? 'primary' : 'secondaryText'} />
            }
            isSelected={value === mode}
            onPress={() => setMode(value)}
          />
        ))}
      </Column>
      {roster.division.positions.length > 0 && (
        <SwitchRow
          title={t('teams.builder.positions')}
          subtitle={t('teams.builder.positionsHint')}
          value={usesPositions}
          onChange={setUsesPositions}
        />
      )}
      {mode === 'repeat' && (
        <>
          <SectionHeader title={t('teams.builder.source')} />
          <RepeatSourcePicker session={session} pool={pool} source={source} onChange={setSource} />
        </>
      )}
    </Sheet>
  );
}
