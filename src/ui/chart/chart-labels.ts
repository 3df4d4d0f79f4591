import type { TFunction } from 'i18next';

import {
  getAxisPeriod,
  type ChartAxis,
  type ChartSeries,
  type CycleAxis,
  type ValueUnit,
} from '../../domain/charts/chart-data';
import { addDays, addMonths } from '../../domain/time/local-date';
import { getIsoWeek, getPeriod, getPeriodStart, type PeriodUnit } from '../../domain/time/periods';
import type { Instant, TimeRange } from '../../domain/time/time-range';
import { toWallClock } from '../../domain/time/time-zone';
import type { DateStyle } from '../../i18n/date-formatter';
import type { Formatter } from '../../i18n/formatter';

export interface ChartLocale {
  t: TFunction;
  formatter: Formatter;
}

/** A Monday and the first day of a year, from which names of weekdays and months are taken. */
const REFERENCE_DATE = '2024-01-01';

export function formatValue(formatter: Formatter, valueUnit: ValueUnit, value: number): string {
  switch (valueUnit.type) {
    case 'amount':
      return formatter.formatAmount(value, valueUnit.unit);
    case 'money':
      return formatter.formatMoney(value);
    case 'ratio': {
      const ratio = Math.round(value * 1000) / 1000;
      return (ratio > 0 ? '+' : '') + formatter.formatPercent(ratio, 1);
    }
  }
}

/** `monthIndex` is 0 for January. */
export function formatQuarter(t: TFunction, monthIndex: number): string {
  return t('chartTexts.quarter', { quarter: Math.floor(monthIndex / 3) + 1 });
}

export function formatCyclePosition(
  formatter: Formatter,
  cycle: CycleAxis['type'],
  index: number,
  length: 'short' | 'long',
): string {
  const isShort = length === 'short';
  switch (cycle) {
    case 'hourOfDay':
      return (isShort ? [index] : [index, (index + 1) % 24])
        .map((hour) => formatter.formatLocalTime(`${String(hour).padStart(2, '0')}:00`))
        .join(' – ');
    case 'weekday':
      return formatter.formatLocalDate(
        addDays(REFERENCE_DATE, index),
        isShort ? 'shortWeekday' : 'weekday',
      );
    case 'monthOfYear':
      return formatter.formatLocalDate(
        addMonths(REFERENCE_DATE, index),
        isShort ? 'shortMonth' : 'month',
      );
  }
}

/** Names a range as briefly as its ends allow: "2025", "Q1 2025", "Feb – Jul 2025" or its dates. */
export function describeRange({ t, formatter }: ChartLocale, range: TimeRange): string {
  const { formatDate, timeZone } = formatter;
  const { start, end } = range;
  const isAligned = (unit: PeriodUnit): boolean =>
    [start, end].every((edge) => getPeriodStart(edge, unit, timeZone) === edge);
  const isPeriod = (unit: PeriodUnit): boolean =>
    isAligned(unit) && getPeriod(start, unit, timeZone).end === end;
  const formatYear = (instant: Instant): string => formatDate(instant, 'year');
  const joinEnds = (style: DateStyle, styleWithoutYear: DateStyle): string => {
    const startStyle = formatYear(start) === formatYear(end - 1) ? styleWithoutYear : style;
    return `${formatDate(start, startStyle)} – ${formatDate(end - 1, style)}`;
  };

  if (end <= getPeriod(start, 'day', timeZone).end) return formatDate(start);
  if (!isAligned('month')) return joinEnds('date', 'dayMonth');
  if (isPeriod('month')) return formatDate(start, 'monthYear');
  if (isPeriod('year')) return formatYear(start);
  if (isPeriod('quarter')) {
    const monthIndex = new Date(toWallClock(start, timeZone)).getUTCMonth();
    return `${formatQuarter(t, monthIndex)} ${formatYear(start)}`;
  }
  return isAligned('year') ? joinEnds('year', 'year') : joinEnds('shortMonthYear', 'shortMonth');
}

export function getPositionName(locale: ChartLocale, axis: ChartAxis, index: number): string {
  const { t, formatter } = locale;
  if (axis.type !== 'periods') return formatCyclePosition(formatter, axis.type, index, 'long');
  const period = getAxisPeriod(axis, index);
  if (axis.unit === 'hour') return formatter.formatTimeRange(period);
  if (axis.unit !== 'week') return describeRange(locale, period);
  return t('chartTexts.week', { week: getIsoWeek(period.start, formatter.timeZone).week });
}

/** Returns null unless the position is a week, whose name does not tell its dates. */
export function describeWeekDates(
  locale: ChartLocale,
  axis: ChartAxis,
  index: number,
): string | null {
  if (axis.type !== 'periods' || axis.unit !== 'week') return null;
  return describeRange(locale, getAxisPeriod(axis, index));
}

/** Like `getPositionName`, but a week also gets its dates. */
export function describePosition(locale: ChartLocale, axis: ChartAxis, index: number): string {
  const name = getPositionName(locale, axis, index);
  const weekDates = describeWeekDates(locale, axis, index);
  return weekDates ? `${name}, ${weekDates}` : name;
}

export function getSeriesLabel(t: TFunction, series: ChartSeries): string {
  return 'name' in series ? series.name : t(`chartTexts.series.${series.role}`);
}
