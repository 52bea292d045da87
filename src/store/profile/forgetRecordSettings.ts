import AsyncStorage from '@react-native-async-storage/async-storage';

import { appStore } from '../appStore';
import { loadSavedSlice } from '../savedSlices';
import { type Preferences, settingsChanged, settingsSlice } from '../settings/settingsSlice';

const RECORD_ID = /[0-9a-f]{8}-[0-9a-f-]{27}/;

/** Resets each of the device's settings that names a record, such as the active vehicle. */
export async function forgetRecordSettings() {
  const saved = await loadSavedSlice<Preferences>('settings');
  const defaults = settingsSlice.getInitialState();
  for (const name of Object.keys(saved) as (keyof Preferences)[]) {
    if (!RECORD_ID.test(JSON.stringify(saved[name]))) continue;
    delete saved[name];
    appStore.dispatch(settingsChanged({ [name]: defaults[name] }));
  }
  // Merging would keep the keys of a nested setting.
  await AsyncStorage.setItem('settings', JSON.stringify(saved));
}
