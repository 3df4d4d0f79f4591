import fc from 'fast-check';

import { createReading } from '../../src/domain/readings/reading';
import { MINUTE_MS } from '../../src/domain/time/time-range';

/** Generates two or more readings in time order, from a minute to two months apart. */
export function generateReadings(meterId: string) {
  const step = fc.record({
    minutes: fc.integer({ min: 1, max: 90_000 }),
    useMicros: fc.nat(900_000_000),
  });
  return fc.array(step, { minLength: 2, maxLength: 20 }).map((steps) => {
    let takenAt = Date.UTC(2023, 0);
    let valueMicros = 0;
    return steps.map(({ minutes, useMicros }) => {
      takenAt += minutes * MINUTE_MS;
      valueMicros += useMicros;
      return createReading({ meterId, takenAt, valueMicros });
    });
  });
}
