import { Inflate, strFromU8 } from 'fflate';

import type { ByteSource } from '../byteStreams';
import { BYTES, checksumOf, MAX_16, MAX_32, METHOD, SIGNATURE, ZIP64_FIELD, type ZipEntry } from './zipFormat';

/** Enough for 700,000 files. */
const LISTING_BYTES = 64 * 1024 * 1024;
/** At the most this inflates to a thousand times as much. */
const INFLATED_AT_ONCE = 8 * 1024;

function numberAt(bytes: Uint8Array, at: number, width: number) {
  if (at < 0 || at + width > bytes.length) throw new Error('The zip is cut short');
  return bytes.subarray(at, at + width).reduceRight((value, byte) => value * 256 + byte, 0);
}

async function placeOfListing({ size, read }: ByteSource) {
  // A comment may follow the end.
  const length = Math.min(size, BYTES.locator + BYTES.end + MAX_16);
  const tail = await read(size - length, length);
  let end = tail.length - BYTES.end;
  while (numberAt(tail, end, 4) !== SIGNATURE.end) end--;
  const locator = end - BYTES.locator;
  if (locator < 0 || numberAt(tail, locator, 4) !== SIGNATURE.locator)
    return { length: numberAt(tail, end + 12, 4), start: numberAt(tail, end + 16, 4) };
  const end64 = await read(numberAt(tail, locator + 8, 8), BYTES.end64);
  return { length: numberAt(end64, 40, 8), start: numberAt(end64, 48, 8) };
}

function withLargeValues(entry: ZipEntry, extra: Uint8Array) {
  const large = (['size', 'packedSize', 'offset'] as const).filter((name) => entry[name] === MAX_32);
  let field = 0;
  while (large.length > 0 && numberAt(extra, field, 2) !== ZIP64_FIELD) field += 4 + numberAt(extra, field + 2, 2);
  large.forEach((name, index) => (entry[name] = numberAt(extra, field + 4 + 8 * index, 8)));
  return entry;
}

/** A zip's entries by their paths. */
export async function listZip(source: ByteSource) {
  const { start, length } = await placeOfListing(source);
  if (length > LISTING_BYTES || start + length > source.size) throw new Error('The listing is out of bounds');
  const listing = await source.read(start, length);
  const entries = new Map<string, ZipEntry>();
  for (let at = 0; at < length;) {
    const field = (place: number, width: number) => numberAt(listing, at + place, width);
    if (field(0, 4) !== SIGNATURE.listed) throw new Error('The listing is damaged');
    const nameEnd = at + BYTES.listed + field(28, 2);
    const extraEnd = nameEnd + field(30, 2);
    const entry = {
      method: field(10, 2),
      checksum: field(16, 4),
      packedSize: field(20, 4),
      size: field(24, 4),
      offset: field(42, 4),
    };
    entries.set(
      strFromU8(listing.subarray(at + BYTES.listed, nameEnd), true),
      withLargeValues(entry, listing.subarray(nameEnd, extraEnd)),
    );
    at = extraEnd + field(32, 2);
  }
  return entries;
}

/** Throws as soon as there is more than `size`. */
function inflated(packed: Uint8Array, size: number) {
  const content = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((chunk) => {
    content.set(chunk, filled);
    filled += chunk.length;
  });
  for (let at = 0; at < packed.length; at += INFLATED_AT_ONCE)
    inflater.push(packed.subarray(at, at + INFLATED_AT_ONCE), at + INFLATED_AT_ONCE >= packed.length);
  return content;
}

export async function readZipEntry({ read }: ByteSource, { method, checksum, packedSize, size, offset }: ZipEntry) {
  const header = await read(offset, BYTES.entry);
  const packed = await read(offset + BYTES.entry + numberAt(header, 26, 2) + numberAt(header, 28, 2), packedSize);
  const content = method === METHOD.deflated ? inflated(packed, size) : packed;
  if (content.length !== size || checksumOf(content) !== checksum) throw new Error('The entry is damaged');
  return content;
}
