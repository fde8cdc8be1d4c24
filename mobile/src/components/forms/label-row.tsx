import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Fill, Row } from '@/components/ui/layout';
import { MAX_LENGTH } from '@/constants/limits';
import { countWhere } from '@/lib/collections';

import { FormTextField, type FormTextFieldProps } from './form-text-field';
import { RemoveButton } from './remove-button';

interface LabelRowProps<Values extends FieldValues> extends FormTextFieldProps<Values> {
  /** Returns the current text of every row of the list. */
  listLabels: () => string[];
  onRemove: () => void;
}

/** One row of an editable list of unique labels. */
export function LabelRow<Values extends FieldValues>({
  listLabels,
  onRemove,
  ...fieldProps
}: LabelRowProps<Values>): ReactNode {
  const { t } = useTranslation();

  function validateUniqueness(text: string): string | undefined {
    const occurrenceCount = countWhere(
      listLabels(),
      (label) => label.trim().toLowerCase() === text.trim().toLowerCase(),
    );
    return occurrenceCount > 1 ? t('common.validation.duplicate') : undefined;
  }

  return (
    <Row gap="sm">
      <Fill>
        <FormTextField
          isRequired
          maxLength={MAX_LENGTH.label}
          validate={validateUniqueness}
          returnKeyType="done"
          {...fieldProps}
        />
      </Fill>
      <RemoveButton label={t('common.removeName', { name: fieldProps.label })} onPress={onRemove} />
    </Row>
  );
}
