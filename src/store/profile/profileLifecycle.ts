import { catchUpSeries, seriesOutOfStep } from '@/db/commands/catchUpSeries';
import { Logbook } from '@/db/logbook';
import { NewerDatabaseError } from '@/db/migrations';
import { planStatusOf, storedCurrency } from '@/db/reads/account';
import type { RecordKind } from '@/domain/records/schemas';
import { notifier } from '@/lib/notifications/notifier';
import { newId } from '@/lib/runtime/newId';
import { onStorageBusy } from '@/lib/sqlite/storageLock';

import { NO_ACCOUNT } from '../account/accountSlice';
import { changeAccount, loadAccount } from '../account/savedAccount';
import { appStore } from '../appStore';
import { queryCache } from '../queries/queryCache';
import { catchUpHiddenScreens } from '../queries/screenPresence';
import { readsRefreshed } from '../queries/useLog';
import { logChanged, runtimeChanged } from '../runtime/runtimeSlice';
import { loadSettings } from '../settings/savedSettings';
import { currentProfile, setCurrentProfile } from './currentProfile';
import { forgetRecordSettings } from './forgetRecordSettings';
import { Profile } from './Profile';
import { eraseStoredProfile, markForErasure, noteHolder, settleStoredProfiles } from './storedProfiles';

const KINDS_IN_STORE: RecordKind[] = ['vehicle', 'entitlement', 'currency'];

/** The gates and the currency are needed at once, on every screen. */
async function refreshPlanStatus(logbook: Logbook) {
  const {
    data: [plan, currency],
  } = await logbook.readWithTags((db) => Promise.all([planStatusOf(db), storedCurrency(db)]));
  appStore.dispatch(runtimeChanged({ ...plan, currency, now: Date.now() }));
}

/** Before the first figures, which would lack the recurring expenses that fell due since the last launch. */
async function catchUpWithToday(logbook: Logbook) {
  const { data: due } = await logbook.readWithTags((db) => seriesOutOfStep(db, appStore.getState().runtime.today));
  // On a full device the log must still open.
  if (due.length > 0) await logbook.write(catchUpSeries).catch(() => undefined);
}

async function showInStore(logbook: Logbook) {
  logbook.onChange(({ tags, stored }) => {
    if (KINDS_IN_STORE.some((kind) => stored.includes(kind))) void refreshPlanStatus(logbook);
    appStore.dispatch(queryCache.util.invalidateTags(tags));
    appStore.dispatch(logChanged());
    catchUpHiddenScreens(readsRefreshed);
  });
  await Promise.all([refreshPlanStatus(logbook), noteHolder(logbook), catchUpWithToday(logbook)]);
}

export async function openProfile(profileKey: string) {
  const wasTried = appStore.getState().runtime.logStatus === 'failed';
  appStore.dispatch(runtimeChanged({ logStatus: 'opening' }));
  onStorageBusy(() => appStore.dispatch(runtimeChanged({ logStatus: 'otherTab' })));
  // What failed with the last attempt is read again.
  if (wasTried) appStore.dispatch(queryCache.util.resetApiState());
  const profile = new Profile(profileKey);
  setCurrentProfile(profile);
  const logStatus = await profile.logbook.then(showInStore).then(
    () => 'open' as const,
    (error: unknown) => (error instanceof NewerDatabaseError ? 'tooNew' : 'failed'),
  );
  appStore.dispatch(runtimeChanged({ logStatus }));
}

async function openSavedProfile() {
  await loadAccount();
  await settleStoredProfiles();
  const { profileKey } = appStore.getState().account;
  if (profileKey) void openProfile(profileKey);
}

export async function startApp() {
  await Promise.all([openSavedProfile(), loadSettings()]);
  appStore.dispatch(runtimeChanged({ settingsLoaded: true }));
}

/** Opens an empty logbook for a new user of this device. */
export async function startProfile() {
  // Another tab may have started one since this one loaded.
  await loadAccount();
  const profileKey = appStore.getState().account.profileKey ?? newId();
  void openProfile(profileKey);
  await changeAccount({ profileKey });
  return profileKey;
}

/** Erases the current user's records, files, tokens and alerts from this device. */
export async function eraseProfile() {
  const { profileKey } = appStore.getState().account;
  if (!profileKey) return;
  const profile = currentProfile();
  await markForErasure(profileKey);
  await changeAccount(NO_ACCOUNT);
  // Before the slow part, during which the user may already start another profile.
  setCurrentProfile(null);
  appStore.dispatch(queryCache.util.resetApiState());
  appStore.dispatch(runtimeChanged({ logStatus: 'opening', currency: null, entitlement: null, vehiclesInUse: 0 }));
  await Promise.all([
    profile.dispose().then(() => eraseStoredProfile(profileKey)),
    notifier.cancelAll(),
    forgetRecordSettings(),
  ]);
}
