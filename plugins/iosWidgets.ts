import { join } from 'node:path';

import type { ConfigFunction } from '@bacons/apple-targets/app.plugin';
import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

import { PALETTES } from '../src/components/theme/palette';
import { LANGUAGES } from '../src/i18n/languages';
import { WIDGET_COLOURS, widgetTexts, writeGenerated } from './widgetResources';

/** The Swift derives the same name from its bundle identifier. */
const appGroupOf = (config: ExpoConfig) => ({
  'com.apple.security.application-groups': [`group.${config.ios?.bundleIdentifier}`],
});

/** What @bacons/apple-targets makes of targets/widgets. */
export const widgetTarget: ConfigFunction = (config) => ({
  type: 'widget',
  name: 'LogWidgets',
  displayName: config.name,
  bundleIdentifier: '.widgets',
  deploymentTarget: '15.1',
  entitlements: appGroupOf(config),
  colors: Object.fromEntries(
    WIDGET_COLOURS.map((role) => [`widget_${role}`, { light: PALETTES.light[role], dark: PALETTES.dark[role] }]),
  ),
});

function stringCatalogue() {
  const strings: Record<string, { extractionState: string; localizations: Record<string, object> }> = {};
  for (const language of LANGUAGES)
    for (const [key, value] of Object.entries(widgetTexts(language))) {
      const entry = (strings[key] ??= { extractionState: 'manual', localizations: {} });
      entry.localizations[language] = { stringUnit: { state: 'translated', value } };
    }
  return JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2);
}

export const withIosWidgets: ConfigPlugin = (config) => {
  config.ios = { ...config.ios, entitlements: { ...config.ios?.entitlements, ...appGroupOf(config) } };
  return withDangerousMod(config, [
    'ios',
    (mod) => {
      writeGenerated(join(mod.modRequest.projectRoot, 'targets/widgets/Localizable.xcstrings'), stringCatalogue());
      return mod;
    },
  ]);
};
