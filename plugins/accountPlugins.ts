import type { PluginList } from './pluginList';

// Google is offered on Android only, where it needs no plugin.
export const accountPlugins: PluginList = [
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  './plugins/withLogBackup.ts',
  process.env.EXPO_PUBLIC_APPLE_SIGN_IN ? 'expo-apple-authentication' : './plugins/withoutAppleSignIn',
];
