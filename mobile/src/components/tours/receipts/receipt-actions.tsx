import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Receipt, Tour } from '@/api/schema';
import { useReviewReceipt } from '@/api/tours';
import { OfflineHint } from '@/components/forms/submit-button';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { TextButton } from '@/components/ui/text-button';
import { useConfirm } from '@/hooks/use-confirm';
import { useMemberId, useRole } from '@/hooks/use-division-data';
import { useShowError } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-member-session';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { useShowToast } from '@/hooks/use-toast';
import { isManager } from '@/lib/roles';
import { joinDetails } from '@/lib/text';

import { RejectionSheet } from './rejection-sheet';

interface ReceiptActionsProps {
  tour: Tour;
  receipt: Receipt;
  description: string;
}

function ReviewButtons({ tour, receipt, description }: ReceiptActionsProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const reviewReceipt = useReviewReceipt(receipt.id);
  const showToast = useShowToast();
  const showError = useShowError();
  const [isRejecting, setIsRejecting] = useState(false);
  const reopenReview = (): void =>
    void reviewReceipt.mutateAsync({ status: 'pending' }).catch(showError);

  async function approveReceipt(): Promise<void> {
    await reviewReceipt.mutateAsync({ status: 'approved' });
    showToast({
      message: joinDetails(t('tours.receipts.statuses.approved'), description),
      action: { label: t('common.undo'), onPress: reopenReview },
    });
  }

  return (
    <>
      {receipt.status === 'pending' ? (
        <Row>
          <Button
            label={t('tours.receipts.reject')}
            tone="secondary"
            fillsRow
            disabled={isOffline}
            onPress={() => setIsRejecting(true)}
          />
          <Button
            label={t('tours.receipts.approve')}
            fillsRow
            isLoading={reviewReceipt.isPending && !isRejecting}
            disabled={isOffline}
            doubleTapKey={tour.raisedAmount}
            onPress={() => void approveReceipt().catch(showError)}
          />
        </Row>
      ) : (
        <TextButton
          label={t('tours.receipts.reopen')}
          icon="refresh"
          disabled={isOffline || reviewReceipt.isPending}
          onPress={reopenReview}
        />
      )}
      <OfflineHint />
      {isRejecting && (
        <RejectionSheet
          description={description}
          onReject={(reason) => reviewReceipt.mutateAsync({ status: 'rejected', reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}

function WithdrawButton({ tour, receipt }: ReceiptActionsProps): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const submitMutations = useSubmitMutations();

  async function withdrawReceipt(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('tours.receipts.withdrawTitle'),
      message: t('tours.receipts.withdrawMessage'),
      confirmLabel: t('tours.receipts.withdraw'),
    });
    if (isConfirmed)
      await submitMutations({ kind: 'withdraw_receipt', tourId: tour.id, receiptId: receipt.id });
  }

  return (
    <TextButton
      label={t('tours.receipts.withdraw')}
      icon="arrow-undo-outline"
      color="danger"
      onPress={() => void withdrawReceipt()}
    />
  );
}

export function ReceiptActions(props: ReceiptActionsProps): ReactNode {
  const role = useRole();
  const memberId = useMemberId();
  const { status, uploadedBy } = props.receipt;
  return (
    <>
      {isManager(role) && <ReviewButtons {...props} />}
      {status === 'pending' && uploadedBy === memberId && <WithdrawButton {...props} />}
    </>
  );
}
