import { loadNodePdfFonts } from '../../../dev/node/node-fonts';
import { readPdf } from '../../../test/support/read-pdf';
import type { PdfContent } from './pdf-content';

const CONTENT: PdfContent = {
  title: 'Zähler',
  locale: 'de-DE',
  blocks: [{ type: 'paragraph', style: 'body', text: 'Δ 5 m³ für 3 €' }],
  footer: '',
  formatPageNumber: () => '',
  missingGlyphNote: '',
};

/** Hermes has no Buffer, and Expo's TextDecoder supports only UTF-8. */
async function renderWithPhoneGlobals(content: PdfContent) {
  const fontFiles = await loadNodePdfFonts();
  const { Buffer: NodeBuffer } = globalThis;
  Reflect.deleteProperty(globalThis, 'Buffer');
  try {
    const { renderPdf } = jest.requireActual<typeof import('./render-pdf')>('./render-pdf');
    return await renderPdf(content, fontFiles);
  } finally {
    globalThis.Buffer = NodeBuffer;
  }
}

test('a PDF with an embedded font is rendered with the globals of a phone', async () => {
  expect(readPdf(await renderWithPhoneGlobals(CONTENT)).text).toBe('Δ 5 m³ für 3 €');
});
