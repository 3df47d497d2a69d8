import 'tsx/cjs';
import { palettes } from '@miradouro/domain/design/tokens';
import { APP_LINK_PREFIXES, DEFAULT_APP_IDENTIFIER } from '@miradouro/domain/phone-app';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

// An authority builds the phone app with its own identifier and its own server.
const identifier = process.env.APP_IDENTIFIER || DEFAULT_APP_IDENTIFIER;
const buildNumber = process.env.APP_BUILD_NUMBER || '1';
const server = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '');
const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];

// Xcode and Gradle run this command to put the bundle into a release.
if (process.argv.includes('export:embed') && !/^https:\/\/[^/]+\/api$/.test(server?.href ?? '')) {
  throw new Error(
    'A store build needs its server. Set EXPO_PUBLIC_API_URL in mobile/.env.local to an address ' +
      'such as https://statistics.example/api, and run `expo prebuild --clean` again.',
  );
}

/** Expo's template and our libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'SCHEDULE_EXACT_ALARM',
  'FOREGROUND_SERVICE',
  'ACCESS_WIFI_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
];

/** What the development build has in common with the release. */
export const sharedConfig = {
  name: 'Miradouro',
  slug: 'miradouro',
  scheme: 'miradouro',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './generated/icon.png',
  ios: {
    bundleIdentifier: identifier,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: identifier,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      backgroundImage: './generated/adaptive-background.png',
      foregroundImage: './generated/adaptive-foreground.png',
      monochromeImage: './generated/adaptive-monochrome.png',
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['pt-PT', 'en-GB'] }],
    [
      'expo-splash-screen',
      {
        image: './generated/splash.png',
        imageWidth: 112,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
    [
      'expo-build-properties',
      // notifee keeps its Android library inside its npm package.
      {
        android: { extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    '@miradouro/mobile/plugins/notification-icon.js',
  ],
} satisfies ExpoConfig;

export default {
  ...sharedConfig,
  plugins: [...sharedConfig.plugins, './plugins/without-dev-client.js'],
} satisfies ExpoConfig;
