import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useRole } from '@/hooks/use-division-data';
import { isAdmin } from '@/lib/roles';

export function NoPlayers(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  if (!isAdmin(useRole()))
    return (
      <EmptyState
        icon="shirt-outline"
        title={t('players.empty.staffTitle')}
        message={t('players.empty.staffMessage')}
      />
    );
  return (
    <EmptyState
      icon="shirt-outline"
      title={t('players.empty.title')}
      message={t('players.empty.message')}
    >
      <Button
        label={t('players.addPlayer')}
        icon="add"
        onPress={() => router.push('/players/new')}
      />
      <Button
        label={t('players.importSpreadsheet')}
        icon="document-outline"
        tone="secondary"
        onPress={() => router.push('/players/import')}
      />
    </EmptyState>
  );
}
