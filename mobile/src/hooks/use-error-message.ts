import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '@/api/errors';
import { StorageError } from '@/sync/storage/storage';

import { useShowToast } from './use-toast';

/** Returns a function that translates any error into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof ApiError) return t([`errors.codes.${error.code}`, 'errors.unexpected']);
    if (error instanceof NetworkError) return t('errors.network');
    return error instanceof StorageError ? t('errors.storage') : t('errors.unexpected');
  };
}

export function useShowError(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  return (error) => showToast({ message: getErrorMessage(error) });
}
