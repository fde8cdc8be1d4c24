import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTH, PASSWORD_LENGTH } from '@/constants/limits';
import { useFormatter } from '@/hooks/use-formatter';
import { parseAmount } from '@/lib/money';

import { FormTextField, type FormTextFieldProps } from './form-text-field';

const MIN_PHONE_DIGIT_COUNT = 3;

export function IntegerField<Values extends FieldValues>({
  min,
  max,
  ...fieldProps
}: FormTextFieldProps<Values> & { min: number; max: number }): ReactNode {
  const { t } = useTranslation();
  function validateInteger(text: string): string | undefined {
    const isInRange = /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
    return isInRange ? undefined : t('common.validation.range', { min, max });
  }
  return (
    <FormTextField
      isRequired
      inputMode="numeric"
      maxLength={String(max).length}
      validate={validateInteger}
      {...fieldProps}
    />
  );
}

export function PhoneField<Values extends FieldValues>(
  fieldProps: FormTextFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  function validatePhoneNumber(text: string): string | undefined {
    return text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT
      ? undefined
      : t('common.validation.phone');
  }
  return (
    <FormTextField
      inputMode="tel"
      maxLength={MAX_LENGTH.phoneNumber}
      validate={validatePhoneNumber}
      {...fieldProps}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  fieldProps: FormTextFieldProps<Values>,
): ReactNode {
  return (
    <FormTextField
      isRequired
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...fieldProps}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  fieldProps: FormTextFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const lengthRule = t('common.validation.passwordLength', { min: PASSWORD_LENGTH.minCharacters });
  function validatePassword(password: string): string | undefined {
    if (Array.from(password).length < PASSWORD_LENGTH.minCharacters) return lengthRule;
    const isTooLong = new TextEncoder().encode(password).length > PASSWORD_LENGTH.maxBytes;
    return isTooLong ? t('common.validation.passwordTooLong') : undefined;
  }
  return (
    <PasswordField
      autoComplete="new-password"
      hint={lengthRule}
      validate={validatePassword}
      {...fieldProps}
    />
  );
}

/** Shows the parsed amount under the field, so that a misread separator is seen before sending. */
export function AmountField<Values extends FieldValues>({
  currency,
  ...fieldProps
}: FormTextFieldProps<Values> & { currency: string }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatMoney } = useFormatter();
  const amount = parseAmount(
    useWatch({ control: fieldProps.form.control, name: fieldProps.name }),
    locale,
  );
  return (
    <FormTextField
      isRequired
      inputMode="decimal"
      hint={
        amount === null
          ? t('common.amountCurrency', { currency })
          : t('common.parsedAmount', { amount: formatMoney(amount, currency) })
      }
      validate={(text) =>
        parseAmount(text, locale) === null ? t('common.validation.amount') : undefined
      }
      {...fieldProps}
    />
  );
}
