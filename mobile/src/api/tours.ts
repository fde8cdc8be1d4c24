import type { NewTour, ReceiptReview, TourChanges } from './schema';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useCreateTour(): ApiMutation<NewTour> {
  return useApiMutation((client, body: NewTour) => client.POST('/tours', { body }));
}

export function useUpdateTour(tourId: string): ApiMutation<TourChanges> {
  return useApiMutation((client, body: TourChanges) =>
    client.PATCH('/tours/{tour_id}', { params: { path: { tour_id: tourId } }, body }),
  );
}

export function useDeleteTour(): ApiMutation<string> {
  return useApiMutation((client, tourId: string) =>
    client.DELETE('/tours/{tour_id}', { params: { path: { tour_id: tourId } } }),
  );
}

export function useReviewReceipt(receiptId: string): ApiMutation<ReceiptReview> {
  return useApiMutation((client, body: ReceiptReview) =>
    client.POST('/receipts/{receipt_id}/review', {
      params: { path: { receipt_id: receiptId } },
      body,
    }),
  );
}
