import type { ReactNode } from 'react';

import { PlayerDetail } from '@/components/players/player-detail';
import { RoleGate } from '@/components/shell/role-gate';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { useRoutePlayer } from '@/hooks/use-route-entities';
import { isStaff } from '@/lib/roles';

export default function PlayerRoute(): ReactNode {
  const player = useRoutePlayer();
  return (
    <RoleGate isAllowed={isStaff}>
      {player ? <PlayerDetail player={player} /> : <UnavailableScreen reason="notFound" />}
    </RoleGate>
  );
}
