// Generates the iOS and Android projects in a temporary copy and checks what they declare. Nothing is compiled.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { filesUnder, ROOT } from './tools.mjs';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');
const plist = createRequire(require.resolve('expo/config-plugins'))('@expo/plist').default;

const APP_ID = 'org.example.prebuild';
const SOURCES = [
  '.gitignore',
  'app',
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src',
  'targets',
];
const WIDGETS = { upcoming: 'UpcomingWidget', expenses: 'ExpensesWidget', vehicle: 'VehicleWidget' };
const MODULE = 'modules/home-widgets/android/src/main';

/** All that the app may ask for, and why. */
const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'garages nearby',
  ACCESS_FINE_LOCATION: 'garages nearby',
  ACCESS_NETWORK_STATE: 'sync on reconnecting',
  ACCESS_WIFI_STATE: 'sync on reconnecting',
  CAMERA: 'photos of invoices and vehicles',
  INTERNET: 'sync and garages',
  POST_NOTIFICATIONS: 'alerts',
  RECEIVE_BOOT_COMPLETED: 'alerts after a restart',
  VIBRATE: 'haptics',
  WRITE_EXTERNAL_STORAGE: 'saving a photo, up to Android 12',
};
const IOS_PERMISSIONS = {
  NSCameraUsageDescription: 'photos of invoices and vehicles',
  NSLocalNetworkUsageDescription: 'the development client, which strips it from release builds',
  NSLocationWhenInUseUsageDescription: 'garages nearby',
  NSPhotoLibraryAddUsageDescription: 'saving a photo',
  NSPhotoLibraryUsageDescription: 'picking a photo',
};
const APP_GROUPS = 'com.apple.security.application-groups';
const IOS_ENTITLEMENTS = [APP_GROUPS, 'com.apple.developer.applesignin'];

const copy = mkdtempSync(join(tmpdir(), 'vehicle-log-prebuild-'));
const text = (path) => readFileSync(join(copy, path), 'utf8');
const allText = (folder) => filesUnder(join(copy, folder)).map((file) => readFileSync(file, 'utf8'));
const manifestAt = async (file) => (await XML.parseXMLAsync(readFileSync(file, 'utf8'))).manifest;
const nameOf = (element) => element.$['android:name'];
const assertSameSet = (found, expected) => assert.deepEqual([...new Set(found)].sort(), [...expected].sort());

const runInCopy = (script, ...args) =>
  execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: copy,
    encoding: 'utf8',
    env: { ...process.env, APP_ID, APPLE_TEAM_ID: 'ABCDE12345', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

/** The app's packages are devDependencies, so this makes sure that every native one is still linked. */
function linkedFolders(platform) {
  const autolinking = (...args) => JSON.parse(runInCopy('expo/bin/autolinking', ...args, '--json'));
  const { modules } = autolinking('resolve', '--platform', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = autolinking('react-native-config', '--platform', platform);
  const linked = [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];

  const isNative = (name) => {
    const folder = join(ROOT, 'node_modules', name);
    const expoModule = join(folder, 'expo-module.config.json');
    if (name !== 'expo' && /^(expo|@bacons)/.test(name))
      return (
        existsSync(expoModule) &&
        JSON.parse(readFileSync(expoModule, 'utf8')).platforms.some(
          (listed) => listed.replace('apple', 'ios') === platform,
        )
      );
    return name !== 'react-native' && existsSync(join(folder, 'android/build.gradle'));
  };
  const native = Object.keys(JSON.parse(text('package.json')).devDependencies).filter(isNative);
  for (const name of ['home-widgets', ...native])
    assert.ok(linked.includes(name), `${name} isn't linked on ${platform}`);
  return linked.map((name) => join(ROOT, 'node_modules', name));
}

function checkIos(scheme) {
  linkedFolders('ios');
  const project = text('ios/VehicleLog.xcodeproj/project.pbxproj');
  for (const setting of [
    'com.apple.product-type.app-extension',
    `PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.widgets;`,
    'LogWidgets.appex in Embed Foundation Extensions',
    '../targets/widgets',
    '.targets/LogWidgets/generated.entitlements',
  ])
    assert.ok(project.includes(setting), `The Xcode project lacks ${setting}`);
  assertSameSet(project.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g), ['15.1']);
  assert.match(text('targets/widgets/Info.plist'), /com\.apple\.widgetkit-extension/);

  const entitlements = plist.parse(text('ios/VehicleLog/VehicleLog.entitlements'));
  for (const entitled of [entitlements, plist.parse(text('ios/.targets/LogWidgets/generated.entitlements'))])
    assert.deepEqual(entitled[APP_GROUPS], [`group.${APP_ID}`]);
  for (const key of Object.keys(entitlements)) assert.ok(IOS_ENTITLEMENTS.includes(key), `${key} isn't used`);

  const { strings } = JSON.parse(text('targets/widgets/Localizable.xcstrings'));
  for (const kind of Object.keys(WIDGETS)) {
    assert.ok(text('targets/widgets/Widgets.swift').includes(`kind: "${kind}"`), `The Swift lacks ${kind}`);
    assert.equal(Object.keys(strings[`widget_${kind}_name`].localizations).length, 7);
  }

  const info = plist.parse(text('ios/VehicleLog/Info.plist'));
  assert.ok(
    info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes(scheme)),
    `iOS lacks ${scheme}:`,
  );
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
  assertSameSet(
    Object.keys(info).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
    Object.keys(IOS_PERMISSIONS),
  );
}

