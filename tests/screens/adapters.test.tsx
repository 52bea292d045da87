import { createHash } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { act, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteVehicle } from '@/db/commands/vehicles';
import { attachments, vehicles } from '@/db/schema';
import { checkFileSize } from '@/domain/files/fileType';
import { dayOf, plusDays } from '@/domain/measures/calendar';
import { platformAccount } from '@/lib/account/platformAccount';
import { pickDocument, pickPhoto } from '@/lib/files/pickFile';
import { shareFile } from '@/lib/files/shareFile';
import { notifier } from '@/lib/notifications/notifier';
import { accountChanged, NO_ACCOUNT } from '@/store/account/accountSlice';
import { enterAccount, signOut } from '@/store/account/accountSync';
import { appStore } from '@/store/appStore';
import { currentProfile, readLog, writeLog } from '@/store/profile/currentProfile';
import { startApp } from '@/store/profile/profileLifecycle';
import { fileContent, fileUri, storeOnDevice } from '@/store/profile/storedFiles';
import { markForErasure } from '@/store/profile/storedProfiles';
import { changeSettings } from '@/store/settings/savedSettings';

import { aPhoto, JPEG } from '../support/api';
import { aReminder, aVehicle, storeRecords } from '../support/records';
import { openWith, press, see, settle } from './support/app';
import { cachedFile, File, filesOnPhone, Paths } from './support/fileSystemModule';
import { tray } from './support/notificationsModule';
import { keychain } from './support/secureStoreModule';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn(), AppleAuthenticationScope: { EMAIL: 1 } }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signOut: jest.fn(), signIn: jest.fn() },
}));

const car = aVehicle();
const photo = aPhoto(car);
const holder = { id: 'owner', email: 'owner@example.com' };
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const inCache = () => filesOnPhone().filter((path) => path.startsWith('cache'));

async function signedInWithPhoto() {
  await startApp();
  await enterAccount({ ...TOKENS, user: holder });
  await storeRecords(await currentProfile().logbook, { vehicle: [car], attachment: [photo] });
  await storeOnDevice({ name: photo.name, content: JPEG }, photo.id);
}

async function relaunch() {
  appStore.dispatch(accountChanged(NO_ACCOUNT));
  await startApp();
  while (appStore.getState().account.profileKey && appStore.getState().runtime.logStatus !== 'open') await settle();
  await settle();
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])('a picked %s is shrunk, encoded afresh as %s, and leaves nothing in the cache', async (mimeType, fileType) => {
  const encoded = { jpeg: JPEG, png: Buffer.from('\x89PNG', 'latin1') };
  const image = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: cachedFile('encoded', encoded[format]) }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(image);
  const fileName = `🚗${'x'.repeat(119)}`;
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: cachedFile('picked', 'GPS tags'), width: 3000, height: 4000, mimeType, fileName }],
  });
  await signedInWithPhoto();
  const stored = await storeOnDevice(await pickPhoto('library'));
  expect(stored).toMatchObject({ fileType, name: 'x'.repeat(119) });
  expect(image.resize).toHaveBeenCalledWith({ height: 2400 });
  expect(await fileUri(stored)).toContain(Paths.document.uri);
  expect(inCache()).toEqual([]);
});

test('a document that is too large is refused, and its copy removed', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: cachedFile('large.pdf', '%PDF-'), size: 16_000_000 }] });
  await expect(pickDocument('application/pdf', checkFileSize)).rejects.toThrow('fileTooLarge');
  expect(inCache()).toEqual([]);
});

