import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './api-context';
import type { Account, AccountChanges, PasswordChange } from './schema';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useAccountQuery(): UseQueryResult<Account> {
  const api = useApi();
  return useQuery({
    queryKey: ['account'],
    queryFn: () => api.sendRequest((client) => client.GET('/account')),
  });
}

export function useUpdateAccount(): ApiMutation<AccountChanges> {
  return useApiMutation((client, body: AccountChanges) => client.PATCH('/account', { body }));
}

export function useChangePassword(): ApiMutation<PasswordChange> {
  return useApiMutation((client, body: PasswordChange) => client.POST('/auth/password', { body }));
}
