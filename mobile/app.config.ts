import 'tsx/cjs';
import { palettes } from '@miradouro/domain/design/tokens';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

// An authority builds the phone app with its own identifier and its own server.
const identifier = process.env.APP_IDENTIFIER ?? 'org.miradouro.app';
const server = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '');
const linkHosts = server?.protocol === 'https:' ? [server.host] : [];

/** Expo's template and our libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'SCHEDULE_EXACT_ALARM',
];

const config: ExpoConfig = {
  name: 'Miradouro',
  slug: 'miradouro',
  scheme: 'miradouro',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './generated/icon.png',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: identifier,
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
      data: ['/i/', '/indicator/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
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
};

export default config;
