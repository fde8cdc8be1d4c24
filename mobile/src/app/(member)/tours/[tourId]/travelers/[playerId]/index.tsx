import type { ReactNode } from 'react';

import { DetailScreen } from '@/components/shell/screens';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { TravelerCard } from '@/components/tours/traveler-card';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { useRoutePlayer, useRouteTour } from '@/hooks/use-route-entities';

export default function TravelerRoute(): ReactNode {
  const tour = useRouteTour();
  const player = useRoutePlayer();
  if (!tour || !player) return <UnavailableScreen reason="notFound" />;
  return (
    <DetailScreen title={tour.name}>
      <RefreshableContent>
        <TravelerCard tour={tour} player={player} />
      </RefreshableContent>
    </DetailScreen>
  );
}
