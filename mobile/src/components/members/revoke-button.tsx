import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRevokeMember } from '@/api/members';
import type { MemberDetail } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { useConfirm } from '@/hooks/use-confirm';
import { useShowError } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-member-session';
import { getMemberName } from '@/lib/roster';

export function RevokeButton({ member }: { member: MemberDetail }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const confirmAction = useConfirm();
  const revokeMember = useRevokeMember();
  const showError = useShowError();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('members.revoke.title', { name: getMemberName(member) }),
      message: t('members.revoke.message'),
      confirmLabel: t('members.revoke.action'),
    });
    if (isConfirmed) revokeMember.mutate(member.id, { onError: showError });
  }

  return (
    <Button
      label={t('members.revoke.action')}
      icon="ban"
      tone="danger"
      isLoading={revokeMember.isPending}
      disabled={isOffline}
      onPress={() => void confirmRevocation()}
    />
  );
}
