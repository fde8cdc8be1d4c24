import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabelRow } from '@/components/forms/label-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { MAX_COUNT } from '@/constants/limits';
import { useRoster } from '@/hooks/use-division-data';
import { isSameLabel } from '@/lib/search';

import type { DivisionValues } from './division-values';

const PRESETS = ['simple', 'full'] as const;

export function PositionFields({ form }: { form: UseFormReturn<DivisionValues> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'positions',
  });
  const { positions } = useRoster().division;

  /** A position that the preset only spells differently is renamed, so its players keep it. */
  function applyPreset(names: string[]): void {
    replace(
      names.map((name) => ({
        name,
        previousName: positions.find((position) => isSameLabel(position, name)),
      })),
    );
  }

  return (
    <Card>
      <SectionHeader title={t('settings.positions.title')} />
      <Field label={t('settings.positions.usePreset')}>
        <Row gap="sm" canWrap>
          {PRESETS.map((preset) => (
            <Button
              key={preset}
              label={t(`settings.positions.presets.${preset}.title`)}
              tone="success"
              isSmall
              onPress={() =>
                applyPreset(t(`settings.positions.presets.${preset}.names`).split(', '))
              }
            />
          ))}
        </Row>
      </Field>
      {fields.map(({ id }, index) => (
        <LabelRow
          key={id}
          form={form}
          name={`positions.${index}.name`}
          label={t('settings.positions.position', { number: index + 1 })}
          listLabels={() => form.getValues('positions').map(({ name }) => name)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_COUNT.positions && (
        <Button
          label={t('settings.positions.add')}
          icon="add"
          tone="secondary"
          isSmall
          onPress={() => append({ name: '' })}
        />
      )}
    </Card>
  );
}
