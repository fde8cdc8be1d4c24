import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { useChangeDescription } from '@/hooks/use-change-description';
import { useDiscardEntries } from '@/hooks/use-discard-entries';
import { useDivisionData, useMemberId } from '@/hooks/use-division-data';
import { useShowError } from '@/hooks/use-error-message';
import { useMemberName } from '@/hooks/use-member-name';
import { useMemberSession } from '@/hooks/use-member-session';
import { findById } from '@/lib/collections';
import { getFirstName } from '@/lib/names';
import { compareConflictVersions } from '@/lib/teams/conflict-versions';
import type { ConflictGroup } from '@/lib/teams/conflicts';
import { rebaseConflictGroup } from '@/sync/conflict-resolution';

import { ConflictVersionCard } from './conflict-version';

export function ConflictCard({ group }: { group: ConflictGroup }): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const memberId = useMemberId();
  const view = useDivisionData((data) => data);
  const getName = useMemberName();
  const describeChange = useChangeDescription();
  const discardEntries = useDiscardEntries();
  const showError = useShowError();

  const session = findById(view.trainingSessions, group[0].payload.sessionId);
  const versions = session && compareConflictVersions(group, session);
  const author = getFirstName(getName(versions?.remoteMemberId));
  const name =
    findById(view.roster.players, versions?.playerId)?.name ?? t('changes.unknownPlayer');
  const entryIds = group.map((conflict) => conflict.id);
  const rebasedMutations = rebaseConflictGroup(group, view, memberId);
  const isExplainedByVersions =
    group.length === 1 && ['move_players', 'replace_teams'].includes(group[0].payload.kind);

  return (
    <Card>
      <Text variant="bodyStrong">
        {t(`changes.conflict.${versions?.cause ?? 'teamsRebuilt'}`, { author, name })}
      </Text>
      {versions && (
        <Row>
          <ConflictVersionCard author={author} version={versions.remote} />
          <ConflictVersionCard author={t('common.you')} version={versions.local} />
        </Row>
      )}
      {!isExplainedByVersions && (
        <Caption>
          {[t('changes.conflict.includes'), ...group.map(describeChange)].join('\n• ')}
        </Caption>
      )}
      {rebasedMutations.length < group.length && (
        <Caption color="warning">{t('changes.conflict.teamGone')}</Caption>
      )}
      <Row>
        <Button
          label={t('changes.conflict.keepRemote', { author })}
          tone="secondary"
          fillsRow
          onPress={() => discardEntries(...entryIds)}
        />
        {rebasedMutations.length > 0 && (
          <Button
            label={t('changes.conflict.useLocal')}
            fillsRow
            onPress={() =>
              void memberSession.submitMutations(rebasedMutations, entryIds).catch(showError)
            }
          />
        )}
      </Row>
    </Card>
  );
}
