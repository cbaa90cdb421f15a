import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Lorito',
  slug: 'lorito',
  scheme: 'lorito',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.lorito.translator', supportsTablet: true },
  android: { package: 'app.lorito.translator', allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
