import type { SharedFile } from '../../device/files/file-types';
import { toFileName } from '../../domain/file-name';
import { waitUnlessCancelled } from '../../domain/job-stage';
import { loadPdfRenderer } from '../../ui/pdf/load-pdf-renderer';
import { PDF_MIME_TYPE, type PdfBlock, type PdfContent } from '../../ui/pdf/pdf-content';
import { MISSING_GLYPH } from '../../ui/pdf/pdf-style';
import type { ExportJob } from './export-job';

/** Renders `blocks` with the footer that all of the app's documents share. */
export async function createPdfFile(
  { t, formatter, now, loadPdfFonts, control }: ExportJob,
  title: string,
  blocks: PdfBlock[],
): Promise<SharedFile> {
  const content: PdfContent = {
    title,
    blocks,
    locale: formatter.locale,
    footer: t('report.footer', {
      date: formatter.formatDate(now),
      appName: t('common.appName'),
      timeZone: formatter.timeZone,
    }),
    formatPageNumber: (pageNumber, pageCount) => t('report.page', { pageNumber, pageCount }),
    missingGlyphNote: t('report.missingGlyph', { glyph: MISSING_GLYPH }),
  };
  const [{ renderPdf }, fontFiles] = await waitUnlessCancelled(
    control,
    Promise.all([loadPdfRenderer(), loadPdfFonts()]),
  );
  const bytes = await renderPdf(content, fontFiles, control);
  return { name: toFileName(title, 'pdf'), mimeType: PDF_MIME_TYPE, bytes };
}
