import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeList } from '@/components/changes/change-list';
import { DetailScreen } from '@/components/shell/screens';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { useSyncState } from '@/hooks/use-member-session';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { isPending } from '@/sync/state';

export default function ChangesRoute(): ReactNode {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh();
  const hasPendingChange = useSyncState(({ outbox, uploads }) =>
    [...outbox, ...uploads].some(isPending),
  );
  return (
    <DetailScreen title={t('changes.title')} hasSyncBanner={false}>
      <ChangeList />
      <Footer>
        <Button
          label={hasPendingChange ? t('changes.sendNow') : t('changes.checkForUpdates')}
          icon="sync"
          tone="secondary"
          isLoading={refreshing}
          onPress={onRefresh}
        />
      </Footer>
    </DetailScreen>
  );
}
