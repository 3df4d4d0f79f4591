import type * as PdfRenderer from './render-pdf';

/** Keeps the PDF library out of the app's start and of a browser's first download. */
export function loadPdfRenderer(): Promise<typeof PdfRenderer> {
  return import('./render-pdf');
}
