import { Linking } from 'react-native';

import { createDeviceServices } from '@/device/create-device-services';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://example.com' } } }));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

describe('createDeviceServices', () => {
  it('reads apiUrl from the app config', () => {
    expect(createDeviceServices().apiUrl).toBe('https://example.com');
  });

  it('sends requests through the global fetch', async () => {
    const request = new Request('https://example.com/sync');
    const globalFetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

    await createDeviceServices().fetch(request);

    expect(globalFetch).toHaveBeenCalledWith(request);
  });

  it("opens the app's system settings", async () => {
    await createDeviceServices().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
