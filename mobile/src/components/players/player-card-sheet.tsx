import type { ReactNode } from 'react';

import type { Player } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { Sheet } from '@/components/ui/sheet';
import { joinDetails } from '@/lib/text';

import { PlayerCard } from './player-card';

export function PlayerCardSheet({
  player,
  onClose,
}: {
  player: Player;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet
      title={player.name}
      subtitle={joinDetails(player.position, player.birthYear?.toString())}
      leading={<Avatar name={player.name} tone="success" />}
      onClose={onClose}
    >
      <PlayerCard playerId={player.id} />
    </Sheet>
  );
}
