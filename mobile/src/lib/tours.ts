import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { Player, Receipt, ReceiptStatus, Tour, TravelDocument } from '@/api/schema';

import { groupBy, sortBy } from './collections';
import { convertToAmount, convertToCents, sumAmounts } from './money';
import { groupByResponse } from './responses';

export interface TourProgress {
  pendingAmount: string;
  remainingAmount: string;
  raisedFraction: number;
  pendingFraction: number;
}

/** Returns local midnight. `new Date` would read the date as UTC and shift it in the Americas. */
export function getDepartureDate(tour: Tour): Date {
  return parseISO(tour.departDate);
}

/** Returns the upcoming tours, soonest first, and the past ones, latest first. */
export function groupByDeparture(
  tours: readonly Tour[],
  nowMs: number,
): Record<'upcoming' | 'past', Tour[]> {
  const orderedTours = sortBy(tours, (tour) => getDepartureDate(tour).getTime());
  const hasDeparted = (tour: Tour): boolean => getDepartureDate(tour) < startOfDay(nowMs);
  return {
    upcoming: orderedTours.filter((tour) => !hasDeparted(tour)),
    past: orderedTours.filter(hasDeparted).reverse(),
  };
}

export function filterReceipts(receipts: readonly Receipt[], status: ReceiptStatus): Receipt[] {
  return receipts.filter((receipt) => receipt.status === status);
}

export function sumReceipts(receipts: readonly Receipt[], status: ReceiptStatus): string {
  return sumAmounts(filterReceipts(receipts, status).map((receipt) => receipt.amount));
}

export function getTourProgress(tour: Tour): TourProgress {
  const targetCents = convertToCents(tour.targetAmount);
  const raisedCents = convertToCents(tour.raisedAmount);
  const pendingAmount = sumReceipts(tour.receipts, 'pending');
  return {
    pendingAmount,
    remainingAmount: convertToAmount(Math.max(0, targetCents - raisedCents)),
    raisedFraction: raisedCents / targetCents,
    pendingFraction: convertToCents(pendingAmount) / targetCents,
  };
}

export function listTravelers(tour: Tour, players: readonly Player[]): Player[] {
  return groupByResponse(players, tour.responses).yes;
}

export function findDocument(
  tour: Tour,
  playerId: string,
  kind: string,
): TravelDocument | undefined {
  return tour.documents.find(
    (document) => document.playerId === playerId && document.kind === kind,
  );
}

export function listMissingDocumentKinds(tour: Tour, playerId: string): string[] {
  return tour.documentKinds.filter((kind) => findDocument(tour, playerId, kind) === undefined);
}

/** Returns whether the last receipt that `memberId` sent for any one player was rejected. */
export function hasUnreplacedRejection(receipts: readonly Receipt[], memberId: string): boolean {
  const ownReceipts = receipts.filter((receipt) => receipt.uploadedBy === memberId);
  return [...groupBy(ownReceipts, (receipt) => receipt.playerId).values()].some(
    (playerReceipts) => playerReceipts.at(-1)?.status === 'rejected',
  );
}
