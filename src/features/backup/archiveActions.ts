import { askYesNo } from '@/components/overlay/ask';
import { restoreArchive, settledCurrency } from '@/db/commands/restoreArchive';
import { logContents } from '@/db/reads/logContents';
import { ARCHIVE_BYTES, readArchive, writeArchive } from '@/domain/backup/archive';
import { dayOf } from '@/domain/calendar';
import { FileFault } from '@/domain/import/faults';
import type { Pace } from '@/domain/pacing';
import { Refusal } from '@/domain/refusal';
import { pickDocument } from '@/lib/pickFile';
import { shareFile } from '@/lib/shareFile';
import { fileContent, type FileRef, keepFile } from '@/store/files';
import { readLog, writeLog } from '@/store/openLog';
import { currentFormat } from '@/store/selectors';

function checkArchiveSize(bytes: number) {
  if (bytes > ARCHIVE_BYTES) throw new FileFault('archiveTooLarge');
}

const contentIfHere = (file: FileRef) =>
  fileContent(file).catch((error: unknown) => {
    if (error instanceof Refusal && error.reason.code === 'fileMissing') return null;
    throw error;
  });

export async function shareArchive(pace: Pace) {
  const { t, today } = currentFormat();
  const contents = await readLog((db) => logContents(db, today));
  checkArchiveSize(contents.records.attachment.reduce((sum, { bytes }) => sum + bytes, 0));
  const { content, missingFiles } = await writeArchive(contents, contentIfHere, Date.now(), pace);
  checkArchiveSize(content.length);
  const incomplete = {
    title: t('myData.incompleteTitle'),
    text: t('myData.incompleteText', { count: missingFiles }),
    yes: t('myData.downloadAnyway'),
  };
  if (missingFiles > 0 && !(await askYesNo(incomplete))) return;
  await shareFile({ name: `vehicle-log-${today}.zip`, mimeType: 'application/zip', content });
}

// Phones give zip and CSV files many types, so no type is hidden and the content decides.
export const pickArchive = () => pickDocument('*/*', checkArchiveSize);

/** Asks first. Answers with what it did, unless the user said no. */
export async function restoreFrom(bytes: Uint8Array, pace: Pace) {
  const { t, day, number } = currentFormat();
  const archive = await readArchive(bytes, pace);
  const { vehicle, attachment, currency } = archive.records;
  const [theirs, ours] = [currency[0]?.code, await readLog(settledCurrency)];
  const paragraphs = [
    t('myData.holds', { vehicles: number(vehicle.length), files: number(attachment.length) }),
    t('myData.restoreText'),
    theirs && ours && theirs !== ours && t('myData.otherCurrency', { theirs, ours }),
  ];
  const title = t('myData.restoreTitle', { date: day(dayOf(archive.createdAt)) });
  if (!(await askYesNo({ title, text: paragraphs.filter(Boolean).join('\n\n'), yes: t('myData.restoreNow') }))) return;

  const { restored, missingFiles } = await writeLog(
    (tx) => restoreArchive(tx, archive, ({ id, name }, content) => keepFile({ name, content }, id), pace),
    'restore',
  );
  const outcome =
    restored > 0 ? t('myData.restored', { count: restored, figure: number(restored) }) : t('myData.nothingNew');
  return missingFiles > 0 ? `${outcome} ${t('myData.filesAbsent', { count: missingFiles })}` : outcome;
}
