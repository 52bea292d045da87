import { problemCodeOf, sendRequest } from '@/api/client';
import { http } from '@/api/http';
import { SessionOver } from '@/api/signedIn';
import type { AuthAction, AuthRequest, SignInAnswer } from '@/domain/account/credentials';
import { backlogOf, type SyncEndReason } from '@/sync/engine';
import { NOT_SYNCED } from '@/sync/status';

import { appStore } from '../appStore';
import { currentProfile } from '../profile/currentProfile';
import type { Profile } from '../profile/Profile';
import { eraseProfile, startProfile } from '../profile/profileLifecycle';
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

/** Starts the signed-in user's sync, unless it is running. */
export async function keepSyncing(onEnded: (reason: SyncEndReason) => void) {
  if (!account().signedIn || leaving) return;
  (await currentProfile().connect()).startSync({
    onStatus: (change) => appStore.dispatch(syncChanged(change)),
    onEnded(reason) {
      if (!leaving)
        void withSyncStopped(reason === 'accountDeleted' ? eraseProfile : markSignedOut).then(() => onEnded(reason));
    },
  });
}

export const syncAndRetry = async () => (await currentProfile().connect()).retryFailed();

export const countUnsent = async () => (await backlogOf((await currentProfile().connect()).link)).unsent;

export const sendAuthRequest = <Action extends AuthAction>(action: Action, data: AuthRequest<Action>) =>
  sendRequest(http, {
    method: 'POST',
    url: `/auth/${action}`,
    data,
    headers: { 'Accept-Language': appStore.getState().settings.language },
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

/** What was on this device only becomes the account's. Another user's data is erased first: ask before calling. */
export async function enterAccount({ user, ...tokens }: SignInAnswer) {
  const { holder } = account();
  if (holder && holder.id !== user.id) await signOut();
  if (!account().profileKey) await startProfile();
  await currentProfile().tokens.write(tokens);
  await changeAccount({ holder: user, signedIn: true });
}

/** The server's copy goes first, so a failure leaves everything as it was. */
export const deleteAccount = () =>
  withSyncStopped(async () => {
    try {
      await (await currentProfile().connect()).link.request({ method: 'DELETE', url: '/account' });
    } catch (error) {
      if (error instanceof SessionOver) await markSignedOut();
      if (problemCodeOf(error) !== 'accountDeleted') throw error;
    }
    await eraseProfile();
  });
