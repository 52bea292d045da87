import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
} from 'expo/config-plugins';

import { writeGenerated } from './widgetResources';

// Only what is listed is copied. The tokens are in shared preferences, which are not.
const LOG_AND_SETTINGS = '<include domain="file" path="SQLite"/><include domain="database" path="."/>';
// Google's backup copies nothing at all of an app with over 25 MB, so photos travel only from phone to phone.
const files = (condition = '') => `<include domain="file" path="files"${condition}/>`;

const ANDROID_RULES = [
  {
    attribute: 'android:dataExtractionRules',
    name: 'log_extraction_rules',
    versions: {
      xml: `<data-extraction-rules><cloud-backup>${LOG_AND_SETTINGS}</cloud-backup><device-transfer>${LOG_AND_SETTINGS}${files()}</device-transfer></data-extraction-rules>`,
    },
  },
  // Up to Android 11. Conditions came with Android 9.
  {
    attribute: 'android:fullBackupContent',
    name: 'log_backup_rules',
    versions: {
      xml: `<full-backup-content>${LOG_AND_SETTINGS}</full-backup-content>`,
      'xml-v28': `<full-backup-content>${LOG_AND_SETTINGS}${files(' requireFlags="deviceToDeviceTransfer"')}</full-backup-content>`,
    },
  },
];

const withAndroidRules: ConfigPlugin = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      for (const { attribute, name } of ANDROID_RULES) application.$[attribute] = `@xml/${name}`;
      return mod;
    }),
    [
      'android',
      (mod) => {
        const resources = join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
        for (const { name, versions } of ANDROID_RULES)
          for (const [folder, rules] of Object.entries(versions))
            writeGenerated(join(resources, folder, `${name}.xml`), rules);
        return mod;
      },
    ],
  );

/** Lets a new phone that is set up from the old one's backup open the log. */
const withLogBackup: ConfigPlugin = (config) =>
  withInfoPlist(withAndroidRules(config), (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

export default withLogBackup;
