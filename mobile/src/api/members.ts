import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './api-context';
import type { InvitationRequest, InvitationResult, MemberChanges, MemberDetail } from './schema';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const DELIVERY_POLL_INTERVAL_MS = 15_000;

/** Polls, because an invitation becomes undelivered or expired without a new revision. */
export function useMembersQuery(): UseQueryResult<MemberDetail[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['members'],
    queryFn: () => api.sendRequest((client) => client.GET('/members')),
    refetchInterval: DELIVERY_POLL_INTERVAL_MS,
  });
}

export function useInviteMembers(): ApiMutation<InvitationRequest, InvitationResult> {
  return useApiMutation((client, body: InvitationRequest) => client.POST('/members', { body }));
}

export function useSendInvitations(): ApiMutation<string[]> {
  return useApiMutation((client, memberIds: string[]) =>
    client.POST('/members/send-invitations', { body: { memberIds } }),
  );
}

export function useUpdateMember(memberId: string): ApiMutation<MemberChanges> {
  return useApiMutation((client, body: MemberChanges) =>
    client.PATCH('/members/{member_id}', { params: { path: { member_id: memberId } }, body }),
  );
}

export function useRevokeMember(): ApiMutation<string> {
  return useApiMutation((client, memberId: string) =>
    client.POST('/members/{member_id}/revoke', { params: { path: { member_id: memberId } } }),
  );
}
