import type { RecordOf } from '@/domain/records/schemas';

import { existingRow, rowById } from '../rows';
import type { Transaction } from '../transaction';
import { changeAttachments, type StoredFile } from './attachments';

type PdfOwner = 'contract' | 'report';

/** A PDF that no longer says what its record says is dropped. */
export async function putWithoutPdf<K extends PdfOwner>(tx: Transaction, kind: K, record: RecordOf<K>) {
  const before = await rowById<PdfOwner>(tx.db, kind, record.id);
  await tx.put<PdfOwner>(kind, [{ ...record, pdfId: null }]);
  if (before?.pdfId) await tx.remove('attachment', [before.pdfId]);
}

export async function attachPdf(tx: Transaction, kind: PdfOwner, id: string, pdf: StoredFile) {
  const owner = await existingRow(tx.db, kind, id);
  await tx.put(kind, [{ ...owner, pdfId: pdf.id }]);
  await changeAttachments(tx, owner, { added: [pdf], removedIds: owner.pdfId ? [owner.pdfId] : [] });
}
