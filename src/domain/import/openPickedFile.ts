import type { ReportProgress } from '../files/progress';
import type { Day } from '../measures/calendar';
import { FileFault } from './faults';
import { type OpenedFile, openFile, openSheet } from './openFile';
import { missingFields } from './ownTables/inferColumns';
import { readWorkbook } from './readWorkbook';
import { tableBytesOf } from './unpack';
import { isZip } from './zipInMemory';

/** `name` is empty unless it is a workbook's sheet. */
export type OpenedSheet = { name: string; opened: OpenedFile };

/** A workbook's other sheets, such as a summary, are passed over. */
async function openWorkbook(bytes: Uint8Array, today: Day, reportProgress: ReportProgress) {
  const sheets: OpenedSheet[] = [];
  let fault = new FileFault('empty');
  for (const sheet of await readWorkbook(bytes, reportProgress)) {
    try {
      sheets.push({ name: sheet.name, opened: openSheet(sheet, today) });
    } catch (error) {
      if (!(error instanceof FileFault) || error.code === 'tooManyRows') throw error;
      fault = error;
    }
    await reportProgress(1);
  }
  if (sheets.length === 0) throw fault;
  return sheets;
}

/** The logs in a file, a likely one first. Null for one of the app's own archives. */
export async function openPickedFile(
  picked: Uint8Array,
  decode: (bytes: Uint8Array) => string,
  today: Day,
  reportProgress: ReportProgress,
): Promise<OpenedSheet[] | null> {
  const bytes = tableBytesOf(picked);
  if (!bytes) return null;
  if (!isZip(bytes)) return [{ name: '', opened: await openFile(decode(bytes), today, reportProgress) }];
  const lacksColumns = ({ opened }: OpenedSheet) =>
    Number(opened.tables.some(({ own }) => own && missingFields(own).length > 0));
  return (await openWorkbook(bytes, today, reportProgress)).sort((a, b) => lacksColumns(a) - lacksColumns(b));
}
