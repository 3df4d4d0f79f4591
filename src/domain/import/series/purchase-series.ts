import { greatest, groups, pairs, sort } from 'd3-array';

import { roundMoney } from '../../billing/money';
import { toDecimalString, toUnits, type DecimalString, type Micros } from '../../numbers/micros';
import { DISTANCE_UNITS } from '../../vehicles/distance-unit';
import { getCellText, type Row } from '../cells/cell';
import { parseNumberCell } from '../cells/number-cell';
import { findUnit } from '../cells/units';
import { findColumn, type ColumnRole } from '../columns/column';
import { hasFuelEventLabel } from '../columns/own-format';
import { toMeterName } from './describe-series';
import {
  createSkippedRow,
  type ImportEntry,
  type ImportSeries,
  type PurchaseDetails,
} from './import-series';
import type { ParsedTable } from './read-entries';
import type { RowGroup } from './row-groups';
import { isValidValue } from './row-rules';

const YES_PATTERN = /^(1|x|y|j|yes|ja|oui|true|wahr)$/i;
// Spritmonitor's types are 0 invalid, 1 full, 2 partial and 3 first fill-up.
const PARTIAL_TYPE_PATTERN = /^(2$|part|teil)/i;
const STARTING_TYPE_PATTERN = /^[03]$/;
const LATER_TANK_PATTERN = /^[2-9]$/;

/** A trip counter that is this much shorter than the odometer's step was reset at a missed fill-up. */
const MIN_TRIP_SHARE = 0.75;

interface RowReader {
  getText: (role: ColumnRole) => string;
  /** NaN unless the cell holds a storable number that is not negative. */
  getMicros: (role: ColumnRole) => Micros;
}

function createRowReader({ columns, marks }: ParsedTable, row: Row): RowReader {
  return {
    getText: (role) => getCellText(row, findColumn(columns, role)?.index ?? -1),
    getMicros: (role) => {
      const column = findColumn(columns, role);
      const micros = column
        ? parseNumberCell(row[column.index] ?? '', marks[column.index].mark)
        : NaN;
      return micros >= 0 && isValidValue(micros) ? micros : NaN;
    },
  };
}

function readCost({ getMicros }: RowReader, amountMicros: Micros): DecimalString | null {
  if (!Number.isNaN(getMicros('cost'))) return toDecimalString(getMicros('cost'));
  const cost = toUnits(getMicros('unitPrice')) * toUnits(amountMicros);
  return Number.isNaN(cost) ? null : roundMoney(cost).toFixed(2);
}

function readDetails(
  { columns }: ParsedTable,
  reader: RowReader,
  entry: ImportEntry,
  statesEvents: boolean,
): PurchaseDetails {
  const { getText, getMicros } = reader;
  const isYes = (role: ColumnRole): boolean => YES_PATTERN.test(getText(role));
  const cost = readCost(reader, entry.valueMicros);
  const isPartial =
    isYes('partialFill') ||
    (findColumn(columns, 'fullTank') !== undefined && !isYes('fullTank')) ||
    PARTIAL_TYPE_PATTERN.test(getText('fillType')) ||
    hasFuelEventLabel(getText('event'), 'partialFillUp');
  return {
    // Other apps write 0 for a price that was not entered.
    cost: Number(cost) === 0 && !statesEvents ? null : cost,
    odometerMicros: getMicros('odometer'),
    isFull: !isPartial,
    followsMissed:
      isYes('missedFillUp') ||
      STARTING_TYPE_PATTERN.test(getText('fillType')) ||
      hasFuelEventLabel(getText('event'), 'followsMissed'),
  };
}

interface PurchaseRow {
  entry: ImportEntry;
  purchase: PurchaseDetails;
  reader: RowReader;
}

/** Marks each fill-up that follows a skipped row, or whose trip counter shows that one is missing. */
function markMissedFillUps(rows: readonly PurchaseRow[], skippedRowNumbers: Set<number>): void {
  for (const [previous, { entry, purchase, reader }] of pairs(rows)) {
    const stepMicros = purchase.odometerMicros - previous.purchase.odometerMicros;
    const earlierRowNumber =
      entry.rowNumber + Math.sign(previous.entry.rowNumber - entry.rowNumber);
    const tripMicros = reader.getMicros('tripDistance');
    purchase.followsMissed ||=
      skippedRowNumbers.has(earlierRowNumber) ||
      (tripMicros > 0 && tripMicros < MIN_TRIP_SHARE * stepMicros);
  }
}

/** A cost in another currency than the file's usual one cannot be added to the others. */
function clearForeignCosts(rows: readonly PurchaseRow[]): void {
  const currencies = rows.map(({ reader }) => reader.getText('currency'));
  const usualCurrency = greatest(groups(currencies, String), ([, items]) => items.length)?.[0];
  for (const [index, currency] of currencies.entries())
    if (currency !== '' && currency !== usualCurrency) rows[index].purchase.cost = null;
}

/** Adds each row's cost and, for fill-ups, its odometer to `series`, whose values are the amounts. */
export function addPurchaseDetails(
  series: ImportSeries,
  parsed: ParsedTable,
  { rowIndexes, meterLabel }: RowGroup,
): ImportSeries {
  const { table, columns } = parsed;
  const rowByNumber = new Map(
    rowIndexes.map((index) => [table.rowNumbers[index], table.rows[index]]),
  );
  const allRows = series.entries.map((entry): PurchaseRow => {
    const reader = createRowReader(parsed, rowByNumber.get(entry.rowNumber) ?? []);
    return { entry, reader, purchase: readDetails(parsed, reader, entry, series.statesEvents) };
  });
  const toEntry = ({ entry, purchase }: PurchaseRow): ImportEntry => ({
    ...entry,
    endsAt: null,
    purchase,
  });
  if (series.kind === 'delivery') return { ...series, entries: allRows.map(toEntry) };

  const hasOdometer = ({ purchase }: PurchaseRow): boolean =>
    !Number.isNaN(purchase.odometerMicros);
  const rows = sort(
    allRows.filter(hasOdometer),
    ({ entry }) => entry.takenAt,
    ({ purchase }) => purchase.odometerMicros,
  );
  const skippedRows = allRows
    .filter((row) => !hasOdometer(row))
    .map(({ entry, reader }) =>
      createSkippedRow(entry, 'noOdometer', series.name, reader.getText('odometer')),
    )
    .concat(series.skippedRows);
  clearForeignCosts(rows);
  markMissedFillUps(rows, new Set(skippedRows.map(({ rowNumber }) => rowNumber)));

  const statedUnit = findUnit(
    `${allRows[0].reader.getText('distanceUnit')} ${findColumn(columns, 'odometer')?.header ?? ''}`,
  );
  const fillUpSeries = {
    ...series,
    entries: rows.map(toEntry),
    skippedRows,
    distanceUnit: DISTANCE_UNITS.find((unit) => unit === statedUnit),
  };
  if (series.statesEvents) return fillUpSeries;
  return {
    ...fillUpSeries,
    name: meterLabel ? `${series.header} (${meterLabel})` : series.header,
    meterName: toMeterName(meterLabel),
    meterKind: 'fuel',
    tariff: 'single',
    // The header names the unit of a car's first tank only.
    unit: LATER_TANK_PATTERN.test(meterLabel) ? null : series.unit,
  };
}
