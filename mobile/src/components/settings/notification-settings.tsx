import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountQuery, useUpdateAccount } from '@/api/account';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextButton } from '@/components/ui/text-button';
import { useErrorMessage, useShowError } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-member-session';
import { useNotificationPermission } from '@/hooks/use-notification-permission';

function EmailSetting(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: account, error, refetch } = useAccountQuery();
  const updateAccount = useUpdateAccount();
  const getErrorMessage = useErrorMessage();
  const showError = useShowError();
  const title = t('settings.notifications.emails');

  if (account === undefined) {
    return (
      <ListRow
        title={title}
        subtitle={error ? getErrorMessage(error) : t('common.loading')}
        trailing={error && <TextButton label={t('common.retry')} onPress={() => void refetch()} />}
      />
    );
  }
  const pendingValue = updateAccount.isPending
    ? updateAccount.variables.sessionEmailsEnabled
    : undefined;
  return (
    <SwitchRow
      title={title}
      subtitle={isOffline ? t('common.needsSignal') : t('settings.notifications.emailsHint')}
      value={pendingValue ?? account.sessionEmailsEnabled}
      disabled={isOffline}
      onChange={(sessionEmailsEnabled) =>
        updateAccount.mutate({ sessionEmailsEnabled }, { onError: showError })
      }
    />
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = useNotificationPermission();
  const showError = useShowError();
  return (
    <>
      <SectionHeader title={t('settings.notifications.title')} />
      <ListCard>
        <EmailSetting />
        <ListRow
          title={t('settings.notifications.phone')}
          subtitle={t('settings.notifications.phoneHint')}
          trailing={
            status === 'granted' ? (
              <Chip label={t('settings.notifications.on')} tone="success" />
            ) : (
              <Button
                label={t('settings.notifications.turnOn')}
                tone="success"
                isSmall
                onPress={() => void requestPermission().catch(showError)}
              />
            )
          }
        />
      </ListCard>
    </>
  );
}
