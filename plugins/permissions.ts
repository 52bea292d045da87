import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type english from '../src/i18n/catalogues/en/permissions.json';
import { type Language, LANGUAGES } from '../src/i18n/languages';
import type { PluginList } from './pluginList';

const textsIn = (language: Language) =>
  JSON.parse(
    readFileSync(join(__dirname, `../src/i18n/catalogues/${language}/permissions.json`), 'utf8'),
  ) as typeof english;

/** What iOS shows when it asks. Android uses its own words. */
export const permissionTexts = Object.fromEntries(LANGUAGES.map((language) => [language, { ios: textsIn(language) }]));

const texts = textsIn('en');

/** The defaults also ask for the microphone, all media and always-on location. */
export const permissionPlugins: PluginList = [
  './plugins/withoutUnusedPermissions.ts',
  [
    'expo-image-picker',
    {
      cameraPermission: texts.NSCameraUsageDescription,
      photosPermission: texts.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  [
    'expo-media-library',
    {
      photosPermission: texts.NSPhotoLibraryUsageDescription,
      savePhotosPermission: texts.NSPhotoLibraryAddUsageDescription,
      granularPermissions: [],
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
    },
  ],
];
