import { scaleLinear } from 'd3-scale';

import { sumSeries, type ChartData } from '../../domain/charts/chart-data';
import { createBarMarks } from './bar-marks';
import type { ChartLocale } from './chart-labels';
import { listSeriesColors, type ChartPalette } from './chart-palette';
import {
  createLinePath,
  estimateTextWidth,
  getPlotX,
  type ChartLabel,
  type ChartLayer,
  type ChartShape,
  type Plot,
  type Rectangle,
} from './chart-shapes';
import { createHorizontalAxis } from './horizontal-axis';
import {
  createAreaMarks,
  createLineMarks,
  createProjectionMarks,
  createTemperatureMarks,
} from './line-marks';
import { thinSeries, type SeriesColumn } from './thin-series';
import { createTemperatureAxis, createValueAxis, type ValueAxis } from './value-axis';

export const AVERAGE_DASH = [4, 4];
const AXIS_LABEL_INSET = 6;
const GRID_LINE_SPACING = 48;
const MIN_COLUMN_WIDTH = 1.5;

// In font sizes.
const UNIT_BASELINE = 1.4;
const TOP_MARGIN = 2.5;
const BOTTOM_MARGIN = 1.7;

export interface GeometryOptions {
  width: number;
  height: number;
  fontSize: number;
  palette: ChartPalette;
}

/** A value that the user can select. In a thinned chart it is the peak of its column. */
export interface ChartTarget {
  index: number;
  x: number;
}

/** Everything that a renderer needs: draw `shapes` in order, then `labels`. */
export interface ChartGeometry extends ChartLayer {
  width: number;
  height: number;
  fontSize: number;
  plotArea: Rectangle;
  /** From left to right. */
  targets: ChartTarget[];
}

function getAxisWidth({ ticks }: ValueAxis, fontSize: number): number {
  return (
    AXIS_LABEL_INSET + Math.max(...ticks.map(({ text }) => estimateTextWidth(text, fontSize))) + 2
  );
}

function createPlot(area: Rectangle, positionCount: number, { ticks }: ValueAxis): Plot {
  const domain = [ticks[0].value, ticks[ticks.length - 1].value];
  return { ...area, positionCount, scaleY: scaleLinear(domain, [area.y + area.height, area.y]) };
}

function createLevelPath(plot: Plot, value: number): string {
  const y = plot.scaleY(value);
  return createLinePath([
    [plot.x, y],
    [plot.x + plot.width, y],
  ]);
}

/** The labels are aligned with the chart's outer edge, under the unit. */
function createAxisLabels(
  axis: ValueAxis,
  plot: Plot,
  anchor: 'start' | 'end',
  { width, fontSize, palette }: GeometryOptions,
): ChartLabel[] {
  const label = { x: anchor === 'start' ? 0 : width, anchor, color: palette.onSurfaceVariant };
  return [
    { ...label, text: axis.title, y: UNIT_BASELINE * fontSize },
    ...axis.ticks.map(({ value, text }) => ({
      ...label,
      text,
      y: plot.scaleY(value) + fontSize / 3,
    })),
  ];
}

function createMarks(
  data: ChartData,
  plot: Plot,
  columns: readonly SeriesColumn[],
  palette: ChartPalette,
): ChartShape[] {
  const seriesColors = listSeriesColors(data.series, palette);
  switch (data.mark) {
    case 'stackedBars':
    case 'groupedBars':
    case 'changeBars':
      return createBarMarks(data, plot, columns, seriesColors, palette);
    case 'stackedArea':
      return createAreaMarks(data, plot, seriesColors);
    case 'lines':
      return createLineMarks(data, plot, seriesColors, palette);
    case 'projection':
      return createProjectionMarks(data, plot, seriesColors);
  }
}

function listTargets(
  data: ChartData,
  totals: Float64Array,
  plot: Plot,
  columns: readonly SeriesColumn[],
): ChartTarget[] {
  const bandOffset = data.mark === 'stackedArea' || data.mark === 'projection' ? 1 : 0.5;
  return columns
    .map(({ minIndex, maxIndex }) => (-totals[minIndex] > totals[maxIndex] ? minIndex : maxIndex))
    .filter((index) => !Number.isNaN(totals[index]))
    .map((index) => ({ index, x: getPlotX(plot, index + bandOffset) }));
}

/** Lays a chart out as plain data, for the screen, the PNG and the PDF alike. */
export function createChartGeometry(
  locale: ChartLocale,
  data: ChartData,
  options: GeometryOptions,
): ChartGeometry {
  const { width, height, fontSize, palette } = options;
  const { temperatures, finding } = data;
  const totals = sumSeries(data.series);
  const columns = thinSeries(totals, width / MIN_COLUMN_WIDTH);

  const top = TOP_MARGIN * fontSize;
  const plotHeight = height - top - BOTTOM_MARGIN * fontSize;
  const tickCount = Math.max(3, plotHeight / GRID_LINE_SPACING);
  const valueAxis = createValueAxis(data, columns, tickCount, locale.formatter);
  const temperatureAxis =
    temperatures && createTemperatureAxis(temperatures, valueAxis.ticks.length, locale.formatter);
  const left = temperatureAxis ? getAxisWidth(temperatureAxis, fontSize) : 1;
  const plotArea = {
    x: left,
    y: top,
    width: width - left - getAxisWidth(valueAxis, fontSize),
    height: plotHeight,
  };
  const plot = createPlot(plotArea, totals.length, valueAxis);

  const { shapes, labels } = createHorizontalAxis(locale, data.axis, plot, options);
  const gridPath = valueAxis.ticks.map(({ value }) => createLevelPath(plot, value)).join('');
  labels.push(...createAxisLabels(valueAxis, plot, 'end', options));
  shapes.push(
    { path: gridPath, stroke: palette.outlineVariant, strokeWidth: 1 },
    ...createMarks(data, plot, columns, palette),
  );
  if (finding.type === 'average') {
    const path = createLevelPath(plot, finding.average);
    shapes.push({ path, stroke: palette.onSurfaceVariant, strokeWidth: 1, dash: AVERAGE_DASH });
  }
  if (temperatures && temperatureAxis) {
    const temperaturePlot = createPlot(plotArea, totals.length, temperatureAxis);
    labels.push(...createAxisLabels(temperatureAxis, temperaturePlot, 'start', options));
    shapes.push(...createTemperatureMarks(temperatures, temperaturePlot, palette));
  }

  return {
    width,
    height,
    fontSize,
    plotArea,
    shapes: shapes.filter((shape) => shape.path !== ''),
    labels,
    targets: listTargets(data, totals, plot, columns),
  };
}
