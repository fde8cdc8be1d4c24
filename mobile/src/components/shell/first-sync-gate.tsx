import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/auth/sign-out-button';
import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton } from '@/components/ui/skeleton';
import { useSyncState } from '@/hooks/use-member-session';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { HeaderBar } from './header-bar';
import { MessageScreen } from './message-screen';
import { ScreenFrame } from './screen-frame';

/** Renders `children` once the phone has data, so that no screen shows a false zero. */
export function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasData = useSyncState((state) => state.view !== null);
  const syncFailure = useSyncState((state) => state.syncFailure);
  const { refreshing, onRefresh } = usePullToRefresh();

  if (hasData) return children;
  if (syncFailure === null) {
    return (
      <ScreenFrame>
        <HeaderBar />
        <ScrollContent>
          <Skeleton cardHeight={274} rowCount={3} />
        </ScrollContent>
      </ScreenFrame>
    );
  }
  return (
    <MessageScreen
      icon="cloud-offline-outline"
      title={t('errors.loadTitle')}
      message={t(`errors.${syncFailure}`)}
    >
      <Button label={t('common.retry')} icon="refresh" isLoading={refreshing} onPress={onRefresh} />
      <SignOutButton />
    </MessageScreen>
  );
}
