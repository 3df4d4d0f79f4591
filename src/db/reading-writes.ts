import type { ExchangeChange } from '../domain/readings/check-exchange';
import { TARIFFS, type Reading } from '../domain/readings/reading';
import type { Instant } from '../domain/time/time-range';
import { findNextReading } from './reading-queries';
import type { Writer } from './writer';

/** A reading's time is part of its identity, so an edit is a delete and an insert. */
export async function replaceReadings(
  writer: Writer,
  meterId: string,
  replacedTakenAt: Instant | null,
  newReadings: readonly Reading[],
): Promise<void> {
  if (replacedTakenAt !== null) {
    await writer.deleteReadings(
      TARIFFS.map((tariff) => ({ meterId, tariff, takenAt: replacedTakenAt })),
    );
  }
  await writer.saveReadings(newReadings);
}

/** The counter rolled over whether or not the reading is kept, so the next one takes its mark. */
export async function deleteReadingsKeepingRollovers(
  writer: Writer,
  deletedReadings: readonly Reading[],
): Promise<void> {
  await writer.deleteReadings(deletedReadings);
  for (const reading of deletedReadings) {
    const { rolloverDigits } = reading;
    const next =
      rolloverDigits === null ? undefined : await findNextReading(writer.database, reading);
    if (next) await writer.saveReadings([{ ...next, rolloverDigits }]);
  }
}

export async function saveExchange(writer: Writer, change: ExchangeChange): Promise<void> {
  const { exchange, replacedExchangeId } = change;
  if (replacedExchangeId !== null) await writer.deleteRecords('exchanges', [replacedExchangeId]);
  await writer.saveRecords('exchanges', [exchange]);
  await replaceReadings(writer, exchange.meterId, change.replacedTakenAt, change.readings);
}
