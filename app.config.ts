import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { accountPlugins } from './plugins/accountPlugins';
import { permissionPlugins, permissionTexts } from './plugins/permissions';
import { widgetAndMapPlugins } from './plugins/widgetAndMapPlugins';
import { BRAND_GRADIENT, PALETTES } from './src/components/theme/palette';
import { LANGUAGES } from './src/i18n/languages';

const APP_ID = process.env.APP_ID ?? 'app.vehiclelog';

const config: ExpoConfig = {
  name: 'Vehicle Log',
  slug: 'vehicle-log',
  version,
  scheme: 'vehiclelog',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: permissionTexts,
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_GRADIENT[1],
    },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/mark.png', color: PALETTES.light.accent }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_GRADIENT[1] }],
    ...permissionPlugins,
    ...accountPlugins,
    ...widgetAndMapPlugins,
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
