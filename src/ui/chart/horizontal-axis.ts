import { bisectRight, pairs, range as listIntegers } from 'd3-array';

import { NOMINAL_PERIOD_MS } from '../../domain/charts/chart-context';
import {
  CYCLE_LENGTHS,
  getAxisRange,
  type ChartAxis,
  type CycleAxis,
  type PeriodAxis,
} from '../../domain/charts/chart-data';
import { listPeriods, type PeriodUnit } from '../../domain/time/periods';
import type { Instant } from '../../domain/time/time-range';
import { toWallClock } from '../../domain/time/time-zone';
import { formatCyclePosition, formatQuarter, type ChartLocale } from './chart-labels';
import type { ChartPalette } from './chart-palette';
import {
  createLinePath,
  estimateTextWidth,
  getPlotX,
  type ChartLayer,
  type Plot,
} from './chart-shapes';

const LABEL_SPACING = 6;
const LABEL_INSET = 3;

/** From fine to coarse: a unit, and how many of them lie between two ticks. */
const TICK_INTERVALS: [PeriodUnit, number][] = [
  ['hour', 1],
  ['hour', 3],
  ['hour', 6],
  ['hour', 12],
  ['day', 1],
  ['week', 1],
  ['week', 2],
  ['month', 1],
  ['quarter', 1],
  ['month', 6],
  ['year', 1],
  ['year', 2],
  ['year', 5],
  ['year', 20],
];

interface Tick {
  position: number;
  /** Alternative texts, the longest first. */
  texts: string[];
}

interface TickSet {
  ticks: Tick[];
  /** A centered label names one band. Any other marks the start of a longer period. */
  isCentered: boolean;
}

/** Returns the longest texts with which no label touches the next, or undefined. */
function selectTexts(
  { ticks, isCentered }: TickSet,
  plot: Plot,
  fontSize: number,
): string[] | undefined {
  const isLegible = (texts: string[]): boolean => {
    const extents = texts.map((text, index) => {
      const width = estimateTextWidth(text, fontSize);
      const left = Math.max(
        0,
        getPlotX(plot, ticks[index].position) - (isCentered ? width / 2 : 0),
      );
      return { left, right: left + width };
    });
    return pairs(extents).every(([first, second]) => first.right + LABEL_SPACING <= second.left);
  };
  return ticks
    .at(0)
    ?.texts.map((_, variant) => ticks.map((tick) => tick.texts[variant]))
    .find(isLegible);
}

function listTickTexts(
  { t, formatter }: ChartLocale,
  axis: PeriodAxis,
  unit: PeriodUnit,
  start: Instant,
): string[] {
  const { formatDate } = formatter;
  const date = new Date(toWallClock(start, formatter.timeZone));
  const { start: axisStart, end: axisEnd } = getAxisRange(axis);
  const isWithin = (limit: PeriodUnit): boolean =>
    axisEnd - axisStart < 1.1 * NOMINAL_PERIOD_MS[limit];
  switch (unit) {
    case 'hour':
      return [formatDate(start, date.getUTCHours() === 0 ? 'dayMonth' : 'time')];
    case 'day':
      return isWithin('week')
        ? [
            `${formatDate(start, 'shortWeekday')} ${date.getUTCDate()}`,
            formatDate(start, 'shortWeekday'),
          ]
        : [formatDate(start, 'dayMonth'), String(date.getUTCDate())];
    case 'week':
      return [formatDate(start, 'dayMonth')];
    case 'month':
    case 'quarter': {
      const text =
        axis.unit === 'quarter'
          ? formatQuarter(t, date.getUTCMonth())
          : formatDate(start, 'shortMonth');
      if (!isWithin('year')) return [date.getUTCMonth() === 0 ? formatDate(start, 'year') : text];
      return unit === 'month' ? [text, text.charAt(0)] : [text];
    }
    case 'year':
      return [formatDate(start, 'year')];
  }
}

