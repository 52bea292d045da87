import type { pageOf } from '@/features/documents';
import { printPdf } from '@/lib/files/printPdf';

export function documentPdf({ html, paper }: ReturnType<typeof pageOf>): Promise<Uint8Array> {
  return printPdf(html, paper);
}
