import { median } from 'd3-array';

import { getShare } from '../cells/cell';
import { parseNumberCell } from '../cells/number-cell';
import { findUnit } from '../cells/units';
import { findMeterKind, hasWord, normalizeLabel } from '../cells/vocabulary';
import { measureSteps } from '../series/series-kind';
import { listColumns, type Column, type ColumnRole } from './column';

const MAX_REVERSAL_SHARE = 0.1;
/** Larger values are a counter's. */
const MAX_FILL_AMOUNT = 200;
/** A price that is too low to be a fill-up's total is the price of one unit. */
const MIN_PRICE_BY_UNIT: Record<string, number> = { l: 0.15, gal: 1, kg: 0.5, kWh: 0.05 };

// Patterns apply to the result of `normalizeLabel`.
const TRIP_PATTERN = /\btrip|teil-? ?km|tages-? ?k|^(distance|distanz|strecke|gefahren)\b/;
const AMOUNT_PATTERN = /menge|quantity|amount|volume|getankt/;
const UNIT_PRICE_PATTERN = /(unit|volume|lit(er|re)|gallon|einzel) ?(price|preis)/;
const FILL_TYPE_PATTERN = /^(full|voll|part|teil)/;
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  ['tripDistance', TRIP_PATTERN],
  ['fillType', /tankart|fuell?ing type/],
  ['missedFillUp', /missed|verpasst|vergessen/],
  ['partialFill', /partial|teil(be)?tank/],
  ['fullTank', /\bfull\b|\bvoll(\b|tank|getankt)/],
  ['currency', /currency|wahrung/],
  // A car with two fuels numbers its tanks.
  ['meter', /^tank ?(number|nummer|nr)/],
];

function getTypicalValue({ sample }: Column): number {
  return (
    median(sample, (cell) => parseFloat(String(cell).replace(',', '.').replace(/^\D+/, ''))) ?? NaN
  );
}

function isOdometer({ header }: Column): boolean {
  const isDistance = findMeterKind(header) === 'other' || findUnit(header) === 'mi';
  return isDistance && !TRIP_PATTERN.test(normalizeLabel(header));
}

/** A column that is only headed "km" can also hold the distance of each trip. */
function isMonotonic({ sample }: Column): boolean {
  const { riseCount, fallCount } = measureSteps(
    sample.map((cell) => ({ valueMicros: parseNumberCell(cell, '.') })),
  );
  return Math.min(riseCount, fallCount) <= MAX_REVERSAL_SHARE * (riseCount + fallCount);
}

function findAmountColumn(valueColumns: readonly Column[]): Column | undefined {
  const candidates = valueColumns.filter(
    (column) =>
      !isOdometer(column) &&
      !hasWord(column.header, 'counter', 'level') &&
      getTypicalValue(column) <= MAX_FILL_AMOUNT,
  );
  return (
    candidates.find(({ header }) => (findUnit(header) ?? '') in MIN_PRICE_BY_UNIT) ??
    candidates.find(({ header }) => AMOUNT_PATTERN.test(normalizeLabel(header))) ??
    candidates.find(({ header }) => findMeterKind(header) === 'fuel')
  );
}

function detectDetailRole(column: Column, amountColumn: Column): ColumnRole {
  const { header, content, role, sample } = column;
  const label = normalizeLabel(header);
  if (getShare(sample, (cell) => FILL_TYPE_PATTERN.test(normalizeLabel(String(cell)))) === 1)
    return 'fillType';
  const namedRole = ROLE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
  if (namedRole) return namedRole;
  if (content !== 'number' || !hasWord(header, 'cost', 'total'))
    return role === 'value' ? 'ignored' : role;
  const minUnitPrice = MIN_PRICE_BY_UNIT[findUnit(amountColumn.header) ?? 'l'];
  const isUnitPrice =
    hasWord(header, 'derived') ||
    UNIT_PRICE_PATTERN.test(label) ||
    getTypicalValue(column) < minUnitPrice * getTypicalValue(amountColumn);
  if (!isUnitPrice) return 'cost';
  // The cost of a kilometre is no price of fuel.
  return /km|mile/.test(label) ? 'ignored' : 'unitPrice';
}

/** If `columns` are a vehicle's log, with an odometer beside amounts of fuel, gives them its roles. */
export function assignFuelLogRoles(columns: readonly Column[]): void {
  const valueColumns = listColumns(columns, 'value');
  const odometers = valueColumns.filter(isOdometer);
  const odometerColumn =
    odometers.find(({ header }) => hasWord(header, 'counter')) ?? odometers.find(isMonotonic);
  const amountColumn = findAmountColumn(valueColumns);
  const hasHouseholdMeter = valueColumns.some(
    (column) =>
      column !== amountColumn && ![null, 'fuel', 'other'].includes(findMeterKind(column.header)),
  );
  if (!odometerColumn || !amountColumn || hasHouseholdMeter) return;

  for (const column of columns) {
    const isUndecided =
      column.content !== 'empty' && ['value', 'ignored', 'meter'].includes(column.role);
    if (isUndecided && column !== amountColumn)
      column.role = detectDetailRole(column, amountColumn);
  }
  odometerColumn.role = 'odometer';
}
