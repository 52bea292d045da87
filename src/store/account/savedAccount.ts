import AsyncStorage from '@react-native-async-storage/async-storage';

import { appStore } from '../appStore';
import { loadSavedSlice } from '../savedSlices';
import { accountChanged, type AccountState } from './accountSlice';

export const loadAccount = async () =>
  void appStore.dispatch(accountChanged(await loadSavedSlice<AccountState>('account')));

/** Saved before it takes effect, because it says where the user's records are. */
export async function changeAccount(change: Partial<AccountState>) {
  await AsyncStorage.setItem('account', JSON.stringify({ ...appStore.getState().account, ...change }));
  appStore.dispatch(accountChanged(change));
}
