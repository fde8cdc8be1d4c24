import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateDivision } from '@/api/division';
import { FormBody } from '@/components/forms/form-body';
import { FormTextField } from '@/components/forms/form-text-field';
import { IntegerField } from '@/components/forms/typed-fields';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { MIN_PLAYERS_RANGE } from '@/constants/limits';
import { useConfirm } from '@/hooks/use-confirm';
import { useRoster } from '@/hooks/use-division-data';
import { pickChangedFields } from '@/lib/collections';

import {
  buildDivisionValues,
  countPlayersLosingPosition,
  type DivisionValues,
  parseDivisionValues,
} from './division-values';
import { PositionFields } from './position-fields';

const SWITCH_NAMES = ['suggestionsEnabled', 'usesPositions'] as const;

export function DivisionForm(): ReactNode {
  const { t } = useTranslation();
  const { division, players } = useRoster();
  const updateDivision = useUpdateDivision();
  const confirmAction = useConfirm();
  const [initialValues] = useState(buildDivisionValues(division));
  const form = useForm({ defaultValues: initialValues });

  async function saveDivision(values: DivisionValues): Promise<boolean> {
    const count = countPlayersLosingPosition(players, values.positions);
    const confirmation = {
      title: t('settings.positions.removalTitle'),
      message: t('settings.positions.removalMessage', { count }),
      confirmLabel: t('common.saveChanges'),
    };
    if (count > 0 && !(await confirmAction(confirmation))) return false;
    await updateDivision.mutateAsync(
      pickChangedFields(parseDivisionValues(initialValues), parseDivisionValues(values)),
    );
    return true;
  }

  return (
    <FormBody
      form={form}
      submitLabel={t('common.saveChanges')}
      needsConnection
      onSubmit={saveDivision}
    >
      <Card>
        <SectionHeader title={t('settings.division.section')} />
        <FormTextField
          form={form}
          name="name"
          nextName="minPlayersPerTeam"
          label={t('settings.division.name')}
          isRequired
        />
        <IntegerField
          form={form}
          name="minPlayersPerTeam"
          label={t('settings.division.minimum')}
          returnKeyType="done"
          {...MIN_PLAYERS_RANGE}
        />
        {SWITCH_NAMES.map((name) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                title={t(`settings.division.${name}.title`)}
                subtitle={t(`settings.division.${name}.subtitle`)}
                value={value}
                onChange={onChange}
              />
            )}
          />
        ))}
      </Card>
      <PositionFields form={form} />
    </FormBody>
  );
}
