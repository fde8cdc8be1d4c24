import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Caption } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { type SubmitValues, useFormSubmit } from '@/hooks/use-form-submit';
import { useIsOffline } from '@/hooks/use-member-session';

export interface SubmitButtonProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  submitTone?: Tone;
  /** Disables the button while offline, and says why. */
  needsConnection?: boolean;
  onSubmit: SubmitValues<Values>;
  onSubmitted?: () => void;
}

/** Explains why an online-only action is disabled. Renders nothing while online. */
export function OfflineHint(): ReactNode {
  const { t } = useTranslation();
  return useIsOffline() ? <Caption isCentered>{t('common.needsSignal')}</Caption> : null;
}

export function SubmitButton<Values extends FieldValues>({
  form,
  submitLabel,
  submitTone,
  needsConnection = false,
  onSubmit,
  onSubmitted,
}: SubmitButtonProps<Values>): ReactNode {
  const isOffline = useIsOffline();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const submitForm = useFormSubmit(form, onSubmit, onSubmitted);
  return (
    <>
      {errors.root?.message !== undefined && <Notice tone="danger" title={errors.root.message} />}
      {needsConnection && <OfflineHint />}
      <Button
        label={submitLabel}
        tone={submitTone}
        isLoading={isSubmitting}
        disabled={needsConnection && isOffline}
        onPress={submitForm}
      />
    </>
  );
}
