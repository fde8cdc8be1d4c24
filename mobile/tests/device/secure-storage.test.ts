import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '@/device/secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('secureStorage', () => {
  it('stores an item for this device only, available after the first unlock', async () => {
    await secureStorage.setItem('token', 'abc');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'abc', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  it('rejects on a keychain error instead of reporting the item absent', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain is locked'));

    await expect(secureStorage.getItem('token')).rejects.toThrow('Keychain is locked');
  });
});
