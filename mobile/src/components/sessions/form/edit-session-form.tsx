import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { FormBody } from '@/components/forms/form-body';
import { Caption } from '@/components/ui/text';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useTrainingSessions } from '@/hooks/use-division-data';
import { useMemberSession } from '@/hooks/use-member-session';
import { hasFields, pickChangedFields } from '@/lib/collections';
import { buildSeriesUpdates, listFollowingSessions } from '@/lib/series';

import { BlockFields } from './block-fields';
import { ScheduleFields } from './schedule-fields';
import { SeriesScope } from './series-scope';
import { buildSessionValues, parseSessionValues, type SessionValues } from './session-values';

export function EditSessionForm({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const { generateUuid } = useDeviceServices();
  const memberSession = useMemberSession();
  const followingSessions = listFollowingSessions(useTrainingSessions(), session);
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const defaultValues = buildSessionValues(session, new Date(session.startsAt));
  const form = useForm<SessionValues>({ defaultValues });

  async function saveSession(values: SessionValues): Promise<void> {
    const changes = pickChangedFields(
      parseSessionValues(defaultValues),
      parseSessionValues(values),
    );
    if (!hasFields(changes)) return;
    const updates = buildSeriesUpdates(
      session,
      includesFollowing ? followingSessions : [],
      changes,
      generateUuid,
    );
    await memberSession.submitMutations([{ kind: 'update_training_sessions', updates }]);
  }

  return (
    <FormBody form={form} submitLabel={t('common.saveChanges')} onSubmit={saveSession}>
      <ScheduleFields form={form} />
      <SeriesScope
        followingCount={followingSessions.length}
        includesFollowing={includesFollowing}
        onChange={setIncludesFollowing}
      />
      <BlockFields form={form} />
      <Caption isCentered>{t('sessions.form.notifiesOnMove')}</Caption>
    </FormBody>
  );
}
