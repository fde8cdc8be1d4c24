import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Player, TrainingSession } from '@/api/schema';
import { OlderSessionsLoader } from '@/components/sessions/older-sessions-loader';
import { Column, Fill, Row } from '@/components/ui/layout';
import { OptionCard } from '@/components/ui/option-card';
import { Shirt } from '@/components/ui/shirt';
import { Caption } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { usePagedSessions } from '@/hooks/use-paged-sessions';
import { findByPlayerId } from '@/lib/collections';
import { listShortNames } from '@/lib/names';
import { findPlayerTeam } from '@/lib/teams/assignments';
import { listRepeatSources } from '@/lib/teams/plan-teams';

interface RepeatSourcePickerProps {
  session: TrainingSession;
  pool: readonly Player[];
  source: TrainingSession | undefined;
  onChange: (source: TrainingSession) => void;
}

function SourcePreview({
  source,
  pool,
}: {
  source: TrainingSession;
  pool: readonly Player[];
}): ReactNode {
  const { t } = useTranslation();
  return source.teams.map((team) => {
    const names = pool
      .filter((player) => findByPlayerId(team.players, player.id))
      .map((player) => player.name);
    return (
      <Row key={team.id} style={styles.preview}>
        <Shirt color={team.name} size={22} />
        <Fill>
          <Caption>
            {t(`teams.bibs.${team.name}`)}: {listShortNames(names).join(', ') || t('teams.nobody')}
          </Caption>
        </Fill>
      </Row>
    );
  });
}

export function RepeatSourcePicker({
  session,
  pool,
  source,
  onChange,
}: RepeatSourcePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const { loadedSessions, query } = usePagedSessions();
  const sources = listRepeatSources(loadedSessions, session);
  return (
    <Column gap="sm">
      {sources.map((option) => (
        <Fragment key={option.id}>
          <OptionCard
            title={formatDayAndTime(option.startsAt)}
            subtitle={t('teams.builder.sourceSummary', {
              teamCount: option.teams.length,
              keptCount: pool.filter((player) => findPlayerTeam(option.teams, player.id)).length,
              total: pool.length,
            })}
            isSelected={option.id === source?.id}
            onPress={() => onChange(option)}
          />
          {option.id === source?.id && <SourcePreview source={option} pool={pool} />}
        </Fragment>
      ))}
      {sources.length === 0 && query.isSuccess && <Caption>{t('teams.builder.noSources')}</Caption>}
      <OlderSessionsLoader query={query} />
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: SPACING.md },
});
