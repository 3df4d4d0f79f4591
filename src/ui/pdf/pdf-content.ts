import type { ChartGeometry } from '../chart/chart-geometry';
import type { LegendEntry } from '../chart/chart-legend';

// A document as plain data. Only `renderPdf` depends on the PDF library.

export const PDF_MIME_TYPE = 'application/pdf';

export interface HeadingBlock {
  type: 'heading';
  level: 'title' | 'section' | 'subsection';
  text: string;
  subtitle?: string;
  /** The color of a rule above the heading. */
  ruleColor?: string;
}

export interface ParagraphBlock {
  type: 'paragraph';
  style: 'body' | 'strong' | 'detail';
  text: string;
}

export interface Figure {
  label: string;
  value: string;
  detail: string;
}

/** A band of key figures, side by side. */
export interface FiguresBlock {
  type: 'figures';
  figures: Figure[];
}

export interface TableColumn {
  title: string;
  /** The column's share of the width, relative to the other columns. */
  flex: number;
  anchor?: 'start' | 'end';
}

export interface TableCell {
  /** Null draws a line to fill in by hand. */
  text: string | null;
  details?: string[];
  isStrong?: boolean;
}

export interface TableRow {
  cells: (TableCell | string)[];
  isTotal?: boolean;
}

export interface TableBlock {
  type: 'table';
  columns: TableColumn[];
  rows: TableRow[];
  /** Stands above the repeated header on each further page. */
  continuationTitle: string;
}

export interface PdfChart {
  title: string;
  /** Lines of text between the title and the drawing. */
  captions: string[];
  /** Laid out with `CHART_OPTIONS`. */
  geometry: ChartGeometry;
  legend: LegendEntry[];
}

/** Up to `CHARTS_PER_ROW` charts, side by side. */
export interface ChartsBlock {
  type: 'charts';
  charts: PdfChart[];
}

/** Labelled values, side by side. An empty value draws a line to fill in by hand. */
export interface FieldsBlock {
  type: 'fields';
  fields: { label: string; value: string }[];
}

/** A declaration with one line for each signature, kept on one page. */
export interface SignaturesBlock {
  type: 'signatures';
  declaration: string;
  signatures: { label: string; detail: string }[];
}

export type PdfBlock =
  | HeadingBlock
  | ParagraphBlock
  | FiguresBlock
  | TableBlock
  | ChartsBlock
  | FieldsBlock
  | SignaturesBlock;

export interface PdfContent {
  /** Also names the file. */
  title: string;
  /** A BCP 47 tag. */
  locale: string;
  blocks: PdfBlock[];
  footer: string;
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
  /** Added to the footer if the font lacks a character of the text. */
  missingGlyphNote: string;
}
