import Constants from 'expo-constants';

import { getApiUrl } from '@/device/api-url';

jest.mock('expo-constants', () => ({ expoConfig: null }));

afterEach(() => jest.restoreAllMocks());

function setExpoConfig(expoConfig) {
  jest.replaceProperty(Constants, 'expoConfig', expoConfig);
}

describe('getApiUrl', () => {
  it('prefers the configured URL to the Metro host', () => {
    setExpoConfig({ extra: { apiUrl: 'https://example.com' }, hostUri: '192.168.1.20:8081' });

    expect(getApiUrl()).toBe('https://example.com');
  });

  it('removes a trailing slash', () => {
    setExpoConfig({ extra: { apiUrl: 'https://example.com/api/' } });

    expect(getApiUrl()).toBe('https://example.com/api');
  });

  it.each([
    ['192.168.1.20:8081', 'http://192.168.1.20:8000'],
    ['laptop.local', 'http://laptop.local:8000'],
    ['[fd00::1]:8081', 'http://[fd00::1]:8000'],
  ])('defaults to port 8000 on the Metro host %s', (hostUri, expectedUrl) => {
    setExpoConfig({ hostUri });

    expect(getApiUrl()).toBe(expectedUrl);
  });

  it('throws without a configured URL or a Metro host', () => {
    setExpoConfig({ extra: {} });

    expect(getApiUrl).toThrow('RUCKCALL_API_URL');
  });
});
