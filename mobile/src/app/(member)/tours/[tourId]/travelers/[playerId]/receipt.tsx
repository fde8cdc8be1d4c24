import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/shell/screens';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { ReceiptForm } from '@/components/tours/receipts/receipt-form';
import { useRoutePlayer, useRouteTour } from '@/hooks/use-route-entities';

export default function NewReceiptRoute(): ReactNode {
  const { t } = useTranslation();
  const tour = useRouteTour();
  const player = useRoutePlayer();
  if (!tour || !player) return <UnavailableScreen reason="notFound" />;
  return (
    <DetailScreen title={t('tours.receipts.send')}>
      <ReceiptForm tour={tour} player={player} />
    </DetailScreen>
  );
}
