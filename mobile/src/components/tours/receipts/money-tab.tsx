import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player, Tour } from '@/api/schema';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useRoster } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { findById, groupBy } from '@/lib/collections';
import { convertToCents } from '@/lib/money';
import { sortByName } from '@/lib/names';
import { filterReceipts, listTravelers, sumReceipts } from '@/lib/tours';

import { RaisedCard } from './raised-card';
import { ReceiptItem } from './receipt-item';

export function MoneyTab({ tour }: { tour: Tour }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney } = useFormatter();
  const { players } = useRoster();
  const pendingReceipts = filterReceipts(tour.receipts, 'pending');
  const receiptsByPlayerId = groupBy(tour.receipts, (receipt) => receipt.playerId);
  const travelers = new Set(listTravelers(tour, players));
  // A player who paid and then withdrew stays listed, so that the totals add up.
  const payers = sortByName(
    players.filter((player) => travelers.has(player) || receiptsByPlayerId.has(player.id)),
  );

  function renderPayer(player: Player): ReactNode {
    const receipts = receiptsByPlayerId.get(player.id) ?? [];
    const pendingAmount = sumReceipts(receipts, 'pending');
    return (
      <ListRow
        title={player.name}
        subtitle={
          convertToCents(pendingAmount) > 0
            ? t('tours.money.awaiting', { amount: formatMoney(pendingAmount, tour.currency) })
            : null
        }
        trailing={
          <Text variant="title">
            {formatMoney(sumReceipts(receipts, 'approved'), tour.currency)}
          </Text>
        }
        onPress={() => router.push(`/tours/${tour.id}/travelers/${player.id}`)}
      />
    );
  }

  return (
    <GroupedList
      header={
        <>
          <RaisedCard tour={tour} />
          {pendingReceipts.length > 0 && (
            <SectionHeader title={t('tours.money.toReview')} count={pendingReceipts.length} />
          )}
          {pendingReceipts.map((receipt) => (
            <Card key={receipt.id}>
              <ReceiptItem
                tour={tour}
                receipt={receipt}
                playerName={findById(players, receipt.playerId)?.name}
              />
            </Card>
          ))}
        </>
      }
      sections={[
        {
          key: 'payers',
          header: <SectionHeader title={t('tours.money.perTraveler')} />,
          items: payers,
        },
      ]}
      renderItem={renderPayer}
      emptyState={
        <EmptyState
          icon="wallet-outline"
          title={t('tours.noTravelers.title')}
          message={t('tours.noTravelers.message')}
        />
      }
    />
  );
}
