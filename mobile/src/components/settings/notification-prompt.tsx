import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useShowError } from '@/hooks/use-error-message';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';

/** Explains what a notification is for before the system asks for permission. */
export function NotificationPrompt({ purpose }: { purpose: 'sessions' | 'blocks' }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isDismissed = useRuntimeState((state) => state.preferences.hasDismissedNotificationPrompt);
  const { status, requestPermission } = useNotificationPermission();
  const showError = useShowError();
  if (isDismissed || status !== 'undetermined') return null;
  return (
    <Card>
      <Row>
        <Avatar icon="notifications-outline" tone="success" />
        <Text variant="bodyMedium">{t(`settings.notifications.prompts.${purpose}`)}</Text>
      </Row>
      <Row>
        <Button
          label={t('common.notNow')}
          tone="secondary"
          fillsRow
          onPress={() =>
            void runtime
              .updatePreferences({ hasDismissedNotificationPrompt: true })
              .catch(showError)
          }
        />
        <Button
          label={t('settings.notifications.turnOn')}
          tone="success"
          fillsRow
          onPress={() => void requestPermission().catch(showError)}
        />
      </Row>
    </Card>
  );
}
