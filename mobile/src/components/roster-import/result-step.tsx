import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/schema';
import { SendInvitationsButton } from '@/components/members/send-invitations-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Caption } from '@/components/ui/text';
import { useGoBack } from '@/hooks/use-go-back';

export function ResultStep({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const counts = {
    created: result.createdPlayerCount,
    changed: result.changedPlayerCount,
    skipped: result.skippedRowCount,
  };
  return (
    <ScrollContent>
      <EmptyState
        icon="checkmark-done"
        title={t('rosterImport.result.title')}
        message={t('rosterImport.result.summary', counts)}
      >
        {result.unsentMemberIds.length > 0 ? (
          <>
            <SendInvitationsButton memberIds={result.unsentMemberIds} onSent={goBack} />
            <Button label={t('common.notNow')} tone="secondary" onPress={goBack} />
            <Caption isCentered>{t('rosterImport.result.inviteLater')}</Caption>
          </>
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )}
      </EmptyState>
    </ScrollContent>
  );
}
