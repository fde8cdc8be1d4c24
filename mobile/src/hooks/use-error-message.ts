import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '@/api/errors';
import type { ErrorCode } from '@/api/schema';
import { StorageError } from '@/sync/storage/storage';

import { useShowToast } from './use-toast';

/** Returns a function that translates a server's error code. A newer server's can be unknown. */
export function useErrorCodeMessage(): (code: ErrorCode) => string {
  const { t } = useTranslation();
  return (code) => t([`errors.codes.${code}`, 'errors.unexpected']);
}

/** Returns a function that translates any error into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getCodeMessage = useErrorCodeMessage();
  return (error) => {
    if (error instanceof ApiError) return getCodeMessage(error.code);
    if (error instanceof NetworkError) return t('errors.network');
    return error instanceof StorageError ? t('errors.storage') : t('errors.unexpected');
  };
}

export function useShowError(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  return (error) => showToast({ message: getErrorMessage(error) });
}
