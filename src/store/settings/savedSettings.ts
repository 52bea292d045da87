import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Language } from '@/i18n/languages';
import { loadCatalogue, translator } from '@/i18n/translator';

import { appStore } from '../appStore';
import { loadSavedSlice } from '../savedSlices';
import { type Preferences, settingsChanged } from './settingsSlice';

async function switchLanguage(language: Language) {
  await loadCatalogue(language);
  await translator.changeLanguage(language);
}

export async function loadSettings() {
  appStore.dispatch(settingsChanged(await loadSavedSlice<Preferences>('settings')));
  // A catalogue that can't be fetched leaves English, which is better than no app.
  await switchLanguage(appStore.getState().settings.language).catch(() => undefined);
}

/** Only what the user chose is saved; the rest keeps following the device. */
export async function changeSettings(change: Partial<Preferences>) {
  if (change.language) await switchLanguage(change.language);
  appStore.dispatch(settingsChanged(change));
  await AsyncStorage.mergeItem('settings', JSON.stringify(change));
}
