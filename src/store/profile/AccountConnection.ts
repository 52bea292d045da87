import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { http } from '@/api/http';
import { signedInRequests, type TokenStorage } from '@/api/signedIn';
import type { Logbook } from '@/db/logbook';
import { type FileRef, storedFileName } from '@/domain/files/fileType';
import { fileStorage } from '@/lib/files/fileStorage';
import { formPart } from '@/lib/files/formPart';
import { startSync } from '@/sync/engine';
import { downloadFile, type FileLink } from '@/sync/files';

/** A profile's requests, downloads and sync, from signing in until `close`. */
export class AccountConnection {
  readonly link: FileLink;
  private readonly abort = new AbortController();
  private readonly downloads = new Map<string, Promise<void>>();
  private sync?: ReturnType<typeof startSync>;
  private watchers: { remove: () => void }[] = [];

  constructor(logbook: Logbook, storage: ReturnType<typeof fileStorage>, tokens: TokenStorage) {
    this.link = {
      logbook,
      request: signedInRequests(http, tokens, this.abort.signal),
      files: {
        async held(files) {
          const names = new Set(files.length > 0 ? await storage.names() : []);
          return files.filter((file) => names.has(storedFileName(file)));
        },
        formPart: async (file) =>
          formPart((await storage.uri(storedFileName(file))) ?? '', storedFileName(file), file.fileType),
        read: (file) => storage.read(storedFileName(file)),
        write: (file, content) => storage.write(storedFileName(file), content, file.fileType),
      },
    };
  }

  /** Does nothing if it is running. */
  startSync(listeners: Pick<Parameters<typeof startSync>[0], 'onStatus' | 'onEnded' | 'onVehiclesDeleted'>) {
    if (this.sync || this.abort.signal.aborted) return;
    const { syncNow } = (this.sync = startSync({ ...this.link, ...listeners, now: () => Date.now() }));
    this.watchers = [
      AppState.addEventListener('change', (state) => state === 'active' && void syncNow()),
      addNetworkStateListener(({ isConnected }) => isConnected && void syncNow()),
    ];
  }

  retryFailed() {
    return this.sync?.retryFailed();
  }

  download(file: FileRef) {
    const download =
      this.downloads.get(file.id) ?? downloadFile(this.link, file).finally(() => this.downloads.delete(file.id));
    this.downloads.set(file.id, download);
    return download;
  }

  async close() {
    this.watchers.forEach((watcher) => watcher.remove());
    const stopping = this.sync?.stop();
    this.abort.abort();
    await stopping;
  }
}
