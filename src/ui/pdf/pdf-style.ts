import type { FontWeight } from '../../device/fonts/font-types';
import type { GeometryOptions } from '../chart/chart-geometry';

// Lengths are in points. Positions are measured from the top left corner of an A4 page.

export const PAGE = { width: 595.28, height: 841.89 };
export const CONTENT = { left: 56, width: PAGE.width - 104, top: 58, bottom: PAGE.height - 66 };
export const COLUMN_GAP = 20;

/** Paper is always light, and a printer needs darker greys than a screen. */
export const PRINT_PALETTE = {
  surface: '#ffffff',
  surfaceVariant: '#f0f1f4',
  onSurface: '#111316',
  onSurfaceVariant: '#4d545d',
  outline: '#737b86',
  outlineVariant: '#d3d7dd',
  positive: '#17703a',
};

export const MISSING_GLYPH = '□';

export interface TextStyle {
  weight: FontWeight;
  size: number;
  lineHeight: number;
  color: string;
}

const { onSurface, onSurfaceVariant } = PRINT_PALETTE;

export const TEXT_STYLES = {
  title: { weight: 'semibold', size: 24, lineHeight: 30, color: onSurface },
  lead: { weight: 'regular', size: 12, lineHeight: 17, color: onSurfaceVariant },
  section: { weight: 'semibold', size: 16, lineHeight: 21, color: onSurface },
  subsection: { weight: 'semibold', size: 11.5, lineHeight: 16, color: onSurface },
  figure: { weight: 'semibold', size: 13.5, lineHeight: 18, color: onSurface },
  field: { weight: 'regular', size: 12, lineHeight: 16, color: onSurface },
  body: { weight: 'regular', size: 9.5, lineHeight: 12.5, color: onSurface },
  strong: { weight: 'semibold', size: 9.5, lineHeight: 12.5, color: onSurface },
  muted: { weight: 'regular', size: 9.5, lineHeight: 12.5, color: onSurfaceVariant },
  label: { weight: 'semibold', size: 8.5, lineHeight: 11.5, color: onSurfaceVariant },
  detail: { weight: 'regular', size: 8, lineHeight: 10.5, color: onSurfaceVariant },
} satisfies Record<string, TextStyle>;

export const RULE_STYLES = {
  light: { thickness: 0.4, color: PRINT_PALETTE.outlineVariant },
  strong: { thickness: 0.7, color: onSurface },
  blank: { thickness: 0.5, color: PRINT_PALETTE.outline },
};

export function getColumnWidth(columnCount: number, totalWidth = CONTENT.width): number {
  return (totalWidth - (columnCount - 1) * COLUMN_GAP) / columnCount;
}

export const CHARTS_PER_ROW = 2;

/** Points for each pixel of a chart's geometry. */
export const CHART_SCALE = 0.65;

export const CHART_OPTIONS: GeometryOptions = {
  width: getColumnWidth(CHARTS_PER_ROW) / CHART_SCALE,
  height: 190,
  fontSize: 11,
  palette: PRINT_PALETTE,
};
