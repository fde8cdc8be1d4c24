import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberList } from '@/components/members/member-list';
import { AdminScreen } from '@/components/shell/admin-screen';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';

export default function MembersRoute(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <AdminScreen title={t('members.title')}>
      <MemberList />
      <Footer>
        <Button
          label={t('members.invitePeople')}
          icon="person-add-outline"
          onPress={() => router.push('/members/invite')}
        />
      </Footer>
    </AdminScreen>
  );
}
