import {
  COUNTER_EVENTS,
  PURCHASE_CSV_COLUMNS,
  READINGS_CSV_COLUMNS,
  READINGS_CSV_LABELS,
  type CounterEvent,
  type FuelEvent,
} from '../../export/readings-csv-labels';
import { METER_KINDS, type MeterKind } from '../../meters/meter';
import { getCellText, type Row } from '../cells/cell';
import type { SeriesKind } from '../series/import-series';
import type { Table } from '../table/find-tables';
import type { ColumnRole } from './column';

// The app's own readings CSV states what other files leave to be inferred.

const ALL_LABELS = Object.values(READINGS_CSV_LABELS);

const READING_COLUMN_INDEX = READINGS_CSV_COLUMNS.indexOf('reading');
const EVENT_COLUMN_INDEX = READINGS_CSV_COLUMNS.indexOf('event');

export const OWN_COLUMN_ROLES: ColumnRole[] = [
  ...READINGS_CSV_COLUMNS,
  ...PURCHASE_CSV_COLUMNS,
].map((column) =>
  column === 'reading' || column === 'use' || column === 'amount' ? 'value' : column,
);

export function isOwnFormat({ headers }: Table): boolean {
  return ALL_LABELS.some(({ columns }) =>
    READINGS_CSV_COLUMNS.every((column, index) => headers[index] === columns[column]),
  );
}

export function parseEventLabel(text: string): CounterEvent | null {
  const matchesText = (event: CounterEvent): boolean =>
    ALL_LABELS.some(({ events }) => text.startsWith(events[event]));
  return text ? (COUNTER_EVENTS.find(matchesText) ?? null) : null;
}

export function hasFuelEventLabel(text: string, ...events: FuelEvent[]): boolean {
  return ALL_LABELS.some(({ fuelEvents }) =>
    events.some((event) => text.includes(fuelEvents[event])),
  );
}

/** `row` is any row of the meter. */
export function getOwnSeriesKind(row: Row, columnIndex: number): SeriesKind {
  const eventLabel = getCellText(row, EVENT_COLUMN_INDEX);
  const isAmount = columnIndex !== READING_COLUMN_INDEX;
  if (hasFuelEventLabel(eventLabel, 'fullFillUp', 'partialFillUp')) return 'fillUp';
  if (hasFuelEventLabel(eventLabel, 'level', 'delivery')) return isAmount ? 'delivery' : 'level';
  return isAmount ? 'interval' : 'cumulative';
}

/** Returns 5 for `Rolled over at 100000`. */
export function parseRolloverDigits(eventLabel: string): number | null {
  return / 1(0{1,9})$/.exec(eventLabel)?.[1].length ?? null;
}

export function parseKindLabel(text: string): MeterKind {
  return (
    METER_KINDS.find((kind) => ALL_LABELS.some(({ kinds }) => kinds[kind] === text)) ?? 'other'
  );
}
