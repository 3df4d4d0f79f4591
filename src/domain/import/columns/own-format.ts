import {
  COUNTER_EVENTS,
  READINGS_CSV_COLUMNS,
  READINGS_CSV_LABELS,
  type CounterEvent,
} from '../../export/readings-csv-labels';
import { METER_KINDS, type MeterKind } from '../../meters/meter';
import type { Table } from '../table/find-tables';
import type { ColumnRole } from './column';

// The app's own readings CSV states what other files leave to be inferred.

const ALL_LABELS = Object.values(READINGS_CSV_LABELS);

export const OWN_USE_COLUMN_INDEX = READINGS_CSV_COLUMNS.indexOf('use');

export const OWN_COLUMN_ROLES: ColumnRole[] = READINGS_CSV_COLUMNS.map((column) =>
  column === 'reading' || column === 'use' ? 'value' : column,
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

/** Returns 5 for `Rolled over at 100000`. */
export function parseRolloverDigits(eventLabel: string): number | null {
  return / 1(0{1,9})$/.exec(eventLabel)?.[1].length ?? null;
}

export function parseKindLabel(text: string): MeterKind {
  return (
    METER_KINDS.find((kind) => ALL_LABELS.some(({ kinds }) => kinds[kind] === text)) ?? 'other'
  );
}
