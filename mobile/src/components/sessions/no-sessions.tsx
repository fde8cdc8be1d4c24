import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useRole } from '@/hooks/use-division-data';
import { isManager } from '@/lib/roles';

export function NoSessions(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const audience = isManager(useRole()) ? 'manager' : 'member';
  return (
    <EmptyState
      icon="calendar-outline"
      title={t(`sessions.empty.${audience}.title`)}
      message={t(`sessions.empty.${audience}.message`)}
    >
      {audience === 'manager' && (
        <Button
          label={t('sessions.newSession')}
          icon="add"
          onPress={() => router.push('/sessions/new')}
        />
      )}
    </EmptyState>
  );
}
