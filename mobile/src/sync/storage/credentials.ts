import type { SignInResponse } from '@/api/schema';
import type { SecureStorage } from '@/device/device-services';

import { guardStorage } from './storage';

const CREDENTIALS_KEY = 'credentials';

export async function readCredentials(
  secureStorage: SecureStorage,
): Promise<SignInResponse | null> {
  const json = await secureStorage.getItem(CREDENTIALS_KEY);
  return json === null ? null : (JSON.parse(json) as SignInResponse);
}

export function writeCredentials(
  secureStorage: SecureStorage,
  credentials: SignInResponse,
): Promise<void> {
  return guardStorage('writeCredentials', () =>
    secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  );
}

export function deleteCredentials(secureStorage: SecureStorage): Promise<void> {
  return guardStorage('deleteCredentials', () => secureStorage.deleteItem(CREDENTIALS_KEY));
}
