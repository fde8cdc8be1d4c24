import type { ReactNode } from 'react';

import { isAdmin } from '@/lib/roles';

import { RoleGate } from './role-gate';
import { DetailScreen } from './screens';
import { UnavailableScreen } from './unavailable-screen';

interface AdminScreenProps {
  title: string;
  isNotFound?: boolean;
  children: ReactNode;
}

export function AdminScreen({ isNotFound = false, ...screenProps }: AdminScreenProps): ReactNode {
  return (
    <RoleGate isAllowed={isAdmin}>
      {isNotFound ? <UnavailableScreen reason="notFound" /> : <DetailScreen {...screenProps} />}
    </RoleGate>
  );
}
