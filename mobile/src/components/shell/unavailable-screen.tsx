import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { MessageScreen } from './message-screen';

const ICON_BY_REASON = { denied: 'lock-closed-outline', notFound: 'flag-outline' } as const;

export function UnavailableScreen({ reason }: { reason: keyof typeof ICON_BY_REASON }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <MessageScreen
      icon={ICON_BY_REASON[reason]}
      title={t(`errors.${reason}.title`)}
      message={t(`errors.${reason}.message`)}
    >
      {router.canGoBack() ? (
        <Button label={t('common.goBack')} onPress={() => router.back()} />
      ) : (
        <Button label={t('common.goHome')} onPress={() => router.replace('/')} />
      )}
    </MessageScreen>
  );
}
