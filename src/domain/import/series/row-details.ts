import { unescapeFormula } from '../../export/csv-writer';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../field-schemas';
import { toUnits } from '../../numbers/micros';
import { getCellText, type Row } from '../cells/cell';
import { getTrailingComment, parseNumberCell } from '../cells/number-cell';
import { findUnit } from '../cells/units';
import { findColumn, listColumns, type Column } from '../columns/column';
import { parseEventLabel, parseRolloverDigits } from '../columns/own-format';
import type { ImportEntry } from './import-series';

const US_UNITS = ['ccf', 'therm', 'gal'];

/** A temperature without a unit is in Fahrenheit if the table has US units. */
function isFahrenheit({ header, sample }: Column, columns: readonly Column[]): boolean {
  const label = `${header} ${sample[0]}`.replace(/_/g, ' ');
  if (/\b(c|celsius)\b/i.test(label)) return false;
  return (
    /\b(f|fahrenheit)\b/i.test(label) ||
    columns.some((column) => US_UNITS.includes(findUnit(column.header) ?? ''))
  );
}

function createTemperatureReader(columns: readonly Column[]): ((row: Row) => number | null) | null {
  const column = findColumn(columns, 'temperature');
  if (!column) return null;
  const needsConversion = isFahrenheit(column, columns);
  return (row) => {
    // A temperature has no thousands, so any separator is its decimal mark.
    const value = toUnits(parseNumberCell(getCellText(row, column.index).replace(',', '.'), '.'));
    if (!Number.isFinite(value)) return null;
    return needsConversion ? Math.round(((value - 32) / 1.8) * 10) / 10 : value;
  };
}

/** Returns a function that copies a row's note, temperature, serial and event to its entry. */
export function createDetailReader(
  columns: readonly Column[],
): (row: Row, entry: ImportEntry) => void {
  const noteColumns = listColumns(columns, 'note');
  const serialColumn = findColumn(columns, 'serial');
  const eventColumn = findColumn(columns, 'event');
  const readTemperature = createTemperatureReader(columns);

  const readNote = (row: Row): string => {
    if (noteColumns.length === 0) return getTrailingComment(row[row.length - 1]);
    if (noteColumns.length === 1) return getCellText(row, noteColumns[0].index);
    return noteColumns
      .map(({ index }) => getCellText(row, index))
      .filter(Boolean)
      .join(' · ');
  };

  return (row, entry) => {
    const note = readNote(row);
    // SQLite ends a text at a NUL character.
    if (note) entry.note = unescapeFormula(note).replaceAll('\0', '').slice(0, MAX_NOTE_LENGTH);
    if (readTemperature) entry.temperature = readTemperature(row);
    if (serialColumn) {
      const serial = getCellText(row, serialColumn.index).replace(/^="(.*)"$/, '$1');
      entry.serial = unescapeFormula(serial).slice(0, MAX_NAME_LENGTH) || null;
    }
    if (eventColumn) {
      const label = getCellText(row, eventColumn.index);
      entry.event = parseEventLabel(label);
      if (entry.event === 'rollover') entry.rolloverDigits = parseRolloverDigits(label);
    }
  };
}
