import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tour } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { TextButton } from '@/components/ui/text-button';
import { useDivisionData, useRole } from '@/hooks/use-division-data';
import { useNow } from '@/hooks/use-now';
import { isAdmin } from '@/lib/roles';
import { groupByDeparture } from '@/lib/tours';

import { TourCard } from './tour-card';

function useTourGroups(): ReturnType<typeof groupByDeparture> {
  return groupByDeparture(
    useDivisionData((data) => data.tours),
    useNow(),
  );
}

function renderTour(tour: Tour): ReactNode {
  return <TourCard key={tour.id} tour={tour} />;
}

export function UpcomingTourCards(): ReactNode {
  return useTourGroups().upcoming.map(renderTour);
}

export function TourList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const canCreate = isAdmin(useRole());
  const { upcoming, past } = useTourGroups();
  const newTourProps = {
    label: t('tours.newTour'),
    icon: 'add',
    onPress: () => router.push('/tours/new'),
  } as const;
  return (
    <>
      {upcoming.length > 0 ? (
        <SectionHeader
          title={t('tours.upcoming')}
          accessory={canCreate && <TextButton {...newTourProps} />}
        />
      ) : (
        <EmptyState
          icon="bus-outline"
          title={t('tours.empty.title')}
          message={canCreate ? t('tours.empty.adminMessage') : t('tours.empty.message')}
        >
          {canCreate && <Button {...newTourProps} />}
        </EmptyState>
      )}
      {upcoming.map(renderTour)}
      {past.length > 0 && <SectionHeader title={t('tours.past')} />}
      {past.map(renderTour)}
    </>
  );
}
