import { grayscale, PDFDocument, type PDFFont, PDFName, type PDFPage, StandardFonts } from '@cantoo/pdf-lib';

import { checkedFileType } from '@/domain/files/fileType';
import { PAGE_MARGIN, type PageSize } from '@/domain/files/pageSize';
import { Refusal } from '@/domain/records/refusal';
import type { FileType } from '@/domain/records/vocabulary';

const LABEL = { size: 8, inset: 14, color: grayscale(0.4) };

/** Gathers photos and PDFs as the pages of one PDF. */
export class PdfBinder {
  private constructor(
    private readonly pdf: PDFDocument,
    private readonly font: PDFFont,
    private readonly paper: PageSize,
  ) {}

  static async open(paper: PageSize) {
    const pdf = await PDFDocument.create();
    return new PdfBinder(pdf, await pdf.embedFont(StandardFonts.Helvetica), paper);
  }

  /** Throws, and adds no page, if the file is damaged or needs a password. The label must be in Latin letters. */
  async append(content: Uint8Array, label: string) {
    const fileType = checkedFileType(content);
    const pages =
      fileType === 'application/pdf'
        ? (await this.pagesOf(content)).map((page) => this.pdf.addPage(page))
        : [await this.addPhoto(content, fileType)];
    for (const page of pages) {
      const { x, y, height } = page.getCropBox();
      page.drawText(label.replace(/\s/g, ' '), {
        x: x + PAGE_MARGIN,
        y: y + height - LABEL.inset - LABEL.size,
        font: this.font,
        size: LABEL.size,
        color: LABEL.color,
      });
    }
  }

  /** The finished PDF, which opens with the pages of `front`. */
  async bindBehind(front: Uint8Array, title: string) {
    for (const [index, page] of (await this.pagesOf(front)).entries()) this.pdf.insertPage(index, page);
    this.pdf.setTitle(title);
    return this.pdf.save();
  }

  private async pagesOf(content: Uint8Array): Promise<PDFPage[]> {
    // Many invoices are locked against editing only, and open with the empty password.
    const source = await PDFDocument.load(content, { password: '', updateMetadata: false });
    if (source.getPageCount() === 0) throw new Refusal({ code: 'fileUnreadable' });
    // A page's scripts are not handed on to the reader.
    for (const page of source.getPages()) page.node.delete(PDFName.of('AA'));
    return this.pdf.copyPages(source, source.getPageIndices());
  }

  private async addPhoto(content: Uint8Array, fileType: FileType) {
    const image = await (fileType === 'image/png' ? this.pdf.embedPng(content) : this.pdf.embedJpg(content));
    // Until then a PNG is held as raw pixels.
    await image.embed();
    const { width, height } = this.paper;
    const size = image.scaleToFit(width - 2 * PAGE_MARGIN, height - 2 * PAGE_MARGIN);
    const page = this.pdf.addPage([width, height]);
    page.drawImage(image, { ...size, x: (width - size.width) / 2, y: height - PAGE_MARGIN - size.height });
    return page;
  }
}
