// Coordinates are in density-independent pixels from the top left corner.

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Drawn with round joins and caps. */
export interface ChartShape {
  /** SVG path data. */
  path: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  dash?: number[];
}

export interface ChartLabel {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  color: string;
}

export interface ChartLayer {
  shapes: ChartShape[];
  labels: ChartLabel[];
}

/** The area inside the axes. Each position of the horizontal axis has a band of equal width. */
export interface Plot extends Rectangle {
  positionCount: number;
  scaleY: (value: number) => number;
}

export type Point = readonly [x: number, y: number];

/** The mean advance of a digit or letter in a sans-serif face, in font sizes. */
const CHARACTER_WIDTH = 0.6;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH * fontSize;
}

/** `position` 0 is the left edge of the first band, and 0.5 its center. */
export function getPlotX(plot: Plot, position: number): number {
  return plot.x + (position * plot.width) / plot.positionCount;
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
}

export function createLinePath(points: readonly Point[]): string {
  return points.length > 1 ? `M${points.map(([x, y]) => formatPoint(x, y)).join('L')}` : '';
}

export function createCirclePath([x, y]: Point, radius: number): string {
  const [left, right] = [formatPoint(x - radius, y), formatPoint(x + radius, y)];
  return `M${left}A${radius},${radius} 0 1 0 ${right}A${radius},${radius} 0 1 0 ${left}Z`;
}

export function createRectanglePath(
  { x, y, width, height }: Rectangle,
  topRadius = 0,
  bottomRadius = 0,
): string {
  const right = x + width;
  const bottom = y + height;
  const createCorner = (radius: number, from: string, corner: string, to: string): string =>
    radius > 0 ? `${from}Q${corner} ${to}` : corner;
  const corners = [
    createCorner(
      topRadius,
      formatPoint(x, y + topRadius),
      formatPoint(x, y),
      formatPoint(x + topRadius, y),
    ),
    createCorner(
      topRadius,
      formatPoint(right - topRadius, y),
      formatPoint(right, y),
      formatPoint(right, y + topRadius),
    ),
    createCorner(
      bottomRadius,
      formatPoint(right, bottom - bottomRadius),
      formatPoint(right, bottom),
      formatPoint(right - bottomRadius, bottom),
    ),
    createCorner(
      bottomRadius,
      formatPoint(x + bottomRadius, bottom),
      formatPoint(x, bottom),
      formatPoint(x, bottom - bottomRadius),
    ),
  ];
  return `M${corners.join('L')}Z`;
}

const HATCH_SPACING = 6;

/** The diagonals lie on one grid, so they continue across neighboring rectangles. */
export function createHatchPath({ x, y, width, height }: Rectangle): string {
  let path = '';
  // On a diagonal, x + y is constant.
  const firstSum = Math.ceil((x + y + 2) / HATCH_SPACING) * HATCH_SPACING;
  for (let sum = firstSum; sum < x + width + y + height; sum += HATCH_SPACING) {
    const startX = Math.max(x, sum - y - height);
    const endX = Math.min(x + width, sum - y);
    path += `M${formatPoint(startX, sum - startX)}L${formatPoint(endX, sum - endX)}`;
  }
  return path;
}
