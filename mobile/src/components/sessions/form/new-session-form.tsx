import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormBody } from '@/components/forms/form-body';
import { Caption } from '@/components/ui/text';
import { useConfirmPastDate } from '@/hooks/use-confirm-past-date';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useTrainingSessions } from '@/hooks/use-division-data';
import { useMemberSession } from '@/hooks/use-member-session';
import { useNow } from '@/hooks/use-now';
import { sortByStart } from '@/lib/training-sessions';

import { BlockFields } from './block-fields';
import { RepeatFields } from './repeat-fields';
import { ScheduleFields } from './schedule-fields';
import {
  buildNewSessionValues,
  listStarts,
  parseSessionValues,
  type SessionValues,
} from './session-values';

export function NewSessionForm(): ReactNode {
  const { t } = useTranslation();
  const { generateUuid } = useDeviceServices();
  const memberSession = useMemberSession();
  const confirmPastDate = useConfirmPastDate();
  const lastSession = sortByStart(
    useTrainingSessions().filter(({ status }) => status !== 'cancelled'),
  ).at(-1);
  const form = useForm<SessionValues>({
    defaultValues: buildNewSessionValues(lastSession, useNow()),
  });
  const sessionCount = useWatch({
    control: form.control,
    compute: (values) => listStarts(values).length,
  });

  async function createSessions(values: SessionValues): Promise<unknown> {
    if (!(await confirmPastDate(values.startsAt))) return false;
    const { location, blocks } = parseSessionValues(values);
    const sessions = listStarts(values).map((startsAt) => ({
      id: generateUuid(),
      startsAt: startsAt.toISOString(),
      location,
      blocks: blocks.map((block) => ({ ...block, id: generateUuid() })),
    }));
    return memberSession.submitMutations([{ kind: 'create_training_sessions', sessions }]);
  }

  return (
    <FormBody
      form={form}
      submitLabel={t('sessions.form.create', { count: sessionCount })}
      onSubmit={createSessions}
    >
      <ScheduleFields form={form} />
      <RepeatFields form={form} />
      <BlockFields form={form} />
      <Caption isCentered>{t('sessions.form.notifiesFamilies')}</Caption>
    </FormBody>
  );
}
