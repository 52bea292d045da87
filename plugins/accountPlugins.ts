import type { PluginList } from './pluginList';

export const accountPlugins: PluginList = [['expo-secure-store', { faceIDPermission: false }]];
