import { useTranslation } from 'react-i18next';

import { createTimestamp } from '@/sync/clock';

import { useConfirm } from './use-confirm';
import { useMemberSession } from './use-member-session';
import { useSubmitMutations } from './use-submit-mutations';

/** Returns a function that asks for confirmation and then ends the session. */
export function useEndSession(sessionId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { store } = useMemberSession();
  const confirmAction = useConfirm();
  const submitMutations = useSubmitMutations();
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('sessions.end.title'),
      message: t('sessions.end.message'),
      confirmLabel: t('sessions.end.action'),
    });
    if (isConfirmed)
      await submitMutations({
        kind: 'end_training_session',
        sessionId,
        at: createTimestamp(store),
      });
  };
}
