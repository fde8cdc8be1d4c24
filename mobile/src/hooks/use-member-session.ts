import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { MemberSession } from '@/sync/member-session';
import type { SyncState } from '@/sync/state';

export const MemberSessionContext = createContext<MemberSession | null>(null);

export function useMemberSession(): MemberSession {
  const memberSession = use(MemberSessionContext);
  if (memberSession === null)
    throw new Error('useMemberSession requires a MemberSessionContext provider');
  return memberSession;
}

/** `select` must return a stable value: wrap one that builds an array or object in `useShallow`. */
export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useMemberSession().store, select);
}

export function useIsOffline(): boolean {
  return useSyncState((state) => state.syncFailure === 'network');
}
