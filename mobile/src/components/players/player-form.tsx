import { type ReactNode, useState } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BloodType, Player } from '@/api/schema';
import { FormBody } from '@/components/forms/form-body';
import { FormSelectField } from '@/components/forms/form-select-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { IntegerField } from '@/components/forms/typed-fields';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { NumberSelector } from '@/components/ui/number-selector';
import { SectionHeader } from '@/components/ui/section-header';
import { MIN_BIRTH_YEAR } from '@/constants/limits';
import { useConfirm } from '@/hooks/use-confirm';
import { useAreHealthRecordsExpired, useRoster } from '@/hooks/use-division-data';
import { useMemberSession } from '@/hooks/use-member-session';
import { useNow } from '@/hooks/use-now';
import { findByPlayerId } from '@/lib/collections';
import { formatBloodType } from '@/lib/roster';

import { HealthUnavailableNotice, StaffOnlyHealthHeader } from './health-card';
import {
  buildPlayerMutations,
  buildPlayerValues,
  hasMatchingPlayer,
  type PlayerValues,
} from './player-values';

const LEVELS = [1, 2, 3, 4, 5];
const BLOOD_TYPES: readonly BloodType[] = [
  'unknown',
  'A+',
  'A-',
  'B+',
  'B-',
  'AB+',
  'AB-',
  'O+',
  'O-',
];

function HealthFields({ form }: { form: UseFormReturn<PlayerValues> }): ReactNode {
  const { t } = useTranslation();
  const bloodTypeOptions = BLOOD_TYPES.map((value) => ({
    value,
    label: formatBloodType(value) ?? t('players.health.unknown'),
  }));
  return (
    <>
      <FormTextField
        form={form}
        name="allergies"
        label={t('players.health.allergies')}
        hint={t('players.health.leaveEmpty')}
        multiline
      />
      <FormTextField
        form={form}
        name="medications"
        label={t('players.health.medications')}
        multiline
      />
      <FormSelectField
        form={form}
        name="bloodType"
        label={t('players.health.bloodType')}
        options={bloodTypeOptions}
      />
      <FormTextField
        form={form}
        name="coverage"
        nextName="coverageNumber"
        label={t('players.health.coverage')}
      />
      <FormTextField
        form={form}
        name="coverageNumber"
        label={t('players.health.coverageNumber')}
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

/** Edits `player`, or adds a new one without it. */
export function PlayerForm({ player }: { player?: Player }): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const { division, players, healthRecords } = useRoster();
  const confirmAction = useConfirm();
  const isHealthExpired = useAreHealthRecordsExpired();
  const currentYear = new Date(useNow()).getFullYear();
  const [initialValues] = useState(
    buildPlayerValues(player, player && findByPlayerId(healthRecords, player.id)),
  );
  const form = useForm({ defaultValues: initialValues });
  const { value: level, onChange: setLevel } = useController({
    control: form.control,
    name: 'level',
  }).field;
  const positionOptions = [
    { value: '', label: t('players.noPosition') },
    ...division.positions.map((value) => ({ value, label: value })),
  ];

  function confirmDuplicate({ name, birthYear }: PlayerValues): Promise<boolean> {
    return confirmAction({
      title: t('players.duplicateTitle'),
      message: t('players.duplicateMessage', { name, year: birthYear }),
      confirmLabel: t('common.saveAnyway'),
      isDestructive: false,
    });
  }

  async function savePlayer(values: PlayerValues): Promise<unknown> {
    if (!player && hasMatchingPlayer(players, values) && !(await confirmDuplicate(values)))
      return false;
    const target = {
      playerId: player?.id ?? memberSession.services.generateUuid(),
      isNew: player === undefined,
    };
    return memberSession.submitMutations(buildPlayerMutations(target, initialValues, values));
  }

  return (
    <FormBody
      form={form}
      submitLabel={player ? t('common.saveChanges') : t('players.save')}
      onSubmit={savePlayer}
    >
      <Card>
        <SectionHeader title={t('players.title')} />
        <FormTextField
          form={form}
          name="name"
          nextName="birthYear"
          label={t('players.name')}
          isRequired
          autoCapitalize="words"
          autoCorrect={false}
        />
        <IntegerField
          form={form}
          name="birthYear"
          label={t('players.birthYear')}
          min={MIN_BIRTH_YEAR}
          max={currentYear}
          returnKeyType="done"
        />
        <Field label={t('players.level')} hint={t('players.levelHint')}>
          <NumberSelector
            label={t('players.level')}
            options={LEVELS}
            value={level}
            getOptionLabel={(option) => t('players.levelNumber', { level: option })}
            onChange={setLevel}
          />
        </Field>
        {division.positions.length > 0 && (
          <FormSelectField
            form={form}
            name="position"
            label={t('players.position')}
            options={positionOptions}
          />
        )}
      </Card>
      <Card>
        <StaffOnlyHealthHeader />
        {player && isHealthExpired ? <HealthUnavailableNotice /> : <HealthFields form={form} />}
      </Card>
    </FormBody>
  );
}
