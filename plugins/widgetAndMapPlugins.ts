import type { PluginList } from './pluginList';

export const widgetAndMapPlugins: PluginList = [
  './plugins/withHomeWidgets.ts',
  ['@bacons/apple-targets', { appleTeamId: process.env.APPLE_TEAM_ID }],
  ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
];
