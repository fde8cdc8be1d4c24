import { execFileSync } from 'node:child_process';
import path from 'node:path';

import englishLocale from '../../locales/en.json';
import spanishLocale from '../../locales/es.json';

function runExpo(commandArguments, { apiUrl }) {
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, EXPO_NO_DOTENV: '1', RUCKCALL_API_URL: apiUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe('RUCKCALL_API_URL', () => {
  it('is passed to the app', () => {
    const output = runExpo(['config', '--json'], { apiUrl: 'https://example.com' });

    expect(JSON.parse(output).extra.apiUrl).toBe('https://example.com');
  });

  it.each([[undefined], ['http://example.com']])('fails a production export when %s', (apiUrl) => {
    expect(() => runExpo(['export'], { apiUrl })).toThrow('RUCKCALL_API_URL to be an https URL');
  });
});

describe('the native projects', () => {
  let android;
  let ios;

  beforeAll(() => {
    const output = runExpo(['config', '--type', 'introspect', '--json'], { apiUrl: undefined });
    ({ android, ios } = JSON.parse(output)._internal.modResults);
  });

  function getAndroidPermissions({ isRemoved }) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('declare only the Android permissions in use', () => {
    // CAMERA and POST_NOTIFICATIONS are merged from library manifests at build time.
    expect(getAndroidPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it.each([
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ])('remove %s from library manifests', (permission) => {
    expect(getAndroidPermissions({ isRemoved: true })).toContain(permission);
  });

  it('declare only the iOS usage descriptions in use', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      // expo-dev-client strips this one from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('have a Spanish text for every English usage description', () => {
    expect(Object.keys(spanishLocale.ios)).toEqual(Object.keys(englishLocale.ios));
  });

  it('declare no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('embed the text and icon fonts', () => {
    expect(ios.infoPlist.UIAppFonts.sort()).toEqual([
      'BarlowCondensed_700Bold_Italic.ttf',
      'Ionicons.ttf',
      'WorkSans_400Regular.ttf',
      'WorkSans_500Medium.ttf',
      'WorkSans_600SemiBold.ttf',
    ]);
  });

  it('link SQLCipher', () => {
    const key = 'expo.sqlite.useSQLCipher';

    expect(ios.podfileProperties[key]).toBe('true');
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: 'true' });
  });

  it('require Android 10', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'android.minSdkVersion', value: '29' }),
    );
  });

  it('exclude files from Android backups and device-to-device transfer', () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});
