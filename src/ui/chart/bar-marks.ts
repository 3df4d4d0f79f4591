import { flatGroup } from 'd3-array';

import { QUALITY, type ChartData } from '../../domain/charts/chart-data';
import { isFavorableChange } from '../../domain/solar/meter-flow';
import type { ChartPalette } from './chart-palette';
import {
  createHatchPath,
  createRectanglePath,
  getPlotX,
  type ChartShape,
  type Plot,
  type Rectangle,
} from './chart-shapes';
import type { SeriesColumn } from './thin-series';

const MAX_BAR_WIDTH = 56;
const BAR_SHARE_OF_BAND = 0.72;
/** In a narrower band, the space between bars would flicker. */
const MIN_SPACED_BAND_WIDTH = 3.5;
const MAX_CORNER_RADIUS = 4;
/** Keeps a value of zero distinct from no data. */
const MIN_BAR_HEIGHT = 1.5;
const GROUPED_BAR_SPACING = 1;
const TINT_OPACITY = 0.2;

interface Bar extends Rectangle {
  color: string;
  quality: number;
  /** The end that points away from the baseline, if it is the stack's outer end. */
  roundedEnd: 'top' | 'bottom' | null;
}

function createBarPath(bar: Bar): string {
  const radius = Math.min(MAX_CORNER_RADIUS, bar.width / 3, bar.height);
  return createRectanglePath(
    bar,
    bar.roundedEnd === 'top' ? radius : 0,
    bar.roundedEnd === 'bottom' ? radius : 0,
  );
}

/** Measured bars are solid, estimated ones hatched and partial ones outlined. */
export function createBarShapes(bars: readonly Bar[]): ChartShape[] {
  const barGroups = flatGroup(
    bars,
    (bar) => bar.color,
    (bar) => bar.quality,
  );
  return barGroups.flatMap(([color, quality, similarBars]): ChartShape[] => {
    const path = similarBars.map(createBarPath).join('');
    if (quality === QUALITY.measured) return [{ path, fill: color }];
    const tint = { path, fill: color, fillOpacity: TINT_OPACITY };
    if (quality === QUALITY.partial) return [{ ...tint, stroke: color, strokeWidth: 1.25 }];
    return [
      tint,
      { path: similarBars.map(createHatchPath).join(''), stroke: color, strokeWidth: 1.1 },
    ];
  });
}

type Span = Pick<Rectangle, 'x' | 'width'>;

interface Layer {
  value: number;
  color: string;
  quality: number;
}

/** Stacks positive values upwards and negative ones downwards. */
function stackLayers(plot: Plot, span: Span, layers: readonly Layer[], isRounded: boolean): Bar[] {
  const knownLayers = layers.filter(({ value }) => !Number.isNaN(value));
  const visibleLayers = knownLayers.some(({ value }) => value !== 0)
    ? knownLayers.filter(({ value }) => value !== 0)
    : knownLayers.slice(0, 1);
  const totals = { top: 0, bottom: 0 };
  return visibleLayers.map(({ value, color, quality }, index) => {
    const end = value < 0 ? 'bottom' : 'top';
    const baseY = plot.scaleY(totals[end]);
    totals[end] += value;
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(plot.scaleY(totals[end]) - baseY));
    const outerIndex = visibleLayers.findLastIndex(
      (layer) => Math.sign(layer.value) === Math.sign(value),
    );
    return {
      x: span.x,
      y: end === 'top' ? baseY - height : baseY,
      width: span.width,
      height,
      color,
      quality,
      roundedEnd: isRounded && index === outerIndex ? end : null,
    };
  });
}

/** Joins touching bars that look alike, as the days between two readings do. */
function mergeTouchingBars(bars: readonly Bar[]): Bar[] {
  const isClose = (first: number, second: number): boolean => Math.abs(first - second) < 0.05;
  const mergedBars: Bar[] = [];
  const lastBarsByColor = new Map<string, Bar>();
  for (const bar of bars) {
    const last = lastBarsByColor.get(bar.color);
    const isContinuation =
      last?.quality === bar.quality &&
      isClose(last.x + last.width, bar.x) &&
      isClose(last.y, bar.y) &&
      isClose(last.height, bar.height);
    if (isContinuation) {
      last.width += bar.width;
    } else {
      mergedBars.push(bar);
      lastBarsByColor.set(bar.color, bar);
    }
  }
  return mergedBars;
}

export function createBarMarks(
  data: ChartData,
  plot: Plot,
  columns: readonly SeriesColumn[],
  seriesColors: readonly string[],
  palette: ChartPalette,
): ChartShape[] {
  const bandWidth = plot.width / plot.positionCount;
  const isSpaced = bandWidth >= MIN_SPACED_BAND_WIDTH;
  const listLayers = (index: number): Layer[] =>
    data.series.map(({ values, qualities }, seriesIndex) => {
      const isFavorable =
        data.mark === 'changeBars' && isFavorableChange(data.flow ?? 'consumption', values[index]);
      const color = isFavorable ? palette.positive : seriesColors[seriesIndex];
      return { value: values[index], color, quality: qualities[index] };
    });

  const bars = columns.flatMap(({ startIndex, endIndex, minIndex, maxIndex }) => {
    const width = isSpaced
      ? Math.min(MAX_BAR_WIDTH, bandWidth * BAR_SHARE_OF_BAND)
      : bandWidth * (endIndex - startIndex);
    const x = getPlotX(plot, (startIndex + endIndex) / 2) - width / 2;
    const layers = listLayers(maxIndex);
    if (data.mark === 'groupedBars') {
      const step = (width + GROUPED_BAR_SPACING) / layers.length;
      return layers.flatMap((layer, index) =>
        stackLayers(
          plot,
          { x: x + index * step, width: step - GROUPED_BAR_SPACING },
          [layer],
          true,
        ),
      );
    }
    const negativeLayers =
      minIndex === maxIndex ? [] : listLayers(minIndex).filter(({ value }) => value < 0);
    return [layers, negativeLayers].flatMap((stack) =>
      stackLayers(plot, { x, width }, stack, isSpaced),
    );
  });
  return createBarShapes(mergeTouchingBars(bars));
}
