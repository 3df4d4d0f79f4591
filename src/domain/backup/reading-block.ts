import { sum } from 'd3-array';

import { MICROS_PER_UNIT } from '../numbers/micros';
import { TARIFFS, type Reading, type ReadingSource, type Tariff } from '../readings/reading';
import { isStorableReading } from '../readings/storable-reading';
import { MINUTE_MS, type TimeRange } from '../time/time-range';

/** One value for each row, or a single value that all rows share. */
export type Column<Value> = Value | Value[];

/** Readings of one counter, in time order, as compact JSON. docs/data.md describes the fields. */
export interface ReadingBlock {
  meterId: string;
  tariff: Tariff;
  minuteDeltas: number[];
  microsPerStep: number;
  stepDeltas: number[];
  durationMs: Column<number | null>;
  rolloverDigits: Column<number | null>;
  temperature: Column<number | null>;
  note: Column<string | null>;
  source: Column<ReadingSource>;
}

export function encodeColumn<Value>(values: Value[]): Column<Value> {
  return values.every((value) => value === values[0]) ? values[0] : values;
}

export function getColumnValue<Value>(column: Column<Value>, rowIndex: number): Value {
  return Array.isArray(column) ? column[rowIndex] : column;
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]));
}

/** `readings` must be of one counter, in time order, and not empty. */
export function encodeReadingBlock(readings: readonly Reading[]): ReadingBlock {
  let microsPerStep = MICROS_PER_UNIT;
  for (const { valueMicros } of readings)
    while (valueMicros % microsPerStep !== 0) microsPerStep /= 10;
  return {
    meterId: readings[0].meterId,
    tariff: readings[0].tariff,
    minuteDeltas: encodeDeltas(readings.map((reading) => reading.takenAt / MINUTE_MS)),
    microsPerStep,
    stepDeltas: encodeDeltas(readings.map((reading) => reading.valueMicros / microsPerStep)),
    durationMs: encodeColumn(
      readings.map(({ takenAt, endsAt }) => (endsAt === null ? null : endsAt - takenAt)),
    ),
    rolloverDigits: encodeColumn(readings.map((reading) => reading.rolloverDigits)),
    temperature: encodeColumn(readings.map((reading) => reading.temperature)),
    note: encodeColumn(readings.map((reading) => reading.note)),
    source: encodeColumn(readings.map((reading) => reading.source)),
  };
}

export function decodeReadingBlock(block: ReadingBlock): Reading[] {
  let takenAt = 0;
  let valueMicros = 0;
  return block.minuteDeltas.map((minuteDelta, index) => {
    takenAt += minuteDelta * MINUTE_MS;
    valueMicros += block.stepDeltas[index] * block.microsPerStep;
    const durationMs = getColumnValue(block.durationMs, index);
    return {
      meterId: block.meterId,
      tariff: block.tariff,
      takenAt,
      valueMicros,
      endsAt: durationMs === null ? null : takenAt + durationMs,
      rolloverDigits: getColumnValue(block.rolloverDigits, index),
      temperature: getColumnValue(block.temperature, index),
      note: getColumnValue(block.note, index),
      source: getColumnValue(block.source, index),
    };
  });
}

/** Checks the block's structure and every row. */
export function isReadingBlock(value: unknown): value is ReadingBlock {
  if (typeof value !== 'object' || value === null) return false;
  const block = value as ReadingBlock;
  const { minuteDeltas, stepDeltas } = block;
  return (
    typeof block.meterId === 'string' &&
    TARIFFS.includes(block.tariff) &&
    Number.isInteger(block.microsPerStep) &&
    block.microsPerStep > 0 &&
    Array.isArray(minuteDeltas) &&
    minuteDeltas.length > 0 &&
    minuteDeltas.every((delta, index) => Number.isInteger(delta) && (index === 0 || delta > 0)) &&
    Array.isArray(stepDeltas) &&
    stepDeltas.length === minuteDeltas.length &&
    stepDeltas.every(Number.isInteger) &&
    decodeReadingBlock(block).every(isStorableReading)
  );
}

export function getBlockRange({ minuteDeltas }: ReadingBlock): TimeRange {
  return { start: minuteDeltas[0] * MINUTE_MS, end: sum(minuteDeltas) * MINUTE_MS + 1 };
}
