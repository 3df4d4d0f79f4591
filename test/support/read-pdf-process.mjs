import { buffer } from 'node:stream/consumers';
import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

// Reads a PDF from stdin with PDF.js, and writes its pages to stdout as JSON.

// Node 20 lacks this method, and PDF.js then silently truncates a page's operator list.
ArrayBuffer.prototype.transferToFixedLength ??= function (byteLength) {
  return this.slice(0, byteLength);
};

const { OPS } = await getResolvedPDFJS();
const document = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), {
  stopAtErrors: true,
  verbosity: 0,
});

const pages = [];
for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
  const page = await document.getPage(pageNumber);
  const { items } = await page.getTextContent({ disableNormalization: true });
  const { fnArray } = await page.getOperatorList();
  pages.push({
    items: items
      .filter(({ str }) => str.trim() !== '')
      .map(({ str, transform, width }) => ({ text: str, x: transform[4], y: transform[5], width })),
    strokeCount: fnArray.filter((operator) => operator === OPS.setStrokeRGBColor).length,
  });
}
process.stdout.write(JSON.stringify(pages));
