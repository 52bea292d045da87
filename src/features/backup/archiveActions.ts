import { askYesNo } from '@/components/overlay/askYesNo';
import { restoreArchive, settledCurrency } from '@/db/commands/restoreArchive';
import { logContents } from '@/db/reads/logContents';
import { unreadRecords as unreadTable } from '@/db/schema';
import { readArchive } from '@/domain/backup/readArchive';
import { writeArchive } from '@/domain/backup/writeArchive';
import { type ByteSource, sourceOfBytes } from '@/domain/files/byteStreams';
import type { FileRef } from '@/domain/files/fileType';
import type { ReportProgress } from '@/domain/files/progress';
import { dayOf } from '@/domain/measures/calendar';
import { Refusal } from '@/domain/records/refusal';
import { shareLargeFile } from '@/lib/files/shareFile';
import { readLog, writeLog } from '@/store/profile/currentProfile';
import { fileContent, storeOnDevice } from '@/store/profile/storedFiles';
import { currentFormat } from '@/store/selectors';

const contentIfHere = (file: FileRef) =>
  fileContent(file).catch((error: unknown) => {
    if (error instanceof Refusal && error.reason.code === 'fileMissing') return null;
    throw error;
  });

export async function shareArchive(reportProgress: ReportProgress) {
  const { t, today } = currentFormat();
  const contents = await readLog((db) => logContents(db, today));
  const unreadRecords = await readLog((db) => db.$count(unreadTable));
  const yes = t('myData.downloadAnyway');
  if (unreadRecords > 0 && !(await askYesNo({ title: t('myData.unreadTitle'), text: t('myData.unreadText'), yes })))
    return;

  await shareLargeFile({ name: `vehicle-log-${today}.zip`, mimeType: 'application/zip' }, async (sink) => {
    const about = { createdAt: Date.now(), unreadRecords };
    const count = await writeArchive({ ...contents, fileOf: contentIfHere }, about, sink, reportProgress);
    return (
      count === 0 || askYesNo({ title: t('myData.incompleteTitle'), text: t('myData.incompleteText', { count }), yes })
    );
  });
}

/** Asks first. Answers with what it did, unless the user said no. */
export async function restoreFrom(file: ByteSource | Uint8Array, reportProgress: ReportProgress) {
  const { t, day, number } = currentFormat();
  const archive = await readArchive('read' in file ? file : sourceOfBytes(file), reportProgress);
  const { vehicle, attachment, currency } = archive.records;
  const [theirs, ours] = [currency[0]?.code, await readLog(settledCurrency)];
  const paragraphs = [
    t('myData.holds', { vehicles: number(vehicle.length), files: number(attachment.length) }),
    t('myData.restoreText'),
    archive.unreadRecords > 0 && t('myData.madeIncomplete'),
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
