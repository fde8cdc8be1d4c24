import type { ReactNode } from 'react';

import type { Role } from '@/api/schema';
import { useRole } from '@/hooks/use-division-data';

import { UnavailableScreen } from './unavailable-screen';

export function RoleGate({
  isAllowed,
  children,
}: {
  isAllowed: (role: Role) => boolean;
  children: ReactNode;
}): ReactNode {
  return isAllowed(useRole()) ? children : <UnavailableScreen reason="denied" />;
}
