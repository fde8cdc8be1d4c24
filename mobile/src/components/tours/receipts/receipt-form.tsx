import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { FileSourcePicker, type PickedFile } from '@/components/files/file-source-picker';
import { FormBody } from '@/components/forms/form-body';
import { AmountField } from '@/components/forms/typed-fields';
import type { TravelerProps } from '@/components/tours/traveler-props';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { TitleBlock } from '@/components/ui/title-block';
import { useFormatter } from '@/hooks/use-formatter';
import { useMemberSession } from '@/hooks/use-member-session';
import { requireAmount } from '@/lib/money';

interface ReceiptValues {
  amount: string;
  file: PickedFile | null;
}

export function ReceiptForm({ tour, player }: TravelerProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const memberSession = useMemberSession();
  const form = useForm<ReceiptValues>({ defaultValues: { amount: '', file: null } });
  const {
    field: { value: file, onChange: setFile },
    fieldState,
  } = useController({ control: form.control, name: 'file', rules: { required: true } });

  async function sendReceipt(values: ReceiptValues): Promise<void> {
    if (values.file === null) return;
    const receipt = {
      id: memberSession.services.generateUuid(),
      tourId: tour.id,
      playerId: player.id,
      amount: requireAmount(values.amount, locale),
    };
    await memberSession.submitUpload({ kind: 'create_receipt', ...receipt }, values.file.uri);
  }

  return (
    <FormBody form={form} submitLabel={t('tours.receipts.submit')} onSubmit={sendReceipt}>
      <Card>
        <TitleBlock
          title={player.name}
          subtitle={tour.name}
          leading={<Avatar name={player.name} />}
        />
        <AmountField
          form={form}
          name="amount"
          label={t('tours.receipts.amount')}
          currency={tour.currency}
          returnKeyType="done"
        />
      </Card>
      <SectionHeader title={t('tours.receipts.receipt')} />
      {fieldState.invalid && <Notice tone="danger" title={t('tours.receipts.fileRequired')} />}
      {file === null ? (
        <FileSourcePicker onPicked={setFile} />
      ) : (
        <Card>
          {file.type === 'pdf' ? (
            <Notice tone="success" icon="document-text" title={t('tours.files.pdf')} />
          ) : (
            <Image
              accessible
              aria-label={t('tours.receipts.receipt')}
              source={{ uri: file.uri }}
              resizeMode="contain"
              style={styles.preview}
            />
          )}
          <Button
            label={t('tours.files.chooseAnother')}
            tone="secondary"
            isSmall
            onPress={() => setFile(null)}
          />
        </Card>
      )}
    </FormBody>
  );
}

const styles = StyleSheet.create({
  preview: { height: 220 },
});
