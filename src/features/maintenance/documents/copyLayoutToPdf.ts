import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

import { PAGE_MARGIN, type PageSize } from '@/domain/files/pageSize';

const POINTS_A_PIXEL = 0.75;
/** How far below the middle of its line Helvetica stands, as a share of its size. */
const BASELINE_DROP = 0.35;
const PICTURE_SHARPNESS = 4;

function colourOf(css: string) {
  const [red = 0, green = 0, blue = 0] = (css.match(/[\d.]+/g) ?? []).map((part) => Number(part) / 255);
  return rgb(red, green, blue);
}

/** Each word with its place. One that is broken over lines comes a letter at a time. */
function* wordsOf(
  node: Text,
  pattern = /\S+/gu,
  from = 0,
  to = node.length,
): Generator<{ text: string; box: DOMRect }> {
  const range = node.ownerDocument.createRange();
  for (const { 0: text, index } of node.data.slice(from, to).matchAll(pattern)) {
    range.setStart(node, from + index);
    range.setEnd(node, from + index + text.length);
    const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
    if (boxes.length > 1 && [...text].length > 1) yield* wordsOf(node, /\S/gu, range.startOffset, range.endOffset);
    else if (boxes[0]) yield { text, box: boxes[0] };
  }
}

/** For letters that a PDF's built-in fonts lack. */
function pictureOf(text: string, box: DOMRect, style: CSSStyleDeclaration) {
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(box.width * PICTURE_SHARPNESS);
  canvas.height = Math.ceil(box.height * PICTURE_SHARPNESS);
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.scale(PICTURE_SHARPNESS, PICTURE_SHARPNESS);
  pen.font = `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
  pen.fillStyle = style.color;
  pen.fillText(text, 0, box.height / 2 + BASELINE_DROP * parseFloat(style.fontSize));
  return canvas.toDataURL();
}

/** Copies the text and the bottom borders of a document whose pages lie side by side. */
export async function copyLayoutToPdf(source: Document, paper: PageSize) {
  const pdf = await PDFDocument.create();
  const [regular, bold] = [
    await pdf.embedFont(StandardFonts.Helvetica),
    await pdf.embedFont(StandardFonts.HelveticaBold),
  ];
  const letters = new Set(regular.getCharacterSet());

  function placeOf({ left, bottom, width, height }: DOMRect) {
    const across = PAGE_MARGIN + left * POINTS_A_PIXEL;
    const index = Math.floor(across / paper.width);
    while (pdf.getPageCount() <= index) pdf.addPage([paper.width, paper.height]);
    return {
      page: pdf.getPage(index),
      x: across % paper.width,
      y: paper.height - PAGE_MARGIN - bottom * POINTS_A_PIXEL,
      width: width * POINTS_A_PIXEL,
      height: height * POINTS_A_PIXEL,
    };
  }

  async function copyText(node: Text, style: CSSStyleDeclaration) {
    const size = parseFloat(style.fontSize) * POINTS_A_PIXEL;
    const look = { size, font: Number(style.fontWeight) >= 600 ? bold : regular, color: colourOf(style.color) };
    for (const { text, box } of wordsOf(node)) {
      const { page, ...place } = placeOf(box);
      if ([...text].every((letter) => letters.has(letter.codePointAt(0) ?? 0)))
        page.drawText(text, { ...look, x: place.x, y: place.y + place.height / 2 - BASELINE_DROP * size });
      else page.drawImage(await pdf.embedPng(pictureOf(text, box, style)), place);
    }
  }

  for (const element of source.body.querySelectorAll('*')) {
    const style = getComputedStyle(element);
    const border = parseFloat(style.borderBottomWidth) * POINTS_A_PIXEL;
    for (const box of border > 0 ? element.getClientRects() : []) {
      const { page, ...place } = placeOf(box);
      page.drawRectangle({ ...place, height: border, color: colourOf(style.borderBottomColor) });
    }
    for (const node of element.childNodes) if (node.nodeType === Node.TEXT_NODE) await copyText(node as Text, style);
  }
  return pdf.save();
}
