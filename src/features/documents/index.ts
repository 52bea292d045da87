export { documentPdf } from './documentPdf';
export { bars, facts, grid, html, inlineImage, type Markup, type Printable } from './markup';
export { showDocument } from './showDocument';
