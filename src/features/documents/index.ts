export { facts, grid, html, inlineImage, type Markup, type Printable } from './markup';
export { showDocument } from './showDocument';
