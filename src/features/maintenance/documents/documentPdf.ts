import { pageOf, type Printable } from '@/features/documents';
import { printPdf } from '@/lib/files/printPdf';

export function documentPdf(printable: Printable): Promise<Uint8Array> {
  const { html, paper } = pageOf(printable);
  return printPdf(html, paper);
}
