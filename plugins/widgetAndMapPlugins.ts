import type { PluginList } from './pluginList';

export const widgetAndMapPlugins: PluginList = [];
