import { discardEntries } from '@/sync/outbox';

import { useShowError } from './use-error-message';
import { useMemberSession } from './use-member-session';

export function useDiscardEntries(): (...ids: string[]) => void {
  const memberSession = useMemberSession();
  const showError = useShowError();
  return (...ids) => void discardEntries(memberSession, ids).catch(showError);
}