test('an archive goes to the share sheet, which may never answer on iOS, and restores from the picker', async () => {
  shareAsync.mockImplementationOnce(() => new Promise((resolve) => Platform.OS === 'android' && resolve()));
  await openWith({ vehicle: [car], attachment: [photo] }, '/my-data');
  await storeOnDevice({ name: photo.name, content: JPEG }, photo.id);
  await press('Download the archive');
  await settle(1500);
  expect(screen.getByRole('button', { name: 'Download the archive' })).toBeEnabled();

  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: cachedFile('picked.zip', await new File(shareAsync.mock.lastCall[0]).bytes()) }],
  });
  await act(() => writeLog((tx) => deleteVehicle(tx, car.id)));
  await press('Restore an archive');
  await press('Restore');
  await see('2 records restored.');
  const [restored] = await readLog((db) => db.select().from(attachments));
  expect([...(await fileContent(restored))]).toEqual([...JPEG]);
  expect(inCache()).not.toContain('cache/picked.zip');
});

test('signing out leaves no log, file, token, alert or setting that names a record', async () => {
  await signedInWithPhoto();
  expect([...keychain.values()]).toEqual([{ value: JSON.stringify(TOKENS), keychainAccessible: 'thisDeviceOnly' }]);
  await changeSettings({ activeVehicleId: car.id, seenHighTanks: { [`${car.id}/petrol`]: photo.id }, alertHour: 9 });
  await shareFile({ name: 'log.csv', mimeType: 'text/csv', content: 'Clio' });
  await notifier.schedule('alert', new Date(Date.now() + 60_000), 'Clio', '', '/');
  await signOut();
  expect([filesOnPhone(), keychain.size, tray.scheduled.size]).toEqual([[], 0, 0]);
  const saved = JSON.stringify([
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    appStore.getState().settings,
  ]);
  expect(saved).not.toMatch(new RegExp(`${car.id}|${holder.email}`));
  expect(JSON.parse(await AsyncStorage.getItem('settings'))).toMatchObject({ alertHour: 9 });
});

test("a log whose pointer a backup left out is found again, as its owner's and signed out", async () => {
  await signedInWithPhoto();
  await AsyncStorage.clear();
  keychain.clear();
  await relaunch();
  expect(appStore.getState().account).toMatchObject({ holder, signedIn: false });
  expect(await readLog((db) => db.select().from(vehicles))).toMatchObject([{ id: car.id }]);
  expect([...(await fileContent(photo))]).toEqual([...JPEG]);
});

test('a log whose erasure was cut short is erased at the next launch, not found again', async () => {
  await signedInWithPhoto();
  await markForErasure(currentProfile().key);
  await relaunch();
  expect([appStore.getState().account, filesOnPhone(), keychain.size]).toEqual([NO_ACCOUNT, [], 0]);
});

test("the phone's own account proves itself, to Apple with a nonce, and closing its sheet is no error", async () => {
  Object.assign(process.env, { EXPO_PUBLIC_APPLE_SIGN_IN: '1', EXPO_PUBLIC_GOOGLE_CLIENT_ID: 'web' });
  signInAsync
    .mockImplementationOnce(async ({ nonce }) => ({ identityToken: nonce, authorizationCode: 'code' }))
    .mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  GoogleSignin.signIn.mockResolvedValueOnce({ data: { idToken: 'token' } }).mockResolvedValue({ data: null });
  const { identityToken, nonce } = await platformAccount().prove();
  expect(identityToken).toBe(Platform.OS === 'ios' ? createHash('sha256').update(nonce).digest('hex') : 'token');
  expect(await platformAccount().prove()).toBeNull();
});

test('alerts are scheduled afresh in a new time zone, and a nearly full phone says so', async () => {
  const space = jest.replaceProperty(Paths, 'availableDiskSpace', 1000);
  await openWith({ vehicle: [car], reminder: [aReminder(car, { dueDate: plusDays(dayOf(Date.now()), 60) })] });
  await see(/storage is nearly full/);
  await settle(1000);
  tray.scheduled.clear();
  await settle(11_000);
  expect(tray.scheduled.size).toBe(0);
  const zone = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-345);
  await settle(11_000);
  await settle(1000);
  expect(tray.scheduled.size).toBeGreaterThan(0);
  zone.mockRestore();
  space.restore();
});
