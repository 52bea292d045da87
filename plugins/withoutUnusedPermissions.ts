import { AndroidConfig, type ConfigPlugin, withBaseMod } from 'expo/config-plugins';

/** Expo's template and libraries declare these. */
const UNUSED = [
  // The system's picker needs no permission to read a photo.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Alerts are local, and put no count on the icon.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Plugins that are listed earlier run later, so this waits for expo-notifications to add the push entitlement.
const withoutPush: ConfigPlugin = (config) =>
  withBaseMod<Record<string, unknown>>(config, {
    platform: 'ios',
    mod: 'entitlements',
    async action({ modRequest: { nextMod, ...modRequest }, ...rest }) {
      const mod = { ...rest, modRequest };
      const done = (await nextMod?.(mod)) ?? mod;
      delete done.modResults['aps-environment'];
      return done;
    },
  });

const withoutUnusedPermissions: ConfigPlugin = (config) =>
  withoutPush(AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED));

export default withoutUnusedPermissions;
