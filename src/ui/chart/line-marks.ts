import { mean } from 'd3-array';

import {
  QUALITY,
  sumSeries,
  type ChartData,
  type ChartSeries,
} from '../../domain/charts/chart-data';
import type { ChartPalette } from './chart-palette';
import {
  createCirclePath,
  createLinePath,
  getPlotX,
  type ChartShape,
  type Plot,
  type Point,
} from './chart-shapes';
import { thinSeries } from './thin-series';

export const LINE_WIDTH = 2.25;
export const THIN_LINE_WIDTH = 1.25;
export const ESTIMATE_DASH = [1, 4.5];
export const FORECAST_DASH = [5, 5];
export const AREA_OPACITY = 0.18;
export const DOT_RADIUS = 3;
const TEMPERATURE_COLUMN_WIDTH = 2;

type LineSeries = Pick<ChartSeries, 'values' | 'qualities'>;

interface Vertex {
  index: number;
  point: Point;
  quality: number;
}

/** Splits the thinned series wherever it has no data. `bandOffset` is 0.5 for a band's center. */
function listRuns({ values, qualities }: LineSeries, plot: Plot, bandOffset: number): Vertex[][] {
  const runs: Vertex[][] = [[]];
  for (const { minIndex, maxIndex } of thinSeries(values, plot.width)) {
    for (const index of new Set([Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex)])) {
      if (Number.isNaN(values[index])) {
        runs.push([]);
      } else {
        const point = [getPlotX(plot, index + bandOffset), plot.scaleY(values[index])] as const;
        runs[runs.length - 1].push({ index, point, quality: qualities[index] });
      }
    }
  }
  return runs.filter((run) => run.length > 0);
}

/** Returns the last known value up to `index`, which is 0 before the first one. */
function getRunningTotal(values: Float64Array, index: number): number {
  return values.subarray(0, index + 1).findLast(Number.isFinite) ?? 0;
}

/** A running total belongs to the end of its period, so each run starts at the total before it. */
function listRunningRuns(series: LineSeries, plot: Plot): Vertex[][] {
  return listRuns(series, plot, 1).map((run) => {
    const index = run[0].index - 1;
    const y = plot.scaleY(getRunningTotal(series.values, index));
    return [{ index, point: [getPlotX(plot, index + 1), y], quality: run[0].quality }, ...run];
  });
}

function listPoints(vertices: readonly Vertex[]): Point[] {
  return vertices.map((vertex) => vertex.point);
}

/** A segment is dotted unless both its ends are measured. */
function createLineShapes(
  runs: readonly Vertex[][],
  stroke: string,
  strokeWidth: number,
): ChartShape[] {
  const lines: Record<'solid' | 'dotted', Point[][]> = { solid: [], dotted: [] };
  for (const run of runs) {
    let previousStyle = null;
    for (let index = 1; index < run.length; index++) {
      const isMeasured = Math.max(run[index - 1].quality, run[index].quality) === QUALITY.measured;
      const style = isMeasured ? 'solid' : 'dotted';
      if (style !== previousStyle) lines[style].push([run[index - 1].point]);
      lines[style].at(-1)?.push(run[index].point);
      previousStyle = style;
    }
  }
  return [
    { path: lines.solid.map(createLinePath).join(''), stroke, strokeWidth },
    { path: lines.dotted.map(createLinePath).join(''), stroke, strokeWidth, dash: ESTIMATE_DASH },
  ];
}

function createAreaShape(
  upper: readonly Point[],
  lower: readonly Point[],
  fill: string,
): ChartShape {
  const path = `${createLinePath([...upper, ...[...lower].reverse()])}Z`;
  return { path, fill, fillOpacity: AREA_OPACITY };
}

