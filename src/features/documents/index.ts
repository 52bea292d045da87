export { bars, facts, grid, html, inlineImage, type Markup, pageOf, type Printable } from './markup';
export { showDocument } from './showDocument';
