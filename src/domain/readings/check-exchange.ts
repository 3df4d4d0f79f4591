import { getSeries, listExchanges, type Household } from '../household';
import type { Meter } from '../meters/meter';
import type { Instant } from '../time/time-range';
import { findOrderProblem, getCounterPoint, type CounterPoint } from './check-reading';
import { buildCounterLog, findReadingIndex, getStepMicros } from './counter-log';
import type { Exchange } from './exchange';
import type { Reading, Tariff } from './reading';
import { removeReading, upsertReading } from './reading-series';

/** Everything that saving the exchange form writes. */
export interface ExchangeChange {
  exchange: Exchange;
  /** The stored id of the exchange that is being edited. */
  replacedExchangeId: string | null;
  /** The readings whose warning led to the exchange form. */
  readings: readonly Reading[];
  /** The stored time of those readings, if they were being edited. */
  replacedTakenAt: Instant | null;
}

export type ExchangeProblem =
  | { type: 'duplicateMinute' }
  /** The exchange is dated so that one of `readings` is still out of order. */
  | { type: 'unexplainedReading' }
  | { type: 'oldFinalTooLow' | 'newStartTooHigh'; tariff: Tariff; neighbor: CounterPoint };

/** Checks an exchange against the values before and after it, as if `change` were saved. */
export function findExchangeProblem(
  household: Household,
  meter: Meter,
  change: ExchangeChange,
): ExchangeProblem | null {
  const { exchange } = change;
  const otherExchanges = listExchanges(household, meter.id).filter(
    ({ id }) => id !== change.replacedExchangeId,
  );
  if (otherExchanges.some(({ exchangedAt }) => exchangedAt === exchange.exchangedAt)) {
    return { type: 'duplicateMinute' };
  }
  if (meter.mayRunBackwards) return null;

  const exchanges = listExchanges(
    { ...household, exchanges: [...otherExchanges, exchange] },
    meter.id,
  );
  for (const { tariff } of exchange.counters) {
    const storedSeries = removeReading(
      getSeries(household, meter.id, tariff),
      change.replacedTakenAt,
    );
    const reading = change.readings.find((candidate) => candidate.tariff === tariff);
    const log = buildCounterLog(
      reading ? upsertReading(storedSeries, reading) : storedSeries,
      exchanges,
      tariff,
    );
    const [newStartIndex] = [...log.newStartIndexes].filter(
      (index) => log.points.takenAt[index] === exchange.exchangedAt,
    );

    const previous = getCounterPoint(log, newStartIndex - 2);
    if (previous && getStepMicros(log, newStartIndex - 1) < 0) {
      return { type: 'oldFinalTooLow', tariff, neighbor: previous };
    }
    const next = getCounterPoint(log, newStartIndex + 1);
    if (next && getStepMicros(log, newStartIndex + 1) < 0) {
      return { type: 'newStartTooHigh', tariff, neighbor: next };
    }
    if (reading && findOrderProblem(log, findReadingIndex(log, reading.takenAt), meter)) {
      return { type: 'unexplainedReading' };
    }
  }
  return null;
}
