import type { Mutation } from '@/api/schema';

import { useShowError } from './use-error-message';
import { useMemberSession } from './use-member-session';

/** Returns a function that queues mutations. If they cannot be stored, it says so and resolves to false. */
export function useSubmitMutations(): (...mutations: Mutation[]) => Promise<boolean> {
  const memberSession = useMemberSession();
  const showError = useShowError();
  return async (...mutations) => {
    try {
      await memberSession.submitMutations(mutations);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
