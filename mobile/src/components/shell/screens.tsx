import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/changes/sync-banner';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/hooks/use-go-back';

import { DivisionChip } from './division-chip';
import { HEADER_ICON_SIZE, HeaderBar } from './header-bar';
import { ScreenFrame } from './screen-frame';

/** The first screen of a tab. */
export function TabScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScreenFrame isAboveTabBar>
      <HeaderBar
        leading={<DivisionChip />}
        trailing={
          <IconButton
            label={t('settings.title')}
            icon="person-circle-outline"
            iconSize={HEADER_ICON_SIZE}
            onPress={() => router.push('/settings')}
          />
        }
      />
      <SyncBanner />
      {children}
    </ScreenFrame>
  );
}

interface DetailScreenProps {
  title: string;
  action?: ReactNode;
  isAboveTabBar?: boolean;
  hasSyncBanner?: boolean;
  children: ReactNode;
}

/** A screen with a back button. */
export function DetailScreen({
  title,
  action,
  isAboveTabBar,
  hasSyncBanner = true,
  children,
}: DetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ScreenFrame isAboveTabBar={isAboveTabBar}>
      <HeaderBar
        title={title}
        leading={
          <IconButton
            label={t('common.back')}
            icon="chevron-back-circle-outline"
            iconSize={HEADER_ICON_SIZE}
            onPress={goBack}
          />
        }
        trailing={action}
      />
      {hasSyncBanner && <SyncBanner />}
      {children}
    </ScreenFrame>
  );
}

export function MenuButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('common.moreActions')}
      icon="ellipsis-horizontal-circle-outline"
      iconSize={HEADER_ICON_SIZE}
      onPress={onPress}
    />
  );
}
