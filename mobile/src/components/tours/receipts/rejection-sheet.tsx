import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-sheet';
import { FormTextField } from '@/components/forms/form-text-field';

interface RejectionSheetProps {
  description: string;
  onReject: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function RejectionSheet({ description, onReject, onClose }: RejectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const title = t('tours.receipts.rejectReceipt');
  return (
    <FormSheet
      form={form}
      initialFieldName="reason"
      title={title}
      subtitle={description}
      submitLabel={title}
      submitTone="live"
      needsConnection
      onSubmit={({ reason }) => onReject(reason)}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="reason"
        label={t('common.reason')}
        hint={t('tours.receipts.reasonHint')}
        isRequired
        multiline
      />
    </FormSheet>
  );
}
