import AsyncStorage from '@react-native-async-storage/async-storage';
import { dequal } from 'dequal';

import { deviceValue } from '@/db/deviceState';
import type { Logbook } from '@/db/logbook';
import type { AccountHolder } from '@/domain/account/credentials';
import { tokenStorage } from '@/lib/account/tokenStorage';
import { fileStorage } from '@/lib/files/fileStorage';
import { deleteSqlite, storedProfileKeys } from '@/lib/sqlite/sqlite';

import { NO_ACCOUNT } from '../account/accountSlice';
import { changeAccount } from '../account/savedAccount';
import { appStore } from '../appStore';

const ERASING = 'erasing.';

/** Call first, so that an erasure that is cut short is finished at the next launch, and the log never found again. */
export const markForErasure = (profileKey: string) => AsyncStorage.setItem(ERASING + profileKey, 'true');

/** Removes a closed profile's records, files and tokens from the device. */
export async function eraseStoredProfile(profileKey: string) {
  await Promise.all([deleteSqlite(profileKey), fileStorage(profileKey).clear(), tokenStorage(profileKey).clear()]);
  await AsyncStorage.removeItem(ERASING + profileKey);
}

/** A backup may bring the log back without the saved account that names it. */
export async function settleStoredProfiles() {
  const erasing = (await AsyncStorage.getAllKeys()).flatMap((key) =>
    key.startsWith(ERASING) ? key.slice(ERASING.length) : [],
  );
  const { profileKey } = appStore.getState().account;
  if (!profileKey || erasing.includes(profileKey)) {
    const found = (await storedProfileKeys()).find((key) => !erasing.includes(key)) ?? null;
    if (found !== profileKey) await changeAccount({ ...NO_ACCOUNT, profileKey: found });
  }
  for (const key of erasing) eraseStoredProfile(key).catch(() => undefined);
}

const storedHolder = deviceValue<AccountHolder>('holder');

/** The log says whose it is, so that one that is found again isn't handed to another account. */
export async function noteHolder(logbook: Logbook) {
  const { data: stored } = await logbook.readWithTags(storedHolder.read);
  const { holder } = appStore.getState().account;
  if (stored && !holder) await changeAccount({ holder: stored });
  // On a full device the log must still open.
  else if (!dequal(stored, holder))
    await logbook.write((tx) => storedHolder.write(tx.db, holder), 'sync').catch(() => undefined);
}
