import { printPdf } from '@/lib/files/printPdf';

import { pageOf, type Printable } from './markup';

export function documentPdf(printable: Printable): Promise<Uint8Array> {
  const { html, paper } = pageOf(printable);
  return printPdf(html, paper);
}
