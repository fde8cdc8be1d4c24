import type { Mutation, Receipt, Tour } from '@/api/schema';
import { findById, removeById } from '@/lib/collections';
import { sumAmounts } from '@/lib/money';
import { findDocument, listTravelers } from '@/lib/tours';
import type { DivisionData } from '@/sync/state';

import { type Author, upsertUnlessSuperseded } from './shared';

type TourMutation = Extract<Mutation, { tourId: string }>;

export function reduceTour(tour: Tour, mutation: TourMutation, author: Author): Tour {
  const origin = { uploadedBy: author.memberId, createdAt: author.at };
  switch (mutation.kind) {
    case 'set_tour_response': {
      const { playerId, answer, at } = mutation;
      return {
        ...tour,
        responses: upsertUnlessSuperseded(tour.responses, { playerId, answer, at }),
      };
    }
    case 'create_receipt': {
      const { id, playerId, amount, fileKey } = mutation;
      const receipt: Receipt = {
        ...origin,
        id,
        playerId,
        amount,
        fileKey,
        status: 'pending',
        reason: null,
      };
      return { ...tour, receipts: [...tour.receipts, receipt] };
    }
    case 'record_cash_payment': {
      const { id, playerId, amount } = mutation;
      const receipt: Receipt = {
        ...origin,
        id,
        playerId,
        amount,
        fileKey: null,
        status: 'approved',
        reason: null,
      };
      return {
        ...tour,
        receipts: [...tour.receipts, receipt],
        raisedAmount: sumAmounts([tour.raisedAmount, amount]),
      };
    }
    case 'withdraw_receipt':
      return { ...tour, receipts: removeById(tour.receipts, mutation.receiptId) };
    case 'set_travel_document': {
      const { id, playerId, documentKind: kind, fileKey } = mutation;
      const replacedDocument = findDocument(tour, playerId, kind);
      const otherDocuments = tour.documents.filter((document) => document !== replacedDocument);
      return {
        ...tour,
        documents: [...otherDocuments, { ...origin, id, playerId, kind, fileKey }],
      };
    }
  }
}

/** Adjusts each `travelerCount` by the visible change, since a family sees only its own answers. */
export function recountTravelers(before: DivisionData, after: DivisionData): DivisionData {
  const tours = after.tours.map((tour) => {
    const countBefore = listTravelers(
      findById(before.tours, tour.id) ?? tour,
      before.roster.players,
    ).length;
    const difference = listTravelers(tour, after.roster.players).length - countBefore;
    return difference === 0 ? tour : { ...tour, travelerCount: tour.travelerCount + difference };
  });
  return { ...after, tours };
}
