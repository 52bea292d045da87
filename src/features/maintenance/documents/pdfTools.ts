// All that needs the PDF library, which is large and so loads when it is used.
export { documentPdf } from './documentPdf';
export { PdfBinder } from './PdfBinder';
