import type { Player, Tour } from '@/api/schema';

export interface TravelerProps {
  tour: Tour;
  player: Player;
}
