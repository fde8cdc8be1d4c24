import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelSessionForm } from '@/components/sessions/form/cancel-session-form';
import { ManageSessionScreen } from '@/components/sessions/form/manage-session-screen';

export default function CancelSessionRoute(): ReactNode {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <ManageSessionScreen
      title={t('sessions.cancel.action')}
      sessionId={sessionId}
      Form={CancelSessionForm}
    />
  );
}
