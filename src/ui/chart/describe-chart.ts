import { sum } from 'd3-array';
import type { TFunction } from 'i18next';

import type { ArrangedChart } from '../../domain/charts/chart-arrangement';
import { isStacked, QUALITY, type ChartData } from '../../domain/charts/chart-data';
import { classifyChange } from '../../domain/curve/trend';
import { earnsIncome, type MeterFlow } from '../../domain/solar/meter-flow';
import {
  describePosition,
  describeRange,
  formatValue,
  getPositionName,
  getSeriesLabel,
  type ChartLocale,
} from './chart-labels';
import { getDefaultChartTitle } from './flow-titles';
import { TEMPERATURE_UNIT } from './value-axis';

interface ValueCell {
  label: string;
  /** Null where there is no data. */
  text: string | null;
  /** "Partial" or "Estimated". */
  note: string | null;
}

/** All values at one position of the axis, for the tooltip, screen readers and the table. */
export interface ValueRow {
  title: string;
  /** The note that applies to all cells, which then have none of their own. */
  note: string | null;
  cells: ValueCell[];
}

export function getChartTitle(
  t: TFunction,
  chart: Pick<ArrangedChart, 'id' | 'title'>,
  flow: MeterFlow = 'consumption',
): string {
  return chart.title ?? getDefaultChartTitle(t, chart.id, flow);
}

/** The line of words that a chart opens with. */
export function describeFinding(
  locale: ChartLocale,
  { finding, axis, valueUnit, flow }: ChartData,
): string {
  const { t, formatter } = locale;
  const formatInUnit = (value: number): string => formatValue(formatter, valueUnit, value);
  const describeChange = (ratio: number, period: string | number, previous: string): string => {
    const direction = classifyChange(ratio);
    const texts = { period, previous, percent: formatter.formatPercent(Math.abs(ratio)) };
    return flow
      ? t(`solar.charts.change.${direction}`, { ...texts, noun: t(`solar.charts.nouns.${flow}`) })
      : t(`chartTexts.change.${direction}`, texts);
  };
  switch (finding.type) {
    case 'total':
      return t('chartTexts.total', { amount: formatInUnit(finding.total) });
    case 'average':
      return t(`chartTexts.average.${finding.unit}`, { amount: formatInUnit(finding.average) });
    case 'change': {
      const sentence = describeChange(
        finding.ratio,
        getPositionName(locale, axis, finding.index),
        t(`chartTexts.previous.${finding.unit}`),
      );
      return finding.isEstimated ? t('chartTexts.estimatedFinding', { sentence }) : sentence;
    }
    case 'peak':
      return t(`chartTexts.peak.${finding.cycle}`, {
        position: getPositionName(locale, axis, finding.index),
        amount: formatInUnit(finding.average),
      });
    case 'comparison':
      return describeChange(
        finding.ratio,
        finding.year,
        t(finding.monthCount === 12 ? 'chartTexts.wholeYear' : 'chartTexts.sameMonths', {
          year: finding.earlierYear,
        }),
      );
    case 'savings':
      return finding.total > 0
        ? t('chartTexts.savings', { amount: formatInUnit(finding.total) })
        : t('chartTexts.noSavings');
    case 'balance': {
      // Cents would overstate a forecast's precision.
      const decimals = finding.stage === 'forecast' ? 0 : 2;
      const balance = Number(finding.balance.toFixed(decimals));
      if (balance === 0) return t('chartTexts.settled');
      const amount = formatter.formatMoney(Math.abs(balance), decimals);
      return flow && earnsIncome(flow)
        ? t(`solar.charts.${balance > 0 ? 'payout' : 'repayment'}.${finding.stage}`, { amount })
        : t(`chartTexts.${balance > 0 ? 'refund' : 'extraPayment'}.${finding.stage}`, { amount });
    }
  }
}

/** Tells whether the finding reports more generation, export or own use. */
export function reportsGain({ finding, flow }: ChartData): boolean {
  return flow !== undefined && 'ratio' in finding && classifyChange(finding.ratio) === 'up';
}

/** The line under the finding: the time covered, the total behind an average, and omitted meters. */
export function describeScope(
  locale: ChartLocale,
  { finding, range, valueUnit, omission }: ChartData,
): string {
  const { t, formatter } = locale;
  const parts = [describeRange(locale, range)];
  if (finding.type === 'average') {
    parts.push(t('chartTexts.total', { amount: formatValue(formatter, valueUnit, finding.total) }));
  }
  if (omission) {
    parts.push(t(`chartTexts.omission.${omission.reason}`, { names: omission.names.join(', ') }));
  }
  return parts.join(' · ');
}

function describeQuality(t: TFunction, quality: number): string | null {
  if (quality === QUALITY.measured) return null;
  return t(quality === QUALITY.partial ? 'chartTexts.partial' : 'chartTexts.estimated');
}

export function describeValues(locale: ChartLocale, data: ChartData, index: number): ValueRow {
  const { t, formatter } = locale;
  const { series, valueUnit, temperatures } = data;
  const createCell = (label: string, value: number, note: string | null = null): ValueCell =>
    Number.isNaN(value)
      ? { label, text: null, note: null }
      : { label, text: formatValue(formatter, valueUnit, value), note };

  const knownSeries = series.filter(({ values }) => !Number.isNaN(values[index]));
  const notes = [
    ...new Set(knownSeries.map(({ qualities }) => describeQuality(t, qualities[index]))),
  ];
  const sharedNote = notes.length === 1 ? notes[0] : null;
  const cells = series.map((line) =>
    createCell(
      getSeriesLabel(t, line),
      line.values[index],
      sharedNote ? null : describeQuality(t, line.qualities[index]),
    ),
  );
  if (isStacked(data) && series.length > 1) {
    const total = knownSeries.length > 0 ? sum(knownSeries, ({ values }) => values[index]) : NaN;
    cells.push(createCell(t('chartTexts.sum'), total));
  }
  if (temperatures) {
    const degrees = temperatures[index];
    const text = Number.isNaN(degrees)
      ? null
      : `${formatter.formatNumber(degrees, 1)}\u00a0${TEMPERATURE_UNIT}`;
    cells.push({ label: t('chartTexts.temperature'), text, note: null });
  }
  return { title: describePosition(locale, data.axis, index), note: sharedNote, cells };
}

export function describeCell({ text, note }: ValueCell): string | null {
  return note ? `${text} (${note})` : text;
}

/** Joins a row into one sentence for screen readers. */
export function toSpokenText({ title, note, cells }: ValueRow): string {
  const values = cells
    .filter((cell) => cell.text !== null)
    .map((cell) => `${cell.label} ${describeCell(cell)}`);
  return [title, ...values, ...(note ? [note] : [])].join(', ');
}
