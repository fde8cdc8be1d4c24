import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminScreen } from '@/components/shell/admin-screen';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { TourForm } from '@/components/tours/tour-form';
import { useRouteTour } from '@/hooks/use-route-entities';

export default function EditTourRoute(): ReactNode {
  const { t } = useTranslation();
  const tour = useRouteTour();
  if (tour === undefined) return <UnavailableScreen reason="notFound" />;
  return (
    <AdminScreen title={t('tours.editTour')}>
      <TourForm tour={tour} />
    </AdminScreen>
  );
}
