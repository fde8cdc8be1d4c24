import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeList } from '@/components/changes/change-list';
import { DetailScreen } from '@/components/shell/screens';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

export default function ChangesRoute(): ReactNode {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh();
  return (
    <DetailScreen title={t('changes.title')} hasSyncBanner={false}>
      <ChangeList />
      <Footer>
        <Button
          label={t('changes.sendNow')}
          icon="sync"
          tone="secondary"
          isLoading={refreshing}
          onPress={onRefresh}
        />
      </Footer>
    </DetailScreen>
  );
}
