import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tour } from '@/api/schema';
import { Card } from '@/components/ui/card';
import { HeadlineFigure } from '@/components/ui/headline-figure';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { getTourProgress } from '@/lib/tours';

export function RaisedCard({ tour }: { tour: Tour }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { pendingAmount, remainingAmount, raisedFraction, pendingFraction } = getTourProgress(tour);
  const formatAmount = (amount: string): string => formatMoney(amount, tour.currency);
  return (
    <Card gap="sm">
      <HeadlineFigure
        title={t('tours.money.raised')}
        figure={formatAmount(tour.raisedAmount)}
        caption={t('tours.money.ofTarget', { amount: formatAmount(tour.targetAmount) })}
      />
      <ProgressBar
        segments={[
          { fraction: raisedFraction, color: 'primary' },
          { fraction: pendingFraction, color: 'pending' },
        ]}
      />
      <Row gap="xs" isSpread canWrap>
        <Caption>
          {raisedFraction >= 1
            ? t('tours.money.reached')
            : t('tours.money.toGo', { amount: formatAmount(remainingAmount) })}
        </Caption>
        {pendingFraction > 0 && (
          <Caption>{t('tours.money.awaiting', { amount: formatAmount(pendingAmount) })}</Caption>
        )}
      </Row>
    </Card>
  );
}
