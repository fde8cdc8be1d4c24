import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the API URL with no trailing slash. A development build defaults to the Metro host. */
export function getApiUrl(): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configuredUrl === 'string' && configuredUrl !== '') {
    return configuredUrl.replace(/\/+$/, '');
  }

  const metroHost = Constants.expoConfig?.hostUri;
  if (__DEV__ && metroHost) {
    const { hostname } = new URL(`http://${metroHost}`);
    return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
  }

  throw new Error('The app config has no extra.apiUrl. Set RUCKCALL_API_URL and rebuild.');
}
