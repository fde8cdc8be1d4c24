import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useConfirmDiscardEdits } from '@/hooks/use-confirm';

import { SubmitButton, type SubmitButtonProps } from './submit-button';

type FormSheetProps<Values extends FieldValues> = Omit<SubmitButtonProps<Values>, 'onSubmitted'> &
  Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'>;

/** A short form in a sheet. It asks before discarding edits, and closes once submitted. */
export function FormSheet<Values extends FieldValues>({
  title,
  subtitle,
  onClose,
  children,
  ...submitProps
}: FormSheetProps<Values>): ReactNode {
  const confirmDiscardEdits = useConfirmDiscardEdits();
  const { isDirty } = useFormState({ control: submitProps.form.control });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscardEdits())) onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={() => void requestClose()}
      footer={<SubmitButton {...submitProps} onSubmitted={onClose} />}
    >
      {children}
    </Sheet>
  );
}
