import { useTranslation } from 'react-i18next';

import type { SignInResponse } from '@/api/schema';

import { useConfirm } from './use-confirm';
import { useRuntime } from './use-runtime';

/** Returns a function that sends what it can, then asks before the remainder is discarded. */
export function useConfirmDiscardUnsent(): () => Promise<boolean> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirmAction = useConfirm();
  return async () => {
    if ((await runtime.countUnsentChanges()) > 0)
      await runtime.store.getState().memberSession?.flushQueues();
    const count = await runtime.countUnsentChanges();
    if (count === 0) return true;
    return confirmAction({
      title: t('auth.unsent.title', { count }),
      message: t('auth.unsent.message', { count }),
      confirmLabel: t('common.discard'),
    });
  };
}

/** Returns a function that signs in, or resolves to false to keep another member's unsent changes. */
export function useCompleteSignIn(): (credentials: SignInResponse) => Promise<boolean> {
  const runtime = useRuntime();
  const confirmDiscardUnsent = useConfirmDiscardUnsent();
  return async (credentials) => {
    const isSameMember = runtime.store.getState().ownerMemberId === credentials.memberId;
    if (!isSameMember && !(await confirmDiscardUnsent())) return false;
    await runtime.signIn(credentials);
    return true;
  };
}
