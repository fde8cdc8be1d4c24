import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { Footer } from '@/components/ui/footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useGoBack } from '@/hooks/use-go-back';

import { SubmitButton, type SubmitButtonProps } from './submit-button';

/** A screen's form. It asks before discarding edits, and by default goes back once submitted. */
export function FormBody<Values extends FieldValues>({
  children,
  onSubmitted,
  ...submitProps
}: SubmitButtonProps<Values> & { children: ReactNode }): ReactNode {
  const goBack = useGoBack();
  const { isDirty } = useFormState({ control: submitProps.form.control });
  const [isSubmitted, setIsSubmitted] = useState(false);

  useDiscardGuard(isDirty && !isSubmitted);

  // Navigation waits for the render that disables `useDiscardGuard`.
  const leaveForm = useEffectEvent(onSubmitted ?? goBack);
  useEffect(() => {
    if (isSubmitted) leaveForm();
  }, [isSubmitted]);

  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <Footer>
        <SubmitButton {...submitProps} onSubmitted={() => setIsSubmitted(true)} />
      </Footer>
    </>
  );
}
