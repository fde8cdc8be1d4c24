import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/auth/sign-out-button';
import { NotificationSettings } from '@/components/settings/notification-settings';
import { PreferenceSettings } from '@/components/settings/preference-settings';
import { DetailScreen } from '@/components/shell/screens';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ListCard } from '@/components/ui/list-card';
import { MenuRow } from '@/components/ui/menu-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeader } from '@/components/ui/section-header';
import { TitleBlock } from '@/components/ui/title-block';
import { useMemberId, useRole, useRoster } from '@/hooks/use-division-data';
import { useMemberName } from '@/hooks/use-member-name';
import { isAdmin } from '@/lib/roles';
import { joinDetails } from '@/lib/text';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const role = useRole();
  const { division } = useRoster();
  const getName = useMemberName();
  const name = getName(useMemberId());
  return (
    <DetailScreen title={t('settings.title')}>
      <ScrollContent>
        <Card>
          <TitleBlock
            title={name}
            subtitle={joinDetails(t(`common.roles.${role}`), division.name)}
            leading={<Avatar name={name} tone="success" size={60} />}
          />
        </Card>
        {isAdmin(role) && (
          <>
            <SectionHeader title={t('settings.division.section')} />
            <ListCard>
              <MenuRow
                icon="people-outline"
                title={t('members.title')}
                subtitle={t('settings.membersHint')}
                onPress={() => router.push('/members')}
              />
              <MenuRow
                icon="options-outline"
                title={t('settings.division.title')}
                subtitle={t('settings.division.hint')}
                onPress={() => router.push('/settings/division')}
              />
            </ListCard>
          </>
        )}
        <PreferenceSettings />
        <NotificationSettings />
        <SectionHeader title={t('settings.account')} />
        <ListCard>
          <MenuRow
            icon="person-outline"
            title={t('settings.profile.title')}
            onPress={() => router.push('/settings/profile')}
          />
          <MenuRow
            icon="key-outline"
            title={t('settings.password.title')}
            onPress={() => router.push('/settings/password')}
          />
          <MenuRow icon="sync" title={t('changes.title')} onPress={() => router.push('/changes')} />
        </ListCard>
        <SignOutButton />
        <ListCard>
          <MenuRow
            icon="ban"
            title={t('settings.deactivate.title')}
            isDestructive
            onPress={() => router.push('/settings/deactivate')}
          />
        </ListCard>
      </ScrollContent>
    </DetailScreen>
  );
}
