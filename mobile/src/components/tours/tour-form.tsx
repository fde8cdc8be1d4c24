import { type ReactNode, useState } from 'react';
import { Controller, useFieldArray, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Tour } from '@/api/schema';
import { useCreateTour, useUpdateTour } from '@/api/tours';
import { FormBody } from '@/components/forms/form-body';
import { FormSelectField } from '@/components/forms/form-select-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { LabelRow } from '@/components/forms/label-row';
import { AmountField } from '@/components/forms/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { SectionHeader } from '@/components/ui/section-header';
import { Caption } from '@/components/ui/text';
import { MAX_COUNT } from '@/constants/limits';
import { useConfirm } from '@/hooks/use-confirm';
import { useConfirmPastDate } from '@/hooks/use-confirm-past-date';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { countWhere, pickChangedFields } from '@/lib/collections';

import { buildTourValues, listCurrencies, parseTourValues, type TourValues } from './tour-values';

function DocumentKindFields({ form }: { form: UseFormReturn<TourValues> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'documentKinds',
  });
  return (
    <Card>
      <SectionHeader title={t('tours.form.documents')} />
      <Caption>{t('tours.form.documentsHint')}</Caption>
      {fields.map(({ id }, index) => (
        <LabelRow
          key={id}
          form={form}
          name={`documentKinds.${index}.name`}
          label={t('tours.form.document', { number: index + 1 })}
          listLabels={() => form.getValues('documentKinds').map(({ name }) => name)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_COUNT.documentKinds && (
        <Button
          label={t('tours.form.addDocument')}
          icon="add"
          tone="secondary"
          isSmall
          onPress={() => append({ name: '' })}
        />
      )}
    </Card>
  );
}

/** Edits `tour`, or creates a new one without it. */
export function TourForm({ tour }: { tour?: Tour }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { generateUuid } = useDeviceServices();
  const confirmAction = useConfirm();
  const confirmPastDate = useConfirmPastDate();
  const [tourId] = useState(() => tour?.id ?? generateUuid());
  const createTour = useCreateTour();
  const updateTour = useUpdateTour(tourId);
  const [initialValues] = useState(buildTourValues(tour, locale, useNow()));
  const form = useForm({ defaultValues: initialValues });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const hasReceipts = tour !== undefined && tour.receipts.length > 0;

  async function saveTour(values: TourValues): Promise<unknown> {
    const fields = parseTourValues(values, locale);
    if (tour === undefined) {
      if (!(await confirmPastDate(values.departDate))) return false;
      return createTour.mutateAsync({ id: tourId, ...fields });
    }
    const count = countWhere(
      tour.documents,
      (document) => !fields.documentKinds.includes(document.kind),
    );
    const confirmation = {
      title: t('tours.form.removalTitle'),
      message: t('tours.form.removalMessage', { count }),
      confirmLabel: t('common.delete'),
    };
    if (count > 0 && !(await confirmAction(confirmation))) return false;
    return updateTour.mutateAsync(
      pickChangedFields(parseTourValues(initialValues, locale), fields),
    );
  }

  return (
    <FormBody
      form={form}
      submitLabel={tour ? t('common.saveChanges') : t('tours.form.create')}
      needsConnection
      onSubmit={saveTour}
    >
      <Card>
        <SectionHeader title={t('tours.title')} />
        <FormTextField
          form={form}
          name="name"
          label={t('tours.form.name')}
          isRequired
          autoCapitalize="words"
          returnKeyType="done"
        />
        <Controller
          control={form.control}
          name="departDate"
          render={({ field: { value, onChange } }) => (
            <DateTimeField
              mode="date"
              label={t('tours.form.departDate')}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <FormSelectField
          form={form}
          name="currency"
          label={t('tours.form.currency')}
          hint={hasReceipts ? t('errors.codes.currency_locked') : undefined}
          options={listCurrencies(initialValues.currency).map((code) => ({
            value: code,
            label: code,
          }))}
          disabled={hasReceipts}
        />
        <AmountField
          form={form}
          name="targetAmount"
          label={t('tours.form.target')}
          currency={currency}
        />
      </Card>
      <DocumentKindFields form={form} />
    </FormBody>
  );
}
