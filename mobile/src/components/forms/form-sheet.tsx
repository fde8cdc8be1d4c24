import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useFormState } from 'react-hook-form';

import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useConfirmDiscardEdits } from '@/hooks/use-confirm';

import { SubmitButton, type SubmitButtonProps } from './submit-button';

// Android opens no keyboard for a field that is focused before the sheet's window is.
const FOCUS_DELAY_MS = 100;

type FormSheetProps<Values extends FieldValues> = Omit<SubmitButtonProps<Values>, 'onSubmitted'> &
  Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'> & {
    initialFieldName?: FieldPath<Values>;
  };

/** A short form in a sheet. It asks before discarding edits, and closes once submitted. */
export function FormSheet<Values extends FieldValues>({
  title,
  subtitle,
  onClose,
  children,
  initialFieldName,
  ...submitProps
}: FormSheetProps<Values>): ReactNode {
  const confirmDiscardEdits = useConfirmDiscardEdits();
  const { isDirty } = useFormState({ control: submitProps.form.control });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscardEdits())) onClose();
  }

  function focusInitialField(): void {
    if (initialFieldName)
      setTimeout(() => submitProps.form.setFocus(initialFieldName), FOCUS_DELAY_MS);
  }

  return (
    <Sheet
      onShow={focusInitialField}
      title={title}
      subtitle={subtitle}
      onClose={() => void requestClose()}
      footer={<SubmitButton {...submitProps} onSubmitted={onClose} />}
    >
      {children}
    </Sheet>
  );
}
