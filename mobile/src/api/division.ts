import type { DivisionChanges } from './schema';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useUpdateDivision(): ApiMutation<DivisionChanges> {
  return useApiMutation((client, body: DivisionChanges) => client.PATCH('/division', { body }));
}
