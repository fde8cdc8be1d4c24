import { useLocalSearchParams } from 'expo-router';

import type { Player, Tour } from '@/api/schema';
import { findById } from '@/lib/collections';

import { useDivisionData } from './use-division-data';

export function useRoutePlayer(): Player | undefined {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  return useDivisionData((data) => findById(data.roster.players, playerId));
}

export function useRouteTour(): Tour | undefined {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  return useDivisionData((data) => findById(data.tours, tourId));
}
