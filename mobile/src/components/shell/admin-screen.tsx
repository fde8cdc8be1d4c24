import type { ComponentProps, ReactNode } from 'react';

import { isAdmin } from '@/lib/roles';

import { RoleGate } from './role-gate';
import { DetailScreen } from './screens';

export function AdminScreen(props: ComponentProps<typeof DetailScreen>): ReactNode {
  return (
    <RoleGate isAllowed={isAdmin}>
      <DetailScreen {...props} />
    </RoleGate>
  );
}
