import type { ReactNode } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { MAX_LENGTH } from '@/constants/limits';

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  /** The field that the return key focuses. */
  nextName?: FieldPathByValue<Values, string>;
  isRequired?: boolean;
  /** Returns the error message for a non-blank value, or undefined when it is valid. */
  validate?: (value: string) => string | undefined;
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextName,
  isRequired = false,
  validate,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();

  function validateValue(value: string): string | undefined {
    if (value.trim() !== '') return validate?.(value);
    return isRequired ? t('common.validation.required') : undefined;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name, rules: { validate: validateValue } });

  return (
    <TextField
      ref={ref}
      value={value}
      // Pasted text can hold tabs and line breaks, which the server refuses in a single line.
      onChangeText={(text) => onChange(fieldProps.multiline ? text : text.replace(/\p{Cc}/gu, ' '))}
      onBlur={onBlur}
      error={fieldState.error?.message}
      maxLength={fieldProps.multiline ? MAX_LENGTH.longText : MAX_LENGTH.name}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...fieldProps}
    />
  );
}
