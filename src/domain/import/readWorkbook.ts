import { strFromU8, zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { forEachWithProgress, type ReportProgress } from '../files/progress';
import { LIMITS, megabytes } from '../records/limits';
import { FileFault } from './faults';
import type { Row } from './model';
import { withPlainLines } from './splitRows';
import { zipEntry, zipListing } from './zipInMemory';

export type Sheet = { name: string; rows: Row[] };

/** The reader pads every row to the widest, so one stray cell far out would fill the memory. */
const MOST_CELLS = 20_000_000;

const tooLarge = () => new FileFault('workbookTooLarge', String(megabytes(LIMITS.importBytes)));

function paddedCells(xml: string) {
  let [rows, columns] = [0, 1];
  for (const [, letters = '', row] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["'][^<>/]*>/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => 26 * sum + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * columns;
}

/** The reader wants a Worker to inflate a large part, and a phone has none. So it gets the parts unpacked. */
function unpacked(bytes: Uint8Array) {
  const parts = [...zipListing(bytes)].filter(([path]) =>
    /^xl\/(_rels\/|worksheets\/)?(?!calcChain)[^/]+\.(xml|rels)$/.test(path),
  );
  if (parts.reduce((sum, [, size]) => sum + size, 0) > LIMITS.importBytes) throw tooLarge();
  const contents = parts.map(([path]) => [path, zipEntry(bytes, path, LIMITS.importBytes)] as const);
  if (contents.reduce((sum, [, xml]) => sum + paddedCells(strFromU8(xml)), 0) > MOST_CELLS) throw tooLarge();
  return zipSync(Object.fromEntries(contents), { level: 0 });
}

/** A spreadsheet shows 15 digits, which hides the errors of binary fractions. */
function asShown(value: number) {
  const text = String(value);
  return text.length <= 15 ? text : String(Number(value.toPrecision(15)));
}

function cellText(value: CellValue | null) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  // A fourth decimal keeps 1.234 from being read as a thousand and more.
  if (typeof value === 'number') return asShown(value).replace(/\.\d{3}$/, '$&0');
  return withPlainLines(String(value ?? '')).trim();
}

/** The sheets of an `.xlsx` file that hold anything. A formula gives the value that was saved with it. */
export async function readWorkbook(bytes: Uint8Array, reportProgress: ReportProgress): Promise<Sheet[]> {
  const read = await readXlsxFile(unpacked(bytes)).catch(() => {
    throw new FileFault('workbookDamaged');
  });
  const sheets: Sheet[] = [];
  for (const { sheet: name, data } of read) {
    const rows: Row[] = [];
    await forEachWithProgress(data, reportProgress, (values, index) => {
      if (values.some((value) => value !== null)) rows.push({ line: index + 1, cells: values.map(cellText) });
    });
    if (rows.length > 0) sheets.push({ name, rows });
  }
  return sheets;
}
