import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tour } from '@/api/schema';
import { useDeleteTour } from '@/api/tours';
import { ListCard } from '@/components/ui/list-card';
import { MenuRow } from '@/components/ui/menu-row';
import { Sheet } from '@/components/ui/sheet';
import { useConfirm } from '@/hooks/use-confirm';
import { useShowError } from '@/hooks/use-error-message';
import { useGoBack } from '@/hooks/use-go-back';
import { useIsOffline } from '@/hooks/use-member-session';
import { useShowToast } from '@/hooks/use-toast';

export function TourMenu({ tour, onClose }: { tour: Tour; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const isOffline = useIsOffline();
  const confirmAction = useConfirm();
  const deleteTour = useDeleteTour();
  const showToast = useShowToast();
  const showError = useShowError();

  function openEditor(): void {
    onClose();
    router.push(`/tours/${tour.id}/edit`);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('tours.delete.title', { name: tour.name }),
      message: t('tours.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    onClose();
    goBack();
    await deleteTour.mutateAsync(tour.id);
    showToast({ message: t('tours.delete.done') });
  }

  return (
    <Sheet title={tour.name} onClose={onClose}>
      <ListCard>
        <MenuRow icon="create-outline" title={t('tours.editTour')} onPress={openEditor} />
        <MenuRow
          icon="trash-outline"
          title={t('tours.delete.action')}
          subtitle={isOffline ? t('common.needsSignal') : null}
          isDestructive
          disabled={isOffline}
          onPress={() => void confirmDeletion().catch(showError)}
        />
      </ListCard>
    </Sheet>
  );
}
