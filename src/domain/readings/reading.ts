import type { Micros } from '../numbers/micros';
import type { Instant } from '../time/time-range';

export const TARIFFS = ['single', 'high', 'low'] as const;
export type Tariff = (typeof TARIFFS)[number];

export const READING_SOURCES = ['manual', 'scan', 'csv'] as const;
export type ReadingSource = (typeof READING_SOURCES)[number];

/** A reading's identity, on which two devices agree without coordination. */
export interface ReadingKey {
  meterId: string;
  tariff: Tariff;
  /** A whole minute. On a usage meter, the start of the entry's period. */
  takenAt: Instant;
}

export interface Reading extends ReadingKey {
  /** The counter's value or, on a usage meter, the use in the entry's period. */
  valueMicros: Micros;
  /** The exclusive end of the entry's period. Null except on a usage meter. */
  endsAt: Instant | null;
  /** Set if the counter passed 10 ^ rolloverDigits since the previous reading. */
  rolloverDigits: number | null;
  /** Degrees Celsius. */
  temperature: number | null;
  note: string | null;
  source: ReadingSource;
}

export type NewReading = Pick<Reading, 'meterId' | 'takenAt' | 'valueMicros'> & Partial<Reading>;

export function createReading(fields: NewReading): Reading {
  return {
    tariff: 'single',
    endsAt: null,
    rolloverDigits: null,
    temperature: null,
    note: null,
    source: 'manual',
    ...fields,
  };
}
