import { setDay } from 'date-fns/setDay';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Column, Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { toggleItem } from '@/lib/collections';
import { MAX_SERIES_LENGTH } from '@/lib/series';

import { listStarts, type SessionValues } from './session-values';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function RepeatFields({ form }: { form: UseFormReturn<SessionValues> }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, formatShortWeekday } = useFormatter();
  const { control } = form;

  function validateSeriesLength(_lastDay: Date, values: SessionValues): string | undefined {
    const sessionCount = listStarts(values).length;
    if (sessionCount === 0) return t('sessions.repeat.noSessions');
    return sessionCount > MAX_SERIES_LENGTH
      ? t('sessions.repeat.tooMany', { max: MAX_SERIES_LENGTH })
      : undefined;
  }

  const isWeekly = useController({ control, name: 'isWeekly' }).field;
  const weekdays = useController({ control, name: 'weekdays', rules: { deps: 'lastDay' } }).field;
  const lastDay = useController({
    control,
    name: 'lastDay',
    rules: { validate: validateSeriesLength },
  });

  return (
    <Card gap="xs" style={styles.card}>
      <SwitchRow
        title={t('sessions.repeat.title')}
        subtitle={t('sessions.repeat.subtitle')}
        value={isWeekly.value}
        onChange={isWeekly.onChange}
      />
      {isWeekly.value && (
        <Column style={styles.options}>
          <Row gap="sm" canWrap>
            {WEEKDAYS_FROM_MONDAY.map((weekday) => {
              const date = setDay(lastDay.field.value, weekday);
              const isChecked = weekdays.value.includes(weekday);
              return (
                <Button
                  key={weekday}
                  role="checkbox"
                  aria-checked={isChecked}
                  aria-label={formatWeekday(date)}
                  label={formatShortWeekday(date)}
                  tone={isChecked ? 'primary' : 'neutral'}
                  isSmall
                  onPress={() => {
                    weekdays.onChange(toggleItem(weekdays.value, weekday));
                    weekdays.onBlur();
                  }}
                  style={styles.weekday}
                />
              );
            })}
          </Row>
          <DateTimeField
            mode="date"
            label={t('sessions.repeat.until')}
            error={lastDay.fieldState.error?.message}
            value={lastDay.field.value}
            onChange={(day) => {
              lastDay.field.onChange(day);
              lastDay.field.onBlur();
            }}
          />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  options: { paddingBottom: SPACING.md },
  weekday: { minWidth: '22%', paddingHorizontal: SPACING.sm },
});
