import { PDFDocument } from '@cantoo/pdf-lib';

/** An invented invoice. `lock` takes pdf-lib's passwords. */
export async function invoicePdf(pages, lock = undefined) {
  const pdf = await PDFDocument.create();
  for (let page = 1; page <= pages; page++)
    pdf.addPage().drawText(`An invented invoice, page ${page}`, { x: 60, y: 700 });
  if (lock) pdf.encrypt(lock);
  return Buffer.from(await pdf.save());
}
