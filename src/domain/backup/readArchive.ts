import { strFromU8 } from 'fflate';

import * as z from '../../libraries/zod';
import type { ByteSource } from '../files/byteStreams';
import type { FileRef } from '../files/fileType';
import type { ReportProgress } from '../files/progress';
import { listZip, readZipEntry } from '../files/zip/zipReader';
import { FileFault } from '../import/faults';
import { recordId, whole, withDefault } from '../records/fields';
import { LIMITS } from '../records/limits';
import { readRecordData, RECORD_KINDS } from '../records/schemas';
import { withMendedText } from '../sync/mendedText';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  MANIFEST,
  manifestPath,
  MOST_COMPRESSION,
  pathInArchive,
} from './archiveFormat';
import { emptyRecords } from './contents';

const MEGABYTE = 1024 * 1024;
/** A part whose every record has the longest notes still fits. */
const PART_BYTES = 200 * MEGABYTE;
/** So little may be compressed to any degree. */
const HARMLESS_BYTES = 32 * MEGABYTE;

const instant = whole(0, 8e15);
const partSchema = z.array(z.looseObject({ id: recordId, updatedAt: instant }));
const versioned = z.object({ format: z.literal(ARCHIVE_FORMAT), version: z.int() });
const manifestSchema = z.object({
  createdAt: instant,
  unreadRecords: withDefault(z.int(), 0),
  skippedPeriods: z.array(z.object({ seriesId: recordId, period: z.int().check(z.gte(0)), updatedAt: instant })),
  checksums: z.record(z.string(), z.number()),
});

async function unlessDamaged<T>(part: string, read: () => T | Promise<T>) {
  try {
    return await read();
  } catch {
    throw new FileFault('archiveDamaged', part);
  }
}

/** Answers with the function that reads one entry. */
async function openEntries(source: ByteSource) {
  if (strFromU8(await source.read(0, 4), true) !== 'PK\x03\x04') throw new FileFault('notAnArchive');
  const entries = await unlessDamaged('zip', () => listZip(source));
  const folder = manifestPath(entries)?.slice(0, -MANIFEST.length);
  if (folder === undefined) throw new FileFault('notAnArchive');
  const unpacked = [...entries.values()].reduce((sum, { size, packedSize }) => sum + Math.max(size, packedSize), 0);
  if (unpacked > HARMLESS_BYTES + MOST_COMPRESSION * source.size) throw new FileFault('archiveDamaged', 'zip');

  return (path: string, checksum?: number) =>
    unlessDamaged(path, () => {
      const entry = entries.get(folder + path);
      const most = path.endsWith('.json') ? PART_BYTES : LIMITS.attachmentBytes;
      if (!entry || entry.size > most || entry.packedSize > 2 * most || entry.checksum !== (checksum ?? entry.checksum))
        throw new Error('Missing, too large or changed');
      return readZipEntry(source, entry);
    });
}

const jsonIn = (content: Uint8Array): unknown => JSON.parse(strFromU8(content));

/** Checks every record and every file, so that a damaged archive changes nothing. One file is in memory at a time. */
export async function readArchive(source: ByteSource, reportProgress: ReportProgress) {
  const entry = await openEntries(source);
  const manifest = await unlessDamaged(MANIFEST, async () => jsonIn(await entry(MANIFEST)));
  const { data: known } = versioned.safeParse(manifest);
  if (!known) throw new FileFault('notAnArchive');
  if (known.version > ARCHIVE_VERSION) throw new FileFault('archiveTooNew');
  const { checksums, ...about } = await unlessDamaged(MANIFEST, () => manifestSchema.parse(manifest));

  const records = emptyRecords();
  const paths = Object.keys(checksums);
  for (const [index, path] of paths.entries()) {
    await reportProgress(index / paths.length);
    const content = await entry(path, checksums[path]);
    if (path.startsWith('files/')) continue;
    // Its checksum is right, so a newer app wrote what can't be read, unless the format is an older one.
    const kind = RECORD_KINDS.find((each) => path.startsWith(`records/${each}-`));
    if (!kind) throw new FileFault('archiveTooNew');
    for (const { id, updatedAt, ...written } of await unlessDamaged(path, () => partSchema.parse(jsonIn(content)))) {
      const { data, isWhole } = readRecordData(kind, withMendedText(written));
      if (!isWhole) throw new FileFault(known.version < ARCHIVE_VERSION ? 'archiveDamaged' : 'archiveTooNew', path);
      (records[kind] as unknown[]).push({ ...data, id, updatedAt });
    }
  }
  const fileOf = async (file: FileRef) => (pathInArchive(file) in checksums ? entry(pathInArchive(file)) : null);
  return { ...about, records, fileOf };
}
