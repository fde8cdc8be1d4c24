import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { SectionHeader } from '@/components/ui/section-header';
import { useNow } from '@/hooks/use-now';
import { combineDayAndTime } from '@/lib/series';

import { getRepeatDefaults, type SessionValues } from './session-values';

export function ScheduleFields({ form }: { form: UseFormReturn<SessionValues> }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { value: startsAt, onChange } = useController({
    control: form.control,
    name: 'startsAt',
  }).field;

  /** A weekly series follows its first day, except in the fields that the user has set. */
  function changeDay(day: Date): void {
    const { weekdays, lastDay } = getRepeatDefaults(day);
    if (!form.getFieldState('weekdays').isTouched) form.setValue('weekdays', weekdays);
    if (!form.getFieldState('lastDay').isTouched) form.setValue('lastDay', lastDay);
    onChange(combineDayAndTime(day, startsAt));
  }

  return (
    <Card>
      <SectionHeader title={t('sessions.form.schedule')} />
      <DateTimeField
        mode="date"
        label={t('sessions.form.date')}
        value={startsAt}
        onChange={changeDay}
      />
      <DateTimeField
        mode="time"
        label={t('sessions.form.time')}
        hint={startsAt.getTime() < nowMs ? t('sessions.form.inPast') : undefined}
        value={startsAt}
        onChange={(time) => onChange(combineDayAndTime(startsAt, time))}
      />
      <FormTextField
        form={form}
        name="location"
        label={t('sessions.form.location')}
        placeholder={t('sessions.form.locationPlaceholder')}
        isRequired
        returnKeyType="done"
      />
    </Card>
  );
}
