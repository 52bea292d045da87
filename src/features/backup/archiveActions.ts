import { askYesNo } from '@/components/overlay/askYesNo';
import { restoreArchive, settledCurrency } from '@/db/commands/restoreArchive';
import { logContents } from '@/db/reads/logContents';
import { ARCHIVE_BYTES, readArchive, writeArchive } from '@/domain/backup/archive';
import type { FileRef } from '@/domain/files/fileType';
import type { ReportProgress } from '@/domain/files/progress';
import { FileFault } from '@/domain/import/faults';
import { dayOf } from '@/domain/measures/calendar';
import { Refusal } from '@/domain/records/refusal';
import { pickDocument } from '@/lib/files/pickFile';
import { shareFile } from '@/lib/files/shareFile';
import { readLog, writeLog } from '@/store/profile/currentProfile';
import { fileContent, storeOnDevice } from '@/store/profile/storedFiles';
import { currentFormat } from '@/store/selectors';

function checkArchiveSize(bytes: number) {
  if (bytes > ARCHIVE_BYTES) throw new FileFault('archiveTooLarge');
}

const contentIfHere = (file: FileRef) =>
  fileContent(file).catch((error: unknown) => {
    if (error instanceof Refusal && error.reason.code === 'fileMissing') return null;
    throw error;
  });

export async function shareArchive(reportProgress: ReportProgress) {
  const { t, today } = currentFormat();
  const contents = await readLog((db) => logContents(db, today));
  checkArchiveSize(contents.records.attachment.reduce((sum, { bytes }) => sum + bytes, 0));
  const { content, missingFiles } = await writeArchive(contents, contentIfHere, Date.now(), reportProgress);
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
export async function restoreFrom(bytes: Uint8Array, reportProgress: ReportProgress) {
  const { t, day, number } = currentFormat();
  const archive = await readArchive(bytes, reportProgress);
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
    (tx) =>
      restoreArchive(tx, archive, ({ id, name }, content) => storeOnDevice({ name, content }, id), reportProgress),
    'restore',
  );
  const outcome =
    restored > 0 ? t('myData.restored', { count: restored, figure: number(restored) }) : t('myData.nothingNew');
  return missingFiles > 0 ? `${outcome} ${t('myData.filesAbsent', { count: missingFiles })}` : outcome;
}
