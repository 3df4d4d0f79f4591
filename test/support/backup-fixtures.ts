import { createReading } from '../../src/domain/readings/reading';
import { HOUR_MS } from '../../src/domain/time/time-range';
import { buildMeter, buildReadings } from './household-fixture';

export const power = buildMeter('Power');
export const water = buildMeter('Water', { kind: 'water' });

export const TWO_METERS = {
  meters: [power, water],
  readings: [
    ...buildReadings(power, { '2025-06-01': 1000, '2025-07-01': 1250.5 }),
    ...buildReadings(water, { '2025-06-01': 80, '2025-07-01': 84.125 }, { note: 'Cellar' }),
  ],
};

export function buildHourlyReadings(meterId: string, readingCount: number) {
  return Array.from({ length: readingCount }, (_, index) =>
    createReading({
      meterId,
      takenAt: Date.UTC(2020, 0) + index * HOUR_MS,
      valueMicros: index * 123_456,
    }),
  );
}
