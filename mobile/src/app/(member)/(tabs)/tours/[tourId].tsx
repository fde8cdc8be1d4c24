import type { ReactNode } from 'react';

import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { TourDetail } from '@/components/tours/tour-detail';
import { useRouteTour } from '@/hooks/use-route-entities';

export default function TourRoute(): ReactNode {
  const tour = useRouteTour();
  return tour ? <TourDetail key={tour.id} tour={tour} /> : <UnavailableScreen reason="notFound" />;
}