/** Counts from a natural origin, so that every sixth hour includes midnight. */
function getOrdinal(unit: PeriodUnit, start: Instant, timeZone: string, index: number): number {
  const date = new Date(toWallClock(start, timeZone));
  if (unit === 'hour') return date.getUTCHours();
  if (unit === 'month') return date.getUTCMonth();
  return unit === 'year' ? date.getUTCFullYear() : index;
}

function createPeriodTicks(
  locale: ChartLocale,
  axis: PeriodAxis,
  unit: PeriodUnit,
  step: number,
): TickSet {
  const { edges } = axis;
  const { timeZone } = locale.formatter;
  const isCentered = unit === axis.unit && unit !== 'hour';
  const ticks = listPeriods(getAxisRange(axis), unit, timeZone).flatMap(({ start }, index) => {
    const isOutside = !isCentered && start < edges[0];
    if (isOutside || getOrdinal(unit, start, timeZone, index) % step !== 0) return [];
    const band = bisectRight(edges, start) - 1;
    const position = isCentered
      ? index + 0.5
      : band + (start - edges[band]) / (edges[band + 1] - edges[band]);
    return { position, texts: listTickTexts(locale, axis, unit, Math.max(start, edges[0])) };
  });
  return { ticks, isCentered };
}

function createCycleTicks({ formatter }: ChartLocale, { type }: CycleAxis, step: number): TickSet {
  const isCentered = type !== 'hourOfDay';
  const ticks = listIntegers(0, CYCLE_LENGTHS[type], step).map((index) => {
    const text = formatCyclePosition(formatter, type, index, 'short');
    return isCentered
      ? { position: index + 0.5, texts: [text, text.charAt(0)] }
      : { position: index, texts: [text] };
  });
  return { ticks, isCentered };
}

/** Yields the candidates from fine to coarse, skipping those with more ticks than could fit. */
function* generateTickSets(
  locale: ChartLocale,
  axis: ChartAxis,
  maxTickCount: number,
): Generator<TickSet> {
  if (axis.type !== 'periods') {
    for (const step of [1, 3, 6, 12]) yield createCycleTicks(locale, axis, step);
    return;
  }
  const { start, end } = getAxisRange(axis);
  for (const [unit, step] of TICK_INTERVALS) {
    const isFinerThanBands = NOMINAL_PERIOD_MS[unit] < NOMINAL_PERIOD_MS[axis.unit];
    const tickCount = (end - start) / (step * NOMINAL_PERIOD_MS[unit]);
    if (!isFinerThanBands && tickCount <= maxTickCount)
      yield createPeriodTicks(locale, axis, unit, step);
  }
}

export function createHorizontalAxis(
  locale: ChartLocale,
  axis: ChartAxis,
  plot: Plot,
  { palette, fontSize, width }: { palette: ChartPalette; fontSize: number; width: number },
): ChartLayer {
  const y = plot.y + plot.height + fontSize + LABEL_INSET;
  for (const tickSet of generateTickSets(locale, axis, plot.width / fontSize)) {
    const texts = selectTexts(tickSet, plot, fontSize);
    if (!texts) continue;
    const labels = tickSet.ticks.map(({ position }, index) => ({
      text: texts[index],
      x: getPlotX(plot, position),
      y,
      color: palette.onSurfaceVariant,
    }));
    if (tickSet.isCentered) {
      const centeredLabels = labels.map((label) => ({
        ...label,
        x: Math.max(label.x, estimateTextWidth(label.text, fontSize) / 2),
        anchor: 'middle' as const,
      }));
      return { shapes: [], labels: centeredLabels };
    }

    const path = labels
      .map(({ x }) =>
        createLinePath([
          [x, plot.y],
          [x, y],
        ]),
      )
      .join('');
    return {
      shapes: [{ path, stroke: palette.outlineVariant, strokeWidth: 1, dash: [2, 3] }],
      labels: labels
        .filter(({ x, text }) => x + LABEL_INSET + estimateTextWidth(text, fontSize) <= width)
        .map((label) => ({ ...label, x: label.x + LABEL_INSET, anchor: 'start' })),
    };
  }
  return { shapes: [], labels: [] };
}
