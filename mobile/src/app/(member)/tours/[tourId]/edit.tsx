import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminScreen } from '@/components/shell/admin-screen';
import { TourForm } from '@/components/tours/tour-form';
import { useRouteTour } from '@/hooks/use-route-entities';

export default function EditTourRoute(): ReactNode {
  const { t } = useTranslation();
  const tour = useRouteTour();
  return (
    <AdminScreen title={t('tours.editTour')} isNotFound={tour === undefined}>
      <TourForm tour={tour} />
    </AdminScreen>
  );
}
