import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player, Tour } from '@/api/schema';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { LinkCard } from '@/components/ui/link-card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption, Text } from '@/components/ui/text';
import { useMemberId, useRole, useRoster } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { getFirstName } from '@/lib/names';
import { groupByResponse } from '@/lib/responses';
import { isManager, isStaff } from '@/lib/roles';
import { listLinkedPlayers } from '@/lib/roster';
import { joinDetails } from '@/lib/text';
import {
  filterReceipts,
  getDepartureDate,
  getTourProgress,
  hasUnreplacedRejection,
  listMissingDocumentKinds,
  listTravelers,
  sumReceipts,
} from '@/lib/tours';

/** Names the first thing that the member still has to do for the tour. */
function TaskChip({
  tour,
  ownChildren,
}: {
  tour: Tour;
  ownChildren: readonly Player[];
}): ReactNode {
  const { t } = useTranslation();
  const reviewCount = isManager(useRole()) ? filterReceipts(tour.receipts, 'pending').length : 0;
  const memberId = useMemberId();
  const [missingKind] = listTravelers(tour, ownChildren).flatMap((child) =>
    listMissingDocumentKinds(tour, child.id),
  );
  const [unansweredChild] = groupByResponse(ownChildren, tour.responses).pending;
  if (reviewCount > 0)
    return <Chip label={t('tours.card.toReview', { count: reviewCount })} tone="warning" />;
  if (hasUnreplacedRejection(tour.receipts, memberId))
    return <Chip label={t('tours.card.receiptRejected')} tone="danger" />;
  if (unansweredChild !== undefined) {
    const name = getFirstName(unansweredChild.name);
    return <Chip label={t('tours.card.answerNeeded', { name })} tone="warning" />;
  }
  return (
    missingKind !== undefined && (
      <Chip label={t('tours.card.documentNeeded', { document: missingKind })} tone="warning" />
    )
  );
}

export function TourCard({ tour }: { tour: Tour }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const role = useRole();
  const { formatDayAndMonth, formatMoney } = useFormatter();
  const ownChildren = listLinkedPlayers(useRoster(), useMemberId());
  const travelerNames = listTravelers(tour, ownChildren).map((child) => getFirstName(child.name));
  const formatAmount = (amount: string): string => formatMoney(amount, tour.currency);

  const summary =
    isStaff(role) || travelerNames.length === 0
      ? joinDetails(
          t('tours.card.raised', {
            raised: formatAmount(tour.raisedAmount),
            target: formatAmount(tour.targetAmount),
          }),
          t('tours.travelerCount', { count: tour.travelerCount }),
        )
      : joinDetails(
          t('tours.card.childrenTraveling', {
            names: travelerNames.join(', '),
            count: travelerNames.length,
          }),
          t('tours.approvedAmount', {
            amount: formatAmount(sumReceipts(tour.receipts, 'approved')),
          }),
        );
  return (
    <LinkCard
      title={joinDetails(t('tours.title'), formatDayAndMonth(getDepartureDate(tour)))}
      onPress={() => router.navigate(`/tours/${tour.id}`, { withAnchor: true })}
    >
      <Row gap="xs" isSpread canWrap>
        <Text variant="title">{tour.name}</Text>
        <TaskChip tour={tour} ownChildren={ownChildren} />
      </Row>
      <ProgressBar
        segments={[{ fraction: getTourProgress(tour).raisedFraction, color: 'primary' }]}
      />
      <Caption>{summary}</Caption>
    </LinkCard>
  );
}
