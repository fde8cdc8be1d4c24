import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { FormBody } from '@/components/forms/form-body';
import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { TitleBlock } from '@/components/ui/title-block';
import { useTrainingSessions } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { useMemberSession } from '@/hooks/use-member-session';
import { listFollowingSessions } from '@/lib/series';

import { SeriesScope } from './series-scope';

export function CancelSessionForm({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const { formatDayAndTime } = useFormatter();
  const followingSessions = listFollowingSessions(useTrainingSessions(), session);
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const form = useForm({ defaultValues: { reason: '' } });
  const sessionIds = [session, ...(includesFollowing ? followingSessions : [])].map(({ id }) => id);

  return (
    <FormBody
      form={form}
      submitLabel={t('sessions.cancel.submit', { count: sessionIds.length })}
      submitTone="live"
      onSubmit={({ reason }) =>
        memberSession.submitMutations([
          { kind: 'cancel_training_sessions', sessionIds, reason: reason.trim() },
        ])
      }
    >
      <Card>
        <TitleBlock title={formatDayAndTime(session.startsAt)} subtitle={session.location} />
        <FormTextField
          form={form}
          name="reason"
          label={t('common.reason')}
          placeholder={t('sessions.cancel.placeholder')}
          isRequired
          returnKeyType="done"
        />
      </Card>
      <SeriesScope
        followingCount={followingSessions.length}
        includesFollowing={includesFollowing}
        onChange={setIncludesFollowing}
      />
      <Notice
        tone="warning"
        title={t('common.cannotUndo')}
        message={t('sessions.cancel.consequence')}
      />
    </FormBody>
  );
}
