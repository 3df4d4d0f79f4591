import {
  beginText,
  endText,
  fill,
  LineCapStyle,
  LineJoinStyle,
  moveText,
  rectangle,
  rgb,
  setFillingColor,
  setFontAndSize,
  setLineJoin,
  showText,
  type PDFName,
  type PDFPage,
  type RGB,
} from '@cantoo/pdf-lib';
import { colord } from 'colord';

import type { FontWeight } from '../../device/fonts/font-types';
import type { ChartLabel, ChartShape, Rectangle } from '../chart/chart-shapes';
import type { EmbeddedFonts } from './embedded-font';
import { PAGE, type TextStyle } from './pdf-style';

export type TextAnchor = ChartLabel['anchor'];

/** The share of a text's width that lies to the left of its anchor. */
export const ANCHOR_OFFSETS: Record<TextAnchor, number> = { start: 0, middle: 0.5, end: 1 };

function toPdfColor(color: string): RGB {
  const { r, g, b } = colord(color).toRgb();
  return rgb(r / 255, g / 255, b / 255);
}

function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

/** Draws on one page, with the origin in its top left corner. */
export class PdfCanvas {
  private readonly fontNames: Record<FontWeight, PDFName>;
  private fillColor: string | null = null;

  constructor(
    private readonly page: PDFPage,
    private readonly fonts: EmbeddedFonts,
  ) {
    this.fontNames = {
      regular: page.node.newFontDictionary('Regular', fonts.regular.pdfFont.ref),
      semibold: page.node.newFontDictionary('Semibold', fonts.semibold.pdfFont.ref),
    };
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
  }

  drawText(text: string, x: number, baseline: number, style: TextStyle, anchor: TextAnchor): void {
    if (text === '') return;
    const font = this.fonts[style.weight];
    const left = x - ANCHOR_OFFSETS[anchor] * font.measureText(text, style.size);
    this.setFillColor(style.color);
    this.page.pushOperators(
      beginText(),
      setFontAndSize(this.fontNames[style.weight], style.size),
      moveText(roundLength(left), roundLength(PAGE.height - baseline)),
      showText(font.encodeText(text)),
      endText(),
    );
  }

  fillRectangle({ x, y, width, height }: Rectangle, color: string): void {
    this.setFillColor(color);
    this.page.pushOperators(
      rectangle(roundLength(x), roundLength(PAGE.height - y - height), roundLength(width), height),
      fill(),
    );
  }

  /** Draws `shapes` scaled by `scale`, with their origin at `x` and `y`. */
  drawShapes(shapes: readonly ChartShape[], x: number, y: number, scale: number): void {
    for (const shape of shapes) {
      this.page.drawSvgPath(shape.path, {
        x,
        y: PAGE.height - y,
        scale,
        color: shape.fill ? toPdfColor(shape.fill) : undefined,
        opacity: shape.fillOpacity,
        borderColor: shape.stroke ? toPdfColor(shape.stroke) : undefined,
        borderWidth: shape.stroke ? shape.strokeWidth : 0,
        borderDashArray: shape.dash,
        borderLineCap: LineCapStyle.Round,
      });
    }
  }

  private setFillColor(color: string): void {
    if (color === this.fillColor) return;
    this.fillColor = color;
    this.page.pushOperators(setFillingColor(toPdfColor(color)));
  }
}
