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
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'IE', currencyCode: 'EUR' }],
}));
jest.mock('expo-sqlite', () => jest.requireActual('./sqliteModule'));
jest.mock('expo-notifications', () => jest.requireActual('./notificationsModule'));
jest.mock('@/lib/files/fileStorage', () => jest.requireActual('./fileShelfModule'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
