import type { ExpoConfig } from 'expo/config';

import englishLocale from './locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.ruckcall.mobile';
const PRIMARY_COLOR = { light: '#1B6329', dark: '#6CC25D' };
const BACKGROUND_COLOR = { light: '#F4F6F9', dark: '#0D1110' };
export const FONT_FILES = [
  '@expo-google-fonts/work-sans/400Regular/WorkSans_400Regular.ttf',
  '@expo-google-fonts/work-sans/500Medium/WorkSans_500Medium.ttf',
  '@expo-google-fonts/work-sans/600SemiBold/WorkSans_600SemiBold.ttf',
  '@expo-google-fonts/barlow-condensed/700Bold_Italic/BarlowCondensed_700Bold_Italic.ttf',
];

/** Expo CLI sets NODE_ENV to `production` for an export and for a release build. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.RUCKCALL_API_URL;
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl(apiUrl ?? '')) {
    throw new Error(
      'A production build requires RUCKCALL_API_URL to be an https URL, such as ' +
        `https://ruckcall.example.com. Received: ${apiUrl ?? 'no value'}.`,
    );
  }
  return apiUrl;
}

function isHttpsUrl(url: string): boolean {
  return URL.canParse(url) && url.startsWith('https://');
}

const STATIC_CONFIG: ExpoConfig = {
  name: 'Ruckcall',
  slug: 'ruckcall',
  scheme: 'ruckcall',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR.light,
  icon: './assets/images/icon.png',
  locales: { en: './locales/en.json', es: './locales/es.json' },
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/pitch.png',
      // A themed icon uses only the alpha channel, and the foreground's details are transparent.
      monochromeImage: './assets/images/adaptive-icon-foreground.png',
      backgroundColor: PRIMARY_COLOR.light,
    },
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    // Without an exact alarm, the notification for the end of a block can be minutes late.
    // Android 12 grants the first permission at installation, and later versions the second.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['./plugins/with-android-accent-color.ts', PRIMARY_COLOR],
    // Below Android 10, the camera needs a storage permission and HEIC support is not guaranteed.
    ['./plugins/with-android-min-sdk.ts', { minSdkVersion: 29 }],
    './plugins/with-ios-backup-exclusion.ts',
    './plugins/with-ios-local-notifications-only.ts',
    ['expo-router', { sitemap: false }],
    ['expo-font', { fonts: FONT_FILES }],
    '@react-native-vector-icons/ionicons',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-sqlite', { useSQLCipher: true }],
    // Device-to-device transfer on Android 12 and later ignores `allowBackup`. These backup rules
    // include only shared preferences, which excludes the database and the queued uploads.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishLocale.ios.NSCameraUsageDescription,
        // Never requested, but the App Store requires it of a binary that links PhotoKit.
        photosPermission: englishLocale.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        // Requested only on iOS 16. The other options omit the keys that later versions use.
        calendarPermission: englishLocale.ios.NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: PRIMARY_COLOR.light },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR.light,
        dark: { image: './assets/images/splash-icon.png', backgroundColor: BACKGROUND_COLOR.dark },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

// `expo export` imports this module before it sets NODE_ENV, so the URL is read on each call.
export default function getAppConfig(): ExpoConfig {
  return { ...STATIC_CONFIG, extra: { apiUrl: readApiUrl() } };
}
