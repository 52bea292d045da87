import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import * as z from 'zod/mini';

import { type FileRef, storedFileName } from '../files/fileType';
import { progressBetween, type ReportProgress } from '../files/progress';
import { FileFault } from '../import/faults';
import { recordId } from '../records/fields';
import { LIMITS } from '../records/limits';
import { readRecordData, RECORD_KINDS, type RecordKind, type RecordOf } from '../records/schemas';

const FORMAT = 'vehicle-log';
export const ARCHIVE_VERSION = 2;
/** An archive is held in memory whole. */
export const ARCHIVE_BYTES = 1024 * 1024 * 1024;

const MANIFEST = 'manifest.json';
const RECORDS_A_PART = 1000;
/** A part whose every record has the longest notes still fits. */
const PART_BYTES = 200 * 1024 * 1024;

export type Stamped<K extends RecordKind = RecordKind> = RecordOf<K> & { updatedAt: number };

/** A recurring expense that the user deleted, and that its series must not make again. */
export type SkippedPeriod = z.infer<typeof skippedPeriod>;
export type LogContents = { records: { [K in RecordKind]: Stamped<K>[] }; skippedPeriods: SkippedPeriod[] };

export type Archive = LogContents & { createdAt: number; fileOf: (file: FileRef) => Uint8Array | null };

const instant = z.int().check(z.gte(0), z.lte(8e15));
const partSchema = z.array(z.looseObject({ id: recordId, updatedAt: instant }));
const skippedPeriod = z.object({ seriesId: recordId, period: z.int().check(z.gte(0)), updatedAt: instant });
const versioned = z.object({ format: z.literal(FORMAT), version: z.int() });
const manifestSchema = z.object({
  createdAt: instant,
  skippedPeriods: z.array(skippedPeriod),
  checksums: z.record(z.string(), z.number()),
});

const pathOf = (file: FileRef) => `files/${storedFileName(file)}`;

export const emptyRecords = () =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, [] as Stamped[]])) as LogContents['records'];

/** fflate works a CRC-32 out only as it writes, and checks none as it reads. */
function checksumOf(content: Uint8Array) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(content, true);
  return entry.crc >>> 0;
}

function joined(chunks: Uint8Array[]) {
  const whole = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  chunks.reduce((offset, chunk) => (whole.set(chunk, offset), offset + chunk.length), 0);
  return whole;
}

/** `contentOf` answers null for a file that isn't on the device; those are counted in `missingFiles`. */
export async function writeArchive(
  { records, skippedPeriods }: LogContents,
  contentOf: (file: FileRef) => Promise<Uint8Array | null>,
  createdAt: number,
  reportProgress: ReportProgress,
) {
  const chunks: Uint8Array[] = [];
  const checksums: Record<string, number> = {};
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  function add(entry: ZipDeflate | ZipPassThrough, content: Uint8Array) {
    zip.add(entry);
    entry.push(content, true);
    checksums[entry.filename] = entry.crc >>> 0;
  }
  const addJson = (path: string, value: unknown) => add(new ZipDeflate(path), strToU8(JSON.stringify(value)));

  for (const [index, kind] of RECORD_KINDS.entries()) {
    for (let start = 0; start < records[kind].length; start += RECORDS_A_PART) {
      await reportProgress((index + start / records[kind].length) / RECORD_KINDS.length / 2);
      addJson(`records/${kind}-${start / RECORDS_A_PART + 1}.json`, records[kind].slice(start, start + RECORDS_A_PART));
    }
  }
  let missingFiles = 0;
  for (const [index, file] of records.attachment.entries()) {
    await progressBetween(reportProgress, 0.5, 1)(index / records.attachment.length);
    const content = await contentOf(file);
    if (content) add(new ZipPassThrough(pathOf(file)), content);
    else missingFiles++;
  }
  addJson(MANIFEST, { format: FORMAT, version: ARCHIVE_VERSION, createdAt, skippedPeriods, checksums });
  zip.end();
  return { content: joined(chunks), missingFiles };
}

export const isZip = (bytes: Uint8Array) => strFromU8(bytes.subarray(0, 4), true) === 'PK\x03\x04';

function unlessDamaged<T>(part: string, read: () => T) {
  try {
    return read();
  } catch {
    throw new FileFault('archiveDamaged', part);
  }
}

export function zipListing(bytes: Uint8Array) {
  const sizes = new Map<string, number>();
  unlessDamaged('zip', () => unzipSync(bytes, { filter: ({ name, originalSize }) => !sizes.set(name, originalSize) }));
  return sizes;
}

export const zipEntry = (bytes: Uint8Array, path: string, mostBytes: number) =>
  unlessDamaged(path, () => {
    const content = unzipSync(bytes, { filter: (entry) => entry.name === path && entry.originalSize <= mostBytes })[
      path
    ];
    if (!content) throw new Error('Missing or too large');
    return content;
  });

/** Someone may have unpacked the archive and packed its folder again. */
export const manifestPath = (listing: Map<string, number>) =>
  [...listing.keys()].find((path) => /^([^/]+\/)?manifest\.json$/.test(path));

/** Checks every record and every file, so that a damaged archive changes nothing. */
export async function readArchive(bytes: Uint8Array, reportProgress: ReportProgress): Promise<Archive> {
  const found = isZip(bytes) && manifestPath(zipListing(bytes));
  if (!found) throw new FileFault('notAnArchive');
  const entry = (path: string) =>
    zipEntry(bytes, found.replace(MANIFEST, '') + path, path.endsWith('.json') ? PART_BYTES : LIMITS.attachmentBytes);
  const json = (path: string, content: Uint8Array): unknown =>
    unlessDamaged(path, () => JSON.parse(strFromU8(content)));

  const manifest = json(MANIFEST, entry(MANIFEST));
  const { data: known } = versioned.safeParse(manifest);
  if (!known) throw new FileFault('notAnArchive');
  if (known.version > ARCHIVE_VERSION) throw new FileFault('archiveTooNew');
  const { createdAt, skippedPeriods, checksums } = unlessDamaged(MANIFEST, () => manifestSchema.parse(manifest));

  const records = emptyRecords();
  const paths = Object.keys(checksums);
  for (const [index, path] of paths.entries()) {
    await reportProgress(index / paths.length);
    const content = entry(path);
    if (checksumOf(content) !== checksums[path]) throw new FileFault('archiveDamaged', path);
    if (path.startsWith('files/')) continue;
    // Its checksum is right, so what can't be read is no damage.
    const kind = RECORD_KINDS.find((each) => path.startsWith(`records/${each}-`));
    if (!kind) throw new FileFault('archiveTooNew');
    for (const { id, updatedAt, ...written } of unlessDamaged(path, () => partSchema.parse(json(path, content)))) {
      const { data, isWhole } = readRecordData(kind, written);
      if (!isWhole) throw new FileFault('archiveTooNew');
      (records[kind] as unknown[]).push({ ...data, id, updatedAt });
    }
  }
  return {
    createdAt,
    records,
    skippedPeriods,
    fileOf: (file) => (pathOf(file) in checksums ? entry(pathOf(file)) : null),
  };
}
