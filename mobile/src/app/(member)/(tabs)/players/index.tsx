import type { ReactNode } from 'react';

import { PlayerList } from '@/components/players/player-list';
import { RoleGate } from '@/components/shell/role-gate';
import { TabScreen } from '@/components/shell/screens';
import { isStaff } from '@/lib/roles';

export default function PlayersRoute(): ReactNode {
  return (
    <RoleGate isAllowed={isStaff}>
      <TabScreen>
        <PlayerList />
      </TabScreen>
    </RoleGate>
  );
}
