import { isRejectedRequest, problemCodeOf, RequestFailure } from '@/api/client';
import { SessionOver } from '@/api/signedIn';
import { adoptUnreadRecords, hasUnreadRecords } from '@/db/adoptVersions';
import { outboxCounts, requeueRefused } from '@/db/outbox';
import { isStorageFull } from '@/i18n/failureText';

import { lostEntries } from './deletedVehicles';
import { downloadFile, type FileLink, filesToDownload, filesToUpload, uploadFile } from './files';
import { type RecordLink, syncRecords } from './records';
import { RepeatingTask } from './RepeatingTask';
import type { SyncStatus } from './status';

const EVERY_MS = 60_000;
// Lets the screen show a save first, and gathers a burst of writes.
const AFTER_WRITE_MS = 400;

export type SyncEndReason = 'sessionOver' | 'accountDeleted';

type Options = FileLink &
  Pick<RecordLink, 'now' | 'onVehiclesDeleted'> & {
    onStatus: (change: Partial<SyncStatus>) => void;
    onEnded: (ending: SyncEndReason) => void;
  };

export async function backlogOf(link: FileLink) {
  const { queued, refused, needNewerServer } = await link.logbook.read(outboxCounts);
  const files = await filesToUpload(link);
  const failedFileIds = files.filter(({ uploadState }) => uploadState === 'failed').map(({ id }) => id);
  return {
    needNewerServer,
    needsNewerApp: await link.logbook.read(hasUnreadRecords),
    lostEntries: (await link.logbook.read(lostEntries.read)) ?? 0,
    unsent: queued + refused + needNewerServer + files.length,
    failed: refused + failedFileIds.length,
    failedFileIds,
  };
}

function troubleOf(error: unknown): SyncStatus['trouble'] {
  if (error instanceof RequestFailure) return error.status ? 'server' : 'offline';
  return isStorageFull(error) ? 'deviceFull' : 'server';
}

/** Keeps one logbook in step with its account. Files go by themselves, so that a slow one holds no record up. */
export function startSync(options: Options) {
  const { logbook, now, onEnded } = options;
  const refusedFiles = new Set<string>();
  let afterWrite: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  let isFirstRound = true;

  const report = (change: Partial<SyncStatus>) => stopped || options.onStatus(change);
  const onRejected = (error: unknown) => problemCodeOf(error) === 'quotaExceeded' && report({ overQuota: true });

  async function reportBacklog(change: Partial<SyncStatus> = {}) {
    report({ ...change, ...(await backlogOf(options)) });
  }

  function passOnEnding(error: unknown) {
    if (stopped) return;
    if (error instanceof SessionOver) onEnded('sessionOver');
    if (problemCodeOf(error) === 'accountDeleted') onEnded('accountDeleted');
  }

  const transfers = new RepeatingTask(async () => {
    // Those that failed go last, so that one bad file can't hold up the rest.
    const files = (await filesToUpload(options)).sort((a, b) => b.uploadState.localeCompare(a.uploadState));
    for (const file of files.filter(({ id }) => !refusedFiles.has(id))) {
      try {
        await uploadFile(options, file);
      } catch (error) {
        passOnEnding(error);
        if (!isRejectedRequest(error)) throw error;
        refusedFiles.add(file.id);
        onRejected(error);
      } finally {
        await reportBacklog();
      }
    }
    // One that the other device hasn't uploaded yet is tried again in the next round.
    for (const file of await filesToDownload(options)) await downloadFile(options, file).catch(passOnEnding);
  }, EVERY_MS);

  const records = new RepeatingTask(async () => {
    await reportBacklog({ running: true });
    const ended = { running: false, progress: null };
    try {
      if (isFirstRound) await logbook.write(adoptUnreadRecords, 'sync');
      isFirstRound = false;
      await syncRecords({ ...options, onRejected, onProgress: (progress) => report({ progress }) });
    } catch (error) {
      passOnEnding(error);
      await reportBacklog({
        ...ended,
        trouble: troubleOf(error),
      });
      throw error;
    }
    await reportBacklog({ ...ended, trouble: null, syncedAt: now() });
    transfers.unlessBackingOff();
  }, EVERY_MS);

  const stopListening = logbook.onChange(({ origin }) => {
    if (origin === 'sync') return;
    clearTimeout(afterWrite);
    afterWrite = setTimeout(() => {
      records.unlessBackingOff();
      reportBacklog().catch(() => report({ trouble: 'server' }));
    }, AFTER_WRITE_MS);
  });

  const syncNow = () => records.now().then(() => transfers.now());
  void records.now();

  return {
    syncNow,
    async retryFailed() {
      refusedFiles.clear();
      report({ overQuota: false });
      await logbook.write(requeueRefused, 'sync');
      await syncNow();
    },
    async stop() {
      stopped = true;
      stopListening();
      clearTimeout(afterWrite);
      await Promise.all([records.stop(), transfers.stop()]);
    },
  };
}
