import 'tsx/cjs';
import { sharedConfig as app } from '@miradouro/mobile/app.config';
import type { ExpoConfig } from 'expo/config';

/** The app's own configuration, under names that let both be installed on one phone. */
const config: ExpoConfig = {
  ...app,
  name: `${app.name} Dev`,
  slug: `${app.slug}-dev`,
  scheme: `${app.scheme}-dev`,
  ios: { ...app.ios, bundleIdentifier: `${app.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${app.android.package}.dev` },
};

export default config;
