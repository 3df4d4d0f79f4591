import type { ChartGeometry } from '../chart/chart-geometry';
import { SWATCH_SIZE, type LegendEntry } from '../chart/chart-legend';
import {
  alignBoxes,
  createColumns,
  createTextLines,
  stackBoxes,
  type Box,
  type FlowBox,
} from './boxes';
import type { EmbeddedFonts } from './embedded-font';
import type { ChartsBlock, PdfChart } from './pdf-content';
import { CHART_SCALE, CHARTS_PER_ROW, getColumnWidth, TEXT_STYLES } from './pdf-style';

const CHART_WIDTH = getColumnWidth(CHARTS_PER_ROW);
const LEGEND_STYLE = TEXT_STYLES.detail;
const LEGEND_LABEL_OFFSET = SWATCH_SIZE.width * CHART_SCALE + 2;
const LEGEND_ENTRY_GAP = 8;

function createDrawing({ shapes, labels, height, fontSize }: ChartGeometry): Box {
  return {
    height: height * CHART_SCALE,
    draw: (canvas, left, top) => {
      canvas.drawShapes(shapes, left, top, CHART_SCALE);
      for (const { text, x, y, anchor, color } of labels) {
        const style = { ...TEXT_STYLES.detail, size: fontSize * CHART_SCALE, color };
        canvas.drawText(text, left + x * CHART_SCALE, top + y * CHART_SCALE, style, anchor);
      }
    },
  };
}

function createLegendEntry(fonts: EmbeddedFonts, { label, shapes }: LegendEntry): Box {
  const swatchOffset = (LEGEND_STYLE.lineHeight - SWATCH_SIZE.height * CHART_SCALE) / 2;
  const swatch: Box = {
    height: LEGEND_STYLE.lineHeight,
    draw: (canvas, x, y) => canvas.drawShapes(shapes, x, y + swatchOffset, CHART_SCALE),
  };
  const lines = createTextLines(fonts, label, LEGEND_STYLE, CHART_WIDTH - LEGEND_LABEL_OFFSET);
  return alignBoxes([swatch, stackBoxes(lines)], [0, LEGEND_LABEL_OFFSET]);
}

function createLegendRows(fonts: EmbeddedFonts, legend: readonly LegendEntry[]): Box[] {
  const rows: { boxes: Box[]; offsets: number[] }[] = [];
  let offset = Infinity;
  for (const entry of legend) {
    const width = LEGEND_LABEL_OFFSET + fonts.regular.measureText(entry.label, LEGEND_STYLE.size);
    if (offset + width > CHART_WIDTH) {
      rows.push({ boxes: [], offsets: [] });
      offset = 0;
    }
    const row = rows[rows.length - 1];
    row.boxes.push(createLegendEntry(fonts, entry));
    row.offsets.push(offset);
    offset += width + LEGEND_ENTRY_GAP;
  }
  return rows.map(({ boxes, offsets }) => alignBoxes(boxes, offsets));
}

export function layOutCharts(fonts: EmbeddedFonts, { charts }: ChartsBlock): FlowBox {
  const createHeading = ({ title, captions }: PdfChart): Box[] => [
    ...createTextLines(fonts, title, TEXT_STYLES.subsection, CHART_WIDTH),
    ...createTextLines(fonts, captions.join('\n'), TEXT_STYLES.detail, CHART_WIDTH),
  ];
  const createBody = ({ geometry, legend }: PdfChart): Box[] => [
    createDrawing(geometry),
    ...createLegendRows(fonts, legend),
  ];
  // Two rows of columns keep the drawings level when one heading wraps.
  const box = stackBoxes([
    createColumns(charts, createHeading, CHART_WIDTH),
    createColumns(charts, createBody, CHART_WIDTH),
  ]);
  return { ...box, marginTop: 18 };
}
