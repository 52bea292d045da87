import type { StoredFile } from '@/db/commands/attachments';
import { openFile } from '@/features/files';
import { printPdf } from '@/lib/files/printPdf';
import { shareFile } from '@/lib/files/shareFile';
import { storeOnDevice } from '@/store/profile/storedFiles';

import { pageOf, type Printable } from './markup';

/** With `keep`, the PDF is stored and opened. Without, it goes straight to the share sheet. */
export async function showDocument(printable: Printable, keep?: (pdf: StoredFile) => Promise<unknown>) {
  const { html, paper } = pageOf(printable);
  const file = { name: `${printable.title}.pdf`, content: await printPdf(html, paper) };
  if (!keep) return shareFile({ ...file, mimeType: 'application/pdf' });
  const pdf = await storeOnDevice(file);
  await keep(pdf);
  openFile(pdf);
}
