import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditSessionForm } from '@/components/sessions/form/edit-session-form';
import { ManageSessionScreen } from '@/components/sessions/form/manage-session-screen';

export default function EditSessionRoute(): ReactNode {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <ManageSessionScreen title={t('sessions.edit')} sessionId={sessionId} Form={EditSessionForm} />
  );
}
