import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../field-schemas';
import type { MeterKind } from '../../meters/meter';
import { splitNumberText } from '../cells/number-cell';
import { extractTariff } from '../cells/tariff-words';
import { findUnit, parseUnit } from '../cells/units';
import { findMeterKind, normalizeLabel } from '../cells/vocabulary';
import type { Column } from '../columns/column';
import { isOwnFormat, parseKindLabel } from '../columns/own-format';
import type { SeriesDescription } from './import-series';
import type { ParsedTable } from './read-entries';
import type { RowGroup } from './row-groups';

const GENERIC_WORD_PATTERN =
  /^(meters?|read(ing)?s?|rdg|values?|state|counter|usage|use|consumption|volume|interval|total|aggregate|cumulative|zae?hler(stand|stande)?|stand|(mess)?wert|verbrauch|meterstand|waarde|verbruik|valeur|index|releve|consommation|fin|periode|sensor|in|de|of|\W*)$/;
const DEFAULT_SHEET_NAME_PATTERN =
  /^((sheet|tabelle|blad|feuil(le)?|hoja|foglio) ?\d*|data|daten|log|[\d\s/-]*)$/i;

const KIND_BY_UNIT: Record<string, MeterKind | undefined> = {
  kWh: 'electricity',
  Wh: 'electricity',
  kW: 'electricity',
  W: 'electricity',
  MWh: 'heat',
  GJ: 'heat',
  ccf: 'gas',
  therm: 'gas',
};

/** Removes units and generic words: `Gas meter reading (m³)` becomes `Gas`. */
export function toMeterName(label: string): string {
  const name = label
    .slice(0, 2 * MAX_NAME_LENGTH)
    .replace(/^sensor\./, '')
    .split(/[\s_()[\]（）]+/)
    .filter((word) => !GENERIC_WORD_PATTERN.test(normalizeLabel(word)) && !parseUnit(word))
    .join(' ')
    .slice(0, MAX_NAME_LENGTH);
  return name.length > 1 ? name[0].toUpperCase() + name.slice(1) : '';
}

/** Returns the result for the first of `labels` that has one. */
function findFirst<Result>(
  labels: readonly string[],
  find: (label: string) => Result | null,
): Result | null {
  for (const label of labels) {
    const result = find(label);
    if (result !== null) return result;
  }
  return null;
}

/** Takes each fact from the nearest text that states it, from the cell out to the file's name. */
export function describeSeries(
  { table, tableName }: ParsedTable,
  column: Column,
  group: RowGroup,
  fileName: string,
): SeriesDescription {
  const { meterLabel, tariffLabel, unitLabel } = group;
  const { header } = column;
  if (isOwnFormat(table)) {
    return {
      name: `${meterLabel} ${tariffLabel}`.trim(),
      header,
      meterName: meterLabel.slice(0, MAX_NAME_LENGTH),
      meterKind: parseKindLabel(group.kindLabel),
      tariff: extractTariff(tariffLabel).tariff,
      unit: unitLabel.slice(0, MAX_UNIT_LENGTH),
    };
  }

  const name = [meterLabel, meterLabel && !toMeterName(header) ? '' : header, tariffLabel]
    .filter(Boolean)
    .join(' ')
    .slice(0, 2 * MAX_NAME_LENGTH);
  const { tariff, remainder } = extractTariff(name);
  const cellSuffixes = column.sample
    .slice(0, 5)
    .map((cell) => splitNumberText(String(cell))?.suffix ?? '');
  const firstCell = table.rows[group.rowIndexes[0]][column.index];
  // In running text, a single letter is rarely a unit.
  const findPreambleUnit = (text: string): string | null =>
    parseUnit(text) ?? findUnit(text.replace(/\b\w\b|%|\bKW\b/g, ''));
  const unit =
    findFirst(
      [
        unitLabel,
        splitNumberText(String(firstCell))?.suffix ?? '',
        header,
        group.meterContext,
        ...cellSuffixes,
      ],
      findUnit,
    ) ?? findFirst(table.preamble, findPreambleUnit);
  const sheetName = DEFAULT_SHEET_NAME_PATTERN.test(tableName)
    ? ''
    : tableName.replace(/\b(19|20)\d\d\b/, '');
  return {
    name,
    header,
    meterName: toMeterName(remainder) || toMeterName(sheetName),
    meterKind:
      findFirst(
        [name, group.meterContext, table.name, fileName, ...table.preamble],
        findMeterKind,
      ) ?? (tariff === 'single' ? (KIND_BY_UNIT[unit ?? ''] ?? null) : 'electricity'),
    tariff,
    unit,
  };
}
