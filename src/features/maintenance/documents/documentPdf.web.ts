import { PAGE_MARGIN } from '@/domain/files/pageSize';

import { copyLayoutToPdf } from './copyLayoutToPdf';
import type * as Phone from './documentPdf';

/**
 * A browser's print dialog doesn't hand its PDF back. So the same page is laid out in a hidden frame, in columns the
 * size of the paper, and copied from there.
 */
export const documentPdf: typeof Phone.documentPdf = async ({ html, paper }) => {
  const [width, height] = [paper.width - 2 * PAGE_MARGIN, paper.height - 2 * PAGE_MARGIN];
  const columns = `body { margin: 0; width: ${width}pt; height: ${height}pt; columns: ${width}pt; column-fill: auto; column-gap: ${2 * PAGE_MARGIN}pt; }
    thead { display: table-row-group; } * { font-kerning: none; }`;

  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin');
  frame.style.cssText = 'position: fixed; visibility: hidden;';
  frame.srcdoc = html.replace('</style>', `${columns}</style>`);
  try {
    await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
    return await copyLayoutToPdf(frame.contentDocument as Document, paper);
  } finally {
    frame.remove();
  }
};
