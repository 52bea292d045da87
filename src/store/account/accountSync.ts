import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { problemCodeOf, sendRequest } from '@/api/client';
import { http } from '@/api/http';
import { SessionOver, signedInRequests } from '@/api/signedIn';
import type { AuthAction, AuthRequest, SignInAnswer } from '@/domain/account/credentials';
import { tokenStorage } from '@/lib/account/tokenStorage';
import { fileStorage } from '@/lib/files/fileStorage';
import { formPart } from '@/lib/files/formPart';
import { backlogOf, startSync, type SyncEndReason } from '@/sync/engine';
import { downloadFile, type FileLink } from '@/sync/files';
import { NOT_SYNCED } from '@/sync/status';

import { appStore } from '../appStore';
import { currentLogbook } from '../profile/currentProfile';
import { eraseProfile, startProfile } from '../profile/profileLifecycle';
import { type FileRef, storedFileName } from '../profile/storedFiles';
import { changeAccount } from './savedAccount';
import { syncChanged } from './syncSlice';

const account = () => appStore.getState().account;

type Connection = { link: Promise<FileLink>; abort: AbortController };
type Running = ReturnType<typeof startSync> & { stopWatching: () => void };

let connection: Connection | null = null;
let running: Promise<Running> | null = null;
/** Set while an account is being left, so that nothing starts its sync again. */
let leaving = false;

async function linkFor(profileKey: string, signal: AbortSignal): Promise<FileLink> {
  const storage = fileStorage(profileKey);
  return {
    logbook: await currentLogbook(),
    request: signedInRequests(http, tokenStorage(profileKey), signal),
    files: {
      async held(files) {
        const names = new Set(files.length > 0 ? await storage.names() : []);
        return files.filter((file) => names.has(storedFileName(file)));
      },
      formPart: async (file) =>
        formPart((await storage.uri(storedFileName(file))) ?? '', storedFileName(file), file.fileType),
      write: (file, content) => storage.write(storedFileName(file), content, file.fileType),
    },
  };
}

function currentLink() {
  const abort = new AbortController();
  return (connection ??= { link: linkFor(account().profileKey ?? '', abort.signal), abort }).link;
}

async function disconnect() {
  const sync = await running;
  sync?.stopWatching();
  const stopping = sync?.stop();
  connection?.abort.abort();
  await stopping;
  [connection, running] = [null, null];
  appStore.dispatch(syncChanged(NOT_SYNCED));
}

async function withSyncStopped(change: () => Promise<void>) {
  leaving = true;
  try {
    await disconnect();
    await change();
  } finally {
    await disconnect();
    leaving = false;
  }
}

const markSignedOut = () => changeAccount({ signedIn: false });

async function run(onEnded: (ending: SyncEndReason) => void): Promise<Running> {
  const sync = startSync({
    ...(await currentLink()),
    now: () => Date.now(),
    onStatus: (change) => appStore.dispatch(syncChanged(change)),
    onEnded(ending) {
      if (!leaving)
        void withSyncStopped(ending === 'accountDeleted' ? eraseProfile : markSignedOut).then(() => onEnded(ending));
    },
  });
  const watchers = [
    AppState.addEventListener('change', (state) => state === 'active' && void sync.syncNow()),
    addNetworkStateListener(({ isConnected }) => isConnected && void sync.syncNow()),
  ];
  return { ...sync, stopWatching: () => watchers.forEach((watcher) => watcher.remove()) };
}

/** Starts the signed-in user's sync, unless it is running. */
export function keepSyncing(onEnded: (ending: SyncEndReason) => void) {
  if (account().signedIn && !leaving) running ??= run(onEnded);
}

export const syncAndRetry = async () => (await running)?.retryFailed();

export const countUnsent = async () => (await backlogOf(await currentLink())).unsent;

const downloads = new Map<string, Promise<void>>();

export function fetchFile(file: FileRef) {
  const download =
    downloads.get(file.id) ??
    currentLink()
      .then((link) => downloadFile(link, file))
      .finally(() => downloads.delete(file.id));
  downloads.set(file.id, download);
  return download;
}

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
    const tokens = await tokenStorage(account().profileKey ?? '').read();
    if (tokens) dropSession(tokens.refreshToken);
    await eraseProfile();
  });

/** What was on this device only becomes the account's. Another user's data is erased first: ask before calling. */
export async function enterAccount({ user, ...tokens }: SignInAnswer) {
  const { holder } = account();
  if (holder && holder.id !== user.id) await signOut();
  await tokenStorage(account().profileKey ?? (await startProfile())).write(tokens);
  await changeAccount({ holder: user, signedIn: true });
}

/** The server's copy goes first, so a failure leaves everything as it was. */
export const deleteAccount = () =>
  withSyncStopped(async () => {
    try {
      await (await currentLink()).request({ method: 'DELETE', url: '/account' });
    } catch (error) {
      if (error instanceof SessionOver) await markSignedOut();
      if (problemCodeOf(error) !== 'accountDeleted') throw error;
    }
    await eraseProfile();
  });
