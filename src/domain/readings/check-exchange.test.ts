import {
  buildExchange,
  buildHousehold,
  buildMeter,
  buildReadings,
  describeMonths,
} from '../../../test/support/household-fixture';
import { getMeterCurve } from '../curve/meter-curve';
import { findExchangeProblem } from './check-exchange';
import { listHistoryEntries } from './history';

const meter = buildMeter('Power');

describe('a lower reading that is saved as an exchange, and is nearer to the old final value', () => {
  const [previous, lower] = buildReadings(meter, { '2025-01-01': 1120, '2025-02-01': 700 });
  const buildExchangeAt = (time: string) => buildExchange(meter, time, { single: [1150, 0] });
  const household = buildHousehold({
    readings: [previous, lower],
    exchanges: [buildExchangeAt('2025-02-01')],
  });
  const findProblemAt = (time: string) =>
    findExchangeProblem(buildHousehold({ readings: [previous] }), meter, {
      exchange: buildExchangeAt(time),
      replacedExchangeId: null,
      readings: [lower],
      replacedTakenAt: null,
    });

  test('counts for the new counter', () => {
    expect(describeMonths(getMeterCurve(household, meter), '2025-01')).toEqual(['730']);
  });

  test('is listed as newer than the exchange', () => {
    const entries = listHistoryEntries(household, meter, [lower, previous], { isComplete: true });
    expect(entries.map((entry) => entry.type)).toEqual(['readings', 'exchange', 'readings']);
  });

  test.each(['2025-01-15', '2025-02-01'])('is accepted with an exchange on %s', (time) => {
    expect(findProblemAt(time)).toBeNull();
  });

  test.each(['2024-12-15', '2025-02-15'])('is refused with an exchange on %s', (time) => {
    expect(findProblemAt(time)).toEqual({ type: 'unexplainedReading' });
  });
});
