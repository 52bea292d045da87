import { ZipPassThrough } from 'fflate';

// fflate reads a zip only from memory and writes none past 4 GB, so it does the compression and these files the rest.

export const SIGNATURE = {
  entry: 0x04034b50,
  listed: 0x02014b50,
  end: 0x06054b50,
  end64: 0x06064b50,
  locator: 0x07064b50,
};
/** Of each structure, without its names and extra fields. */
export const BYTES = { entry: 30, listed: 46, end: 22, end64: 56, locator: 20 };
export const METHOD = { stored: 0, deflated: 8 };
export const ZIP64_FIELD = 1;
/** In a field of two or four bytes these say that the value is in a ZIP64 structure. */
export const [MAX_16, MAX_32] = [0xffff, 0xffffffff];

export type ZipEntry = { method: number; checksum: number; packedSize: number; size: number; offset: number };

/** fflate works a CRC-32 out only as it writes. */
export function checksumOf(content: Uint8Array) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(content, true);
  return entry.crc >>> 0;
}
