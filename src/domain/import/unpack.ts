import { manifestPath } from '../backup/archiveFormat';
import { LIMITS } from '../records/limits';
import { FileFault } from './faults';
import { isZip, zipEntry, zipListing } from './zipInMemory';

const OLD_WORKBOOK = [0xd0, 0xcf, 0x11, 0xe0];

/** A picked workbook or text, or the text that Fuelio has zipped. Null for one of the app's own archives. */
export function tableBytesOf(bytes: Uint8Array): Uint8Array | null {
  if (OLD_WORKBOOK.every((byte, index) => bytes[index] === byte)) throw new FileFault('workbook');
  if (!isZip(bytes)) {
    if (bytes.length > LIMITS.importBytes) throw new FileFault('tooLarge');
    return bytes;
  }
  const listing = zipListing(bytes);
  if (manifestPath(listing)) return null;
  if (listing.has('xl/workbook.xml')) return bytes;
  if (listing.has('content.xml')) throw new FileFault('workbook');
  const [table, ...others] = [...listing].filter(([path]) => /\.csv$/i.test(path) && !path.startsWith('__MACOSX'));
  if (!table || others.length > 0) throw new FileFault('notText');
  if (table[1] > LIMITS.importBytes) throw new FileFault('tooLarge');
  return zipEntry(bytes, table[0], LIMITS.importBytes);
}
