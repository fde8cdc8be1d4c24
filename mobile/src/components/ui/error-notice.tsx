import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isSignInRefusal } from '@/api/errors';
import { useErrorMessage } from '@/hooks/use-error-message';

import { Notice } from './notice';

/** Shows a failed action's error. Renders nothing for null. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error === null) return null;
  return (
    <Notice
      tone="danger"
      title={getErrorMessage(error)}
      message={isSignInRefusal(error) ? t('auth.refusalAdvice') : null}
    />
  );
}
