import { deflateSync, strToU8 } from 'fflate';

import type { ByteSink } from '../files/byteStreams';
import { progressBetween, type ReportProgress } from '../files/progress';
import { zipWriter } from '../files/zip/zipWriter';
import { RECORD_KINDS } from '../records/schemas';
import { ARCHIVE_FORMAT, ARCHIVE_VERSION, MANIFEST, MOST_COMPRESSION, pathInArchive } from './archiveFormat';
import type { LogWithFiles } from './contents';

const RECORDS_A_PART = 1000;

/** `unreadRecords` counts what only a newer app can read whole. Answers how many files were not to be had. */
export async function writeArchive(
  { records, skippedPeriods, fileOf }: LogWithFiles,
  about: { createdAt: number; unreadRecords: number },
  sink: ByteSink,
  reportProgress: ReportProgress,
) {
  const zip = zipWriter(sink, new Date(about.createdAt));
  const checksums: Record<string, number> = {};
  async function addJson(path: string, value: unknown) {
    const content = strToU8(JSON.stringify(value));
    const deflated = deflateSync(content);
    checksums[path] = await zip.add(
      path,
      content,
      deflated.length * MOST_COMPRESSION > content.length ? deflated : undefined,
    );
  }

  for (const [index, kind] of RECORD_KINDS.entries()) {
    for (let start = 0; start < records[kind].length; start += RECORDS_A_PART) {
      await reportProgress((index + start / records[kind].length) / RECORD_KINDS.length / 2);
      await addJson(
        `records/${kind}-${start / RECORDS_A_PART + 1}.json`,
        records[kind].slice(start, start + RECORDS_A_PART),
      );
    }
  }
  let missingFiles = 0;
  for (const [index, file] of records.attachment.entries()) {
    await progressBetween(reportProgress, 0.5, 1)(index / records.attachment.length);
    const content = await fileOf(file);
    if (content) checksums[pathInArchive(file)] = await zip.add(pathInArchive(file), content);
    else missingFiles++;
  }
  await addJson(MANIFEST, { format: ARCHIVE_FORMAT, version: ARCHIVE_VERSION, ...about, skippedPeriods, checksums });
  await zip.end();
  return missingFiles;
}
