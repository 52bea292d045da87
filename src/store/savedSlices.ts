import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Language } from '@/i18n/languages';
import { loadCatalogue, translator } from '@/i18n/translator';

import { accountChanged, type AccountState } from './account';
import { appStore } from './appStore';
import { type Preferences, settingsChanged } from './settings';

type SavedSlice = 'settings' | 'account';

const load = async <T>(slice: SavedSlice) => JSON.parse((await AsyncStorage.getItem(slice)) ?? '{}') as Partial<T>;

export const loadAccount = async () => void appStore.dispatch(accountChanged(await load<AccountState>('account')));

/** Saved before it takes effect, because it says where the user's records are. */
export async function changeAccount(change: Partial<AccountState>) {
  await AsyncStorage.setItem('account', JSON.stringify({ ...appStore.getState().account, ...change }));
  appStore.dispatch(accountChanged(change));
}

async function speak(language: Language) {
  await loadCatalogue(language);
  await translator.changeLanguage(language);
}

export async function loadSettings() {
  appStore.dispatch(settingsChanged(await load<Preferences>('settings')));
  // A catalogue that can't be fetched leaves English, which is better than no app.
  await speak(appStore.getState().settings.language).catch(() => undefined);
}

/** Only what the user chose is saved; the rest keeps following the device. */
export async function changeSettings(change: Partial<Preferences>) {
  if (change.language) await speak(change.language);
  appStore.dispatch(settingsChanged(change));
  await AsyncStorage.mergeItem('settings', JSON.stringify(change));
}
