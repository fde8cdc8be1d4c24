import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-sheet';
import { AmountField } from '@/components/forms/typed-fields';
import type { TravelerProps } from '@/components/tours/traveler-props';
import { useFormatter } from '@/hooks/use-formatter';
import { useMemberSession } from '@/hooks/use-member-session';
import { requireAmount } from '@/lib/money';

export function CashPaymentSheet({
  tour,
  player,
  onClose,
}: TravelerProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const memberSession = useMemberSession();
  const form = useForm({ defaultValues: { amount: '' } });

  function recordPayment(values: { amount: string }): Promise<void> {
    const payment = {
      id: memberSession.services.generateUuid(),
      tourId: tour.id,
      playerId: player.id,
      amount: requireAmount(values.amount, locale),
    };
    return memberSession.submitMutations([{ kind: 'record_cash_payment', ...payment }]);
  }

  return (
    <FormSheet
      form={form}
      initialFieldName="amount"
      title={t('tours.receipts.cashPayment')}
      subtitle={player.name}
      submitLabel={t('tours.receipts.recordPayment')}
      onSubmit={recordPayment}
      onClose={onClose}
    >
      <AmountField
        form={form}
        name="amount"
        label={t('tours.receipts.amount')}
        currency={tour.currency}
      />
    </FormSheet>
  );
}
