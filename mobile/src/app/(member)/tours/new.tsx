import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminScreen } from '@/components/shell/admin-screen';
import { TourForm } from '@/components/tours/tour-form';

export default function NewTourRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AdminScreen title={t('tours.newTour')}>
      <TourForm />
    </AdminScreen>
  );
}
