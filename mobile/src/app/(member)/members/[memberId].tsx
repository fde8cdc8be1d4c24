import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MemberScreen } from '@/components/members/member-screen';
import { RoleGate } from '@/components/shell/role-gate';
import { isAdmin } from '@/lib/roles';

export default function MemberRoute(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  return (
    <RoleGate isAllowed={isAdmin}>
      <MemberScreen memberId={memberId} />
    </RoleGate>
  );
}
