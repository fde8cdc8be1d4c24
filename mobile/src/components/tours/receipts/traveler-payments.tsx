import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadRow } from '@/components/files/upload-row';
import type { TravelerProps } from '@/components/tours/traveler-props';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { Caption } from '@/components/ui/text';
import { useRole } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { isManager } from '@/lib/roles';
import { joinDetails } from '@/lib/text';
import { sumReceipts } from '@/lib/tours';
import type { UploadEntry } from '@/sync/state';

import { CashPaymentSheet } from './cash-payment-sheet';
import { ReceiptItem } from './receipt-item';

export function TravelerPayments({
  tour,
  player,
  uploads,
}: TravelerProps & { uploads: readonly UploadEntry[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const role = useRole();
  const { formatMoney } = useFormatter();
  const [isCashOpen, setIsCashOpen] = useState(false);
  const receipts = tour.receipts.filter((receipt) => receipt.playerId === player.id);
  const approvedAmount = formatMoney(sumReceipts(receipts, 'approved'), tour.currency);
  return (
    <>
      <SectionHeader
        title={t('tours.receipts.payments')}
        accessory={<Caption>{t('tours.approvedAmount', { amount: approvedAmount })}</Caption>}
      />
      {receipts.map((receipt) => (
        <ReceiptItem key={receipt.id} tour={tour} receipt={receipt} />
      ))}
      {uploads.map(
        (upload) =>
          upload.payload.kind === 'create_receipt' && (
            <UploadRow
              key={upload.id}
              upload={upload}
              title={joinDetails(
                t('tours.receipts.receipt'),
                formatMoney(upload.payload.amount, tour.currency),
              )}
            />
          ),
      )}
      <Button
        label={t('tours.receipts.send')}
        aria-label={`${t('tours.receipts.send')}: ${player.name}`}
        icon="camera-outline"
        tone="success"
        onPress={() => router.push(`/tours/${tour.id}/travelers/${player.id}/receipt`)}
      />
      {isManager(role) && (
        <Button
          label={t('tours.receipts.recordCash')}
          icon="cash-outline"
          tone="secondary"
          onPress={() => setIsCashOpen(true)}
        />
      )}
      {isCashOpen && (
        <CashPaymentSheet tour={tour} player={player} onClose={() => setIsCashOpen(false)} />
      )}
    </>
  );
}
