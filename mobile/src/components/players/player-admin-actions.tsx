import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player } from '@/api/schema';
import { ListCard } from '@/components/ui/list-card';
import { MenuRow } from '@/components/ui/menu-row';
import { useConfirm } from '@/hooks/use-confirm';
import { useGoBack } from '@/hooks/use-go-back';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { useShowToast } from '@/hooks/use-toast';

export function PlayerAdminActions({
  player: { id: playerId, name, active },
}: {
  player: Player;
}): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const confirmAction = useConfirm();
  const submitMutations = useSubmitMutations();
  const showToast = useShowToast();

  function setActive(isActive: boolean): Promise<boolean> {
    return submitMutations({ kind: 'update_player', playerId, changes: { active: isActive } });
  }

  async function deactivatePlayer(): Promise<void> {
    if (!(await setActive(false))) return;
    showToast({
      message: t('players.deactivate.done', { name }),
      action: { label: t('common.undo'), onPress: () => void setActive(true) },
    });
  }

  async function deletePlayer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('players.delete.title', { name }),
      message: t('players.delete.message'),
      confirmLabel: t('players.delete.action'),
    });
    if (!isConfirmed) return;
    goBack();
    await submitMutations({ kind: 'delete_player', playerId });
  }

  return (
    <ListCard>
      {active ? (
        <MenuRow
          icon="pause"
          title={t('players.deactivate.action')}
          subtitle={t('players.deactivate.hint')}
          hasChevron={false}
          onPress={() => void deactivatePlayer()}
        />
      ) : (
        <MenuRow
          icon="play"
          title={t('players.reactivate')}
          hasChevron={false}
          onPress={() => void setActive(true)}
        />
      )}
      <MenuRow
        icon="trash-outline"
        title={t('players.delete.action')}
        isDestructive
        hasChevron={false}
        onPress={() => void deletePlayer()}
      />
    </ListCard>
  );
}