function checkAndroidResources() {
  const folders = [`${MODULE}/res`, 'android/widget-res'];
  const resources = folders.flatMap(allText).join('\n');
  const defined = [
    ...folders.flatMap((folder) => filesUnder(join(copy, folder))).map((file) => basename(file, '.xml')),
    ...resources.match(/(?<=name="|@\+id\/)widget_\w+/g),
  ];
  const users = [resources, ...allText(`${MODULE}/java`), text('android/app/src/main/AndroidManifest.xml')].join('\n');
  for (const name of users.match(/(?<=@\w+\/|R\.\w+\.)widget_\w+/g))
    assert.ok(defined.includes(name), `Android lacks the resource ${name}`);
}

/** The log is copied, and shared preferences, which hold the tokens, are not. */
async function checkAndroidBackup({ $: application }) {
  const rulesAt = (attribute, folder = 'xml') =>
    XML.parseXMLAsync(text(`android/app/src/main/res/${folder}/${basename(application[attribute])}.xml`));
  const included = ({ include }) => include.map(({ $ }) => `${$.domain}/${$.path}`);
  const log = ['file/SQLite', 'database/.'];
  assert.equal(application['android:allowBackup'], 'true');
  const rules = (await rulesAt('android:dataExtractionRules'))['data-extraction-rules'];
  assertSameSet(included(rules['cloud-backup'][0]), log);
  assertSameSet(included(rules['device-transfer'][0]), [...log, 'file/files']);
  assertSameSet(included((await rulesAt('android:fullBackupContent'))['full-backup-content']), log);
  assertSameSet(included((await rulesAt('android:fullBackupContent', 'xml-v28'))['full-backup-content']), [
    ...log,
    'file/files',
  ]);
}

async function checkAndroid(scheme) {
  const manifest = await manifestAt(join(copy, 'android/app/src/main/AndroidManifest.xml'));
  const [application] = manifest.application;
  for (const [kind, className] of Object.entries(WIDGETS)) {
    const receiver = application.receiver.find((element) => nameOf(element) === `app.vehiclelog.widgets.${className}`);
    assert.equal(nameOf(receiver['intent-filter'][0].action[0]), 'android.appwidget.action.APPWIDGET_UPDATE');
    assert.equal(receiver['meta-data'][0].$['android:resource'], `@xml/widget_${kind}`);
    assert.match(allText(`${MODULE}/java`).join('\n'), new RegExp(`class ${className} : CardWidget\\("${kind}"\\)`));
  }
  checkAndroidResources();
  await checkAndroidBackup(application);

  const links = application.activity
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap(({ data }) => data ?? []);
  assert.ok(
    links.some(({ $ }) => $['android:scheme'] === scheme),
    `Android lacks ${scheme}:`,
  );

  // Gradle merges each library's manifest into the app's.
  const libraries = linkedFolders('android').map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'));
  const manifests = [manifest, ...(await Promise.all(libraries.filter(existsSync).map(manifestAt)))];
  const declared = manifests.flatMap((merged) => merged['uses-permission'] ?? []);
  const blocked = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  assertSameSet(
    declared.map(nameOf).filter((name) => !blocked.includes(name)),
    Object.keys(ANDROID_PERMISSIONS).map((name) => `android.permission.${name}`),
  );
}

try {
  for (const source of SOURCES) cpSync(join(ROOT, source), join(copy, source), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  runInCopy('./prebuild.mjs');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source))))
    assert.ok(
      readFileSync(file).equals(readFileSync(join(copy, file.slice(ROOT.length)))),
      `The prebuild changed ${file}`,
    );
  const [, scheme] = text('src/domain/widgets/widgets.ts').match(/APP_LINK = '(\w+):/);
  checkIos(scheme);
  await checkAndroid(scheme);
  console.log(
    'The native projects have their widgets, app group, links, modules and backup rules, and no unused permission.',
  );
} finally {
  rmSync(copy, { recursive: true });
}
