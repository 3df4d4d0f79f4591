import type { EmbeddedFonts } from './embedded-font';
import { ANCHOR_OFFSETS, type PdfCanvas, type TextAnchor } from './pdf-canvas';
import { COLUMN_GAP, CONTENT, getColumnWidth, RULE_STYLES, type TextStyle } from './pdf-style';
import { wrapText } from './wrap-text';

/** The distance from the middle of a line to its baseline, in font sizes. */
const BASELINE_OFFSET = 0.32;

/** Measured content that is drawn once its position is known. */
export interface Box {
  height: number;
  draw: (canvas: PdfCanvas, x: number, y: number) => void;
}

/** A box in the flow of pages. It is never split. */
export interface FlowBox extends Box {
  /** Dropped at the top of a page. */
  marginTop?: number;
  keepWithNext?: boolean;
  /** Drawn above the box if it starts a page. */
  continuationHeader?: Box;
  /** Drawn in the top margin of the following pages, until another box replaces it. */
  runningHeader?: Box;
}

export function createSpacer(height: number): Box {
  return { height, draw: () => undefined };
}

/** Takes no height, so that it can separate two rows. */
export function createRule(width: number, style: { thickness: number; color: string }): Box {
  const { thickness, color } = style;
  return {
    height: 0,
    draw: (canvas, x, y) =>
      canvas.fillRectangle({ x, y: y - thickness / 2, width, height: thickness }, color),
  };
}

/** A line to write on by hand, at the bottom of `height`. */
export function createBlankLine(width: number, height: number): Box {
  return stackBoxes([createSpacer(height), createRule(width, RULE_STYLES.blank), createSpacer(3)]);
}

/** Returns one box for each line of the wrapped text. */
export function createTextLines(
  fonts: EmbeddedFonts,
  text: string,
  style: TextStyle,
  width: number,
  anchor: TextAnchor = 'start',
): Box[] {
  const font = fonts[style.weight];
  const baseline = style.lineHeight / 2 + BASELINE_OFFSET * style.size;
  // Accents are not positioned, so each needs to be composed with its letter.
  const lines = wrapText(text.normalize(), width, (line) => font.measureText(line, style.size));
  return lines.map((line) => ({
    height: style.lineHeight,
    draw: (canvas, x, y) =>
      canvas.drawText(line, x + ANCHOR_OFFSETS[anchor] * width, y + baseline, style, anchor),
  }));
}

export function stackBoxes(boxes: readonly Box[]): Box {
  return {
    height: boxes.reduce((height, box) => height + box.height, 0),
    draw: (canvas, x, y) => {
      let top = y;
      for (const box of boxes) {
        box.draw(canvas, x, top);
        top += box.height;
      }
    },
  };
}

/** Aligns the tops of `boxes`, and moves each to the right by its entry in `offsets`. */
export function alignBoxes(boxes: readonly Box[], offsets: readonly number[]): Box {
  return {
    height: Math.max(0, ...boxes.map((box) => box.height)),
    draw: (canvas, x, y) => boxes.forEach((box, index) => box.draw(canvas, x + offsets[index], y)),
  };
}

/** Lays `items` out in columns of equal width. */
export function createColumns<Item>(
  items: readonly Item[],
  createBoxes: (item: Item, width: number) => Box[],
  width = getColumnWidth(items.length, CONTENT.width),
): Box {
  return alignBoxes(
    items.map((item) => stackBoxes(createBoxes(item, width))),
    items.map((_, index) => index * (width + COLUMN_GAP)),
  );
}
