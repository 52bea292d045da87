// Stands in for what needs a phone. SQLite is real.
import 'react-native-gesture-handler/jestSetup';

// Hermes lacks these, so code that relies on them must fail here too.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale']) delete Intl[name];
delete Intl.NumberFormat.prototype.formatToParts;
jest.requireActual('@/lib/runtime/polyfills');

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  const digestStringAsync = async (algorithm, text) => createHash(algorithm).update(text).digest('hex');
  return { randomUUID: () => randomUUID(), digestStringAsync, CryptoDigestAlgorithm: { SHA256: 'sha256' } };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'IE', currencyCode: 'EUR' }],
}));
jest.mock('expo-sqlite', () => jest.requireActual('./sqliteModule'));
jest.mock('expo-notifications', () => jest.requireActual('./notificationsModule'));
jest.mock('expo-file-system', () => jest.requireActual('./fileSystemModule'));
afterAll(() => {
  const { Directory, PHONE_FOLDER } = jest.requireActual('./fileSystemModule');
  new Directory(PHONE_FOLDER).delete();
});
jest.mock('expo-secure-store', () => jest.requireActual('./secureStoreModule'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({
    uri: jest.requireActual('./fileSystemModule').cachedFile('printed.pdf', '%PDF-1.4'),
  })),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View };
});
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
