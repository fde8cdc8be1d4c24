import { MutationCache, QueryClient } from '@tanstack/react-query';

/** Creates one member's query client. `syncNow` runs after each online write. */
export function createQueryClient(syncNow: () => Promise<void>): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // The system's connectivity is only a hint, so requests are always attempted.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess: () => Promise.all([syncNow(), queryClient.invalidateQueries()]),
      onError: () => void syncNow(),
    }),
  });
  return queryClient;
}
