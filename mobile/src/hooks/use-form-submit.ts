import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useErrorMessage } from './use-error-message';

/** Resolving to false keeps the form open, as when the user declines a confirmation. */
export type SubmitValues<Values> = (values: Values) => Promise<unknown>;

/** Returns a handler that validates, submits once at a time, and shows a failure as the root error. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: SubmitValues<Values>,
  onSubmitted?: () => void,
): () => void {
  const getErrorMessage = useErrorMessage();
  const isSubmittingRef = useRef(false);

  async function submitValidValues(values: Values): Promise<void> {
    const result = await submitValues(values).catch((error: unknown) => {
      form.setError('root', { message: getErrorMessage(error) });
      return false;
    });
    if (result !== false) onSubmitted?.();
  }

  return () => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    void form
      .handleSubmit(submitValidValues)()
      .finally(() => {
        isSubmittingRef.current = false;
      });
  };
}
