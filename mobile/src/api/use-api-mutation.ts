import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from './api-context';
import type { ApiClient, ClientResult } from './client';

export type ApiMutation<Variables, Data = unknown> = UseMutationResult<Data, Error, Variables>;

/** An online write. After it succeeds, the query client syncs and refetches the active queries. */
export function useApiMutation<Variables, Data>(
  request: (client: ApiClient, variables: Variables) => Promise<ClientResult<Data>>,
): ApiMutation<Variables, Data> {
  const api = useApi();
  return useMutation({
    mutationFn: (variables: Variables) => api.sendRequest((client) => request(client, variables)),
  });
}
