import { deflateSync, strToU8, unzipSync, zipSync } from 'fflate';

import { MOST_COMPRESSION } from '@/domain/backup/archiveFormat';
import { emptyRecords } from '@/domain/backup/contents';
import { readArchive } from '@/domain/backup/readArchive';
import { sourceOfBytes } from '@/domain/files/byteStreams';
import { listZip, readZipEntry } from '@/domain/files/zip/zipReader';
import { zipWriter } from '@/domain/files/zip/zipWriter';
import { FileFault } from '@/domain/import/faults';

import { aPhoto } from '../support/api';
import { archiveOfContents, openArchive } from '../support/archives';
import { anExpense, aSeries, aVehicle, premium } from '../support/records';

const car = aVehicle();
const logOf = (kind, length, make) => ({
  records: { ...emptyRecords(), [kind]: Array.from({ length }, () => ({ ...make(car), updatedAt: 1 })) },
  skippedPeriods: [],
});

test('an archive is read a file at a time and once over, and other tools open it', async () => {
  const photo = new Uint8Array(100_000).fill(7);
  const bytes = new Uint8Array(await archiveOfContents(logOf('attachment', 40, aPhoto), async () => photo));
  const lengths = [];
  const read = (start, length) => lengths.push(length) && sourceOfBytes(bytes).read(start, length);
  await readArchive({ size: bytes.length, read }, () => undefined);
  expect(Math.max(...lengths)).toBe(photo.length);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(bytes.length * 1.1);
  expect(Object.keys(unzipSync(bytes))).toHaveLength(42);
});

test('a zip goes on past 4 GB', async () => {
  const [start, chunks] = [2 ** 32 - 20, []];
  const zip = zipWriter(async (bytes) => chunks.push(bytes), new Date(), start);
  for (const name of ['before', 'after']) await zip.add(name, strToU8(name));
  await zip.end();
  const tail = new Uint8Array(Buffer.concat([Buffer.alloc(100_000), ...chunks]));
  const source = {
    size: start - 100_000 + tail.length,
    read: (at, length) => sourceOfBytes(tail).read(at - start + 100_000, length),
  };
  const entries = await listZip(source);
  expect([...entries.keys()]).toEqual(['before', 'after']);
  for (const [name, entry] of entries) expect([...(await readZipEntry(source, entry))]).toEqual([...strToU8(name)]);
});

test.each([198_000_000, 10])(
  'a small archive whose manifest is huge is refused, also when it claims %i bytes',
  async (claimed) => {
    const bomb = Buffer.from(zipSync({ 'manifest.json': new Uint8Array(1_000_000).fill(32) }));
    bomb.writeUInt32LE(claimed, bomb.indexOf('PK\x01\x02') + 24);
    await expect(openArchive(bomb)).rejects.toThrow(
      claimed > 10 ? 'archiveDamaged zip' : 'archiveDamaged manifest.json',
    );
  },
);

test('a log that compresses as well as such an archive is written so that it restores', async () => {
  const contents = logOf('expense', 100, () => anExpense(car, { note: '€'.repeat(5000) }));
  const json = strToU8(JSON.stringify(contents.records.expense));
  expect(deflateSync(json).length * MOST_COMPRESSION).toBeLessThan(json.length);
  const bytes = await archiveOfContents(contents);
  expect(bytes.length * MOST_COMPRESSION).toBeGreaterThan(json.length);
  expect((await openArchive(bytes)).records.expense).toHaveLength(100);
});

test.each([
  ['series', () => aSeries(car, { startDate: '1000-01-01' })],
  ['entitlement', () => premium({ expiresAt: 9e15 })],
])('an archive with an absurd %s is refused before anything is stored', async (kind, make) => {
  await expect(openArchive(await archiveOfContents(logOf(kind, 1, make)))).rejects.toBeInstanceOf(FileFault);
});
