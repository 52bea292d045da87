import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { exchange, problemCodeOf } from '@/api/client';
import { SessionOver, signedInRequests } from '@/api/signedIn';
import type { Admission, AuthAction, AuthRequest } from '@/domain/credentials';
import { fileShelf } from '@/lib/fileShelf';
import { formPart } from '@/lib/formPart';
import { tokenVault } from '@/lib/tokenVault';
import { backlogOf, type Ending, startSync } from '@/sync/engine';
import { downloadFile, type FileLink } from '@/sync/files';
import { NOT_SYNCED } from '@/sync/status';

import { appStore } from './appStore';
import { type FileRef, shelfName } from './files';
import { http } from './http';
import { currentLogbook } from './openLog';
import { changeAccount } from './savedSlices';
import { eraseProfile, startProfile } from './session';
import { syncChanged } from './syncStatus';

const account = () => appStore.getState().account;

type Connection = { link: Promise<FileLink>; abort: AbortController };
type Running = ReturnType<typeof startSync> & { stopWatching: () => void };

let connection: Connection | null = null;
let running: Promise<Running> | null = null;
/** Set while an account is being left, so that nothing starts its sync again. */
let leaving = false;

async function linkFor(profileKey: string, signal: AbortSignal): Promise<FileLink> {
  const shelf = fileShelf(profileKey);
  return {
    logbook: await currentLogbook(),
    request: signedInRequests(http, tokenVault(profileKey), signal),
    files: {
      async held(files) {
        const names = new Set(files.length > 0 ? await shelf.names() : []);
        return files.filter((file) => names.has(shelfName(file)));
      },
      formPart: async (file) => formPart((await shelf.uri(shelfName(file))) ?? '', shelfName(file), file.fileType),
      write: (file, content) => shelf.write(shelfName(file), content, file.fileType),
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

async function run(onEnded: (ending: Ending) => void): Promise<Running> {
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
export function keepSyncing(onEnded: (ending: Ending) => void) {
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

export const askServer = <Action extends AuthAction>(action: Action, data: AuthRequest<Action>) =>
  exchange(http, {
    method: 'POST',
    url: `/auth/${action}`,
    data,
    headers: { 'Accept-Language': appStore.getState().settings.language },
  });

/** Nobody waits for this: offline, the session is left to expire, and its tokens are gone from the device. */
export const dropSession = (refreshToken: string) => void askServer('logout', { refreshToken }).catch(() => undefined);

/** Erases the user's data from this device. */
export const signOut = () =>
  withSyncStopped(async () => {
    const tokens = await tokenVault(account().profileKey ?? '').read();
    if (tokens) dropSession(tokens.refreshToken);
    await eraseProfile();
  });

/** What was on this device only becomes the account's. Another user's data is erased first: ask before calling. */
export async function enterAccount({ user, ...tokens }: Admission) {
  const { holder } = account();
  if (holder && holder.id !== user.id) await signOut();
  await tokenVault(account().profileKey ?? (await startProfile())).write(tokens);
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
