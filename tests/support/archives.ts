import { restoreArchive } from '@/db/commands/restoreArchive';
import { logContents } from '@/db/reads/logContents';
import { readArchive } from '@/domain/backup/readArchive';
import { writeArchive } from '@/domain/backup/writeArchive';
import { sourceOfBytes } from '@/domain/files/byteStreams';
import { dayOf } from '@/domain/measures/calendar';

const ignoreProgress = () => undefined;

export async function archiveOfContents(contents, fileOf, about = {}) {
  const chunks = [];
  const sink = async (bytes) => chunks.push(bytes);
  await writeArchive(
    { ...contents, fileOf },
    { createdAt: Date.now(), unreadRecords: 0, ...about },
    sink,
    ignoreProgress,
  );
  return Buffer.concat(chunks);
}

/** `storage` holds a device's files by their ids. */
export const archiveOf = async ({ logbook, storage }, today = dayOf(Date.now())) =>
  archiveOfContents(await logbook.read((db) => logContents(db, today)), async ({ id }) => storage.get(id) ?? null);

export const openArchive = (bytes) => readArchive(sourceOfBytes(new Uint8Array(bytes)), ignoreProgress);

export async function restoreOn({ logbook, storage }, bytes) {
  const archive = await openArchive(bytes);
  return logbook.write(
    (tx) => restoreArchive(tx, archive, async ({ id }, content) => storage.set(id, content), ignoreProgress),
    'restore',
  );
}
