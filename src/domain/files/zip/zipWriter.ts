import { strToU8 } from 'fflate';

import type { ByteSink } from '../byteStreams';
import { BYTES, checksumOf, MAX_16, MAX_32, METHOD, SIGNATURE, ZIP64_FIELD } from './zipFormat';

const VERSION = { plain: 20, zip64: 45 };

const littleEndian =
  (width: number) =>
  (...values: number[]) =>
    values.flatMap((value) => Array.from({ length: width }, (_, place) => Math.floor(value / 256 ** place) % 256));
const [u16, u32, u64] = [littleEndian(2), littleEndian(4), littleEndian(8)];

const dosTime = (date: Date) =>
  u16(
    (date.getHours() << 11) | (date.getMinutes() << 5),
    (Math.max(0, date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate(),
  );

function endOfZip(count: number, start: number, size: number) {
  const shortCount = Math.min(count, MAX_16);
  const end = [
    ...u32(SIGNATURE.end, 0),
    ...u16(shortCount, shortCount),
    ...u32(size, Math.min(start, MAX_32)),
    ...u16(0),
  ];
  if (count < MAX_16 && start < MAX_32) return end;
  const end64 = [
    ...u32(SIGNATURE.end64),
    ...u64(BYTES.end64 - 12),
    ...u16(VERSION.zip64, VERSION.zip64),
    ...u64(0, count, count, size, start),
  ];
  return [...end64, ...u32(SIGNATURE.locator, 0), ...u64(start + size), ...u32(1), ...end];
}

/** Writes a zip an entry at a time. `position` is where the sink already stands. */
export function zipWriter(sink: ByteSink, madeAt: Date, position = 0) {
  const listing: Uint8Array[] = [];
  async function write(bytes: Uint8Array) {
    position += bytes.length;
    await sink(bytes);
  }

  return {
    /** Stores `deflated` in place of the content, if it is given. Answers the content's CRC-32. */
    async add(path: string, content: Uint8Array, deflated?: Uint8Array) {
      const [name, packed, checksum] = [strToU8(path), deflated ?? content, checksumOf(content)];
      const farOffset = position >= MAX_32 ? [...u16(ZIP64_FIELD, 8), ...u64(position)] : [];
      const version = farOffset.length > 0 ? VERSION.zip64 : VERSION.plain;
      const description = [
        ...u16(version, 0, deflated ? METHOD.deflated : METHOD.stored),
        ...dosTime(madeAt),
        ...u32(checksum, packed.length, content.length),
        ...u16(name.length),
      ];
      const place = [...u16(farOffset.length, 0, 0, 0), ...u32(0, Math.min(position, MAX_32))];
      listing.push(
        Uint8Array.from([...u32(SIGNATURE.listed), ...u16(version), ...description, ...place, ...name, ...farOffset]),
      );
      await write(Uint8Array.from([...u32(SIGNATURE.entry), ...description, ...u16(0), ...name]));
      await write(packed);
      return checksum;
    },

    async end() {
      const start = position;
      for (const listed of listing) await write(listed);
      await write(Uint8Array.from(endOfZip(listing.length, start, position - start)));
    },
  };
}
