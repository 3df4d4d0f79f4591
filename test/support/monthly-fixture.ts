import { cumsum } from 'd3-array';

import type { Meter } from '../../src/domain/meters/meter';
import { addMonths } from '../../src/domain/time/local-date';
import { buildReadings } from './household-fixture';

/** Builds one counter that starts at 0 on `firstDay` and is read after each of `monthlyAmounts`. */
export function buildMonthlyFixture(meter: Meter, firstDay: string, monthlyAmounts: number[]) {
  const entries = [0, ...cumsum(monthlyAmounts)].map((value, index) => [
    addMonths(firstDay, index),
    value,
  ]);
  return { meters: [meter], readings: buildReadings(meter, Object.fromEntries(entries)) };
}
