import { PDFDocument } from '@cantoo/pdf-lib';
import { sum } from 'd3-array';

import type { FontFiles } from '../../device/fonts/font-types';
import { reportProgress, type JobControl } from '../../domain/job-control';
import { waitUnlessCancelled } from '../../domain/job-stage';
import { alignBoxes, createTextLines, stackBoxes, type FlowBox } from './boxes';
import { layOutCharts } from './chart-layout';
import { EmbeddedFont, type EmbeddedFonts } from './embedded-font';
import { PageFlow } from './page-flow';
import { PdfCanvas } from './pdf-canvas';
import type { PdfBlock, PdfContent } from './pdf-content';
import { CONTENT, PAGE, TEXT_STYLES } from './pdf-style';
import { layOutTable } from './table-layout';
import {
  layOutFields,
  layOutFigures,
  layOutHeading,
  layOutParagraph,
  layOutSignatures,
} from './text-layout';

const FOOTER_TOP = CONTENT.bottom + 18;
const PAGE_NUMBER_WIDTH = 80;

/** The rest of the progress is compression, which reports none. */
const DRAWING_PROGRESS_SHARE = 0.8;

/** Each page is about two objects, and compressing one takes tens of milliseconds on Hermes. */
const OBJECTS_PER_TICK = 4;

function layOutBlock(fonts: EmbeddedFonts, block: PdfBlock): Iterable<FlowBox> {
  switch (block.type) {
    case 'heading':
      return [layOutHeading(fonts, block)];
    case 'paragraph':
      return [layOutParagraph(fonts, block)];
    case 'figures':
      return [layOutFigures(fonts, block)];
    case 'fields':
      return [layOutFields(fonts, block)];
    case 'signatures':
      return [layOutSignatures(fonts, block)];
    case 'charts':
      return [layOutCharts(fonts, block)];
    case 'table':
      return layOutTable(fonts, block);
  }
}

async function embedFont(
  document: PDFDocument,
  fontFile: Uint8Array,
  control: JobControl,
): Promise<EmbeddedFont> {
  await reportProgress(control, 0);
  const font = await EmbeddedFont.embed(document, fontFile);
  // The first measurement parses the font's tables, which needs a time slice of its own.
  font.measureText(' ', 1);
  return font;
}

async function drawBlocks(
  flow: PageFlow,
  fonts: EmbeddedFonts,
  blocks: readonly PdfBlock[],
  control: JobControl,
): Promise<void> {
  const minBoxCount = sum(blocks, (block) => (block.type === 'table' ? block.rows.length + 1 : 1));
  let boxCount = 0;
  for (const block of blocks) {
    for (const box of layOutBlock(fonts, block)) {
      const pageCount = flow.pages.length;
      flow.addBox(box);
      boxCount++;
      if (flow.pages.length > pageCount)
        await reportProgress(control, DRAWING_PROGRESS_SHARE * Math.min(1, boxCount / minBoxCount));
    }
  }
  flow.flushBoxes();
}

function drawFooters(pages: readonly PdfCanvas[], fonts: EmbeddedFonts, content: PdfContent): void {
  const hasMissingGlyphs = fonts.regular.hasMissingGlyphs || fonts.semibold.hasMissingGlyphs;
  const text = hasMissingGlyphs ? `${content.footer}\n${content.missingGlyphNote}` : content.footer;
  const textWidth = CONTENT.width - PAGE_NUMBER_WIDTH;
  const textBox = stackBoxes(createTextLines(fonts, text, TEXT_STYLES.detail, textWidth));
  pages.forEach((page, index) => {
    const pageNumber = content.formatPageNumber(index + 1, pages.length);
    const numberBox = stackBoxes(
      createTextLines(fonts, pageNumber, TEXT_STYLES.detail, PAGE_NUMBER_WIDTH, 'end'),
    );
    alignBoxes([textBox, numberBox], [0, textWidth]).draw(page, CONTENT.left, FOOTER_TOP);
  });
}

/** Load this module with `loadPdfRenderer`, because the PDF library is large. */
export async function renderPdf(
  content: PdfContent,
  fontFiles: FontFiles,
  control: JobControl = {},
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle(content.title, { showInWindowTitleBar: true });
  document.setLanguage(content.locale);
  const fonts = {
    regular: await embedFont(document, fontFiles.regular, control),
    semibold: await embedFont(document, fontFiles.semibold, control),
  };
  const flow = new PageFlow(
    () => new PdfCanvas(document.addPage([PAGE.width, PAGE.height]), fonts),
  );
  await drawBlocks(flow, fonts, content.blocks, control);
  drawFooters(flow.pages, fonts, content);
  await reportProgress(control, DRAWING_PROGRESS_SHARE);
  return waitUnlessCancelled(
    control,
    document.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK }),
  );
}
