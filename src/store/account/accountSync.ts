import type { AxiosRequestConfig } from 'axios';

import { problemCodeOf, sendRequest } from '@/api/client';
import { http } from '@/api/http';
import { SessionOver } from '@/api/signedIn';
import { joinAccount, type Joining } from '@/db/commands/joinAccount';
import {
  type AccountAction,
  type AccountRequest,
  type AuthAction,
  type AuthRequest,
  awaitsConfirmation,
  loginDetailsSchema,
  type SignInAnswer,
} from '@/domain/account/credentials';
import { lostEntries } from '@/sync/deletedVehicles';
import { backlogOf, type SyncEndReason } from '@/sync/engine';
import { settleOnServerClock, type TimedReading } from '@/sync/serverClock';
import { NOT_SYNCED } from '@/sync/status';

import { appStore } from '../appStore';
import { connectAccount } from '../profile/connectAccount';
import { currentProfile, writeLog } from '../profile/currentProfile';
import type { Profile } from '../profile/Profile';
import { eraseProfile, startProfile } from '../profile/profileLifecycle';
import { sweepFiles } from '../profile/storedFiles';
import { noteHolder } from '../profile/storedProfiles';
import { changeAccount } from './savedAccount';
import { syncChanged } from './syncSlice';

const account = () => appStore.getState().account;

/** Set while an account is being left, so that nothing starts its sync again. */
let leaving = false;

async function disconnect(profile: Profile) {
  await profile.disconnect();
  appStore.dispatch(syncChanged(NOT_SYNCED));
}

async function withSyncStopped(change: () => Promise<void>) {
  const profile = currentProfile();
  leaving = true;
  try {
    await disconnect(profile);
    await change();
  } finally {
    await disconnect(profile);
    leaving = false;
  }
}

const markSignedOut = () => changeAccount({ signedIn: false });

const inUsersLanguage = () => ({ 'Accept-Language': appStore.getState().settings.language });

async function requestLoginDetails(request: AxiosRequestConfig) {
  const { holder } = account();
  const login = loginDetailsSchema.parse(await (await connectAccount()).link.request(request));
  if (leaving || !holder || holder.id !== account().holder?.id) return login;
  appStore.dispatch(syncChanged({ login }));
  if (login.email && login.email !== holder.email) await changeAccount({ holder: { ...holder, email: login.email } });
  return login;
}

export const sendAccountRequest = <Action extends AccountAction>(action: Action, data: AccountRequest<Action>) =>
  requestLoginDetails({ method: 'POST', url: `/account/${action}`, data, headers: inUsersLanguage() });

/** Starts the signed-in user's sync, unless it is running. */
export async function keepSyncing(onEnded: (reason: SyncEndReason) => void) {
  if (!account().signedIn || leaving) return;
  const status = () => appStore.getState().sync;
  (await connectAccount()).startSync({
    onStatus(change) {
      appStore.dispatch(syncChanged(change));
      const { login } = status();
      // An older server has no such route, and the next sync asks again.
      if (change.syncedAt && (!login || awaitsConfirmation(login)))
        requestLoginDetails({ url: '/account' }).catch(() => undefined);
    },
    onVehiclesDeleted(names) {
      appStore.dispatch(syncChanged({ deletedVehicles: [...status().deletedVehicles, ...names] }));
      sweepFiles().catch(() => undefined);
    },
    onEnded(reason) {
      if (!leaving)
        void withSyncStopped(reason === 'accountDeleted' ? eraseProfile : markSignedOut).then(() => onEnded(reason));
    },
  });
}

/** For a device whose session has ended: the server still tells its old token of a deletion. */
export async function eraseIfAccountDeleted(onEnded: (reason: SyncEndReason) => void) {
  const profile = currentProfile();
  const tokens = await profile.tokens.read();
  const outcome =
    tokens && (await sendAuthRequest('refresh', { refreshToken: tokens.refreshToken }).catch(problemCodeOf));
  if (outcome !== 'accountDeleted' || leaving || account().signedIn || account().profileKey !== profile.key) return;
  await withSyncStopped(eraseProfile);
  onEnded('accountDeleted');
}

export async function dismissDeletedVehicles() {
  await writeLog((tx) => lostEntries.write(tx.db, null), 'sync');
  appStore.dispatch(syncChanged({ deletedVehicles: [], lostEntries: 0 }));
}

export const syncAndRetry = async () => (await connectAccount()).retryFailed();

export const countUnsent = async () => (await backlogOf((await connectAccount()).link)).unsent;

export const sendAuthRequest = <Action extends AuthAction>(action: Action, data: AuthRequest<Action>) =>
  sendRequest(http, {
    method: 'POST',
    url: `/auth/${action}`,
    data,
    headers: inUsersLanguage(),
  });

/** Nobody waits for this: offline, the session is left to expire, and its tokens are gone from the device. */
export const dropSession = (refreshToken: string) =>
  void sendAuthRequest('logout', { refreshToken }).catch(() => undefined);

/** Erases the user's data from this device. */
export const signOut = () =>
  withSyncStopped(async () => {
    const tokens = await currentProfile().tokens.read();
    if (tokens) dropSession(tokens.refreshToken);
    await eraseProfile();
  });

/** With `joining`, the log on this device becomes the account's. Without it another user's is erased: ask first. */
export async function enterAccount(
  { user, accessToken, refreshToken }: SignInAnswer,
  joining?: Joining,
  clock?: TimedReading,
) {
  const { holder } = account();
  if (joining) await withSyncStopped(() => writeLog((tx) => joinAccount(tx, joining), 'sync'));
  else if (holder && holder.id !== user.id) await signOut();
  if (!account().profileKey) await startProfile();
  // The first sync may fail, and the device's clock be corrected before the next.
  if (clock) await writeLog((tx) => settleOnServerClock(tx, clock), 'sync');
  await currentProfile().tokens.write({ accessToken, refreshToken });
  await changeAccount({ holder: user, signedIn: true });
  await noteHolder(await currentProfile().logbook);
}

/** The server's copy goes first, so a failure leaves everything as it was. */
export const deleteAccount = () =>
  withSyncStopped(async () => {
    try {
      await (await connectAccount()).link.request({ method: 'DELETE', url: '/account' });
    } catch (error) {
      if (error instanceof SessionOver) await markSignedOut();
      if (problemCodeOf(error) !== 'accountDeleted') throw error;
    }
    await eraseProfile();
  });