export function createAreaMarks(
  { series }: ChartData,
  plot: Plot,
  seriesColors: readonly string[],
): ChartShape[] {
  return series.flatMap(({ qualities }, seriesIndex) => {
    const color = seriesColors[seriesIndex];
    const lowerValues =
      seriesIndex > 0 ? sumSeries(series.slice(0, seriesIndex)) : new Float64Array();
    const values = series[seriesIndex].values.map(
      (value, index) => value + getRunningTotal(lowerValues, index),
    );
    const runs = listRunningRuns({ values, qualities }, plot);
    const areas = runs.map((run) =>
      createAreaShape(
        listPoints(run),
        run.map(({ index, point }) => [point[0], plot.scaleY(getRunningTotal(lowerValues, index))]),
        color,
      ),
    );
    return [...areas, ...createLineShapes(runs, color, LINE_WIDTH)];
  });
}

/** A partial value is a hollow dot that the line leaves out. */
export function createLineMarks(
  { series }: ChartData,
  plot: Plot,
  seriesColors: readonly string[],
  palette: ChartPalette,
): ChartShape[] {
  return series.flatMap(({ role, values, qualities }, seriesIndex) => {
    const color = seriesColors[seriesIndex];
    const isCurrent = role === 'year';
    const selectRuns = (isPartial: boolean): Vertex[][] => {
      const selectedValues = values.map((value, index) =>
        (qualities[index] === QUALITY.partial) === isPartial ? value : NaN,
      );
      return listRuns({ values: selectedValues, qualities }, plot, 0.5);
    };
    const createDots = (runs: Vertex[][]): string =>
      runs
        .flat()
        .map(({ point }) => createCirclePath(point, isCurrent ? DOT_RADIUS : DOT_RADIUS - 1))
        .join('');
    const completeRuns = selectRuns(false);
    return [
      ...createLineShapes(completeRuns, color, isCurrent ? LINE_WIDTH : THIN_LINE_WIDTH),
      { path: createDots(completeRuns), fill: color },
      {
        path: createDots(selectRuns(true)),
        fill: palette.surface,
        stroke: color,
        strokeWidth: THIN_LINE_WIDTH,
      },
    ];
  });
}

export function createProjectionMarks(
  { series }: ChartData,
  plot: Plot,
  seriesColors: readonly string[],
): ChartShape[] {
  const listRolePoints = (role: ChartSeries['role']): Point[] =>
    series
      .filter((line) => line.role === role)
      .flatMap((line) => listPoints(listRuns(line, plot, 1).flat()));
  const layers = series.map((line, seriesIndex): ChartShape[] => {
    const color = seriesColors[seriesIndex];
    switch (line.role) {
      case 'forecastLow':
        return [];
      case 'forecastHigh':
        return [
          createAreaShape(listRolePoints('forecastHigh'), listRolePoints('forecastLow'), color),
        ];
      case 'forecast': {
        const path = createLinePath(listRolePoints('forecast'));
        return [{ path, stroke: color, strokeWidth: LINE_WIDTH, dash: FORECAST_DASH }];
      }
      default:
        return createLineShapes(
          listRunningRuns(line, plot),
          color,
          line.role === 'advances' ? THIN_LINE_WIDTH : LINE_WIDTH,
        );
    }
  });
  // The first series is drawn on top.
  return layers.reverse().flat();
}

/**
 * `plot` has the temperature axis as its scale. A column shows its mean, because the daily swing
 * would hide the bars. A value without neighbors is a dot.
 */
export function createTemperatureMarks(
  temperatures: Float64Array,
  plot: Plot,
  palette: ChartPalette,
): ChartShape[] {
  const values = Float64Array.from(
    thinSeries(temperatures, plot.width / TEMPERATURE_COLUMN_WIDTH),
    ({ startIndex, endIndex }) => mean(temperatures.subarray(startIndex, endIndex)) ?? NaN,
  );
  const runs = listRuns(
    { values, qualities: new Uint8Array(values.length) },
    { ...plot, positionCount: values.length },
    0.5,
  );
  const dots = runs
    .filter((run) => run.length === 1)
    .map(([{ point }]) => createCirclePath(point, DOT_RADIUS - 1));
  return [
    // An outline in the surface color keeps the line legible on dark bars.
    ...createLineShapes(runs, palette.surface, THIN_LINE_WIDTH + 1.5),
    ...createLineShapes(runs, palette.onSurface, THIN_LINE_WIDTH),
    { path: dots.join(''), fill: palette.onSurface },
  ];
}
