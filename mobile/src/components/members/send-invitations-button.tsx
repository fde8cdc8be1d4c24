import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendInvitations } from '@/api/members';
import { OfflineHint } from '@/components/forms/submit-button';
import { Button } from '@/components/ui/button';
import type { Tone } from '@/constants/theme';
import { useShowError } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-member-session';
import { useShowToast } from '@/hooks/use-toast';

interface SendInvitationsButtonProps {
  memberIds: string[];
  label?: string;
  tone?: Tone;
  onSent?: () => void;
}

export function SendInvitationsButton({
  memberIds,
  label,
  tone,
  onSent,
}: SendInvitationsButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const sendInvitations = useSendInvitations();
  const showToast = useShowToast();
  const showError = useShowError();
  const count = memberIds.length;

  function reportSuccess(): void {
    showToast({ message: t('members.invitationsSent', { count }) });
    onSent?.();
  }

  return (
    <>
      <Button
        label={label ?? t('members.sendInvitations', { count })}
        icon="mail-outline"
        tone={tone}
        isLoading={sendInvitations.isPending}
        disabled={isOffline}
        onPress={() => void sendInvitations.mutateAsync(memberIds).then(reportSuccess, showError)}
      />
      <OfflineHint />
    </>
  );
}
