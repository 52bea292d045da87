import type { ExpoConfig } from 'expo/config';

export type PluginList = NonNullable<ExpoConfig['plugins']>;
